import { fromByteArray } from 'base64-js';
import { useMemo, type ReactElement } from 'react';

import { useBooks, useLatest } from '@/src/providers';
import type { Picture } from '@/src/services/pickers';

import { PictureChooser, type PictureWords } from './picture-chooser';
import { usePictureUri } from './use-picture-uri';

interface PictureFieldProps<T> extends PictureWords {
  value: T | null;
  /** Picking takes a while, so the one called is the latest, not the one from before the picker opened. */
  onChange: (value: T | null) => void;
}

/** Holds the picture itself, for a form that has no books yet. */
export function PictureField({ value, onChange, ...words }: PictureFieldProps<Picture>): ReactElement {
  const uri = useMemo(() => value && `data:${value.type};base64,${fromByteArray(value.bytes)}`, [value]);
  return <PictureChooser {...words} uri={uri} hasPicture={value !== null} onChange={useLatest(onChange)} />;
}

/** Keeps the picture with the books. Its value is the address to save as `logoUrl` or `photoUrl`. */
export function StoredPictureField({ value, onChange, ...words }: PictureFieldProps<string>): ReactElement {
  const { pictures } = useBooks();
  const change = useLatest(onChange);
  return (
    <PictureChooser
      {...words}
      uri={usePictureUri(value)}
      hasPicture={Boolean(value)}
      onChange={async (picture) => change(picture && (await pictures.add(picture.bytes)))}
    />
  );
}
