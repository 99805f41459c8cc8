import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/ui';

import { DeleteAccountSheet } from './delete-account-sheet';

/** For users who cannot reach the Account screen: those without a shop, and locked-out staff. */
export function DeleteAccountButton(): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button variant="quiet" compact label={t('accounts.deletion.title')} onPress={() => setOpen(true)} />
      {isOpen && <DeleteAccountSheet onClose={() => setOpen(false)} />}
    </>
  );
}
