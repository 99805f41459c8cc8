import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isLowStock } from '@/core/catalog';
import { signOf } from '@/core/decimal';
import type { Product } from '@/core/records';
import { FigureCard, Notice } from '@/src/components/ui';
import { joinDetails } from '@/src/features/paper/paper';
import { DeletedProductNotice } from '@/src/features/products/deleted-product-notice';
import { useFormat } from '@/src/i18n';

import { getStockValue } from './stock-value';

interface StockSummaryProps {
  product: Product;
}

export function StockSummary({ product }: StockSummaryProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { cost, reorderLevel, stockQty } = product;
  const valueFigure = { label: t('inventory.value'), amount: format.money(getStockValue([product]).total) };

  return (
    <>
      <FigureCard
        label={t('products.stock.label')}
        amount={format.quantity(stockQty)}
        caption={joinDetails([
          reorderLevel && t('inventory.reorderAt', { quantity: format.quantity(reorderLevel) }),
          cost && t('inventory.history.unitCost', { cost: format.money(cost) }),
        ])}
        foot={cost ? valueFigure : undefined}
        testID="stock-level"
      />
      <StockNotice product={product} />
    </>
  );
}

function StockNotice({ product }: StockSummaryProps): ReactElement | null {
  const { t } = useTranslation();
  const levelSign = signOf(product.stockQty);
  if (product.deleted) return <DeletedProductNotice product={product} />;
  if (!product.trackStock) return <Notice message={t('inventory.notice.untracked')} />;
  if (levelSign < 0) return <Notice tone="caution" message={t('inventory.notice.negative')} />;
  if (levelSign === 0) return <Notice tone="caution" message={t('inventory.notice.out')} />;
  return isLowStock(product) ? <Notice tone="caution" message={t('inventory.notice.low')} /> : null;
}
