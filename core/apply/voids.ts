import {
  addChanges,
  collectionOf,
  isDocument,
  isSale,
  type Changes,
  type FactCollection,
} from '../collections';
import { later } from '../dates';
import { NO_MONEY, thousandths } from '../decimal';
import { refuse } from '../errors';
import type { CreditNote, Sale } from '../records';
import { withReturned } from '../returns';
import type { WriteData } from '../writes';
import { postCreditNote } from './credit-notes';
import { post } from './posting';
import { mustFind, type Outcome, type Step } from './step';
import { moveDocumentStock } from './stock';

async function voidSale(step: Step, sale: Sale): Promise<Changes> {
  if (sale.creditNoteIds.length > 0) refuse('has_credit_notes');
  return addChanges(await post(step, sale), await moveDocumentStock(step, sale));
}

async function voidCreditNote(step: Step, note: CreditNote): Promise<Changes> {
  const [sale] = await step.books.facts([note.refDocId]);
  if (!sale || !isSale(sale)) refuse('entry_unknown');
  // Each note is priced on top of the earlier ones, so only the newest can be taken away.
  if (sale.creditNoteIds.at(-1) !== note.id) refuse('newer_credit_note');

  const lines = [...sale.lines];
  for (const { index, qty } of note.lines) {
    lines[index] = withReturned(lines[index] ?? refuse('line_unknown'), -thousandths(qty));
  }
  const restored: Sale = { ...sale, lines, creditNoteIds: sale.creditNoteIds.slice(0, -1) };
  return postCreditNote(step, { ...note, status: 'voided', amountPaid: NO_MONEY }, restored);
}

export async function voidFact(
  step: Step,
  collection: FactCollection,
  data: WriteData<'document.void'>,
): Promise<Outcome> {
  const [existing] = await step.books.facts([data.id]);
  if (!existing || collectionOf(existing) !== collection) refuse('entry_unknown');
  if (existing.voided) return { changes: {} };

  const voided = {
    date: later(data.date, existing.date),
    at: later(step.context.at, existing.createdAt),
    by: step.context.uid,
    reason: data.reason || null,
  };
  const fact = { ...existing, voided };

  if (isDocument(fact)) {
    const { number, total: amount, currency } = fact;
    return {
      changes: await (isSale(fact) ? voidSale(step, fact) : voidCreditNote(step, fact)),
      deed: { action: 'document.void', params: { number, amount, currency, targetDate: fact.date } },
    };
  }
  const { name } = await mustFind(step, 'customers', fact.customerId);
  const action = collection === 'payments' ? 'payment.void' : 'adjustment.void';
  const params = { name, amount: fact.amount, customerId: fact.customerId, targetDate: fact.date };
  return { changes: await post(step, fact), deed: { action, params } };
}
