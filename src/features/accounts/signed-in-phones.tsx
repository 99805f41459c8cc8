import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SignedInPhone } from '@/core/account';
import { problemOf } from '@/core/errors';
import { LoadingState, useConfirm, useToast } from '@/src/components/feedback';
import { IconButton, IconDisc, ListRow, Notice, RowGroup } from '@/src/components/ui';
import { useFormat, useProblemText } from '@/src/i18n';
import { useApi } from '@/src/providers';

import { useAccountSafety } from './use-account-safety';

interface PhoneRowProps {
  phone: SignedInPhone;
  onSignedOut: () => Promise<unknown>;
}

function PhoneRow({ phone, onSignedOut }: PhoneRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const api = useApi();
  const confirm = useConfirm();
  const toast = useToast();
  const name = phone.name ?? t('accounts.phones.unnamed');

  async function signOut(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('accounts.phones.confirmTitle', { name }),
      message: t('accounts.phones.confirmMessage'),
      confirmLabel: t('start.signOut'),
      danger: true,
    });
    if (!isConfirmed) return;
    await api.call({ method: 'DELETE', url: `/account/phones/${phone.id}` });
    toast.show(t('accounts.phones.signedOut', { name }));
    await onSignedOut();
  }

  return (
    <ListRow
      title={name}
      subtitle={
        phone.current
          ? t('accounts.phones.current')
          : t('accounts.phones.lastUsed', { time: format.dateTime(phone.lastSeenAt) })
      }
      leading={<IconDisc name="cellphone" size={36} tone={phone.current ? 'good' : 'soft'} />}
      action={
        !phone.current && (
          <IconButton
            icon="logout"
            tone="brand"
            label={t('accounts.phones.signOutNamed', { name })}
            onPress={() => signOut().catch(toast.fail)}
          />
        )
      }
    />
  );
}

export function SignedInPhones(): ReactElement {
  const { t } = useTranslation();
  const problemText = useProblemText();
  const { data, error, refetch } = useAccountSafety();

  if (error) {
    return (
      <Notice
        tone="caution"
        icon="cloud-off-outline"
        message={problemText(problemOf(error))}
        action={{ label: t('common.retry'), onPress: refetch }}
      />
    );
  }
  if (!data) return <LoadingState />;
  return (
    <RowGroup>
      {data.phones.map((phone) => (
        <PhoneRow key={phone.id} phone={phone} onSignedOut={refetch} />
      ))}
    </RowGroup>
  );
}
