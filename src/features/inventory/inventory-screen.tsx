import { router, useLocalSearchParams } from 'expo-router';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isLowStock } from '@/core/catalog';
import type { Product } from '@/core/records';
import { BlankState, NoMatches } from '@/src/components/feedback';
import { ItemList, Page } from '@/src/components/layout';
import { Button, ChoiceChips, FigureCard, IconButton } from '@/src/components/ui';
import { usePremiumGuard } from '@/src/features/premium';
import { useProductRow } from '@/src/features/products/product-row';
import { getProductSearchText } from '@/src/features/products/product-search';
import { ProductSearchBox } from '@/src/features/products/product-search-box';
import { useProducts } from '@/src/features/products/use-products';
import { MarkedRow } from '@/src/features/sync';
import { useSearch } from '@/src/hooks';
import { useFormat } from '@/src/i18n';

import { InventoryGate } from './inventory-gate';
import { getStockValue } from './stock-value';

type StockFilter = 'all' | 'low';

export function InventoryScreen(): ReactElement {
  const { low } = useLocalSearchParams<{ low?: string }>();
  return (
    <InventoryGate>
      <StockList key={low} initialFilter={low === '1' ? 'low' : 'all'} />
    </InventoryGate>
  );
}

function StockList({ initialFilter }: { initialFilter: StockFilter }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const buildRow = useProductRow();
  const { guard, prompt } = usePremiumGuard('inventory');
  const products = useProducts();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState(initialFilter);

  const trackedProducts = useMemo(() => products.filter(({ trackStock }) => trackStock), [products]);
  const lowProducts = useMemo(() => trackedProducts.filter(isLowStock), [trackedProducts]);
  const hasTrackedProducts = trackedProducts.length > 0;
  const isSearching = query.trim() !== '';
  // A search ignores the low-stock filter.
  const filtered = filter === 'low' && !isSearching ? lowProducts : trackedProducts;
  const { matches } = useSearch(filtered, query, getProductSearchText);

  const renderItem = useCallback(
    (product: Product) => (
      <MarkedRow
        {...buildRow(product)}
        recordId={product.id}
        subtitle={
          product.reorderLevel &&
          t('inventory.reorderAt', { quantity: format.quantity(product.reorderLevel) })
        }
        amount={format.quantity(product.stockQty)}
        caption={t('inventory.list.inStock')}
        testID="stock-row"
        onPress={() => router.push(`/inventory/${product.id}`)}
      />
    ),
    [buildRow, format, t],
  );

  const searchAndFilter = (
    <>
      <ProductSearchBox value={query} onChange={setQuery} />
      {!isSearching && (
        <ChoiceChips<StockFilter>
          scroll
          label={t('inventory.list.filter')}
          options={[
            { value: 'all', label: t('inventory.list.all', { total: format.count(trackedProducts.length) }) },
            { value: 'low', label: t('inventory.list.low', { total: format.count(lowProducts.length) }) },
          ]}
          value={filter}
          onChange={setFilter}
        />
      )}
    </>
  );

  return (
    <Page
      title={t('premium.name.inventory')}
      scroll={false}
      actions={
        <IconButton
          variant="tinted"
          icon="truck-outline"
          label={t('premium.name.suppliers')}
          onPress={() => router.push('/suppliers')}
        />
      }
      pinned={hasTrackedProducts && searchAndFilter}
      footer={
        <Button
          icon="package-down"
          label={t('inventory.receive.title')}
          onPress={guard(() => router.push('/inventory/receive'))}
        />
      }
    >
      <ItemList
        items={matches}
        keyOf={({ id }) => id}
        renderItem={renderItem}
        resetKey={`${filter} ${query}`}
        header={
          hasTrackedProducts &&
          !isSearching &&
          filter === 'all' && <StockValueCard products={trackedProducts} />
        }
        empty={<EmptyStockList hasTrackedProducts={hasTrackedProducts} isSearching={isSearching} />}
      />
      {prompt}
    </Page>
  );
}

function StockValueCard({ products }: { products: readonly Product[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { total, missingCostCount } = useMemo(() => getStockValue(products), [products]);
  return (
    <FigureCard
      label={t('inventory.value')}
      amount={format.money(total)}
      caption={
        missingCostCount > 0 ? t('inventory.list.missingCost', { count: missingCostCount }) : undefined
      }
      testID="stock-value"
    />
  );
}

interface EmptyStockListProps {
  hasTrackedProducts: boolean;
  isSearching: boolean;
}

function EmptyStockList({ hasTrackedProducts, isSearching }: EmptyStockListProps): ReactElement {
  const { t } = useTranslation();
  if (!hasTrackedProducts) {
    return (
      <BlankState
        icon="package-variant-closed"
        title={t('inventory.list.emptyTitle')}
        message={t('inventory.list.emptyMessage')}
        action={{ label: t('products.list.showAll'), onPress: () => router.dismissTo('/products') }}
      />
    );
  }
  if (isSearching) return <NoMatches />;
  return (
    <BlankState
      icon="check-circle-outline"
      tone="good"
      title={t('inventory.list.noLowTitle')}
      message={t('inventory.list.noLowMessage')}
    />
  );
}
