import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchBox } from '@/src/components/forms';
import { IconButton } from '@/src/components/ui';
import { ScanSheet } from '@/src/features/scanner/scan-sheet';

interface ProductSearchBoxProps {
  value: string;
  onChange: (query: string) => void;
  /** Called in addition to `onChange` when the query comes from the scanner. */
  onScan?: (barcode: string) => void;
}

export function ProductSearchBox({ value, onChange, onScan }: ProductSearchBoxProps): ReactElement {
  const { t } = useTranslation();
  const [isScanning, setScanning] = useState(false);

  function searchBarcode(barcode: string): void {
    onChange(barcode);
    onScan?.(barcode);
  }

  return (
    <>
      <SearchBox
        label={t('products.search')}
        value={value}
        onChange={onChange}
        action={
          <IconButton
            icon="barcode-scan"
            tone="brand"
            label={t('scanner.scan')}
            onPress={() => setScanning(true)}
          />
        }
      />
      <ScanSheet visible={isScanning} onCode={searchBarcode} onClose={() => setScanning(false)} />
    </>
  );
}
