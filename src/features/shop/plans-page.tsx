import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { DoneSheet, LoadingState, useToast } from '@/src/components/feedback';
import { Column, Page, goBack } from '@/src/components/layout';
import { Button, ButtonRow, ChoiceCards, Notice, SectionHeading } from '@/src/components/ui';
import { usePremium } from '@/src/features/premium';
import { useFormat } from '@/src/i18n';
import { useServices } from '@/src/services';

import { BenefitList } from './benefit-list';
import { PlanStatus } from './plan-status';
import type { PurchaseManager } from './purchase-manager';
import { usePurchaseActions } from './use-purchase-actions';

/** The owner's Shop in a build that has `Billing`. */
export function PlansPage({ manager }: { manager: PurchaseManager }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const { sharing } = useServices();
  const { active, expiresSoon, until } = usePremium();
  const isPending = useStore(manager.store, (state) => state.isPending);
  const actions = usePurchaseActions(manager);
  const plansQuery = useQuery({ queryKey: ['plans'], queryFn: () => manager.billing.getPlans() });
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const plans = plansQuery.data ?? [];
  const selectedPlan = plans.find(({ id }) => id === selectedId) ?? plans[0];
  const needsPurchase = isPending || !active || expiresSoon;

  function openManagePage(): Promise<void> {
    return sharing.openLink(manager.billing.manageUrl).catch(() => toast.fail(t('shop.manageFailed')));
  }

  function leaveShop(): void {
    actions.dismissConfirmation();
    goBack();
  }

  function renderPlans(): ReactElement {
    if (plansQuery.isPending) return <LoadingState />;
    if (!selectedPlan) {
      const retry = { label: t('common.retry'), onPress: () => plansQuery.refetch() };
      return (
        <Notice tone="caution" icon="cloud-off-outline" message={t('shop.plansFailed')} action={retry} />
      );
    }
    const options = plans.map(({ id, period, price }) => ({
      value: id,
      label: t(`shop.plan.${period}.name`),
      description: t(`shop.plan.${period}.description`),
      amount: price,
    }));
    return (
      <ChoiceCards
        label={t('shop.plans')}
        options={options}
        value={selectedPlan.id}
        onChange={setSelectedId}
      />
    );
  }

  function renderPurchaseButton(): ReactElement | null {
    if (isPending) {
      return <Button icon="refresh" label={t('shop.pending.retry')} onPress={actions.retryPurchase} />;
    }
    if (!selectedPlan) return null;
    return (
      <Button
        variant={needsPurchase ? 'primary' : 'secondary'}
        icon="crown-outline"
        label={t(`shop.plan.${selectedPlan.period}.buy`, { price: format.leftToRight(selectedPlan.price) })}
        onPress={() => actions.buyPlan(selectedPlan.id)}
      />
    );
  }

  return (
    <Page
      title={t('more.shop')}
      footer={
        needsPurchase ? renderPurchaseButton() : <Button label={t('shop.manage')} onPress={openManagePage} />
      }
    >
      <PlanStatus />
      {isPending ? (
        <Notice
          tone="caution"
          icon="clock-outline"
          title={t('shop.pending.title')}
          message={t('shop.pending.message')}
        />
      ) : (
        <Column gap={2}>
          <SectionHeading title={t('shop.plans')} />
          {renderPlans()}
          {!needsPurchase && renderPurchaseButton()}
        </Column>
      )}
      <ButtonRow>
        <Button variant="secondary" compact label={t('shop.restore')} onPress={actions.restorePurchase} />
        {needsPurchase && (until !== null || isPending) && (
          <Button variant="secondary" compact label={t('shop.manage')} onPress={openManagePage} />
        )}
      </ButtonRow>
      <BenefitList />
      <DoneSheet
        visible={actions.isConfirmed}
        title={t('shop.confirmed')}
        message={until ? t('shop.activeUntil', { date: format.date(until) }) : undefined}
        onClose={actions.dismissConfirmation}
        footer={<Button label={t('common.continue')} onPress={leaveShop} />}
      />
    </Page>
  );
}
