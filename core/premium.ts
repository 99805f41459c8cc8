import { DAY_MS, type Instant } from './dates';
import type { Business } from './records';

export const FREE_DESIGN = 'classic';
/** For this long after a lapse, work done before it still uploads. */
export const UPLOAD_GRACE_DAYS = 30;

type Subscriber = Pick<Business, 'premiumUntil'>;

export function isPremiumAt({ premiumUntil }: Subscriber, at: Instant): boolean {
  return premiumUntil !== null && at <= premiumUntil;
}

export function isWithinGrace({ premiumUntil }: Subscriber, now: Instant): boolean {
  return premiumUntil !== null && Date.parse(now) <= Date.parse(premiumUntil) + UPLOAD_GRACE_DAYS * DAY_MS;
}
