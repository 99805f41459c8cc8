import { randomUUID } from 'node:crypto';

import type { Transaction } from 'sequelize';
import type { z } from 'zod';

import type { providerSignInSchema } from '@/core/account';
import { refuse } from '@/core/errors';

import { redeemCode } from '../accounts/codes';
import { admit, membershipOf } from '../accounts/membership';
import { hashToken } from '../accounts/secrets';
import { openSession, renewSession, type Grant } from '../accounts/sessions';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { verifyIdToken, type Holder } from './id-token';

type SignIn = z.output<typeof providerSignInSchema>;

/** Joins a new identity to the account of an address, which is made if need be. Only a proven address counts. */
async function linkAccount(context: Context, request: SignIn, holder: Holder): Promise<string> {
  const { models, sequelize } = context.db;
  const { provider, email, code } = request;
  const linkTo = (proven: string) => async (transaction: Transaction) => {
    const [{ id: uid }] = await models.users.upsert(
      { email: proven, passwordHash: null },
      { conflictFields: ['email'], fields: ['email'], transaction },
    );
    const identity = { provider, subject: holder.subject, uid, vouched: holder.isVouched };
    await models.identities.upsert(identity, { transaction });
    return uid;
  };

  if (holder.email && holder.isVouched) return sequelize.transaction(linkTo(holder.email));
  if (email && code) return redeemCode(context, { email, code }, linkTo(email));
  return refuse('email_unproven', holder.email ? { email: holder.email } : undefined);
}

/** Null if the nonce is unused. A used one only answers the phone that used it, whose reply was lost. */
async function answerAgain(db: Database, { nonce, retryKey }: SignIn): Promise<Grant | null> {
  const used = await db.models.nonces.findByPk(hashToken(nonce));
  if (!used) return null;
  const isSamePhone = retryKey && used.retryHash?.equals(hashToken(retryKey));
  return isSamePhone ? renewSession(db, used.sessionId) : refuse('provider_failed');
}

/** Spends the nonce and the relay's code on a new session. Null if another call spent the nonce meanwhile. */
function spend(db: Database, request: SignIn, holder: Holder, uid: string): Promise<Grant | null> {
  const { identities, nonces, relays, users } = db.models;
  const { provider, idToken, nonce, retryKey, deviceName } = request;
  return db.sequelize.transaction(async (transaction) => {
    // A reset or a deletion that ran meanwhile may have cut the link.
    await users.findByPk(uid, { transaction, lock: transaction.LOCK.SHARE });
    const identity = await identities.findOne({
      where: { provider, subject: holder.subject, uid },
      transaction,
    });
    if (!identity) refuse('provider_failed');

    const sessionId = randomUUID();
    const retryHash = retryKey ? hashToken(retryKey) : null;
    const [spent] = await nonces.upsert(
      { nonceHash: hashToken(nonce), retryHash, sessionId, expiresAt: holder.expiresAt },
      { fields: ['nonceHash'], transaction },
    );
    if (spent.sessionId !== sessionId) return null;

    const relay = await relays.findOne({ where: { tokenHash: hashToken(idToken) }, transaction });
    if (relay?.refreshToken) await identity.update({ refreshToken: relay.refreshToken }, { transaction });
    await relay?.destroy({ transaction });
    return openSession(db, { id: sessionId, uid, deviceName }, transaction);
  });
}

export async function signInWithProvider(context: Context, request: SignIn): Promise<Grant> {
  const { db, log, providers } = context;
  const { provider } = request;
  const holder = await verifyIdToken(providers[provider] ?? refuse('provider_off'), request, log);
  const repeated = await answerAgain(db, request);
  if (repeated) return repeated;

  const known = await db.models.identities.findOne({ where: { provider, subject: holder.subject } });
  const uid = known?.uid ?? (await linkAccount(context, request, holder));
  const membership = await membershipOf(db, uid);
  if (membership) admit(membership, 'read');

  const grant = (await spend(db, request, holder, uid)) ?? (await answerAgain(db, request));
  return grant ?? refuse('provider_failed');
}
