import { refuse } from '@/core/errors';
import type { Role } from '@/core/records';

import type { Commit } from '../books/commit';

export interface Cursor {
  businessId: string;
  role: Role;
  /** What the reader was last told. Premium ends with no write to announce it. */
  premium: boolean;
  /** The live lane has been sent up to this version. */
  live: number;
  /** The business's version at the first page. History up to it belongs to the older lane. */
  split: number;
  /** The older lane has yet to send history from this version down. Zero once it is done. */
  older: number;
  /** The latest commit that the reader's records can show. */
  commit: Commit;
}

/** The cursor of a reader who has no business, and so holds nothing. */
export const EMPTY_CURSOR = 'none';

const ROLES: readonly Role[] = ['owner', 'manager', 'cashier'];
const ID_BYTES = 16;
const NUMBER_BYTES = 6;
const offsetOf = (index: number): number => ID_BYTES + 2 + index * NUMBER_BYTES;
const CURSOR_BYTES = offsetOf(5);

export function encodeCursor({ businessId, role, premium, live, split, older, commit }: Cursor): string {
  const bytes = Buffer.alloc(CURSOR_BYTES);
  bytes.write(businessId.replaceAll('-', ''), 'hex');
  bytes.set([ROLES.indexOf(role), Number(premium)], ID_BYTES);
  [live, split, older, commit.version, commit.nonce].forEach((value, index) => {
    bytes.writeUIntBE(value, offsetOf(index), NUMBER_BYTES);
  });
  return bytes.toString('base64url');
}

/** Null for a reader who starts from nothing. */
export function decodeCursor(text: string | null | undefined): Cursor | null {
  if (!text || text === EMPTY_CURSOR) return null;
  const bytes = Buffer.from(text, 'base64url');
  if (bytes.length !== CURSOR_BYTES || bytes.toString('base64url') !== text) refuse('bad_cursor');

  const number = (index: number): number => bytes.readUIntBE(offsetOf(index), NUMBER_BYTES);
  const cursor: Cursor = {
    businessId: bytes.toString('hex', 0, ID_BYTES).replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-'),
    role: ROLES[bytes.readUInt8(ID_BYTES)] ?? refuse('bad_cursor'),
    premium: bytes.readUInt8(ID_BYTES + 1) === 1,
    live: number(0),
    split: number(1),
    older: number(2),
    commit: { version: number(3), nonce: number(4) },
  };
  const { live, split, older, commit } = cursor;
  if (split === 0 || older > split || Math.max(live, split) > commit.version) refuse('bad_cursor');
  return cursor;
}
