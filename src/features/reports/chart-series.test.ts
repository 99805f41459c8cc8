import { expect, test } from 'vitest';

import { formatterFor } from '@/core/format/formatter';

import { formatAmountTick, formatDateTick } from './axis-labels';
import { buildChartSeries, formatBucketName } from './chart-series';

const format = formatterFor({ language: 'en', country: 'NG' });
const createDay = (day, netSales) => ({ day, netSales, saleCount: 1 });

test('a day without sales has a bar of zero', () => {
  const { buckets } = buildChartSeries({ from: '2027-03-01', to: '2027-03-03' }, [
    createDay('2027-03-02', '5.00'),
  ]);
  expect(buckets.map(({ netSales }) => netSales)).toEqual(['0.00', '5.00', '0.00']);
});

test.each([
  { from: '2026-10-01', unit: 'day', barCount: 92 },
  { from: '2026-01-01', unit: 'month', barCount: 12 },
  { from: '2020-06-15', unit: 'year', barCount: 7 },
])('from $from to the end of 2026 there are $barCount bars, one per $unit', ({ from, unit, barCount }) => {
  const series = buildChartSeries({ from, to: '2026-12-31' }, []);
  expect(series.unit).toBe(unit);
  expect(series.buckets).toHaveLength(barCount);
});

test('the peak is the month with the highest sum', () => {
  const days = [
    createDay('2024-01-31', '9.00'),
    createDay('2024-02-01', '5.10'),
    createDay('2024-02-29', '5.20'),
  ];
  expect(buildChartSeries({ from: '2024-01-01', to: '2024-12-31' }, days).peak).toEqual({
    range: { from: '2024-02-01', to: '2024-02-29' },
    netSales: '10.30',
    saleCount: 2,
  });
});

test('a partly covered month is named by its dates', () => {
  const { buckets, unit } = buildChartSeries({ from: '2026-01-20', to: '2026-04-25' }, []);
  expect(buckets.map((bucket) => formatBucketName(bucket, unit, format))).toEqual([
    '20 Jan – 31 Jan 2026',
    'Feb 2026',
    'Mar 2026',
    '1 Apr – 25 Apr 2026',
  ]);
});

test.each([
  [0, '0'],
  [0.1 + 0.2, '0.3'],
  [1_500, '1.5k'],
  [-20_000_000, '-20M'],
  [250_000_000_000, '250B'],
])('the amount tick %d reads %s', (value, expected) => {
  expect(formatAmountTick(value, format)).toBe(expected);
});

test.each(['ar', 'hi'])('date ticks in %s use digits, which need no text shaping', (language) => {
  expect(formatDateTick('2027-03-09', 'day', formatterFor({ language }))).toBe('09/03');
});
