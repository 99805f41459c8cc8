import { Router } from 'express';

import {
  codeRequestSchema,
  joinSchema,
  refreshSchema,
  setPasswordSchema,
  signInSchema,
} from '@/core/account';
import { parseInput } from '@/core/fields';

import type { Context } from '../context';
import { smallJson } from '../http/bodies';
import { signInWithProvider } from '../identity/sign-in';
import { join } from '../staff/join';
import { callerOf, signedIn } from './caller';
import { mailCode } from './codes';
import { setPassword, signInWithPassword } from './passwords';
import { accountOf, refreshSession, renewSession, sessionFrom } from './sessions';

export function accountRoutes(context: Context): Router {
  const { db, limits } = context;
  const router = Router();

  router.post('/auth/code', limits.byAddress, smallJson, async (request, response) => {
    const { email, language, purpose } = parseInput(codeRequestSchema, request.body);
    await mailCode(context, email, language, purpose ?? 'code');
    response.status(202).json({});
  });

  router.post('/auth/password', limits.byAddress, smallJson, async (request, response) => {
    const grant = await setPassword(context, parseInput(setPasswordSchema, request.body));
    response.json(await sessionFrom(db, grant));
  });

  router.post('/auth/session', limits.byAddress, smallJson, async (request, response) => {
    const body = parseInput(signInSchema, request.body);
    const grant =
      body.provider === 'email' ? signInWithPassword(context, body) : signInWithProvider(context, body);
    response.json(await sessionFrom(db, await grant));
  });

  router.post('/auth/refresh', limits.byAddress, smallJson, async (request, response) => {
    const { refreshToken } = parseInput(refreshSchema, request.body);
    response.json(await sessionFrom(db, await refreshSession(db, refreshToken)));
  });

  router.post('/auth/join', limits.byAddress, signedIn(db), smallJson, async (request, response) => {
    const caller = callerOf(response);
    await join(db, caller, parseInput(joinSchema, request.body));
    response.json(await sessionFrom(db, await renewSession(db, caller.sessionId)));
  });

  router.get('/auth/session', signedIn(db), async (_request, response) => {
    response.json(await accountOf(db, callerOf(response).uid));
  });

  router.delete('/auth/session', signedIn(db), async (_request, response) => {
    await db.models.sessions.destroy({ where: { id: callerOf(response).sessionId } });
    response.status(204).end();
  });

  return router;
}
