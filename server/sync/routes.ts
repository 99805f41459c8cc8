import express, { Router, type Request } from 'express';
import { z } from 'zod';

import { Refusal } from '@/core/errors';
import { field, parseInput } from '@/core/fields';
import { LIMITS } from '@/core/limits';
import { pushSchema } from '@/core/protocol';

import { callerOf, signedIn, type Caller } from '../accounts/caller';
import type { Context } from '../context';
import { sendJsonText } from '../http/bodies';
import { parseWrites } from './batch';
import { decodeCursor } from './cursor';
import { pull } from './pull';
import { push, type Push } from './push';

const pullSchema = z.object({
  since: z.string().optional(),
  device: field.id.optional(),
  limit: z
    .string()
    .regex(/^[1-9]\d{0,8}$/)
    .transform(Number)
    .optional(),
});

function readPush(request: Request, caller: Caller): Push & { wantsPage: boolean } {
  const body = parseInput(pushSchema, request.body);
  // Unchecked input can take many times its size in memory, so it is not kept while waiting for the lock.
  request.body = undefined;
  return {
    author: { uid: caller.uid, email: caller.email, deviceId: body.deviceId ?? caller.sessionId },
    businessId: body.businessId,
    cursor: decodeCursor(body.cursor),
    writes: parseWrites(body, caller.arrivedMs),
    hasBusinessSave: body.writes.some(({ type }) => type === 'business.save'),
    wantsPage: body.pull ?? false,
  };
}

/** Staff may still upload for a while after they can no longer read. */
function noPageIfRefused(error: unknown): null {
  if (error instanceof Refusal) return null;
  throw error;
}

export function syncRoutes({ db, invitationMail }: Context): Router {
  const router = Router();
  const pushJson = express.json({ limit: LIMITS.bytesPerPush });

  router.post('/sync', signedIn(db), pushJson, async (request, response) => {
    const caller = callerOf(response);
    const batch = readPush(request, caller);
    const { results, membership, saved } = await push(db, caller.membership, batch);
    if (batch.writes.some(({ command }) => command?.type === 'member.save')) invitationMail.wake();

    const next = { reader: batch.author, membership, since: batch.cursor, saved };
    const page = batch.wantsPage && (await pull(db, next).catch(noPageIfRefused));
    response.status(results.every(({ ok }) => ok) ? 200 : 422);
    sendJsonText(response, `{"results":${JSON.stringify(results)}${page ? `,"page":${page}` : ''}}`);
  });

  router.get('/sync', signedIn(db), async (request, response) => {
    const { uid, sessionId, membership } = callerOf(response);
    const { since, device, limit } = parseInput(pullSchema, request.query);
    const reader = { uid, deviceId: device ?? sessionId };
    sendJsonText(response, await pull(db, { reader, membership, since: decodeCursor(since), limit }));
  });

  return router;
}
