import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Product } from '@/core/records';
import type { Write } from '@/core/writes';
import { useRuledForm, type ValuesOf } from '@/src/components/forms';
import type { RefusedWrite } from '@/src/data/state';
import { useCategory } from '@/src/features/categories/use-categories';
import { usePremium } from '@/src/features/premium';
import { useCorrection } from '@/src/features/sync';
import { useBooks, useNewId } from '@/src/providers';

import { buildCountIntent, buildProductIntent, type ProductValues } from './product-intents';
import { PRODUCT_RULES, type ProductFormState } from './product-rules';

interface ProductFormModel {
  productId: string;
  /** The record when the form opened. */
  original: Product | undefined;
  form: ProductFormState;
  /** Throws a `Refusal`. */
  saveProduct: (values: ValuesOf<typeof PRODUCT_RULES>) => Promise<void>;
}

function findRefusedCount(
  refused: readonly RefusedWrite[],
  productId: string,
): Write<'stock.adjust'> | undefined {
  return refused
    .map(({ write }) => write)
    .filter((write) => write.type === 'stock.adjust')
    .find(({ data }) => data.productId === productId);
}

/** `defaults` apply only to a new product. */
export function useProductForm(
  product: Product | undefined,
  defaults: Partial<ProductValues>,
): ProductFormModel {
  const { t } = useTranslation();
  const books = useBooks();
  const isPremium = usePremium().active;
  const correction = useCorrection('product.save');
  const [newProductId] = useNewId();
  const [newCountId] = useNewId();
  const [original] = useState(product);
  const productId = product?.id ?? correction?.id ?? newProductId;

  // If the server refused this product's opening count, the form replaces that write so that it applies once.
  const [refusedCount] = useState(() =>
    product?.trackedSince ? undefined : findRefusedCount(books.store.getState().refused, productId),
  );
  const initialValues = { ...(original ?? defaults), ...correction };
  const form = useRuledForm(PRODUCT_RULES, {
    ...initialValues,
    categoryId: useCategory(initialValues.categoryId)?.id,
    openingCount: refusedCount?.data.qtyDelta,
  });

  async function saveProduct({ openingCount, ...values }: ValuesOf<typeof PRODUCT_RULES>): Promise<void> {
    const productIntent = buildProductIntent({ id: productId, values, original, current: product });
    const countIntent =
      isPremium && values.trackStock && openingCount !== null
        ? buildCountIntent({
            id: refusedCount?.data.id ?? newCountId,
            productId,
            currentQty: product?.stockQty ?? '0',
            countedQty: openingCount,
            note: t('products.form.openingNote'),
          })
        : null;

    await books.save(countIntent ? [productIntent, countIntent] : [productIntent]);
    // Sync would otherwise retry the refused count as soon as the new product exists.
    if (!product && refusedCount && !countIntent) await books.discard(refusedCount.id);
  }

  return { productId, original, form, saveProduct };
}
