import { router } from 'expo-router';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Product } from '@/core/records';
import { BlankState, NoMatches } from '@/src/components/feedback';
import { ItemList, Page } from '@/src/components/layout';
import { Button } from '@/src/components/ui';
import { CategoryChips } from '@/src/features/categories/category-chips';
import { useCategory } from '@/src/features/categories/use-categories';
import { AdSlot } from '@/src/features/premium';
import { MarkedRow } from '@/src/features/sync';
import { useSearch } from '@/src/hooks';
import { useBooksState, useMay } from '@/src/providers';

import { CatalogShortcuts } from './catalog-shortcuts';
import { ProductDetailsSheet } from './product-details-sheet';
import { useProductRow } from './product-row';
import { getProductSearchText, parseProductQuery, type ProductPrefill } from './product-search';
import { ProductSearchBox } from './product-search-box';
import { useProductCountFormat } from './use-product-count-format';
import { useProducts } from './use-products';

export function ProductsScreen(): ReactElement {
  const { t } = useTranslation();
  const canEdit = useMay('catalog');
  const products = useProducts();
  if (products.length > 0) return <ProductList products={products} canEdit={canEdit} />;
  return (
    <Page tab title={t('start.tabs.products')} footer={canEdit && <AddProductButton />}>
      {canEdit && <CatalogShortcuts />}
      <BlankState
        icon="tag-outline"
        title={t('products.list.emptyTitle')}
        message={canEdit ? t('products.list.emptyMessage') : t('products.list.readOnly')}
      />
    </Page>
  );
}

function AddProductButton(prefill: ProductPrefill & { categoryId?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      icon="tag-plus-outline"
      label={t('products.add')}
      onPress={() => router.push({ pathname: '/products/edit', params: { ...prefill } })}
    />
  );
}

interface ProductListProps {
  products: readonly Product[];
  canEdit: boolean;
}

function ProductList({ products, canEdit }: ProductListProps): ReactElement {
  const { t } = useTranslation();
  const formatProductCount = useProductCountFormat();
  const buildRow = useProductRow();
  const categories = useBooksState((state) => state.categories);
  const [searchText, setSearchText] = useState('');
  const [scannedCode, setScannedCode] = useState<string | null>(null);
  const [selectedCategoryId, setSelectedCategoryId] = useState<string | null>(null);
  const [viewedProductId, setViewedProductId] = useState<string | null>(null);
  const selectedCategory = useCategory(selectedCategoryId);

  const query = searchText.trim();
  // A search ignores the category filter.
  const categoryId = query === '' ? selectedCategory?.id : undefined;
  const filtered = useMemo(
    () => (categoryId ? products.filter((product) => product.categoryId === categoryId) : products),
    [products, categoryId],
  );
  const { matches } = useSearch(filtered, query, getProductSearchText);
  const queryPrefill = query === scannedCode ? { barcode: query } : parseProductQuery(query);

  const renderItem = useCallback(
    (product: Product) => (
      <MarkedRow
        {...buildRow(product)}
        recordId={product.id}
        subtitle={categories.get(product.categoryId ?? '')?.name}
        testID="product-row"
        onPress={() =>
          canEdit ? router.push(`/products/edit?id=${product.id}`) : setViewedProductId(product.id)
        }
      />
    ),
    [buildRow, canEdit, categories],
  );

  const emptyCategory = (
    <BlankState
      icon="shape-outline"
      title={t('products.list.emptyCategory')}
      action={{ label: t('products.list.showAll'), onPress: () => setSelectedCategoryId(null) }}
    />
  );

  return (
    <Page
      tab
      title={t('start.tabs.products')}
      subtitle={formatProductCount(matches.length)}
      scroll={false}
      pinned={
        <>
          <ProductSearchBox value={searchText} onChange={setSearchText} onScan={setScannedCode} />
          {query === '' && <CategoryChips value={categoryId ?? null} onChange={setSelectedCategoryId} />}
        </>
      }
      footer={
        canEdit && <AddProductButton {...(matches.length === 0 && queryPrefill)} categoryId={categoryId} />
      }
    >
      <ItemList
        items={matches}
        keyOf={({ id }) => id}
        renderItem={renderItem}
        resetKey={`${categoryId} ${query}`}
        header={canEdit && query === '' && <CatalogShortcuts />}
        footer={<AdSlot />}
        empty={query === '' ? emptyCategory : <NoMatches />}
      />
      {viewedProductId ? (
        <ProductDetailsSheet productId={viewedProductId} onClose={() => setViewedProductId(null)} />
      ) : null}
    </Page>
  );
}
