import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { latinDigits } from '@/core/format/digits';
import { BoundInput, useFormValue } from '@/src/components/forms';
import { IconButton, Notice } from '@/src/components/ui';
import { ScanSheet } from '@/src/features/scanner/scan-sheet';
import { useBooksState } from '@/src/providers';

import type { ProductFormState } from './product-rules';
import { findProductsByBarcode } from './product-search';

interface BarcodeFieldProps {
  form: ProductFormState;
  productId: string;
}

/** A duplicate barcode is a warning, not an error: a sale asks which of the products was scanned. */
export function BarcodeField({ form, productId }: BarcodeFieldProps): ReactElement {
  const { t } = useTranslation();
  const products = useBooksState((state) => state.products);
  const [isScanning, setScanning] = useState(false);
  const barcode = useFormValue(form, 'barcode');

  const duplicate = useMemo(() => {
    if (!barcode) return undefined;
    return findProductsByBarcode(products.all(), latinDigits(barcode)).find(({ id }) => id !== productId);
  }, [barcode, productId, products]);

  return (
    <>
      <BoundInput
        form={form}
        name="barcode"
        label={t('scanner.barcode')}
        placeholder={t('common.optional')}
        autoCapitalize="none"
        autoCorrect={false}
        action={
          <IconButton
            icon="barcode-scan"
            tone="brand"
            label={t('scanner.scan')}
            onPress={() => setScanning(true)}
          />
        }
      />
      {duplicate && (
        <Notice
          tone="caution"
          title={t('products.form.sharedBarcode', { name: duplicate.name })}
          message={t('products.form.sharedBarcodeHint')}
        />
      )}
      <ScanSheet
        visible={isScanning}
        onCode={(code) => form.set('barcode', code)}
        onClose={() => setScanning(false)}
      />
    </>
  );
}
