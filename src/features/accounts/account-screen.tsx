import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Page } from '@/src/components/layout';
import { MenuRow, RowGroup, SectionHeading } from '@/src/components/ui';
import { LockSettings } from '@/src/features/app-lock/lock-settings';
import { useFormat } from '@/src/i18n';
import { useAccount, useMay } from '@/src/providers';

import { ChangePasswordSheet } from './change-password-sheet';
import { DeleteAccountSheet } from './deletion/delete-account-sheet';
import { SignedInPhones } from './signed-in-phones';
import { useAccountSafety } from './use-account-safety';

export function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const email = useAccount()?.email ?? '';
  const isOwner = useMay('own');
  const hasPassword = useAccountSafety().data?.hasPassword ?? true;
  const [openSheet, setOpenSheet] = useState<'password' | 'deletion' | null>(null);
  const passwordTitle = hasPassword ? t('accounts.changePassword.title') : t('accounts.setPassword');
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <Page title={t('more.account')} subtitle={format.leftToRight(email)}>
      <LockSettings />
      <RowGroup>
        <MenuRow icon="key-outline" title={passwordTitle} onPress={() => setOpenSheet('password')} />
      </RowGroup>
      <Column gap={2}>
        <SectionHeading title={t('accounts.phones.title')} />
        <SignedInPhones />
      </Column>
      <RowGroup>
        <MenuRow
          icon="delete-outline"
          tone="bad"
          title={isOwner ? t('accounts.deletion.ownerTitle') : t('accounts.deletion.title')}
          onPress={() => setOpenSheet('deletion')}
        />
      </RowGroup>
      {openSheet === 'password' && <ChangePasswordSheet title={passwordTitle} onClose={closeSheet} />}
      {openSheet === 'deletion' && <DeleteAccountSheet onClose={closeSheet} />}
    </Page>
  );
}
