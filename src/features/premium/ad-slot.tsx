import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Tappable } from '@/src/components/ui';
import { corner, size, space, themedStyles } from '@/src/theme';

import { useUpgradeAction } from './upgrade-prompt';
import { usePremium } from './use-premium';

/** The room that an ad would take. It belongs on list screens only, never on a document or a print screen. */
export const AdSlot = memo(function AdSlot(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { onPress } = useUpgradeAction();
  if (usePremium().active) return null;
  return (
    <Tappable testID="ad-slot" onPress={onPress} style={styles.slot}>
      <AppText variant="small" tone="soft">
        {t('premium.ad.space')}
      </AppText>
      <AppText variant="label" tone="brand">
        {t('premium.ad.remove')}
      </AppText>
    </Tappable>
  );
});

const useStyles = themedStyles(({ colors }) => ({
  slot: {
    minHeight: size.target,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: space[3],
    paddingHorizontal: space[4],
    paddingVertical: space[2],
    borderRadius: corner.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.tan,
  },
}));
