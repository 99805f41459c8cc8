import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { isLowStock } from '@/core/catalog';
import { signOf } from '@/core/decimal';
import type { Product } from '@/core/records';
import { Badge, type ListRowProps } from '@/src/components/ui';
import { StoredPicture } from '@/src/features/pictures';
import { useFormat } from '@/src/i18n';

/** Returns a builder of the row props that all product lists share: photo, name, price and stock status. */
export function useProductRow(): (product: Product) => ListRowProps {
  const { t } = useTranslation();
  const format = useFormat();

  return useCallback(
    (product) => {
      const { name, photoUrl, price, stockQty, trackStock } = product;
      const stockBadge =
        signOf(stockQty) > 0 ? (
          <Badge tone="caution" label={t('products.stock.low')} />
        ) : (
          <Badge tone="bad" label={t('selling.stock.out')} />
        );
      return {
        title: name,
        leading: <StoredPicture name={name} url={photoUrl} />,
        badges: isLowStock(product) && stockBadge,
        amount: format.money(price),
        caption: trackStock ? t('products.stock.level', { quantity: format.quantity(stockQty) }) : undefined,
      };
    },
    [format, t],
  );
}
