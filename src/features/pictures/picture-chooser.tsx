import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';

import { problemOf, type Problem } from '@/core/errors';
import { Labelled } from '@/src/components/forms';
import { Column, Row } from '@/src/components/layout';
import { Chip, ChipRow, Icon, Notice } from '@/src/components/ui';
import { useProblemText } from '@/src/i18n';
import { useLatest } from '@/src/providers';
import { useServices } from '@/src/services';
import type { Picture, PictureShape } from '@/src/services/pickers';
import { corner, themedStyles } from '@/src/theme';

export interface PictureWords {
  kind: PictureShape['kind'];
  label: string;
  hint?: string;
}

interface PictureChooserProps extends PictureWords {
  uri: string | null;
  /** True also while a stored picture has yet to reach this phone. */
  hasPicture: boolean;
  onChange: (picture: Picture | null) => unknown;
}

/** A logo is as wide as an 80 mm printer's line of dots. */
const SHAPES: Record<PictureShape['kind'], PictureShape> = {
  logo: { kind: 'logo', longestSide: 576 },
  photo: { kind: 'photo', longestSide: 480 },
};
const PREVIEW_SIZE = 88;

export function PictureChooser({
  kind,
  uri,
  hasPicture,
  onChange,
  ...words
}: PictureChooserProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const problemText = useProblemText();
  const { picturePicker, phone } = useServices();
  const [problem, setProblem] = useState<Problem | null>(null);
  const [isPicking, setPicking] = useState(false);

  const take = useLatest((picking: Promise<Picture | null>) =>
    picking
      .then((picture) => picture && onChange(picture))
      .catch((error: unknown) => setProblem(problemOf(error))),
  );
  useEffect(() => void take(picturePicker.recover(SHAPES[kind])), [kind, picturePicker, take]);

  async function pick(source: 'library' | 'camera'): Promise<void> {
    setProblem(null);
    setPicking(true);
    await take(picturePicker.pick(source, SHAPES[kind]));
    setPicking(false);
  }

  const settings = { label: t('pictures.openSettings'), onPress: () => phone.openSettings() };
  return (
    <Labelled {...words}>
      <Row>
        <View style={styles.frame}>
          {uri ? (
            <Image
              accessibilityLabel={words.label}
              source={{ uri }}
              resizeMode={kind === 'logo' ? 'contain' : 'cover'}
              style={styles.picture}
            />
          ) : (
            <Icon name={hasPicture ? 'cloud-download-outline' : 'image-outline'} size={32} tone="soft" />
          )}
        </View>
        <Column fill>
          <ChipRow>
            <Chip
              icon="image-outline"
              label={t('pictures.choose')}
              disabled={isPicking}
              onPress={() => pick('library')}
            />
            <Chip
              icon="camera-outline"
              label={t('pictures.take')}
              disabled={isPicking}
              onPress={() => pick('camera')}
            />
            {hasPicture && (
              <Chip
                label={t('common.remove')}
                aria-label={t('pictures.remove')}
                onPress={() => onChange(null)}
              />
            )}
          </ChipRow>
        </Column>
      </Row>
      {problem && (
        <Notice
          tone="bad"
          message={problemText(problem)}
          action={problem.code.endsWith('_denied') ? settings : undefined}
        />
      )}
    </Labelled>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  frame: {
    width: PREVIEW_SIZE,
    height: PREVIEW_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: corner.control,
    backgroundColor: colors.field,
  },
  picture: { width: '100%', height: '100%' },
}));
