/** A fact as lists and ledgers see it: what it did to a balance, without its lines. */
import { isAdjustment, isCreditNote, isDocument, isSale } from './collections';
import { compareText, type Day, type Instant } from './dates';
import { NO_MONEY, cents, money, negated, type Decimal } from './decimal';
import { paidAtSale, toBase } from './pricing';
import type { Document, DocumentStatus, DocumentType, EntryKind, Fact, Method } from './records';

/** Enough to place a fact in its customer's ledger. */
export interface EntryRef {
  id: string;
  kind: EntryKind;
  date: Day;
  createdAt: Instant;
  /** What is still due on a charge, or still waiting on a credit. */
  open: Decimal;
}

export interface Entry extends EntryRef {
  customerId: string | null;
  /** In the business currency: positive raises the debt. */
  amount: Decimal;
  /** Money that changed hands on the spot, with the opposite sign. */
  atCounter?: Decimal;
  method?: Method;
  dueDate?: Day;
  note?: string;
  number?: string;
  voided?: { date: Day; at: Instant };
}

export interface DocumentEntry extends Entry {
  kind: DocumentType;
  number: string;
  tempNumber: string;
  status: DocumentStatus;
  customerName?: string;
  /** The document's own currency, and its total in it. */
  currency: string;
  total: Decimal;
}

type Placed = Pick<EntryRef, 'id' | 'date' | 'createdAt'>;

/** Entries are taken by date, then by time of making, then by id. The key sorts as text. */
export function entryOrder({ date, createdAt, id }: Placed): string {
  return `${date} ${createdAt} ${id}`;
}

export function compareEntries(first: Placed, second: Placed): number {
  return (
    compareText(first.date, second.date) ||
    compareText(first.createdAt, second.createdAt) ||
    compareText(first.id, second.id)
  );
}

export function kindOf(fact: Fact): EntryKind {
  if (isDocument(fact)) return fact.type;
  return isAdjustment(fact) ? fact.kind : 'payment';
}

function amountOf(fact: Fact): Decimal {
  if (isDocument(fact)) return isSale(fact) ? fact.baseTotal : negated(fact.baseTotal);
  return isAdjustment(fact) && fact.kind !== 'write_off' ? fact.amount : negated(fact.amount);
}

function atCounterOf(fact: Fact): bigint {
  if (isSale(fact)) return -toBase(paidAtSale(fact), fact.fxRate);
  return isCreditNote(fact) && fact.refundMethod ? cents(fact.baseTotal) : 0n;
}

/** What the fact does to the balance while it stands: above zero a charge, below zero a credit. */
export function effectOf(fact: Fact): bigint {
  return cents(amountOf(fact)) + atCounterOf(fact);
}

export function openAmount(fact: Fact): Decimal {
  if ('unallocated' in fact && fact.unallocated !== NO_MONEY) return fact.unallocated;
  return 'due' in fact ? fact.due : NO_MONEY;
}

export function entryRefOf(fact: Fact): EntryRef {
  return {
    id: fact.id,
    kind: kindOf(fact),
    date: fact.date,
    createdAt: fact.createdAt,
    open: openAmount(fact),
  };
}

function methodOf(fact: Fact): Method | undefined {
  if (isCreditNote(fact)) return fact.refundMethod ?? undefined;
  if (!isSale(fact)) return fact.method ?? undefined;
  const method = fact.tenders[0]?.method;
  return fact.tenders.every((tender) => tender.method === method) ? method : undefined;
}

export function entryOf(fact: Document): DocumentEntry;
export function entryOf(fact: Fact): Entry;
export function entryOf(fact: Fact): Entry {
  const entry = entryRefOf(fact) as Entry & Omit<Partial<DocumentEntry>, 'kind'>;
  const atCounter = atCounterOf(fact);
  entry.customerId = fact.customerId;
  entry.amount = amountOf(fact);
  entry.atCounter = atCounter === 0n ? undefined : money(atCounter);
  entry.method = methodOf(fact);
  entry.voided = fact.voided ? { date: fact.voided.date, at: fact.voided.at } : undefined;
  if (isDocument(fact)) {
    entry.dueDate = fact.dueDate ?? undefined;
    entry.number = fact.number;
    entry.tempNumber = fact.tempNumber;
    entry.status = fact.status;
    entry.customerName = fact.customerName ?? undefined;
    entry.currency = fact.currency;
    entry.total = fact.total;
  } else {
    entry.note = fact.note ?? undefined;
  }
  return entry;
}

export function isDocumentEntry(entry: Entry): entry is DocumentEntry {
  return entry.number !== undefined;
}
