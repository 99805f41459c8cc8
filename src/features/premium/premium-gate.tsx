import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Page, PageBannerContext } from '@/src/components/layout';
import { Button, Notice } from '@/src/components/ui';

import { PREMIUM_FEATURES, type PremiumFeature } from './features';
import { UpgradePrompt, useUpgradeAction } from './upgrade-prompt';
import { usePremium } from './use-premium';

interface PremiumGateProps {
  feature: PremiumFeature;
  /** Of the prompt's screen, where the feature's name does not fit. */
  title?: string;
  /** A whole screen. After a lapse it may still show, so its actions go through `usePremiumGuard`. */
  children: ReactNode;
}

function LapseNotice(): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice tone="caution" icon="lock-outline" message={t('premium.readOnly')} action={useUpgradeAction()} />
  );
}

const LAPSE_NOTICE = <LapseNotice />;

export function PremiumGate({ feature, title, children }: PremiumGateProps): ReactElement {
  const { t } = useTranslation();
  const { active, lapsed } = usePremium();
  const upgrade = useUpgradeAction();

  if (active || (lapsed && PREMIUM_FEATURES[feature].hasData)) {
    return <PageBannerContext value={lapsed ? LAPSE_NOTICE : null}>{children}</PageBannerContext>;
  }
  return (
    <Page title={title ?? t(`premium.name.${feature}`)} footer={<Button {...upgrade} />}>
      <UpgradePrompt feature={feature} />
    </Page>
  );
}
