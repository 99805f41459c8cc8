import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { signOf } from '@/core/decimal';
import type { Product } from '@/core/records';
import { useConfirm, useToast } from '@/src/components/feedback';
import { Button } from '@/src/components/ui';
import { useFormat } from '@/src/i18n';
import { useSave } from '@/src/providers';

import { buildProductFlagsIntent } from './product-intents';

interface DeleteProductButtonProps {
  product: Product;
  onDeleted: () => void;
}

export function DeleteProductButton({ product, onDeleted }: DeleteProductButtonProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const toast = useToast();
  const { save } = useSave();
  const { name, trackStock, stockQty } = product;

  async function deleteProduct(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('products.delete.title', { name }),
      message:
        trackStock && signOf(stockQty) > 0
          ? t('products.delete.messageWithStock', { quantity: format.quantity(stockQty) })
          : t('products.delete.message'),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (!isConfirmed) return;

    const result = await save(buildProductFlagsIntent(product, { deleted: true }));
    if (!result.ok) return;
    onDeleted();
    toast.show(t('products.delete.done', { name }), {
      label: t('common.undo'),
      onPress: () => save(buildProductFlagsIntent(product, { deleted: false })),
    });
  }

  return (
    <Button
      variant="danger"
      icon="trash-can-outline"
      label={t('products.delete.action')}
      onPress={deleteProduct}
    />
  );
}
