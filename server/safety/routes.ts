import { Router } from 'express';

import { changePasswordSchema, confirmationSchema, type AccountSafety } from '@/core/account';
import { refuse } from '@/core/errors';
import { field, parseInput } from '@/core/fields';

import { callerOf, signedIn, type Caller } from '../accounts/caller';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { smallJson } from '../http/bodies';
import { changePassword } from './change-password';
import { isConfirmed, refuseConfirmation } from './confirmation';
import { deleteAccount, getDeletionStatus } from './deletion';
import { deletionPageRoutes } from './deletion-page-routes';

async function safetyOf({ models }: Database, { uid, sessionId }: Caller): Promise<AccountSafety> {
  const user = (await models.users.findByPk(uid)) ?? refuse('signed_out');
  const sessions = await models.sessions.findAll({ where: { uid }, order: [['lastSeenAt', 'DESC']] });
  const phones = sessions.map(({ id, deviceName, lastSeenAt }) => ({
    id,
    name: deviceName,
    lastSeenAt: lastSeenAt.toISOString(),
    current: id === sessionId,
  }));
  return {
    hasPassword: user.passwordHash !== null,
    phones: phones.sort((first, second) => Number(second.current) - Number(first.current)),
  };
}

export function safetyRoutes(context: Context): Router {
  const { db, limits } = context;
  const router = Router();

  router.get('/account', signedIn(db), async (_request, response) => {
    response.json(await safetyOf(db, callerOf(response)));
  });

  router.delete('/account/phones/:id', signedIn(db), async (request, response) => {
    const where = { id: parseInput(field.id, request.params.id), uid: callerOf(response).uid };
    await db.models.sessions.destroy({ where });
    response.status(204).end();
  });

  router.post('/account/password', limits.byAddress, signedIn(db), smallJson, async (request, response) => {
    await changePassword(context, callerOf(response), parseInput(changePasswordSchema, request.body));
    response.status(204).end();
  });

  router.post('/account/deletion', limits.byAddress, signedIn(db), smallJson, async (request, response) => {
    const caller = callerOf(response);
    const confirmation = parseInput(confirmationSchema, request.body);
    if (!(await isConfirmed(context, caller, confirmation))) refuseConfirmation(confirmation);
    await deleteAccount(context, caller.uid);
    response.json({ deleted: true });
  });

  // Unauthenticated, since a deleted account's phones have no token left.
  router.get('/account/deletion/:uid', limits.byAddress, async (request, response) => {
    const uid = parseInput(field.id, request.params.uid);
    const businessId = parseInput(field.id.optional(), request.query.businessId);
    response.json(await getDeletionStatus(db, uid, businessId));
  });

  return router.use(deletionPageRoutes(context));
}
