import { addMoney } from '@/core/decimal';
import type { Entry } from '@/core/entries';
import { ledgerRows } from '@/core/ledger';
import type { Payment } from '@/core/records';
import type { Paper, PaperFigure } from '@/src/features/paper/paper';
import {
  balanceText,
  forCustomer,
  paperOn,
  type Addressee,
  type Stationery,
} from '@/src/features/paper/stationery';

import { voidNotes } from './document-paper';

/**
 * The balances are those of the payment's own row in the ledger, so later trade does not change them. Without
 * the customer's whole ledger they are left out rather than guessed.
 */
export function paymentPaper(
  stationery: Stationery,
  payment: Payment,
  customer: Addressee | null,
  ledger: readonly Entry[] | null,
): Paper {
  const { business, t, format } = stationery;
  const title = t('paper.payment.title');
  const paid = { label: t('paper.payment.paid'), value: format.money(payment.amount) };
  const row = ledgerRows(ledger ?? []).find(({ entry, reversal }) => entry.id === payment.id && !reversal);
  const totals: PaperFigure[] = row
    ? [
        {
          label: t('paper.payment.previous'),
          value: balanceText(stationery, addMoney(row.balance, payment.amount)),
        },
        { ...paid, emphasis: 'final' },
        {
          label: t('paper.payment.remaining'),
          value: balanceText(stationery, row.balance),
          emphasis: 'strong',
        },
      ]
    : [{ ...paid, emphasis: 'final' }];

  return paperOn(stationery, {
    title,
    facts: [
      { label: t('common.date'), value: format.day(payment.date) },
      { label: t('common.paidBy'), value: t(`common.method.${payment.method}`) },
    ],
    headline: paid,
    totals,
    stamp: payment.voided && { kind: 'void', text: t('paper.stamp.void') },
    fileName: `${title} ${payment.date} ${customer?.name ?? business.name}`,
    ...forCustomer(stationery, t('paper.payment.from'), customer, voidNotes(stationery, payment)),
  });
}
