import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PRODUCT_METRICS, type ProductMetric, type ProductSales } from '@/core/report';
import { AppText, PillTabs, RowGroup, SectionHeading } from '@/src/components/ui';
import { joinDetails } from '@/src/features/paper/paper';
import { useFormat } from '@/src/i18n';

import { BreakdownRow } from './breakdown-row';
import type { Report } from './build-report';

export function TopProducts({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const [metric, setMetric] = useState<ProductMetric>('revenue');
  const options = PRODUCT_METRICS.map((value) => ({ value, label: t(`reports.products.metric.${value}`) }));
  const products = report.topProducts[metric];

  return (
    <>
      <SectionHeading title={t('reports.products.heading')} />
      <PillTabs label={t('reports.products.rankBy')} options={options} value={metric} onChange={setMetric} />
      {products.length > 0 && (
        <RowGroup>
          {products.map((product) => (
            <ProductRow key={product.key} product={product} metric={metric} />
          ))}
        </RowGroup>
      )}
      <AppText variant="small" tone="soft">
        {products.length > 0 ? t('reports.products.basis') : t('reports.products.none')}
      </AppText>
    </>
  );
}

function ProductRow({ product, metric }: { product: ProductSales; metric: ProductMetric }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const formatMetric = (name: ProductMetric): string =>
    name === 'qty' ? format.quantity(product.qty) : format.money(product[name]);
  const details = PRODUCT_METRICS.filter((name) => name !== metric).map((name) =>
    t('common.labelledValue', { label: t(`reports.products.metric.${name}`), value: formatMetric(name) }),
  );

  return (
    <BreakdownRow
      name={product.name}
      amount={formatMetric(metric)}
      details={joinDetails(details)}
      warning={product.hasUncostedLines ? t('reports.products.noCost') : undefined}
    />
  );
}
