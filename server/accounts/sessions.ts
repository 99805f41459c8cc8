import { Op, type Transaction } from 'sequelize';

import { refuse } from '@/core/errors';
import type { Session } from '@/core/protocol';

import type { Database } from '../db/database';
import { unlinkUnvouchedIdentities } from '../identity/revocations';
import { invitationsTo } from '../staff/invitations';
import { membershipOf } from './membership';
import { hashToken, newToken } from './secrets';

const ACCESS_TOKEN_MS = 3_600_000;

/** A new pair of tokens, and whose they are. */
export type Grant = Pick<Session, 'token' | 'refreshToken' | 'uid'>;

/** Holds the session, so that a sign-out cannot slip in before the transaction ends. */
async function issueTokens(db: Database, sessionId: string, transaction: Transaction): Promise<Grant> {
  const session = await db.models.sessions.findByPk(sessionId, { transaction, lock: true });
  if (!session) refuse('signed_out');
  const [token, refreshToken] = [newToken(), newToken()];
  const expiresAt = new Date(Date.now() + ACCESS_TOKEN_MS);
  await db.models.tokens.create(
    { sessionId, accessHash: hashToken(token), refreshHash: hashToken(refreshToken), expiresAt },
    { transaction },
  );
  return { token, refreshToken, uid: session.uid };
}

/** Signs a phone in. */
export async function openSession(
  db: Database,
  { deviceName, ...session }: { id?: string; uid: string; deviceName?: string | null },
  transaction: Transaction,
): Promise<Grant> {
  const { id } = await db.models.sessions.create(
    { ...session, deviceName: deviceName || null },
    { transaction },
  );
  return issueTokens(db, id, transaction);
}

/**
 * For a new password: ends every session except `sessionId`. Whoever once saw a mailed code may have linked
 * their own Apple or Google account with it, so such links must be proved again.
 */
export async function endOtherSessions(
  db: Database,
  { uid, sessionId }: { uid: string; sessionId?: string },
  transaction: Transaction,
): Promise<void> {
  const others = sessionId ? { id: { [Op.ne]: sessionId } } : {};
  await unlinkUnvouchedIdentities(db, uid, transaction);
  await db.models.sessions.destroy({ where: { uid, ...others }, transaction });
}

/** More tokens for a phone that is signed in. Those that it has go on working. */
export function renewSession(db: Database, sessionId: string): Promise<Grant> {
  return db.sequelize.transaction((transaction) => issueTokens(db, sessionId, transaction));
}

/** Using a refresh token ends only those issued before it, so a phone whose reply was lost can ask again. */
export function refreshSession(db: Database, refreshToken: string): Promise<Grant> {
  const { tokens } = db.models;
  return db.sequelize.transaction(async (transaction) => {
    const used = await tokens.findOne({ where: { refreshHash: hashToken(refreshToken) }, transaction });
    if (!used) refuse('signed_out');
    const grant = await issueTokens(db, used.sessionId, transaction);
    const earlier = { sessionId: used.sessionId, id: { [Op.lt]: used.id } };
    await tokens.destroy({ where: { ...earlier, expiresAt: { [Op.lt]: new Date() } }, transaction });
    await tokens.update(
      { refreshHash: null },
      { where: { ...earlier, refreshHash: { [Op.ne]: null } }, transaction },
    );
    return grant;
  });
}

/** Where a user stands now: a session without its tokens. */
export async function accountOf(db: Database, uid: string): Promise<Omit<Session, 'token' | 'refreshToken'>> {
  const { email } = (await db.models.users.findByPk(uid)) ?? refuse('signed_out');
  const membership = await membershipOf(db, uid);
  return {
    uid,
    email,
    businessId: membership?.businessId ?? null,
    role: membership?.role ?? null,
    invitations: await invitationsTo(db, email),
  };
}

export async function sessionFrom(db: Database, grant: Grant): Promise<Session> {
  return { ...grant, ...(await accountOf(db, grant.uid)) };
}
