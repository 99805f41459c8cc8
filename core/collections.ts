import type { Adjustment, CreditNote, Document, Fact, Payment, Records, Sale } from './records';

/** What selling needs. A phone holds these in memory, and a first pull brings them first. */
export const STANDING_COLLECTIONS = [
  'businesses',
  'members',
  'categories',
  'products',
  'customers',
  'suppliers',
  'reminders',
] as const;
export const FACT_COLLECTIONS = ['documents', 'payments', 'adjustments'] as const;
/** What grows with every day of trade. */
export const HISTORY_COLLECTIONS = [...FACT_COLLECTIONS, 'stockMovements', 'activity'] as const;
export const COLLECTIONS = [...STANDING_COLLECTIONS, ...HISTORY_COLLECTIONS] as const;

export type Collection = keyof Records;
export type StandingCollection = (typeof STANDING_COLLECTIONS)[number];
export type FactCollection = (typeof FACT_COLLECTIONS)[number];

/** Whole records by collection. Where an id repeats, the later record stands. */
export type Changes = { [C in Collection]?: Records[C][] };

export function addChanges(into: Changes, more: Changes): Changes {
  for (const collection of Object.keys(more) as Collection[]) {
    const records: Records[Collection][] = (into[collection] ??= []);
    for (const record of more[collection] ?? []) records.push(record);
  }
  return into;
}

export function countChanges(changes: Changes, collections: readonly Collection[] = COLLECTIONS): number {
  return collections.reduce((count, collection) => count + (changes[collection]?.length ?? 0), 0);
}

export function pickChanges(changes: Changes, collections: readonly Collection[]): Changes {
  return Object.fromEntries(collections.filter((name) => changes[name]).map((name) => [name, changes[name]]));
}

export function isDocument(fact: Fact): fact is Document {
  return 'type' in fact;
}

export function isSale(fact: Fact): fact is Sale {
  return isDocument(fact) && fact.type !== 'credit_note';
}

export function isCreditNote(fact: Fact): fact is CreditNote {
  return isDocument(fact) && fact.type === 'credit_note';
}

export function isAdjustment(fact: Fact): fact is Adjustment {
  return 'kind' in fact;
}

export function isPayment(fact: Fact): fact is Payment {
  return !isDocument(fact) && !isAdjustment(fact);
}

export function collectionOf(fact: Fact): FactCollection {
  if (isDocument(fact)) return 'documents';
  return isAdjustment(fact) ? 'adjustments' : 'payments';
}

export function factChanges(facts: Iterable<Fact>): Changes {
  const changes: Partial<Record<FactCollection, Fact[]>> = {};
  for (const fact of facts) (changes[collectionOf(fact)] ??= []).push(fact);
  return changes as Changes;
}

export function factsIn(changes: Changes): Fact[] {
  return FACT_COLLECTIONS.flatMap((collection): Fact[] => changes[collection] ?? []);
}
