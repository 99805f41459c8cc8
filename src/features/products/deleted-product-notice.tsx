import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Product } from '@/core/records';
import { Notice } from '@/src/components/ui';
import { useSave } from '@/src/providers';

import { buildProductFlagsIntent } from './product-intents';

export function DeletedProductNotice({ product }: { product: Product }): ReactElement {
  const { t } = useTranslation();
  const { save } = useSave();
  return (
    <Notice
      tone="caution"
      icon="trash-can-outline"
      message={t('products.delete.notice')}
      action={{
        label: t('products.delete.restore'),
        onPress: () => save(buildProductFlagsIntent(product, { deleted: false })),
      }}
    />
  );
}
