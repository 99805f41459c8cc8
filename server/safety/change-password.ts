import type { z } from 'zod';

import type { changePasswordSchema } from '@/core/account';
import { refuse } from '@/core/errors';

import type { Caller } from '../accounts/caller';
import { hashSecret } from '../accounts/secrets';
import { endOtherSessions } from '../accounts/sessions';
import type { Context } from '../context';
import { isConfirmed, refuseConfirmation } from './confirmation';

/** Sets a first password too. Only the calling phone stays signed in. */
export async function changePassword(
  context: Context,
  caller: Caller,
  request: z.output<typeof changePasswordSchema>,
): Promise<void> {
  const { db, limits } = context;
  const { uid, email, sessionId } = caller;
  // After a lost reply the old password or the code is spent, and the new password is the current one.
  const isAllowed =
    (await isConfirmed(context, caller, request)) ||
    (await isConfirmed(context, caller, { currentPassword: request.password }));
  if (!isAllowed) refuseConfirmation(request);

  const passwordHash = await hashSecret(request.password);
  await db.sequelize.transaction(async (transaction) => {
    await db.models.users.update({ passwordHash }, { where: { id: uid }, transaction });
    // A reset that ran meanwhile has ended this session, and must not be undone by it.
    if (!(await db.models.sessions.findByPk(sessionId, { transaction }))) refuse('signed_out');
    await endOtherSessions(db, { uid, sessionId }, transaction);
  });
  await limits.forgive('wrongPasswords', email);
}
