import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm, useToast } from '@/src/components/feedback';
import { Button } from '@/src/components/ui';
import { useAccount, useApi, useBooksState } from '@/src/providers';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const toast = useToast();
  const confirm = useConfirm();
  const email = useAccount()?.email;
  const count = useBooksState(({ waiting, refused }) => waiting + refused.length);

  async function signOut(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('more.signOut.title'),
      message: count > 0 ? t('more.signOut.unsent', { count, email }) : t('more.signOut.message'),
      confirmLabel: t('start.signOut'),
      danger: true,
    });
    if (isConfirmed) await api.signOut().catch(toast.fail);
  }

  return <Button variant="danger" icon="logout" label={t('start.signOut')} onPress={signOut} />;
}
