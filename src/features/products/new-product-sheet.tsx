import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/src/components/feedback';
import { BoundInput, useRuledForm } from '@/src/components/forms';
import { Button } from '@/src/components/ui';
import { useBooks, useNewId } from '@/src/providers';

import { REQUIRED_PRODUCT_RULES } from './product-rules';
import type { ProductPrefill } from './product-search';

interface NewProductSheetProps {
  prefill: ProductPrefill;
  /** Called after `onClose`. */
  onCreated: (productId: string) => void;
  onClose: () => void;
}

/** Creates a product from its required fields, without leaving the current screen. */
export function NewProductSheet({ prefill, onCreated, onClose }: NewProductSheetProps): ReactElement {
  const { t } = useTranslation();
  const books = useBooks();
  const [id] = useNewId();
  const { name, barcode } = prefill;
  const form = useRuledForm(REQUIRED_PRODUCT_RULES, { name });

  const createProduct = form.submit(async (values) => {
    await books.save([{ type: 'product.save', data: { id, barcode, ...values } }]);
    onClose();
    onCreated(id);
  });

  return (
    <Sheet
      title={t('products.new')}
      subtitle={barcode}
      dirty={form.dirty}
      error={form.failure}
      onClose={onClose}
      footer={<Button label={t('products.add')} onPress={createProduct} />}
    >
      <BoundInput
        form={form}
        name="name"
        label={t('common.name')}
        autoCorrect={false}
        autoFocus={!name}
        next="price"
      />
      <BoundInput
        form={form}
        name="price"
        label={t('common.price')}
        hint={t('products.form.priceHint')}
        autoFocus={Boolean(name)}
        onSubmitEditing={createProduct}
      />
    </Sheet>
  );
}
