import type { BookSource, KeyedCollection, ListedCollection } from '@/core/book-source';
import type { Day, Instant } from '@/core/dates';
import type { EntryRef } from '@/core/entries';
import type { WriteResult } from '@/core/protocol';
import type { Business, Category, Fact, Member, Product, Records } from '@/core/records';

import type { Prepared, Sql } from '../db/database';
import { NO_COMMIT, type Commit } from './commit';
import { CATEGORIES, ENTRIES_FROM, PRODUCTS_IN_CATEGORY, lookupStatement, type Question } from './lookup-sql';
import { parseBusiness, parseItems } from './record-sql';

/** The first result of an accepted write, which is also the answer to every repeat of it. */
export type Receipt = Extract<WriteResult, { ok: true }>;
export type Questions = Partial<Record<Question, Iterable<string>>>;

interface Answers extends Pick<Records, KeyedCollection> {
  facts: Fact;
  taken: string;
  open: EntryRef & { customerId: string };
  receipts: Receipt;
}

type LookupRow = Partial<Record<Question | 'business' | 'members', string | null>> & { head?: Commit | null };

/** The id that an answer is about. */
function subjectOf(question: Question, answer: Answers[Question]): string {
  if (typeof answer === 'string') return answer;
  return question === 'open' ? (answer as Answers['open']).customerId : answer.id;
}

/** One business as it is stored. Nothing is read twice, so it holds only while the business is locked. */
export class StoredBooks implements BookSource {
  head = NO_COMMIT;
  /** How much JSON has been read. */
  bytes = 0;
  private shop: Business | null = null;
  private members: Member[] = [];
  private categories: Category[] | undefined;
  private readonly answers = new Map<Question, Map<string, unknown[]>>();
  private readonly ledgers = new Map<string, { from: Day; entries: EntryRef[] }>();

  private constructor(
    private readonly sql: Sql,
    private readonly businessId: string,
  ) {}

  /** Reads the business, its members and the answers to `questions` in one statement. */
  static async open(sql: Sql, businessId: string, now: Instant, questions: Questions): Promise<StoredBooks> {
    const books = new StoredBooks(sql, businessId);
    const { business, members, head } = await books.load(questions, true);
    books.shop = business ? parseBusiness(business, now) : null;
    books.members = parseItems(members);
    books.head = head ?? NO_COMMIT;
    return books;
  }

  /** Loads, in one statement, the answers to `questions` that are not cached yet. */
  async prefetch(questions: Questions): Promise<void> {
    const uncached: Questions = {};
    for (const [question, ids] of Object.entries(questions) as [Question, Iterable<string>][]) {
      const cache = this.known(question);
      const uncachedIds = [...ids].filter((id) => !cache.has(id));
      if (uncachedIds.length > 0) uncached[question] = uncachedIds;
    }
    if (Object.keys(uncached).length > 0) await this.load(uncached);
  }

  async business(): Promise<Business | null> {
    return this.shop;
  }

  async list<C extends ListedCollection>(collection: C): Promise<readonly Records[C][]> {
    if (collection === 'members') return this.members as Records[C][];
    this.categories ??= await this.items<Category>(CATEGORIES);
    return this.categories as Records[C][];
  }

  async find<C extends KeyedCollection>(collection: C, id: string): Promise<Records[C] | null> {
    const [record] = await this.ask(collection, id);
    return (record as Records[C] | undefined) ?? null;
  }

  productsIn(categoryId: string): Promise<readonly Product[]> {
    return this.items(PRODUCTS_IN_CATEGORY, categoryId);
  }

  async facts(ids: readonly string[]): Promise<readonly Fact[]> {
    const known = this.known('facts');
    const unknown = ids.filter((id) => !known.has(id));
    if (unknown.length > 0) await this.load({ facts: unknown });
    return ids.flatMap((id) => known.get(id) ?? []);
  }

  async isTaken(id: string): Promise<boolean> {
    return (await this.ask('taken', id)).length > 0;
  }

  async openEntries(customerId: string): Promise<readonly EntryRef[]> {
    return this.ask('open', customerId);
  }

  async entriesFrom(customerId: string, date: Day): Promise<readonly EntryRef[]> {
    let ledger = this.ledgers.get(customerId);
    if (!ledger || date < ledger.from) {
      ledger = { from: date, entries: await this.items(ENTRIES_FROM, customerId, date) };
      this.ledgers.set(customerId, ledger);
    }
    return ledger.entries.filter((entry) => entry.date >= date);
  }

  async receipt(writeId: string): Promise<Receipt | undefined> {
    return (await this.ask('receipts', writeId))[0];
  }

  private known<Q extends Question>(question: Q): Map<string, Answers[Q][]> {
    let known = this.answers.get(question);
    if (!known) this.answers.set(question, (known = new Map()));
    return known as Map<string, Answers[Q][]>;
  }

  private ask<Q extends Question>(question: Q, id: string): Answers[Q][] | Promise<Answers[Q][]> {
    const known = this.known(question);
    return known.get(id) ?? this.load({ [question]: [id] }).then(() => known.get(id) ?? []);
  }

  private async load(questions: Questions, withShop = false): Promise<LookupRow> {
    const asked = Object.entries(questions)
      .map(([question, ids]) => ({ question: question as Question, ids: [...new Set(ids)] }))
      .filter(({ ids }) => ids.length > 0);
    const statement = lookupStatement(
      asked.map(({ question }) => question),
      withShop,
    );
    const [row = {}] = await this.sql.query<LookupRow>(statement, [
      this.businessId,
      ...asked.map(({ ids }) => ids),
    ]);

    for (const { question, ids } of asked) {
      const known = this.known(question);
      for (const id of ids) known.set(id, []);
      for (const answer of this.parse<Answers[Question]>(row[question])) {
        known.get(subjectOf(question, answer))?.push(answer);
      }
    }
    return row;
  }

  private async items<T>(statement: Prepared, ...values: string[]): Promise<T[]> {
    const [row] = await this.sql.query<{ items: string | null }>(statement, [this.businessId, ...values]);
    return this.parse(row?.items);
  }

  private parse<T>(items: string | null | undefined): T[] {
    this.bytes += items?.length ?? 0;
    return parseItems(items);
  }
}
