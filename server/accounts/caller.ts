import type { RequestHandler, Response } from 'express';

import { refuse } from '@/core/errors';
import { may, type Right } from '@/core/rights';

import { prepared, type Database } from '../db/database';
import { admit, membershipSql, type Membership } from './membership';
import { hashToken } from './secrets';

/** Who is calling. It is read from the database on every call, so a change of role or shop holds at once. */
export interface Caller {
  sessionId: string;
  uid: string;
  email: string;
  membership: Membership | null;
  /** Taken before the body is read, so that a slow upload does not look like a wrong clock. */
  arrivedMs: number;
}

const CALLER = prepared(
  'caller',
  () => `SELECT s.id AS "sessionId", u.id AS uid, u.email, ${membershipSql('u.id')} AS membership,
      s.last_seen_at < now() - interval '5 minutes' AS unseen
    FROM session_tokens k JOIN sessions s ON s.id = k.session_id JOIN users u ON u.id = s.uid
    WHERE k.access_hash = $1 AND k.expires_at > now()`,
);

/** Lets only a live bearer token through. Put it ahead of the body parser, and read it with `callerOf`. */
export function signedIn(db: Database): RequestHandler {
  return async (request, response, next) => {
    const arrivedMs = Date.now();
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? refuse('signed_out');
    const [row] = await db.query<Omit<Caller, 'arrivedMs'> & { unseen: boolean }>(CALLER, [hashToken(token)]);
    const { unseen, ...caller } = row ?? refuse('signed_out');
    if (unseen)
      await db.models.sessions.update({ lastSeenAt: new Date() }, { where: { id: caller.sessionId } });
    response.locals.caller = { ...caller, arrivedMs } satisfies Caller;
    next();
  };
}

export function callerOf(response: Response): Caller {
  return response.locals.caller as Caller;
}

/** The caller's membership, if they are not shut out and have the right. Every member may `sell`. */
export function memberWith(
  response: Response,
  right: Right,
  purpose: 'read' | 'upload' = 'read',
): Membership {
  const membership = callerOf(response).membership ?? refuse('no_business');
  admit(membership, purpose);
  return may(membership, right) ? membership : refuse('not_allowed');
}
