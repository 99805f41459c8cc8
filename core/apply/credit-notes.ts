import { addChanges, isSale, type Changes } from '../collections';
import { instantAt, later } from '../dates';
import { NO_MONEY } from '../decimal';
import { refuse } from '../errors';
import type { CreditNote, Sale } from '../records';
import { priceReturn } from '../returns';
import { WorkingSet } from '../working-set';
import type { WriteData } from '../writes';
import { nextNumber, post } from './posting';
import type { Outcome, Step } from './step';
import { moveDocumentStock } from './stock';

/** Posts a new or voided credit note together with `sale`, its sale as the note leaves it. */
export async function postCreditNote(step: Step, note: CreditNote, sale: Sale): Promise<Changes> {
  const books = new WorkingSet(step.books);
  books.commit({ documents: [sale] });
  books.commit(await post({ ...step, books }, note));
  return addChanges(books.changes(), await moveDocumentStock(step, note));
}

export async function createReturn(step: Step, data: WriteData<'return.create'>): Promise<Outcome> {
  const [sale] = await step.books.facts([data.refDocId]);
  if (!sale) refuse('entry_unknown');
  if (!isSale(sale) || sale.voided) refuse('not_returnable');

  const { lines, totals, saleLines } = priceReturn(sale, data.lines);
  const { customerId, customerName, currency, fxRate, taxRate, taxIncluded, roundTo } = sale;
  const { at, uid } = step.context;
  const date = later(data.date, sale.date);
  const note: CreditNote = {
    id: data.id,
    type: 'credit_note',
    number: nextNumber(step, 'credit_note', data.tempNumber),
    tempNumber: data.tempNumber,
    status: 'paid',
    date,
    dueDate: null,
    ...{ customerId, customerName, currency, fxRate, taxRate, taxIncluded, roundTo },
    lines,
    ...totals,
    amountPaid: totals.total,
    due: NO_MONEY,
    refDocId: sale.id,
    refNumber: sale.number,
    refundMethod: data.refundMethod ?? (customerId ? null : 'cash'),
    unallocated: NO_MONEY,
    allocations: [],
    voided: null,
    // Whatever two phones' clocks say, a return comes after its sale in the ledger.
    createdAt: date > sale.date ? at : later(at, instantAt(Date.parse(sale.createdAt) + 1)),
    createdBy: uid,
  };

  const returned: Sale = { ...sale, lines: saleLines, creditNoteIds: [...sale.creditNoteIds, note.id] };
  return {
    changes: await postCreditNote(step, note, returned),
    document: note,
    deed: {
      action: 'return.create',
      params: { number: note.number, sale: sale.number, amount: note.total, currency, targetDate: note.date },
    },
  };
}
