import type { ComponentProps, ReactElement } from 'react';

import { Avatar } from '@/src/components/ui';

import { usePictureUri } from './use-picture-uri';

interface StoredPictureProps extends Omit<ComponentProps<typeof Avatar>, 'uri'> {
  url: string | null | undefined;
}

/** A logo or a product's photo, with the name's initials while there is none. */
export function StoredPicture({ url, ...avatar }: StoredPictureProps): ReactElement {
  // Most list rows have no picture, and so need no query observer.
  return url ? <QueriedPicture url={url} {...avatar} /> : <Avatar square {...avatar} />;
}

function QueriedPicture({ url, ...avatar }: StoredPictureProps): ReactElement {
  return <Avatar square {...avatar} uri={usePictureUri(url)} />;
}
