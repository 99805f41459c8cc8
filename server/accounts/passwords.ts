import type { z } from 'zod';

import type { setPasswordSchema } from '@/core/account';
import { refuse } from '@/core/errors';

import type { Context } from '../context';
import { redeemCode } from './codes';
import { admit, membershipOf } from './membership';
import { hashSecret, matchesSecret } from './secrets';
import { openSession, endOtherSessions, type Grant } from './sessions';

type NewPassword = z.output<typeof setPasswordSchema>;

/** Creates the account, or resets its password and ends its other sessions. */
export async function setPassword(context: Context, request: NewPassword): Promise<Grant> {
  const { db, limits } = context;
  const { email, password, deviceName } = request;
  const grant = await redeemCode(context, request, async (transaction) => {
    const [{ id: uid }] = await db.models.users.upsert(
      { email, passwordHash: await hashSecret(password) },
      { conflictFields: ['email'], fields: ['passwordHash'], transaction },
    );
    await endOtherSessions(db, { uid }, transaction);
    return openSession(db, { uid, deviceName }, transaction);
  });
  // Someone else's guessing must not keep out whoever has just proved the address.
  await limits.forgive('wrongPasswords', email);
  return grant;
}

export async function signInWithPassword(
  { db, limits }: Context,
  { email, password, deviceName }: Omit<NewPassword, 'code'>,
): Promise<Grant> {
  const { users } = db.models;
  const user = await users.findOne({ where: { email } });
  const right = await limits.guess('wrongPasswords', email, () =>
    matchesSecret(user?.passwordHash, password),
  );
  if (!user || !right) refuse('wrong_password');

  const membership = await membershipOf(db, user.id);
  if (membership) admit(membership, 'read');

  return db.sequelize.transaction(async (transaction) => {
    // A reset that ran meanwhile has ended every session made with this password.
    const where = { id: user.id, passwordHash: user.passwordHash };
    if (!(await users.findOne({ where, transaction, lock: transaction.LOCK.SHARE })))
      refuse('wrong_password');
    return openSession(db, { uid: user.id, deviceName }, transaction);
  });
}
