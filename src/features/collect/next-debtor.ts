import { dayIn, shiftDay, type Day, type Instant } from '@/core/dates';

import type { Debtor } from './debtors';

const RECENT_REMINDER_DAYS = 7;

/**
 * The first of `debtors` with no reminder today. Overdue debtors with no recent reminder take priority, so an
 * owner who works through part of a long list each day does not start from the same customers every time.
 */
export function findNextDebtor(debtors: readonly Debtor[], today: Day, timeZone: string): Debtor | undefined {
  const yesterday = shiftDay(today, -1);
  const recentSince = shiftDay(today, -RECENT_REMINDER_DAYS);
  // The text comparison rules out older instants first, because time zone conversion is slow on Hermes.
  const isToday = (instant: Instant): boolean =>
    instant >= yesterday && dayIn(timeZone, Date.parse(instant)) >= today;

  return (
    debtors.find(
      ({ daysLate, customer: { remindedAt } }) => daysLate > 0 && (!remindedAt || remindedAt < recentSince),
    ) ?? debtors.find(({ customer: { remindedAt } }) => !remindedAt || !isToday(remindedAt))
  );
}
