/** Enters a fact in the books: its number, its customer's balance, and the allocation around it. */
import { allocateFrom, linksOf, namedInvoice } from '../allocation';
import type { BookSource } from '../book-source';
import { factChanges, isDocument, isPayment, type Changes } from '../collections';
import { FIRST_DAY, later } from '../dates';
import { absolute, cents, money } from '../decimal';
import { compareEntries, effectOf, entryOrder } from '../entries';
import type { Customer, DocumentType, Fact, Payment } from '../records';
import { mustFind, type Step } from './step';

const PREFIXES: Record<DocumentType, string> = { receipt: 'RCT', invoice: 'INV', credit_note: 'CN' };

export function documentNumber(type: DocumentType, position: number): string {
  return `${PREFIXES[type]}-${String(position).padStart(4, '0')}`;
}

/** The number that a new document gets. `post` moves the counter on, so a refused write takes none. */
export function nextNumber({ business, context }: Step, type: DocumentType, tempNumber: string): string {
  return context.numbering === 'final' ? documentNumber(type, business.nextDocNumber) : tempNumber;
}

async function entriesAfter(books: BookSource, customer: Customer, fact: Fact): Promise<readonly Fact[]> {
  if (entryOrder(fact) >= (customer.lastEntry ?? '')) return [];
  const sinceThatDay = await books.entriesFrom(customer.id, fact.date);
  return books.facts(sinceThatDay.filter((each) => compareEntries(each, fact) > 0).map(({ id }) => id));
}

/** The earlier entries that `retaken` are linked with or may come to use up. No other settled history is read. */
async function entriesReached(
  books: BookSource,
  customer: Customer,
  retaken: Fact[],
): Promise<readonly Fact[]> {
  const ids = new Set(retaken.flatMap(linksOf).map(({ id }) => id));
  const retakenIds = new Set(retaken.map(({ id }) => id));
  // Open charges and waiting credit never stand side by side, so the balance says which of the two is there.
  const balance = cents(customer.balance);
  const takers = retaken.filter((each) => !each.voided && effectOf(each) * balance < 0n);

  if (takers.length > 0) {
    const named = new Set(takers.map(namedInvoice));
    let left = takers.reduce((sum, each) => sum + absolute(effectOf(each)), 0n);
    for (const { id, open } of [...(await books.openEntries(customer.id))].sort(compareEntries)) {
      if (retakenIds.has(id) || (left <= 0n && !named.has(id))) continue;
      ids.add(id);
      left -= cents(open);
    }
  }
  const earlier = [...ids].filter((id) => !retakenIds.has(id));
  return earlier.length > 0 ? books.facts(earlier) : [];
}

async function lastPayment(
  books: BookSource,
  customer: Customer,
  payment: Payment,
): Promise<Partial<Customer>> {
  if (payment.date < (customer.lastPaymentDate ?? '')) return {};
  let last: Fact | undefined = payment;
  if (payment.voided) {
    const entries = await books.entriesFrom(customer.id, FIRST_DAY);
    const others = entries
      .filter(({ id, kind }) => kind === 'payment' && id !== payment.id)
      .sort(compareEntries);
    [last] = await books.facts(others.slice(-1).map(({ id }) => id));
  }
  return {
    lastPaymentDate: last?.date ?? null,
    lastPaymentAmount: last && isPayment(last) ? last.amount : null,
  };
}

async function postToAccount(step: Step, customerId: string, fact: Fact): Promise<Changes> {
  const before = await mustFind(step, 'customers', customerId);
  const effect = effectOf(fact);
  const after = await entriesAfter(step.books, before, fact);
  const reached = await entriesReached(step.books, before, [fact, ...after]);

  const changes = factChanges(allocateFrom(fact, [...after, ...reached]));
  changes.customers = [
    {
      ...before,
      balance: money(cents(before.balance) + (fact.voided ? -effect : effect)),
      lastEntry: later(before.lastEntry ?? '', entryOrder(fact)),
      ...(isPayment(fact) && (await lastPayment(step.books, before, fact))),
    },
  ];
  return changes;
}

/** The records that change when `fact` is added or, if it carries a void, taken out. */
export async function post(step: Step, fact: Fact): Promise<Changes> {
  const { business, context } = step;
  const changes = fact.customerId
    ? await postToAccount(step, fact.customerId, fact)
    : factChanges(allocateFrom(fact, []));

  const takesNumber = isDocument(fact) && !fact.voided && context.numbering === 'final';
  if (takesNumber || !business.currencyLocked) {
    const nextDocNumber = business.nextDocNumber + (takesNumber ? 1 : 0);
    changes.businesses = [{ ...business, nextDocNumber, currencyLocked: true }];
  }
  return changes;
}
