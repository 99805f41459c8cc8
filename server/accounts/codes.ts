/** Six-digit codes, which prove that someone can read an address's mail. */
import { randomInt } from 'node:crypto';

import { Op, literal, type Transaction } from 'sequelize';

import { CODE_MINUTES } from '@/core/account';
import { refuse } from '@/core/errors';

import type { Context } from '../context';
import { isRefusedAddress } from '../mailer';
import { hashSecret, matchesSecret } from './secrets';

const TRIES = 5;

/** A new code takes the place of the address's last one. */
export async function mailCode(
  context: Context,
  email: string,
  language?: string | null,
  kind: 'code' | 'deletion' = 'code',
): Promise<void> {
  const { db, limits, log, mailer } = context;
  await limits.spend('mailedCodes', email);
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const expiresAt = new Date(Date.now() + CODE_MINUTES * 60_000);
  await db.models.codes.upsert({ email, codeHash: await hashSecret(code), tries: 0, expiresAt });
  try {
    await mailer.send({ kind, to: email, language, params: { code, minutes: CODE_MINUTES } });
  } catch (error) {
    log.warn({ error }, 'a code was not mailed');
    refuse(isRefusedAddress(error) ? 'bad_email' : 'mail_failed');
  }
}

/** Checks a code, and spends it in the same transaction as the `work` that it allows. */
export async function redeemCode<T>(
  { db, limits }: Context,
  { email, code }: { email: string; code: string },
  work: (transaction: Transaction) => Promise<T>,
): Promise<T> {
  const { codes } = db.models;
  // The try is counted before it is judged, so that guesses sent together get no more than their share.
  const [, [mailed]] = await codes.update(
    { tries: literal('tries + 1') },
    { where: { email, tries: { [Op.lt]: TRIES }, expiresAt: { [Op.gt]: new Date() } }, returning: true },
  );
  const { codeHash } = mailed ?? refuse('wrong_code');
  if (!(await limits.guess('wrongCodes', email, () => matchesSecret(codeHash, code)))) refuse('wrong_code');

  return db.sequelize.transaction(async (transaction) => {
    const spent = await codes.destroy({ where: { email, codeHash }, transaction });
    return spent === 1 ? work(transaction) : refuse('wrong_code');
  });
}
