import { DAY_MS, dayIn, instantAt, later, type Day, type Instant } from '@/core/dates';
import { refuse } from '@/core/errors';
import { isPremiumAt } from '@/core/premium';
import type { Business } from '@/core/records';

import { changeBooks } from '../books/locked-books';
import type { Database } from '../db/database';
import { SetupError } from '../settings';

interface PremiumStatus {
  premium: boolean;
  premiumUntil: Instant;
}

function changePremium(
  db: Database,
  businessId: string,
  endOf: (business: Business, now: Instant) => Instant,
): Promise<PremiumStatus> {
  return changeBooks(db, businessId, async (books) => {
    const business = (await books.business()) ?? refuse('no_business');
    const premiumUntil = endOf(business, books.now);
    const status = { premium: isPremiumAt({ premiumUntil }, books.now), premiumUntil };
    if (premiumUntil !== business.premiumUntil) books.commit({ businesses: [{ ...business, ...status }] });
    return status;
  });
}

/** Never shortens Premium, so an old purchase can safely be restored. */
export function extendPremium(db: Database, businessId: string, until: Instant): Promise<PremiumStatus> {
  const end = instantAt(Date.parse(until));
  return changePremium(db, businessId, ({ premiumUntil }) => later(premiumUntil ?? end, end));
}

/** The last millisecond of a day in a zone. A search needs no offsets, and so is right across clock changes. */
function endOfDay(day: Day, timeZone: string): Instant {
  let within = Date.parse(day);
  let beyond = within + 2 * DAY_MS;
  while (beyond - within > 1) {
    const middle = Math.floor((within + beyond) / 2);
    if (dayIn(timeZone, middle) > day) beyond = middle;
    else within = middle;
  }
  return instantAt(within);
}

/** The operator's change. A past day ends a running Premium now, so work done offline under it still uploads. */
export async function setPremiumDay(db: Database, ownerEmail: string, day: Day): Promise<PremiumStatus> {
  const user = await db.models.users.findOne({ where: { email: ownerEmail } });
  if (!user) throw new SetupError(`No account has the email ${ownerEmail}.`);
  const owned = await db.models.businesses.findOne({ where: { ownerUid: user.id }, attributes: ['id'] });
  if (!owned) throw new SetupError(`${ownerEmail} does not own a business.`);

  return changePremium(db, owned.getDataValue('id'), ({ premium, timeZone }, now) => {
    const end = endOfDay(day, timeZone);
    return premium ? later(end, instantAt(Date.parse(now) - 1)) : end;
  });
}
