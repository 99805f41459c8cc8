import { collectionOf, isAdjustment, isCreditNote, isDocument, isSale } from '@/core/collections';
import type { Day } from '@/core/dates';
import { cents, money, unsigned } from '@/core/decimal';
import { effectOf } from '@/core/entries';
import type { Formatter } from '@/core/format/formatter';
import { paidAtSale } from '@/core/pricing';
import type { Customer, Fact } from '@/core/records';
import type { Intent } from '@/src/data/saving';
import type { Translate } from '@/src/i18n';

const VOIDS = {
  documents: 'document.void',
  payments: 'payment.void',
  adjustments: 'adjustment.void',
} as const;

export function voidIntent(fact: Fact, date: Day, reason: string | null): Intent {
  return { type: VOIDS[collectionOf(fact)], data: { id: fact.id, date, reason } };
}

/** The money that has to cross the counter for the till to agree with the books again. */
export function moneyToMove(fact: Fact, t: Translate, format: Formatter): string | null {
  if (isSale(fact)) {
    const paid = paidAtSale(fact);
    return paid > 0n
      ? t('documents.void.handBack', { amount: format.money(money(paid), fact.currency) })
      : null;
  }
  if (isCreditNote(fact)) {
    return (
      fact.refundMethod && t('documents.void.takeBack', { amount: format.money(fact.total, fact.currency) })
    );
  }
  const amount = format.money(fact.amount);
  if (!isAdjustment(fact)) return t('documents.void.handBackIfPaid', { amount });
  return fact.kind === 'refund' ? t('documents.void.takeBack', { amount }) : null;
}

/** Where a customer will stand once their debt has changed by some cents. */
export function balanceAfter(
  { name, balance }: Customer,
  change: bigint,
  t: Translate,
  format: Formatter,
): string {
  const after = cents(balance) + change;
  const amount = format.money(unsigned(money(after)));
  if (after === 0n) return t('documents.after.settled', { name });
  return t(after > 0n ? 'documents.after.owes' : 'documents.after.inCredit', { name, amount });
}

/** What a void does to the books, a sentence each. */
export function voidEffects(
  fact: Fact,
  customer: Customer | undefined,
  t: Translate,
  format: Formatter,
): string[] {
  const effects: string[] = [];
  if (customer && effectOf(fact) !== 0n) effects.push(balanceAfter(customer, -effectOf(fact), t, format));
  if (isSale(fact) && fact.settledBy.some(({ kind }) => kind === 'payment'))
    effects.push(t('documents.void.paymentsStay'));
  if (isDocument(fact) && fact.lines.some((line) => line.stockMoved)) {
    effects.push(t(isSale(fact) ? 'documents.void.stockIn' : 'documents.void.stockOut'));
  }
  return [...effects, t('documents.void.final')];
}
