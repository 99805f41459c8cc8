import { randomInt } from 'node:crypto';

import { hashToken } from '../accounts/secrets';
import type { Context } from '../context';
import { isRefusedAddress } from '../mailer';

const CODE_DAYS = 14;
const CODE_LENGTH = 24;
/** No two of these look alike. */
const CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
const LONGEST_PAUSE_SECONDS = 600;
/** A relay that is set up wrong refuses good addresses too, so a refusal is believed only after about a day. */
const ATTEMPTS_IF_REFUSED = 150;

interface Claimed {
  id: string;
  email: string;
  attempts: number;
  shop: string;
  language: string;
}

/** Puts the mail off for longer than sending can take. If this process dies, it falls due again by itself. */
const CLAIM = `
  UPDATE invitations i SET mail_due_at = now() + interval '2 minutes', mail_attempts = mail_attempts + 1,
    code_hash = $1, code_expires_at = now() + interval '${CODE_DAYS} days'
  FROM businesses b
  WHERE b.id = i.business_id AND i.id = (
    SELECT id FROM invitations WHERE mail_due_at <= now() ORDER BY mail_due_at LIMIT 1 FOR UPDATE SKIP LOCKED)
  RETURNING i.id, i.email, i.mail_attempts AS attempts, b.name AS shop, b.language`;

/** A pause of null leaves nothing due. */
const SETTLE = `UPDATE invitations SET mail_due_at = now() + make_interval(secs => $2) WHERE id = $1`;

/** Mails one invitation that is due, and says whether there was one. Its code is made now, and only hashed. */
export async function mailNextInvitation(context: Pick<Context, 'db' | 'mailer' | 'log'>): Promise<boolean> {
  const { db, mailer, log } = context;
  const code = Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join(
    '',
  );
  const [claimed] = await db.query<Claimed>(CLAIM, [hashToken(code)]);
  if (!claimed) return false;

  const { id, email, attempts, shop, language } = claimed;
  let pause: number | null = null;
  try {
    await mailer.send({ kind: 'invitation', to: email, language, params: { shop, code, days: CODE_DAYS } });
  } catch (error) {
    log.warn({ error, attempts }, 'an invitation was not mailed');
    const givesUp = isRefusedAddress(error) && attempts >= ATTEMPTS_IF_REFUSED;
    if (!givesUp) pause = Math.min(2 ** attempts, LONGEST_PAUSE_SECONDS);
  }
  await db.query(SETTLE, [id, pause]);
  return true;
}
