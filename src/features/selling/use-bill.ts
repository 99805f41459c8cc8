import { useMemo } from 'react';

import type { Customer } from '@/core/records';
import { useFormat } from '@/src/i18n';
import { useBooksState, useBusiness, useToday } from '@/src/providers';

import { billOf, type Bill } from './cart/bill';
import type { Cart } from './cart/cart';

export function useBill(cart: Cart): Bill {
  const business = useBusiness();
  const today = useToday();
  const { decimalMark } = useFormat();
  return useMemo(() => billOf(cart, business, today, decimalMark), [cart, business, today, decimalMark]);
}

export function useBuyer({ customerId }: Pick<Cart, 'customerId'>): Customer | undefined {
  return useBooksState(({ customers }) => customers.get(customerId ?? ''));
}
