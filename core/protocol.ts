/** The envelopes of the sync calls, and the session that they travel under. */
import { z } from 'zod';

import type { Changes } from './collections';
import { instantAt, type Instant } from './dates';
import type { Problem } from './errors';
import { field, listOf } from './fields';
import { LIMITS } from './limits';
import type { Role } from './records';

export interface Invitation {
  id: string;
  businessName: string;
}

export interface Session {
  token: string;
  refreshToken: string;
  uid: string;
  email: string;
  businessId: string | null;
  role: Role | null;
  invitations: Invitation[];
}

/** `type` and `data` are checked write by write, so that a bad one is refused alone. */
export const pushSchema = z.object({
  businessId: field.id.nullish(),
  /** Names the phone across sign-ins. Without it, the session stands for the phone. */
  deviceId: field.id.nullish(),
  /** The phone's last cursor. If the server has lost that history, nothing is applied: 409 `history_lost`. */
  cursor: z.string().max(500).nullish(),
  /** Asks for the page after `cursor` in the same reply. */
  pull: z.boolean().nullish(),
  sentAt: field.instant,
  writes: listOf(
    z.object({ id: field.id, at: field.instant, type: z.unknown().optional(), data: z.unknown().optional() }),
    LIMITS.writesPerPush,
    'too_many_writes',
  ),
});

export type PushRequest = z.output<typeof pushSchema>;

export type WriteResult =
  { id: string; ok: true; tempNumber?: string; number?: string } | { id: string; ok: false; error: Problem };

export interface PushReply {
  results: WriteResult[];
  /** Present when it was asked for and the caller may read. */
  page?: PullPage;
}

/**
 * A pull has two lanes. The live lane carries the standing collections, and every change made since the
 * first page. Whenever it is empty, the older lane carries the earlier history, newest first.
 */
export interface PullPage {
  changes: Changes;
  cursor: string;
  more: boolean;
  /** The cursor no longer held, and this page starts from nothing. */
  reset?: boolean;
  /** The live lane has caught up: the pages so far show the books as they stood at one moment. */
  current: boolean;
  /** Ids of this phone's accepted writes. Their effects are all in by the next `current` page. */
  included?: string[];
  /** The history on this page is from the older lane. A page never has history from both. */
  older?: boolean;
  /** How much of the older lane has been sent, from 0 to 1. Absent once it is done. */
  progress?: number;
  /** The server's clock. */
  now: Instant;
}

export const CLOCK_TOLERANCE_MS = 120_000;

/** When a write was made by the server's clock: shifted if the phone's is off, and never in the future. */
export function correctedTime(at: Instant, sentAt: Instant, nowMs: number): Instant {
  const offset = nowMs - Date.parse(sentAt);
  const shift = Math.abs(offset) > CLOCK_TOLERANCE_MS ? offset : 0;
  const claimed = Date.parse(at);
  const time = Math.max(0, Math.min(claimed + shift, nowMs));
  return time === claimed ? at : instantAt(time);
}
