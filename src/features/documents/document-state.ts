import { daysBetween, type Day } from '@/core/dates';
import { NO_MONEY, signOf } from '@/core/decimal';
import type { Entry } from '@/core/entries';
import type { DocumentStatus, Sale } from '@/core/records';
import { returnableQty } from '@/core/returns';
import type { Mark } from '@/src/data/state';
import type { Mood } from '@/src/theme';

export const STATUS_MOODS: Record<DocumentStatus, Mood> = {
  paid: 'good',
  partial: 'caution',
  unpaid: 'bad',
  voided: 'soft',
};

/** Zero up to and including the due date, and once nothing is due. */
export function daysOverdue({ dueDate, open }: Pick<Entry, 'dueDate' | 'open'>, today: Day): number {
  return dueDate && dueDate < today && open !== NO_MONEY ? daysBetween(dueDate, today) : 0;
}

/** A debt that was forgiven, or cancelled by returns alone, is closed but was not paid. */
export function wasPaidInFull({ status, tenders, settledBy, creditNoteIds }: Sale): boolean {
  if (status !== 'paid' || settledBy.some(({ kind }) => kind === 'write_off')) return false;
  return tenders.length > 0 || settledBy.some(({ id }) => !creditNoteIds.includes(id));
}

export function isReturnable(sale: Sale): boolean {
  return !sale.voided && sale.lines.some((line) => signOf(returnableQty(line)) > 0);
}

/** A refused void also marks its document, which itself still stands. */
export function isRefusedSale(mark: Mark | undefined): boolean {
  return typeof mark === 'object' && mark.write.type === 'sale.create';
}
