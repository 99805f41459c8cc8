import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, RowGroup, SectionHeading } from '@/src/components/ui';
import { joinDetails } from '@/src/features/paper/paper';
import { useFormat } from '@/src/i18n';

import { BreakdownRow } from './breakdown-row';
import type { Report } from './build-report';
import { buildChartSeries, formatBucketName, type ChartBucket, type ChartSeries } from './chart-series';
import { SalesBars } from './sales-bars';

/** The bars, the exact figure of the selected one, and the same data as a list. */
export function SalesChart({ report: { range, days } }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const series = useMemo(() => buildChartSeries(range, days), [range, days]);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const [isListVisible, setListVisible] = useState(false);

  const { unit, buckets, peak } = series;
  const selected = selectedIndex === null ? undefined : buckets[selectedIndex];
  const description = t('reports.chart.description', {
    range: format.range(range),
    period: formatBucketName(peak, unit, format),
    amount: format.money(peak.netSales),
  });

  return (
    <>
      <SectionHeading title={t(`reports.chart.heading.${unit}`)} />
      <RowGroup>
        <BucketRow series={series} bucket={selected ?? peak} />
        <View>
          <SalesBars series={series} description={description} onSelect={setSelectedIndex} />
          <Button
            compact
            variant="quiet"
            icon={isListVisible ? 'chevron-up' : 'chevron-down'}
            label={isListVisible ? t('reports.chart.hideList') : t('reports.chart.showList')}
            onPress={() => setListVisible(!isListVisible)}
          />
        </View>
        {isListVisible &&
          buckets.map((bucket) => <BucketRow key={bucket.range.from} series={series} bucket={bucket} />)}
      </RowGroup>
    </>
  );
}

interface BucketRowProps {
  series: ChartSeries;
  bucket: ChartBucket;
}

/** Opens the report of the bucket's own range. */
function BucketRow({ series: { unit, peak }, bucket }: BucketRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isBest = bucket === peak && bucket.saleCount > 0;
  return (
    <BreakdownRow
      name={formatBucketName(bucket, unit, format)}
      details={joinDetails([
        isBest && t(`reports.chart.best.${unit}`),
        t('home.sales', { count: bucket.saleCount }),
      ])}
      amount={format.money(bucket.netSales)}
      onPress={() => router.push({ pathname: '/reports', params: { ...bucket.range } })}
    />
  );
}
