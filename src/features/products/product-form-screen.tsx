import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Product } from '@/core/records';
import { useToast } from '@/src/components/feedback';
import { BoundInput, useLeaveGuard } from '@/src/components/forms';
import { Page } from '@/src/components/layout';
import { Button, ButtonRow } from '@/src/components/ui';
import { RoleGate } from '@/src/features/premium';
import { SyncNotice } from '@/src/features/sync';
import { useBooksState } from '@/src/providers';

import { BarcodeField } from './barcode-field';
import { DeleteProductButton } from './delete-product-button';
import { DeletedProductNotice } from './deleted-product-notice';
import { PremiumFields } from './premium-fields';
import type { ProductValues } from './product-intents';
import { ProductNotFound } from './product-not-found';
import { useProductForm } from './use-product-form';

type RouteParams = { id?: string; name?: string; barcode?: string; categoryId?: string };

export function ProductFormScreen(): ReactElement {
  const { t } = useTranslation();
  const { id, name, barcode, categoryId } = useLocalSearchParams<RouteParams>();
  const product = useBooksState(({ products }) => products.get(id ?? ''));
  const [defaults, setDefaults] = useState<Partial<ProductValues>>({ name, barcode, categoryId });
  const [savedCount, setSavedCount] = useState(0);

  function startNextProduct(saved: ProductValues): void {
    setDefaults({ categoryId: saved.categoryId, trackStock: saved.trackStock });
    setSavedCount(savedCount + 1);
  }

  return (
    <RoleGate right="catalog" title={t('start.tabs.products')}>
      {id && !product ? (
        <ProductNotFound />
      ) : (
        <ProductForm
          key={id ?? savedCount}
          product={product}
          defaults={defaults}
          onAddAnother={startNextProduct}
        />
      )}
    </RoleGate>
  );
}

interface ProductFormProps {
  product: Product | undefined;
  defaults: Partial<ProductValues>;
  onAddAnother: (saved: ProductValues) => void;
}

function ProductForm({ product, defaults, onAddAnother }: ProductFormProps): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const { productId, original, form, saveProduct } = useProductForm(product, defaults);
  const leave = useLeaveGuard(form.dirty);

  const submitThen = (onSaved: (saved: ProductValues) => void): (() => Promise<void>) =>
    form.submit(async (values) => {
      await saveProduct(values);
      toast.show(t('products.form.saved', { name: values.name }));
      onSaved(values);
    });

  return (
    <Page
      title={product ? t('products.edit') : t('products.new')}
      error={form.failure}
      footer={
        <ButtonRow>
          {!product && (
            <Button
              variant="secondary"
              label={t('products.form.saveAndAdd')}
              onPress={submitThen(onAddAnother)}
            />
          )}
          <Button label={t('common.save')} onPress={submitThen(() => leave())} />
        </ButtonRow>
      }
    >
      <SyncNotice recordId={productId} />
      {product?.deleted && <DeletedProductNotice product={product} />}
      <BoundInput
        form={form}
        name="name"
        label={t('common.name')}
        autoCorrect={false}
        autoFocus={!product && !defaults.name}
        next="price"
      />
      <BoundInput
        form={form}
        name="price"
        label={t('common.price')}
        autoFocus={!product && Boolean(defaults.name)}
        next="barcode"
      />
      <BarcodeField form={form} productId={productId} />
      <PremiumFields form={form} product={product} original={original} />
      {product && !product.deleted && <DeleteProductButton product={product} onDeleted={() => leave()} />}
    </Page>
  );
}
