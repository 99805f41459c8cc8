import type { Day } from '@/core/dates';
import type { Formatter } from '@/core/format/formatter';

import type { BucketUnit } from './chart-series';

/** Arabic and Indic scripts. react-native-svg draws text glyph by glyph on Android, which breaks their shaping. */
const COMPLEX_SCRIPT = /[\u0600-\u0dff]/;

/** Hermes has no compact number notation on iOS. */
const MAGNITUDES = [
  { divisor: 1e12, suffix: 'T' },
  { divisor: 1e9, suffix: 'B' },
  { divisor: 1e6, suffix: 'M' },
  { divisor: 1e3, suffix: 'k' },
];

export function formatDateTick(day: Day, unit: BucketUnit, format: Formatter): string {
  const [year = '', month, dayOfMonth] = day.split('-');
  if (unit === 'year') return year;
  const label = unit === 'day' ? format.shortDay(day) : format.month(day);
  if (!COMPLEX_SCRIPT.test(label)) return label;
  return unit === 'day' ? `${dayOfMonth}/${month}` : `${month}/${year}`;
}

/** `1.5k`, `20M`. A tick is a round scale value that the chart chooses, not an amount from the books. */
export function formatAmountTick(value: number, format: Formatter): string {
  const { divisor = 1, suffix = '' } =
    MAGNITUDES.find((magnitude) => Math.abs(value) >= magnitude.divisor) ?? {};
  return String(Number((value / divisor).toFixed(3))).replace('.', format.decimalMark) + suffix;
}
