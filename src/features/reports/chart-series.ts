import { daysBetween, shiftDay, type Day, type DayRange } from '@/core/dates';
import { NO_MONEY, addMoney, compareDecimals, type Decimal } from '@/core/decimal';
import type { Formatter } from '@/core/format/formatter';
import type { DailySales } from '@/core/report';

export type BucketUnit = 'day' | 'month' | 'year';

/** One bar. Its range is clipped to the report's range. */
export interface ChartBucket {
  range: DayRange;
  netSales: Decimal;
  saleCount: number;
}

export interface ChartSeries {
  unit: BucketUnit;
  /** Oldest first, with no gaps. */
  buckets: ChartBucket[];
  peak: ChartBucket;
}

/** With more bars than a quarter has days, each is narrower than 2 points on a small phone. */
const MAX_DAYS_FOR_DAILY_BARS = 92;
const MAX_DAYS_FOR_MONTHLY_BARS = 3 * 366;

/** The days of one bucket share this many leading characters of `YYYY-MM-DD`. */
const PREFIX_LENGTHS: Record<BucketUnit, number> = { day: 10, month: 7, year: 4 };

function selectUnit({ from, to }: DayRange): BucketUnit {
  const dayCount = daysBetween(from, to) + 1;
  if (dayCount <= MAX_DAYS_FOR_DAILY_BARS) return 'day';
  return dayCount <= MAX_DAYS_FOR_MONTHLY_BARS ? 'month' : 'year';
}

function getBucketEnd(day: Day, unit: BucketUnit): Day {
  if (unit === 'day') return day;
  if (unit === 'year') return `${day.slice(0, 4)}-12-31`;
  const nextMonth = shiftDay(`${day.slice(0, 7)}-01`, 31).slice(0, 7);
  return shiftDay(`${nextMonth}-01`, -1);
}

export function buildChartSeries(range: DayRange, days: readonly DailySales[]): ChartSeries {
  const unit = selectUnit(range);
  const bucketsByPrefix = new Map<string, ChartBucket>();
  for (let from = range.from; from <= range.to; from = shiftDay(getBucketEnd(from, unit), 1)) {
    const end = getBucketEnd(from, unit);
    const bucket = { range: { from, to: end < range.to ? end : range.to }, netSales: NO_MONEY, saleCount: 0 };
    bucketsByPrefix.set(from.slice(0, PREFIX_LENGTHS[unit]), bucket);
  }

  for (const { day, netSales, saleCount } of days) {
    const bucket = bucketsByPrefix.get(day.slice(0, PREFIX_LENGTHS[unit]));
    if (!bucket) throw new RangeError(`day ${day} is outside range ${range.from} to ${range.to}`);
    bucket.netSales = addMoney(bucket.netSales, netSales);
    bucket.saleCount += saleCount;
  }

  const buckets = [...bucketsByPrefix.values()];
  const peak = buckets.reduce((max, bucket) =>
    compareDecimals(bucket.netSales, max.netSales) > 0 ? bucket : max,
  );
  return { unit, buckets, peak };
}

/** A month or year that the report covers only in part is named by its dates. */
export function formatBucketName({ range }: ChartBucket, unit: BucketUnit, format: Formatter): string {
  if (unit === 'day') return format.longDay(range.from);
  const isComplete =
    range.from.endsWith(unit === 'month' ? '-01' : '-01-01') && range.to === getBucketEnd(range.from, unit);
  if (!isComplete) return format.range(range);
  return unit === 'month' ? format.month(range.from) : range.from.slice(0, 4);
}
