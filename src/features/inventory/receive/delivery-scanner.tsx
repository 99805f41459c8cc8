import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Product } from '@/core/records';
import { PickerSheet } from '@/src/components/forms';
import { Button, Notice } from '@/src/components/ui';
import { NewProductSheet } from '@/src/features/products/new-product-sheet';
import { useProductRow } from '@/src/features/products/product-row';
import { findProductsByBarcode } from '@/src/features/products/product-search';
import { ScanSheet } from '@/src/features/scanner/scan-sheet';
import { useBooksState } from '@/src/providers';

import type { Delivery, DeliveryLine } from './delivery';
import { DeliveryLineSheet } from './delivery-line-sheet';
import { DeliveryTotal } from './delivery-total';

interface DeliveryScannerProps {
  delivery: Delivery;
  onSaveLine: (line: DeliveryLine) => void;
  onClose: () => void;
}

/** Scans continuously. Each barcode opens its product's line, and scanning resumes when that sheet closes. */
export function DeliveryScanner({ delivery, onSaveLine, onClose }: DeliveryScannerProps): ReactElement {
  const { t } = useTranslation();
  const buildRow = useProductRow();
  const products = useBooksState((state) => state.products);
  const [editedProductId, setEditedProductId] = useState<string | null>(null);
  const [candidates, setCandidates] = useState<Product[] | null>(null);
  const [unknownCode, setUnknownCode] = useState<string | null>(null);
  const [isCreating, setCreating] = useState(false);
  const editedProduct = products.get(editedProductId ?? '');

  function handleCode(code: string): void {
    const matches = findProductsByBarcode(products.all(), code);
    setUnknownCode(matches.length === 0 ? code : null);
    if (matches.length > 1) setCandidates(matches);
    else setEditedProductId(matches[0]?.id ?? null);
  }

  function editNewProduct(productId: string): void {
    setUnknownCode(null);
    setEditedProductId(productId);
  }

  return (
    <ScanSheet
      keepScanning
      paused={editedProduct !== undefined || candidates !== null || isCreating}
      onCode={handleCode}
      onClose={onClose}
      footer={
        <>
          <DeliveryTotal delivery={delivery} />
          <Button label={t('common.done')} onPress={onClose} />
        </>
      }
    >
      {unknownCode !== null && (
        <Notice
          tone="bad"
          icon="barcode-off"
          message={t('selling.scan.unknown', { code: unknownCode })}
          action={{ label: t('selling.scan.create'), onPress: () => setCreating(true) }}
        />
      )}
      {unknownCode !== null && isCreating && (
        <NewProductSheet
          prefill={{ barcode: unknownCode }}
          onCreated={editNewProduct}
          onClose={() => setCreating(false)}
        />
      )}
      {candidates && (
        <PickerSheet
          title={t('selling.scan.which')}
          items={candidates}
          keyOf={({ id }) => id}
          rowOf={buildRow}
          onPick={({ id }) => setEditedProductId(id)}
          onClose={() => setCandidates(null)}
        />
      )}
      {editedProduct && (
        <DeliveryLineSheet
          product={editedProduct}
          delivery={delivery}
          onSave={onSaveLine}
          onClose={() => setEditedProductId(null)}
        />
      )}
    </ScanSheet>
  );
}
