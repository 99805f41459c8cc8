import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/src/components/feedback';
import { BoundInput, SwitchRow, useRuledForm } from '@/src/components/forms';
import { Button } from '@/src/components/ui';
import { useBooks, useMay, useNewId } from '@/src/providers';

import { addManualLine, addProduct, type Cart, type ChangeCart } from '../cart/cart';
import { LINE_RULES, LineFields, LineTotal, useUnnamedLine } from './line-fields';

/** What was searched for or scanned, and not found. */
export interface NewLine {
  name?: string;
  barcode?: string;
}

interface NewLineSheetProps {
  start: NewLine;
  cart: Cart;
  change: ChangeCart;
  onAdded: (lineKey: string) => void;
  onClose: () => void;
}

/** A line typed by hand. Whoever keeps the catalog can make it a product on the way. */
export function NewLineSheet({ start, cart, change, onAdded, onClose }: NewLineSheetProps): ReactElement {
  const { t } = useTranslation();
  const books = useBooks();
  const mayCreate = useMay('catalog');
  const unnamed = useUnnamedLine();
  const [id] = useNewId();
  const { barcode } = start;
  const [isProduct, setProduct] = useState(mayCreate && barcode !== undefined);
  const form = useRuledForm(LINE_RULES, { name: start.name, qty: '1' });
  // The catalog is priced in the shop's own currency.
  const currency = isProduct ? undefined : cart.foreign?.currency;

  const submit = form.submit(async ({ name, unitPrice, qty, ...rest }) => {
    const discountPct = rest.discountPct ?? '0';
    if (isProduct) {
      const product = { id, name, price: unitPrice, barcode };
      await books.save([{ type: 'product.save', data: product }]);
      change((now) => addProduct(now, product, qty, discountPct));
    } else {
      change((now) => addManualLine(now, id, { name: name || unnamed, unitPrice, qty, discountPct }));
    }
    onAdded(id);
    onClose();
  });

  return (
    <Sheet
      title={t('selling.line.add')}
      dirty={form.dirty}
      error={form.failure}
      onClose={onClose}
      footer={
        <>
          <LineTotal form={form} currency={currency} />
          <Button label={t('selling.line.addToSale')} onPress={submit} />
        </>
      }
    >
      <BoundInput
        form={form}
        name="name"
        label={t('common.name')}
        placeholder={isProduct ? undefined : t('common.optional')}
        autoFocus={!start.name}
        next="unitPrice"
      />
      <LineFields form={form} currency={currency} focus={start.name ? 'unitPrice' : null} onSubmit={submit} />
      {mayCreate && (
        <SwitchRow
          label={t('selling.line.keep')}
          hint={barcode ? t('selling.line.keepBarcode', { code: barcode }) : t('selling.line.keepHint')}
          value={isProduct}
          onChange={setProduct}
        />
      )}
    </Sheet>
  );
}
