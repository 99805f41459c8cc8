import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BlankState } from '@/src/components/feedback';
import { Notice, type Action } from '@/src/components/ui';

import { PREMIUM_FEATURES, type PremiumFeature } from './features';
import { usePremium } from './use-premium';

export function useUpgradeAction(): Action {
  const { t } = useTranslation();
  return {
    icon: 'crown-outline',
    label: t(usePremium().lapsed ? 'premium.renew' : 'premium.upgrade'),
    onPress: () => router.navigate('/shop'),
  };
}

/** What a feature does for the shop. Its screen or sheet puts the upgrade action at the bottom. */
export function UpgradePrompt({ feature }: { feature: PremiumFeature }): ReactElement {
  const { t } = useTranslation();
  return (
    <BlankState
      icon={PREMIUM_FEATURES[feature].icon}
      title={t(`premium.promise.${feature}`)}
      message={t(`premium.detail.${feature}`)}
    >
      <Notice icon="crown-outline" title={t('premium.partOfPremium')} message={t('premium.staysFree')} />
    </BlankState>
  );
}
