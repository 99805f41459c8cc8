import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Product } from '@/core/records';
import { Sheet } from '@/src/components/feedback';
import { Badge, Button, ListRow, Notice, RowGroup, ValueRow } from '@/src/components/ui';
import { findProductsByBarcode } from '@/src/features/products/product-search';
import { ScanSheet } from '@/src/features/scanner/scan-sheet';
import { useFormat } from '@/src/i18n';
import { useMay } from '@/src/providers';

import type { Bill } from '../cart/bill';
import { addProduct, countItems, lineOfProduct, type Cart, type ChangeCart } from '../cart/cart';
import { EditLineSheet } from '../lines/edit-line-sheet';
import { LineRow } from '../lines/line-row';
import { NewLineSheet } from '../lines/new-line-sheet';

interface SaleScannerProps {
  cart: Cart;
  bill: Bill;
  change: ChangeCart;
  products: readonly Product[];
  onClose: () => void;
}

/** What the last code did. */
type Outcome = { lineKey?: string; unknownCode?: string; choices?: Product[] };

/** Keeps scanning, and shows the line that each code added. */
export function SaleScanner({ cart, bill, change, products, onClose }: SaleScannerProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const mayCreate = useMay('catalog');
  const [{ lineKey, unknownCode, choices }, setOutcome] = useState<Outcome>({});
  const [isTyping, setTyping] = useState(false);
  const line = cart.lines.find(({ key }) => key === lineKey);
  const form = { cart, change, onClose: () => setTyping(false) };

  function add(product: Product): void {
    change((now) => addProduct(now, product));
    setOutcome({ lineKey: lineOfProduct(cart, product.id)?.key ?? product.id });
  }

  function read(code: string): void {
    const found = findProductsByBarcode(products, code);
    if (!found[0]) setOutcome({ unknownCode: code });
    else if (found.length > 1) setOutcome({ choices: found });
    else add(found[0]);
  }

  return (
    <ScanSheet
      keepScanning
      paused={isTyping || choices !== undefined}
      onCode={read}
      onClose={onClose}
      footer={
        <>
          <ValueRow
            strong
            label={t('selling.items', { count: countItems(cart) })}
            amount={format.money(bill.total, bill.currency)}
          />
          <Button label={t('common.done')} onPress={onClose} />
        </>
      }
    >
      {line && (
        <View aria-live="polite">
          <RowGroup>
            <LineRow
              line={line}
              cart={cart}
              badge={<Badge tone="good" icon="check-bold" label={t('selling.scan.added')} />}
              onPress={() => setTyping(true)}
            />
          </RowGroup>
        </View>
      )}
      {line && isTyping && <EditLineSheet line={line} {...form} />}
      {unknownCode ? (
        <Notice
          tone="bad"
          icon="barcode-off"
          message={t('selling.scan.unknown', { code: unknownCode })}
          action={{
            label: mayCreate ? t('selling.scan.create') : t('selling.line.add'),
            onPress: () => setTyping(true),
          }}
        />
      ) : null}
      {unknownCode && isTyping ? (
        <NewLineSheet
          start={{ barcode: unknownCode }}
          onAdded={(key) => setOutcome({ lineKey: key })}
          {...form}
        />
      ) : null}
      {choices && (
        <Sheet title={t('selling.scan.which')} onClose={() => setOutcome({})}>
          <RowGroup>
            {choices.map((product) => (
              <ListRow
                key={product.id}
                title={product.name}
                amount={format.money(product.price)}
                onPress={() => add(product)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </ScanSheet>
  );
}
