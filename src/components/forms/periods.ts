import { ALL_DAYS, shiftDay, type Day, type DayRange } from '@/core/dates';

const monthUpTo = (day: Day): DayRange => ({ from: `${day.slice(0, 7)}-01`, to: day });

const PRESETS = {
  today: (today) => ({ from: today, to: today }),
  yesterday: (today) => ({ from: shiftDay(today, -1), to: shiftDay(today, -1) }),
  last7Days: (today) => ({ from: shiftDay(today, -6), to: today }),
  last30Days: (today) => ({ from: shiftDay(today, -29), to: today }),
  thisMonth: monthUpTo,
  lastMonth: (today) => monthUpTo(shiftDay(monthUpTo(today).from, -1)),
  thisYear: (today) => ({ from: `${today.slice(0, 4)}-01-01`, to: today }),
  allTime: () => ALL_DAYS,
} satisfies Record<string, (today: Day) => DayRange>;

export type PeriodPreset = keyof typeof PRESETS;

export interface Period {
  preset: PeriodPreset | 'custom';
  range: DayRange;
}

export function periodOf(preset: PeriodPreset, today: Day): Period {
  return { preset, range: PRESETS[preset](today) };
}
