import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { compareDecimals } from '@/core/decimal';
import type { Product } from '@/core/records';
import { Bound, BoundInput, PickerField, SwitchRow, useFormValue } from '@/src/components/forms';
import { CategoryField } from '@/src/features/categories/category-field';
import { useCategory } from '@/src/features/categories/use-categories';
import { CountSheet } from '@/src/features/inventory/count-sheet';
import { joinDetails } from '@/src/features/paper/paper';
import { StoredPictureField } from '@/src/features/pictures';
import { PremiumField } from '@/src/features/premium';
import { useFormat } from '@/src/i18n';

import type { ProductFormState } from './product-rules';

interface PremiumFieldsProps {
  form: ProductFormState;
  /** The current record. Undefined for a new product. */
  product: Product | undefined;
  /** The record when the form opened. */
  original: Product | undefined;
}

/** Without Premium, each field is a locked row that shows the stored value. */
export function PremiumFields({ form, product, original }: PremiumFieldsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const category = useCategory(product?.categoryId);
  const stockSummary = product?.trackStock
    ? joinDetails([
        t('products.stock.level', { quantity: format.quantity(product.stockQty) }),
        product.reorderLevel && t('inventory.reorderAt', { quantity: format.quantity(product.reorderLevel) }),
      ])
    : null;

  return (
    <>
      <PremiumField
        feature="costs"
        label={t('products.form.cost')}
        value={product?.cost && format.money(product.cost)}
      >
        <CostField form={form} />
      </PremiumField>
      <PremiumField feature="categories" label={t('products.category.label')} value={category?.name}>
        <Bound form={form} name="categoryId">
          {(control) => <CategoryField {...control} />}
        </Bound>
      </PremiumField>
      <PremiumField feature="inventory" label={t('products.form.trackStock')} value={stockSummary}>
        <StockFields form={form} product={product} original={original} />
      </PremiumField>
      <PremiumField
        feature="costs"
        label={t('products.form.photo')}
        value={product?.photoUrl && t('common.saved')}
      >
        <Bound form={form} name="photoUrl">
          {(control) => <StoredPictureField kind="photo" label={t('products.form.photo')} {...control} />}
        </Bound>
      </PremiumField>
    </>
  );
}

function CostField({ form }: Pick<PremiumFieldsProps, 'form'>): ReactElement {
  const { t } = useTranslation();
  const price = useFormValue(form, 'price');
  const cost = useFormValue(form, 'cost');
  const exceedsPrice = price && cost && compareDecimals(cost, price) > 0;
  return (
    <BoundInput
      form={form}
      name="cost"
      label={t('products.form.cost')}
      hint={exceedsPrice ? t('products.form.costAbovePrice') : t('products.form.costHint')}
    />
  );
}

function StockFields({ form, product, original }: PremiumFieldsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [isCounting, setCounting] = useState(false);
  const trackStock = useFormValue(form, 'trackStock') ?? false;
  const openingCount = useFormValue(form, 'openingCount');
  const reorderLevel = useFormValue(form, 'reorderLevel');

  function setTrackStock(enabled: boolean): void {
    // Invalid text in a hidden field would block the save with no visible error.
    if (openingCount === undefined) form.set('openingCount', null);
    if (reorderLevel === undefined) form.set('reorderLevel', original?.reorderLevel ?? null);
    form.set('trackStock', enabled);
  }

  const levelField =
    product && original?.trackStock ? (
      <PickerField
        label={t('products.stock.label')}
        text={format.quantity(product.stockQty)}
        icon="pencil-outline"
        onPress={() => setCounting(true)}
      />
    ) : (
      <BoundInput
        form={form}
        name="openingCount"
        label={t('products.form.openingCount')}
        placeholder={format.quantity(product?.stockQty ?? '0')}
        next="reorderLevel"
      />
    );

  return (
    <>
      <SwitchRow
        label={t('products.form.trackStock')}
        hint={t('products.form.trackStockHint')}
        value={trackStock}
        onChange={setTrackStock}
      />
      {trackStock && levelField}
      {trackStock && (
        <BoundInput
          form={form}
          name="reorderLevel"
          label={t('products.form.reorderLevel')}
          hint={t('products.form.reorderLevelHint')}
          placeholder={format.quantity('0')}
        />
      )}
      {product && isCounting && <CountSheet product={product} onClose={() => setCounting(false)} />}
    </>
  );
}
