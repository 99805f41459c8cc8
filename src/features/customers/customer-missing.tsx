import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BlankState } from '@/src/components/feedback';
import { Page } from '@/src/components/layout';

export function CustomerMissing(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page title={t('common.customer')}>
      <BlankState
        icon="account-question-outline"
        title={t('customers.missing.title')}
        message={t('customers.missing.message')}
        action={{ label: t('customers.list.showAll'), onPress: () => router.dismissTo('/customers') }}
      />
    </Page>
  );
}
