import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Account } from '@/src/api/api';
import { BlankState } from '@/src/components/feedback';
import { Page } from '@/src/components/layout';
import { Button } from '@/src/components/ui';
import { useAccount } from '@/src/providers';

function startOf(account: Account | null): string {
  if (!account) return '/sign-in';
  return account.businessId ? '/' : '/setup';
}

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  const start = startOf(useAccount());
  return (
    <Page
      onBack={null}
      footer={<Button label={t('start.backToStart')} onPress={() => router.dismissTo(start)} />}
    >
      <BlankState icon="link-off" title={t('start.notFound.title')} message={t('start.notFound.message')} />
    </Page>
  );
}
