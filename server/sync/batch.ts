import { planWrite } from '@/core/apply/plan-write';
import { needsOf } from '@/core/book-source';
import type { Instant } from '@/core/dates';
import { Refusal, type Problem } from '@/core/errors';
import { correctedTime, type PushRequest, type WriteResult } from '@/core/protocol';
import { parseCommand, type Command } from '@/core/writes';

import { LockedBooks, type Saved, type Writer } from '../books/locked-books';
import type { Receipt } from '../books/stored-books';
import type { Sql } from '../db/database';

/** Documents can be very long, so only this many are read ahead; the rest are read as they are needed. */
const FACTS_READ_AHEAD = 16;

export type Author = Writer & { email: string };

/** A write with its time corrected, and either its command or why it does not parse. */
export type ParsedWrite = { id: string; at: Instant } & (
  { command: Command; error?: undefined } | { command?: undefined; error: Problem }
);

function reasonOf(error: unknown): Problem {
  if (error instanceof Refusal) return error.problem;
  throw error;
}

export function parseWrites({ writes, sentAt }: PushRequest, arrivedMs: number): ParsedWrite[] {
  return writes.map((write) => {
    const { id } = write;
    const at = correctedTime(write.at, sentAt, arrivedMs);
    try {
      return { id, at, command: parseCommand(write) };
    } catch (error) {
      return { id, at, error: reasonOf(error) };
    }
  });
}

/** Opens the books with all that these writes name outright already read. */
export function openFor(sql: Sql, businessId: string, writes: readonly ParsedWrite[]): Promise<LockedBooks> {
  const needs = needsOf(writes.flatMap(({ command }) => command ?? []));
  const facts = [...needs.facts].slice(0, FACTS_READ_AHEAD);
  return LockedBooks.open(sql, businessId, { ...needs, facts, receipts: writes.map(({ id }) => id) });
}

async function applyWrite(books: LockedBooks, write: ParsedWrite, author: Author): Promise<WriteResult> {
  const { id, at, command } = write;
  if (!command) return { id, ok: false, error: write.error };
  try {
    const { uid, email, deviceId } = author;
    const context = { writeId: id, uid, email, deviceId, at, now: books.now, numbering: 'final' } as const;
    const { changes, document } = await planWrite(books, command, context);
    books.commit(changes);
    return document
      ? { id, ok: true, tempNumber: document.tempNumber, number: document.number }
      : { id, ok: true };
  } catch (error) {
    return { id, ok: false, error: reasonOf(error) };
  }
}

export interface Applied {
  results: WriteResult[];
  /** The last part that was stored: all of it, unless the batch overfilled the books. */
  saved: Saved;
}

/** Applies writes in order and stores them. A refusal leaves no receipt, so that write can be tried again. */
export async function applyWrites(
  sql: Sql,
  opened: LockedBooks,
  writes: readonly ParsedWrite[],
  author: Author,
): Promise<Applied> {
  const results: WriteResult[] = [];
  const receipts = new Map<string, Receipt>();
  let books = opened;

  for (const write of writes) {
    if (books.isFull && results.length > 0) {
      await books.save(author, [...receipts.values()]);
      receipts.clear();
      books = await openFor(sql, books.businessId, writes.slice(results.length));
    }
    const first = receipts.get(write.id) ?? (await books.stored.receipt(write.id));
    const result = first ?? (await applyWrite(books, write, author));
    if (result.ok && !first) receipts.set(write.id, result);
    results.push(result);
  }
  return { results, saved: await books.save(author, [...receipts.values()]) };
}
