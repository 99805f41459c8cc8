/** A reminder rings on the owner's phone, so it is set and shown by that phone's clock, wherever the shop is. */
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import { daysBetween, type Day, type Instant } from '@/core/dates';
import type { Formatter } from '@/core/format/formatter';
import type { Translate } from '@/src/i18n';

interface WallClock {
  day: Day;
  /** `HH:mm` */
  time: string;
}

export function wallClockAt(moment: Instant | number): WallClock {
  const date = new Date(moment);
  return { day: lightFormat(date, 'yyyy-MM-dd'), time: lightFormat(date, 'HH:mm') };
}

export function instantOf({ day, time }: WallClock): Instant {
  return parseISO(`${day}T${time}`).toISOString();
}

/** `Today, 9:00`, `14 Jan 2027, 9:00` */
export function reminderTimeText(remindAt: Instant, today: Day, t: Translate, format: Formatter): string {
  const { day, time } = wallClockAt(remindAt);
  const near = [t('common.period.yesterday'), t('common.period.today'), t('reminders.in.tomorrow')];
  return t('reminders.dayAndTime', {
    day: near[daysBetween(today, day) + 1] ?? format.day(day),
    time: format.clock(time),
  });
}
