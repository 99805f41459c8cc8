import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FigureCard, Notice } from '@/src/components/ui';
import { ExpiryNotice, usePremium } from '@/src/features/premium';
import { useFormat } from '@/src/i18n';

/** The status in the synced business record, which the server owns. `Billing.status` knows only this device. */
export function PlanStatus(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { active, lapsed, until } = usePremium();

  function getCaption(): string {
    if (!until) return t('premium.staysFree');
    const date = format.date(until);
    return active ? t('shop.activeUntil', { date }) : t('more.premiumEnded', { date });
  }

  return (
    <>
      <FigureCard
        label={t('shop.currentPlan')}
        amount={active ? t('common.premium') : t('shop.free')}
        caption={getCaption()}
        testID="current-plan"
      />
      <ExpiryNotice />
      {lapsed && <Notice tone="caution" icon="lock-outline" message={t('shop.lapsed')} />}
    </>
  );
}
