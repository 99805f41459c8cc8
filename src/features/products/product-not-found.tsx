import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BlankState } from '@/src/components/feedback';
import { Page } from '@/src/components/layout';

export function ProductNotFound(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page title={t('start.tabs.products')}>
      <BlankState
        icon="tag-off-outline"
        title={t('errors.product_unknown')}
        action={{ label: t('products.list.showAll'), onPress: () => router.dismissTo('/products') }}
      />
    </Page>
  );
}
