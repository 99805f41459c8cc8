import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Page } from '@/src/components/layout';
import { Notice } from '@/src/components/ui';
import { useMay } from '@/src/providers';

import { BenefitList } from './benefit-list';
import { PlanStatus } from './plan-status';
import { PlansPage } from './plans-page';
import { usePurchaseManager } from './purchase-provider';

export function ShopScreen(): ReactElement {
  const { t } = useTranslation();
  const isOwner = useMay('own');
  const manager = usePurchaseManager();
  if (manager) return <PlansPage manager={manager} />;
  return (
    <Page title={t('more.shop')}>
      <PlanStatus />
      <Notice message={isOwner ? t('shop.notOnSale') : t('shop.ownerOnly')} />
      {isOwner && <BenefitList />}
    </Page>
  );
}
