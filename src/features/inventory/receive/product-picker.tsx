import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerSheet } from '@/src/components/forms';
import { IconDisc, ListRow } from '@/src/components/ui';
import { NewProductSheet } from '@/src/features/products/new-product-sheet';
import { useProductRow } from '@/src/features/products/product-row';
import {
  getProductSearchText,
  parseProductQuery,
  type ProductPrefill,
} from '@/src/features/products/product-search';
import { useProducts } from '@/src/features/products/use-products';

interface ProductPickerProps {
  /** Called after `onClose`. A new product is already saved. */
  onPick: (productId: string) => void;
  onClose: () => void;
}

export function ProductPicker({ onPick, onClose }: ProductPickerProps): ReactElement {
  const { t } = useTranslation();
  const products = useProducts();
  const buildRow = useProductRow();
  const [prefill, setPrefill] = useState<ProductPrefill | null>(null);

  function pickNewProduct(productId: string): void {
    onClose();
    onPick(productId);
  }

  return (
    <PickerSheet
      title={t('inventory.receive.chooseProduct')}
      items={products}
      keyOf={({ id }) => id}
      rowOf={buildRow}
      searchText={getProductSearchText}
      searchLabel={t('products.search')}
      header={(query) => (
        <ListRow
          title={t('products.new')}
          titleTone="brand"
          subtitle={query}
          leading={<IconDisc name="tag-plus-outline" />}
          onPress={() => setPrefill(parseProductQuery(query))}
        />
      )}
      onPick={({ id }) => onPick(id)}
      onClose={onClose}
    >
      {prefill && (
        <NewProductSheet prefill={prefill} onCreated={pickNewProduct} onClose={() => setPrefill(null)} />
      )}
    </PickerSheet>
  );
}
