import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm, useToast } from '@/src/components/feedback';
import { usePremium } from '@/src/features/premium';
import { useFormat } from '@/src/i18n';

import type { PurchaseManager, PurchaseResult } from './purchase-manager';

/** None of the actions throws: a failure is shown as a toast. */
interface PurchaseActions {
  buyPlan: (planId: string) => Promise<void>;
  restorePurchase: () => Promise<void>;
  retryPurchase: () => Promise<void>;
  /** True from a `confirmed` result until `dismissConfirmation`. */
  isConfirmed: boolean;
  dismissConfirmation: () => void;
}

export function usePurchaseActions(manager: PurchaseManager): PurchaseActions {
  const { t } = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const toast = useToast();
  const { active, expiresSoon, until } = usePremium();
  const [isConfirmed, setConfirmed] = useState(false);

  async function showResult(
    operation: Promise<PurchaseResult>,
    failureMessages: Partial<Record<PurchaseResult, string>> = {},
  ): Promise<void> {
    try {
      const result = await operation;
      setConfirmed(result === 'confirmed');
      if (failureMessages[result]) toast.fail(failureMessages[result]);
    } catch (error) {
      toast.fail(error);
    }
  }

  async function buyPlan(planId: string): Promise<void> {
    if (active && until && !expiresSoon) {
      const shouldBuy = await confirm({
        title: t('shop.alreadyPremium.title'),
        message: t('shop.alreadyPremium.message', { date: format.date(until) }),
        confirmLabel: t('shop.alreadyPremium.action'),
      });
      if (!shouldBuy) return;
    }
    await showResult(manager.buyPlan(planId));
  }

  return {
    buyPlan,
    restorePurchase: () => showResult(manager.restorePurchase(), { none: t('shop.nothingToRestore') }),
    retryPurchase: () => showResult(manager.resumePurchase(), { pending: t('shop.pending.retryFailed') }),
    isConfirmed,
    dismissConfirmation: () => setConfirmed(false),
  };
}
