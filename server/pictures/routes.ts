/** Logos and product photos. A record names one as `/pictures/<id>`, and an id never changes its picture. */
import express, { Router } from 'express';

import { refuse } from '@/core/errors';
import { field, parseInput } from '@/core/fields';
import { LIMITS } from '@/core/limits';

import { memberWith, signedIn } from '../accounts/caller';
import type { Membership } from '../accounts/membership';
import type { Context } from '../context';
import type { Database } from '../db/database';

/** Anyone can open a shop, and one that has never had Premium needs room only for its logos. */
export const PICTURE_ROOM = { free: 100, premium: 20_000 } as const;

const SIGNATURES = [
  { type: 'image/jpeg', start: Buffer.from('ffd8ff', 'hex') },
  { type: 'image/png', start: Buffer.from('89504e470d0a1a0a', 'hex') },
];

function typeOf(bytes: Buffer): string {
  const signature = SIGNATURES.find(({ start }) => start.equals(bytes.subarray(0, start.length)));
  return signature?.type ?? refuse('bad_picture');
}

function storePicture(
  db: Database,
  { businessId, premiumUntil }: Membership,
  id: string,
  bytes: Buffer,
): Promise<void> {
  const type = typeOf(bytes);
  return db.locking({ table: 'businesses', id: businessId }, async (sql) => {
    const [shop] = await sql.query<{ same: boolean | null; pictures: number }>(
      `SELECT (SELECT bytes = $3 FROM pictures WHERE business_id = $1 AND id = $2) AS same,
        (SELECT count(*)::integer FROM pictures WHERE business_id = $1) AS pictures
        FROM businesses WHERE id = $1`,
      [businessId, id, bytes],
    );
    if (!shop) refuse('no_business');
    if (shop.same) return;
    if (shop.same === false) refuse('id_taken');
    if (shop.pictures >= PICTURE_ROOM[premiumUntil ? 'premium' : 'free']) refuse('too_many_pictures');
    const picture = [businessId, id, type, bytes];
    await sql.query('INSERT INTO pictures (business_id, id, type, bytes) VALUES ($1, $2, $3, $4)', picture);
  });
}

export function pictureRoutes({ db }: Context): Router {
  const router = Router();
  const pictureBytes = express.raw({ type: () => true, limit: LIMITS.bytesPerPicture });

  router.put('/pictures/:id', signedIn(db), pictureBytes, async (request, response) => {
    const membership = memberWith(response, 'catalog', 'upload');
    const id = parseInput(field.id, request.params.id);
    await storePicture(db, membership, id, request.body ?? refuse('bad_picture'));
    response.json({ url: `/pictures/${id}` });
  });

  router.get('/pictures/:id', signedIn(db), async (request, response) => {
    const { businessId } = memberWith(response, 'sell');
    const id = parseInput(field.id, request.params.id);
    const picture = (await db.models.pictures.findOne({ where: { businessId, id } })) ?? refuse('not_found');
    response.type(picture.type).send(picture.bytes);
  });

  return router;
}
