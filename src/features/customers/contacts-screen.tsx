import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BlankState, FailedState, LoadingState, useToast } from '@/src/components/feedback';
import { Page } from '@/src/components/layout';
import { Button, Notice } from '@/src/components/ui';
import { useServices } from '@/src/services';

import { ContactChoices } from './contact-choices';

export function ContactsScreen(): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const { contacts, phone } = useServices();
  const { data, error, refetch } = useQuery({
    queryKey: ['contacts'],
    gcTime: 0,
    // Android's prompt takes the app out of the foreground, so asking again on return would never end.
    refetchOnWindowFocus: false,
    queryFn: async () => {
      const access = await contacts.requestAccess();
      return { access, list: access === 'denied' ? [] : await contacts.list() };
    },
  });

  const limited = data?.access === 'limited' && (
    <Notice
      message={t('customers.contacts.limited')}
      action={{
        label: t('customers.contacts.shareMore'),
        onPress: () => contacts.shareMore().then(() => refetch(), toast.fail),
      }}
    />
  );
  if (data && data.list.length > 0) return <ContactChoices contacts={data.list} notice={limited} />;

  const typeIn = { label: t('customers.add'), onPress: () => router.replace('/customers/edit') };

  function body(): ReactElement {
    if (!data) return error ? <FailedState error={error} onRetry={refetch} /> : <LoadingState />;
    if (data.access !== 'denied') {
      return (
        <BlankState icon="contacts-outline" title={t('customers.contacts.emptyTitle')} action={typeIn} />
      );
    }
    return (
      <BlankState
        icon="account-lock-outline"
        title={t('customers.contacts.deniedTitle')}
        message={t('customers.contacts.denied')}
        action={typeIn}
      >
        <Button
          variant="quiet"
          label={t('customers.contacts.openSettings')}
          onPress={() => phone.openSettings().catch(toast.fail)}
        />
        <Button variant="quiet" label={t('common.retry')} onPress={refetch} />
      </BlankState>
    );
  }

  return (
    <Page title={t('customers.contacts.title')}>
      {limited}
      {body()}
    </Page>
  );
}
