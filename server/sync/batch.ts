import { planWrite } from '@/core/apply/plan-write';
import { needsOf } from '@/core/book-source';
import type { Instant } from '@/core/dates';
import { Refusal, type Problem } from '@/core/errors';
import { correctedTime, type PushRequest, type WriteResult } from '@/core/protocol';
import { parseCommand, type Command } from '@/core/writes';

import { LockedBooks, type Saved, type Writer } from '../books/locked-books';
import type { Questions, Receipt } from '../books/stored-books';
import type { Sql } from '../db/database';

/** Documents can be very long, so only this many are read ahead; the rest are read as they are needed. */
const FACTS_READ_AHEAD = 16;
const CHUNK_SIZE = 64;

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

/** The records and receipts that the first chunk of `writes` refers to by id. */
function getChunkQuestions(writes: readonly ParsedWrite[]): Questions {
  const chunk = writes.slice(0, CHUNK_SIZE);
  const needs = needsOf(chunk.flatMap(({ command }) => command ?? []));
  const facts = [...needs.facts].slice(0, FACTS_READ_AHEAD);
  return { ...needs, facts, receipts: chunk.map(({ id }) => id) };
}

/** Opens the books with the first chunk of `writes` prefetched. */
export function openBooksForWrites(
  sql: Sql,
  businessId: string,
  writes: readonly ParsedWrite[],
): Promise<LockedBooks> {
  return LockedBooks.open(sql, businessId, getChunkQuestions(writes));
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

interface AppliedChunk {
  results: WriteResult[];
  /** For the writes that were accepted for the first time. A refused write has none, so it can be retried. */
  receipts: Receipt[];
}

/** Applies the first chunk of `writes` in memory: at least one write, and no more once `books` is full. */
async function applyChunk(
  books: LockedBooks,
  writes: readonly ParsedWrite[],
  author: Author,
  batchReceipts: Map<string, Receipt>,
): Promise<AppliedChunk> {
  const chunk: AppliedChunk = { results: [], receipts: [] };
  for (const write of writes.slice(0, CHUNK_SIZE)) {
    const existingReceipt = batchReceipts.get(write.id) ?? (await books.stored.receipt(write.id));
    const result = existingReceipt ?? (await applyWrite(books, write, author));
    chunk.results.push(result);
    if (result.ok && !existingReceipt) {
      batchReceipts.set(write.id, result);
      chunk.receipts.push(result);
    }
    if (books.isFull) break;
  }
  return chunk;
}

export interface Applied {
  results: WriteResult[];
  /** The last chunk's save, which covers the whole batch only if that had one chunk. */
  saved: Saved;
}

/**
 * Applies `writes` in order and stores them in the caller's transaction. While a chunk is applied in memory,
 * PostgreSQL prefetches the next chunk and stores the previous one.
 */
export async function applyWrites(
  sql: Sql,
  openedBooks: LockedBooks,
  writes: readonly ParsedWrite[],
  author: Author,
): Promise<Applied> {
  const results: WriteResult[] = [];
  const batchReceipts = new Map<string, Receipt>();
  let unsavedReceipts: Receipt[] = [];
  let books = openedBooks;

  while (results.length < writes.length) {
    const remainingWrites = writes.slice(results.length);
    if (books.isFull && results.length > 0) {
      await books.save(author, unsavedReceipts);
      unsavedReceipts = [];
      books = await openBooksForWrites(sql, books.businessId, remainingWrites);
    }
    const tasks = [
      books.stored.prefetch(getChunkQuestions(remainingWrites.slice(CHUNK_SIZE))),
      books.save(author, unsavedReceipts),
      applyChunk(books, remainingWrites, author, batchReceipts),
    ] as const;
    // A failure releases the connection, so no task may still be running when one is thrown.
    await Promise.allSettled(tasks);
    const [, , chunk] = await Promise.all(tasks);
    results.push(...chunk.results);
    unsavedReceipts = chunk.receipts;
  }
  return { results, saved: await books.save(author, unsavedReceipts) };
}
