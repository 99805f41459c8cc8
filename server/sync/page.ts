/** Puts a `PullPage` together as JSON text, around records that are JSON text already. */
import { COLLECTIONS, countChanges, type Collection } from '@/core/collections';
import type { Instant } from '@/core/dates';
import type { PullPage } from '@/core/protocol';
import type { Business } from '@/core/records';
import { visibleChanges } from '@/core/rights';

import { isSameCommit, type Commit } from '../books/commit';
import type { Saved } from '../books/locked-books';
import { EMPTY_CURSOR, encodeCursor, type Cursor } from './cursor';
import { PAGE_LIMITS, type PageRow } from './page-sql';

type Lists = Partial<Record<Collection | 'included', string>>;

function pageJson(envelope: Omit<PullPage, 'changes' | 'included'>, lists: Lists = {}): string {
  const changes = COLLECTIONS.filter((name) => lists[name]).map((name) => `"${name}":${lists[name]}`);
  const included = lists.included ? `"included":${lists.included},` : '';
  return `{"changes":{${changes.join()}},${included}${JSON.stringify(envelope).slice(1)}`;
}

/** Whether a reader holds everything up to and including a commit. */
export function isCaughtUp(cursor: Cursor, head: Commit, premium: boolean): boolean {
  const hasBothLanes = cursor.live === head.version && cursor.older === 0;
  return hasBothLanes && isSameCommit(cursor.commit, head) && cursor.premium === premium;
}

export function idlePage(cursor: Cursor, now: Instant): string {
  return pageJson({ cursor: encodeCursor(cursor), more: false, current: true, now });
}

export function pageWithoutBusiness(reset: boolean, now: Instant): string {
  return pageJson({ cursor: EMPTY_CURSOR, more: false, current: true, now, ...(reset && { reset }) });
}

export function pageFromRow(
  row: PageRow,
  { cursor, reset }: { cursor: Cursor; reset: boolean },
  business: Business,
  now: Instant,
): string {
  const current = !row.live.more;
  const live = current ? row.head.version : (row.live.edge ?? cursor.live);
  let { older } = cursor;
  if (row.older && !row.older.more) older = 0;
  else if (row.older?.edge) older = row.older.edge - 1;

  const lists: Lists = {};
  for (const name of [...COLLECTIONS, 'included'] as const) {
    if (row[name]) lists[name] = `[${row[name]}]`;
  }
  const version = Number(row.businessVersion);
  const isNews = (version > cursor.live && version <= live) || business.premium !== cursor.premium;
  if (isNews || cursor.live === 0) lists.businesses = JSON.stringify([business]);

  const envelope = {
    cursor: encodeCursor({ ...cursor, live, older, commit: row.head, premium: business.premium }),
    more: !current || older > 0,
    current,
    now,
    ...(reset && { reset }),
    ...(row.older?.edge && { older: true }),
    ...(older > 0 && { progress: Math.floor(1000 * (1 - older / cursor.split)) / 1000 }),
  };
  return pageJson(envelope, lists);
}

/** For a pusher who was caught up, the next page is the push's own changes. Null if they overfill a page. */
export function pageFromSave(saved: Saved, cursor: Cursor, uid: string, now: Instant): string | null {
  const visible = visibleChanges(saved.changes, { role: cursor.role, uid });
  const bytes = Object.values(saved.json).reduce((sum, json) => sum + json.length, 0);
  if (countChanges(visible) > PAGE_LIMITS.records || bytes > PAGE_LIMITS.bytes) return null;

  const lists: Lists = {};
  for (const name of COLLECTIONS) {
    const records = visible[name];
    if (!records?.length) continue;
    lists[name] = records === saved.changes[name] ? saved.json[name] : JSON.stringify(records);
  }
  if (saved.receipts.length > 0) lists.included = JSON.stringify(saved.receipts.map(({ id }) => id));
  const next = encodeCursor({ ...cursor, live: saved.after.version, commit: saved.after });
  return pageJson({ cursor: next, more: false, current: true, now }, lists);
}
