import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Product } from '@/core/records';
import { BlankState, FailedState, LoadingState } from '@/src/components/feedback';
import { ItemList, Page } from '@/src/components/layout';
import { Button, ButtonRow, IconButton, SectionHeading } from '@/src/components/ui';
import { usePremiumGuard } from '@/src/features/premium';
import { ProductNotFound } from '@/src/features/products/product-not-found';
import { useCorrection } from '@/src/features/sync';
import { useBooksState } from '@/src/providers';

import { CountSheet } from './count-sheet';
import { InventoryGate } from './inventory-gate';
import { MovementRow } from './movement-row';
import type { MovementWithLevel } from './running-levels';
import { StockSummary } from './stock-summary';
import { useMovements } from './use-movements';

export function StockHistoryScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const product = useBooksState(({ products }) => products.get(id));
  return (
    <InventoryGate>
      {product ? <StockHistory key={id} product={product} /> : <ProductNotFound />}
    </InventoryGate>
  );
}

function renderMovement(movement: MovementWithLevel): ReactElement {
  return <MovementRow movement={movement} />;
}

function StockHistory({ product }: { product: Product }): ReactElement {
  const { t } = useTranslation();
  const { active, guard, prompt } = usePremiumGuard('inventory');
  const { data, error, retry, loadMore } = useMovements(product.id);
  const isDownloading = useBooksState(({ sync }) => sync.progress !== null);
  const [correction, setCorrection] = useState(useCorrection('stock.adjust'));
  const [isCounting, setCounting] = useState(correction !== undefined);
  const canChangeStock = product.trackStock && !product.deleted;

  function closeCountSheet(): void {
    setCounting(false);
    setCorrection(undefined);
  }

  function renderListStatus(): ReactElement | null {
    if (error) return <FailedState error={error} onRetry={retry} />;
    if (!data || data.more) return <LoadingState />;
    if (isDownloading) return <LoadingState label={t('inventory.history.downloading')} />;
    if (data.items.length > 0) return null;
    return (
      <BlankState
        icon="history"
        title={t('inventory.history.emptyTitle')}
        message={t('inventory.history.emptyMessage')}
      />
    );
  }

  return (
    <Page
      title={product.name}
      scroll={false}
      actions={
        <IconButton
          icon="pencil-outline"
          label={t('products.edit')}
          onPress={() => router.push(`/products/edit?id=${product.id}`)}
        />
      }
      footer={
        canChangeStock && (
          <ButtonRow>
            <Button
              variant="secondary"
              label={t('inventory.count.title')}
              onPress={guard(() => setCounting(true))}
            />
            <Button
              label={t('inventory.receive.title')}
              onPress={guard(() => router.push(`/inventory/receive?productId=${product.id}`))}
            />
          </ButtonRow>
        )
      }
    >
      <ItemList
        items={data?.items ?? []}
        keyOf={({ id }) => id}
        renderItem={renderMovement}
        onEndReached={loadMore}
        testID="movement-list"
        header={
          <>
            <StockSummary product={product} />
            <SectionHeading title={t('inventory.history.title')} />
          </>
        }
        footer={renderListStatus()}
      />
      {active && isCounting && (
        <CountSheet product={product} correction={correction} onClose={closeCountSheet} />
      )}
      {prompt}
    </Page>
  );
}
