import { addMonths } from 'date-fns/addMonths';

import { refuse } from '@/core/errors';
import type { Billing, Plan, PremiumStatus, Purchase } from '@/src/services/billing';
import type { KeyValueStorage } from '@/src/services/storage';

import { proofOf } from './purchase-verifier';

const KEY = 'dev.premium-until';

const PLANS: Plan[] = [
  { id: 'monthly', period: 'month', price: '$4.99' },
  { id: 'yearly', period: 'year', price: '$39.99' },
];

/** A store in which every purchase succeeds at once and is remembered on this device. */
export function createLocalBilling(storage: KeyValueStorage): Billing {
  async function status(): Promise<PremiumStatus> {
    const premiumUntil = await storage.getItem(KEY);
    return { premium: premiumUntil !== null && Date.parse(premiumUntil) > Date.now(), premiumUntil };
  }

  async function restore(): Promise<Purchase> {
    const current = await status();
    return current.premium && current.premiumUntil
      ? { ...current, proof: proofOf(current.premiumUntil) }
      : current;
  }

  return {
    getPlans: async () => PLANS,
    async purchase(planId) {
      const plan = PLANS.find(({ id }) => id === planId) ?? refuse('invalid');
      const { premium, premiumUntil } = await status();
      const from = premium && premiumUntil ? premiumUntil : Date.now();
      await storage.setItem(KEY, addMonths(from, plan.period === 'year' ? 12 : 1).toISOString());
      return restore();
    },
    restore,
    status,
    manageUrl: 'https://store.example/subscriptions',
  };
}
