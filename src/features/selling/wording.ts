import { NO_MONEY, addMoney, signOf, type Decimal } from '@/core/decimal';
import type { Formatter } from '@/core/format/formatter';
import type { Customer, Product } from '@/core/records';
import type { Translate } from '@/src/i18n';

import { isPastStock, type Bill } from './cart/bill';

/** What saving will do with the money. */
export function saveLabel(bill: Bill, t: Translate, format: Formatter): string {
  const shown = (amount: Decimal): string => format.money(amount, bill.currency);
  if (bill.shortfall === NO_MONEY) {
    const [only, another] = bill.tenders;
    return t(`selling.save.${only && !another ? only.method : 'other'}`, { amount: shown(bill.total) });
  }
  return bill.paid === NO_MONEY
    ? t('selling.save.charge', { amount: shown(bill.shortfall) })
    : t('selling.save.part', { paid: shown(bill.paid), amount: shown(bill.shortfall) });
}

export function stockText(product: Product, qty: Decimal, t: Translate, format: Formatter): string {
  if (signOf(product.stockQty) <= 0) return t('selling.stock.out');
  const quantity = format.quantity(product.stockQty);
  return isPastStock(product, qty)
    ? t('selling.stock.short', { quantity })
    : t('selling.stock.left', { quantity });
}

export function creditWarning(
  { name, balance, creditLimit }: Customer,
  debt: Decimal,
  t: Translate,
  format: Formatter,
): { title: string; message: string } {
  const amounts = {
    amount: format.money(addMoney(balance, debt)),
    limit: format.money(creditLimit ?? NO_MONEY),
  };
  return {
    title: t('selling.customer.overLimit'),
    message: t('selling.customer.wouldOwe', { name, ...amounts }),
  };
}
