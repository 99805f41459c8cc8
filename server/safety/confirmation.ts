/** Holding a signed-in phone is not enough to change the password or delete the account. */
import type { Confirmation } from '@/core/account';
import { problemOf, refuse } from '@/core/errors';

import type { Caller } from '../accounts/caller';
import { redeemCode } from '../accounts/codes';
import { matchesSecret } from '../accounts/secrets';
import type { Context } from '../context';

export async function isConfirmed(
  context: Context,
  { uid, email }: Caller,
  { currentPassword, code }: Confirmation,
): Promise<boolean> {
  if (code) {
    return redeemCode(context, { email, code }, async () => true).catch((error: unknown) =>
      problemOf(error).code === 'wrong_code' ? false : Promise.reject(error),
    );
  }
  const password = currentPassword ?? refuse('required', undefined, 'currentPassword');
  const user = await context.db.models.users.findByPk(uid);
  // Counted apart from sign-ins, so that a stranger's guessing cannot stop a change of password.
  return context.limits.guess('wrongPasswords', uid, () => matchesSecret(user?.passwordHash, password));
}

/** Never with a 401, which a phone takes for an expired token. */
export function refuseConfirmation({ code }: Confirmation): never {
  return code
    ? refuse('code_not_confirmed', undefined, 'code')
    : refuse('password_not_confirmed', undefined, 'currentPassword');
}
