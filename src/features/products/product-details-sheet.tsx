import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/src/components/feedback';
import { Column } from '@/src/components/layout';
import { ValueRow } from '@/src/components/ui';
import { useCategory } from '@/src/features/categories/use-categories';
import { StoredPicture } from '@/src/features/pictures';
import { useFormat } from '@/src/i18n';
import { useBooksState } from '@/src/providers';

interface ProductDetailsSheetProps {
  productId: string;
  onClose: () => void;
}

const PHOTO_SIZE = 160;

/** The read-only view for members without the `catalog` right. It must not show the cost. */
export function ProductDetailsSheet({ productId, onClose }: ProductDetailsSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const product = useBooksState(({ products }) => products.get(productId));
  const category = useCategory(product?.categoryId);
  if (!product) return null;

  const { name, photoUrl, price, barcode, trackStock, stockQty } = product;
  return (
    <Sheet title={name} subtitle={t('products.list.readOnly')} onClose={onClose}>
      {photoUrl ? (
        <Column align="center">
          <StoredPicture name={name} url={photoUrl} size={PHOTO_SIZE} />
        </Column>
      ) : null}
      <Column>
        <ValueRow strong label={t('common.price')} amount={format.money(price)} />
        {trackStock && <ValueRow label={t('products.stock.label')} amount={format.quantity(stockQty)} />}
        {category && <ValueRow label={t('products.category.label')} value={category.name} />}
        {barcode ? <ValueRow label={t('scanner.barcode')} value={format.leftToRight(barcode)} /> : null}
      </Column>
    </Sheet>
  );
}
