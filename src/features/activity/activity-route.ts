import type { Href } from 'expo-router';

import type { Activity } from '@/core/records';
import type { Tables } from '@/src/data/state';
import { documentRoute, paymentRoute } from '@/src/features/documents/routes';

/** `payment` for the action `payment.void`. */
export function getActivitySubject({ action }: Pick<Activity, 'action'>): string {
  return action.split('.')[0] ?? '';
}

/** The screen that shows an entry's target. Null when the target was deleted or the action is unknown. */
export function getActivityRoute(activity: Activity, products: Tables['products']): Href | null {
  const { action, targetId, params } = activity;
  const fact = { id: targetId, date: params.targetDate ?? activity.date };

  switch (getActivitySubject(activity)) {
    case 'sale':
    case 'return':
    case 'document':
      return documentRoute(fact);
    case 'payment':
      return paymentRoute(fact);
    case 'adjustment':
      return `/customers/${params.customerId}`;
    case 'customer':
      // A deleted customer's ledger still opens.
      return `/customers/${targetId}`;
    case 'product':
      return products.get(targetId)?.deleted ? null : `/products/edit?id=${targetId}`;
    case 'stock':
      return params.productId ? `/inventory/${params.productId}` : '/inventory';
    case 'category':
      return action === 'category.delete' ? null : '/categories';
    case 'supplier':
      return action === 'supplier.delete' ? null : '/suppliers';
    default:
      return null;
  }
}
