import { dayIn, daysBetween, instantAt, type Instant } from '@/core/dates';
import { isPremiumAt } from '@/core/premium';
import { useBooksState, useClock } from '@/src/providers';

const EXPIRY_WARNING_DAYS = 7;

interface Premium {
  active: boolean;
  /** The shop had Premium, and it has ended. */
  lapsed: boolean;
  /** 0 on its last day. Null unless it is active. */
  daysLeft: number | null;
  /** True while `daysLeft` is at most `EXPIRY_WARNING_DAYS`. */
  expiresSoon: boolean;
  until: Instant | null;
}

export function usePremium(): Premium {
  const { until, timeZone } = useBooksState(({ business }) => ({
    until: business?.premiumUntil ?? null,
    timeZone: business?.timeZone ?? 'UTC',
  }));
  const daysLeft = useClock((now) =>
    until && isPremiumAt({ premiumUntil: until }, instantAt(now))
      ? daysBetween(dayIn(timeZone, now), dayIn(timeZone, Date.parse(until)))
      : null,
  );
  const active = daysLeft !== null;
  const expiresSoon = active && daysLeft <= EXPIRY_WARNING_DAYS;
  return { active, lapsed: !active && until !== null, daysLeft, expiresSoon, until };
}
