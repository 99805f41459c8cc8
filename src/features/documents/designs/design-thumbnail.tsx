import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Row } from '@/src/components/layout';
import { AppText, Icon, MaxFontScaleContext, Tappable } from '@/src/components/ui';
import type { Paper } from '@/src/features/paper/paper';
import { PaperView } from '@/src/features/paper/view/paper-view';
import { corner, space, themedStyles } from '@/src/theme';

interface DesignThumbnailProps {
  paper: Paper;
  selected: boolean;
  locked: boolean;
  onPress: () => void;
}

const FULL = { width: 340, height: 430 };
const SCALE = 0.25;

export function DesignThumbnail({ paper, selected, locked, onPress }: DesignThumbnailProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = t(`documents.designs.name.${paper.design}`);
  return (
    <Tappable role="radio" aria-label={name} aria-checked={selected} onPress={onPress} style={styles.choice}>
      <View aria-hidden style={[styles.frame, selected && styles.selected]}>
        <View style={styles.window}>
          <View style={styles.full}>
            <MaxFontScaleContext value={1}>
              <PaperView paper={paper} />
            </MaxFontScaleContext>
          </View>
        </View>
      </View>
      <Row gap={1}>
        {locked && <Icon name="crown-outline" size={16} tone="brand" />}
        <AppText variant="label" tone={selected ? 'brand' : 'soft'}>
          {name}
        </AppText>
      </Row>
    </Tappable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  choice: { alignItems: 'center', gap: space[1] },
  frame: {
    overflow: 'hidden',
    borderWidth: 2,
    borderRadius: corner.small,
    borderColor: colors.hairline,
    pointerEvents: 'none',
  },
  selected: { borderColor: colors.brand },
  window: {
    width: FULL.width * SCALE,
    height: FULL.height * SCALE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  full: { ...FULL, overflow: 'hidden', transform: [{ scale: SCALE }] },
}));
