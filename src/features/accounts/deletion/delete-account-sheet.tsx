import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { refuse } from '@/core/errors';
import { Sheet, useToast } from '@/src/components/feedback';
import { useRuledForm } from '@/src/components/forms';
import { Button } from '@/src/components/ui';
import { useAccount, useBooksKeeper } from '@/src/providers';

import { ConfirmationFields, SendCodeButton } from '../confirmation-fields';
import { CONFIRMATION_RULES, useConfirmation } from '../use-confirmation';
import { DeletionEffects } from './deletion-effects';

/** Shows what will be deleted, then asks for the password or a mailed code. */
export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const account = useAccount();
  const keeper = useBooksKeeper();
  const toast = useToast();
  const confirmation = useConfirmation('deletion');
  const form = useRuledForm(CONFIRMATION_RULES);
  const [hasReadEffects, setHasReadEffects] = useState(false);

  if (!account) return null;
  const isOwner = account.role === 'owner';
  const sheetProps = {
    title: isOwner ? t('accounts.deletion.ownerTitle') : t('accounts.deletion.title'),
    subtitle: t('accounts.deletion.irreversible'),
    onClose,
  };

  function openExport(): void {
    onClose();
    router.push('/export');
  }

  const deleteAccount = form.submit(async (values) => {
    const data = confirmation.selectCredential(values);
    const reply = await keeper.api.call<{ deleted?: true }>({
      method: 'POST',
      url: '/account/deletion',
      data,
    });
    // A captive portal can respond 200, which must not erase the books.
    if (!reply.deleted) refuse('unreachable');
    await keeper.signOutAndErase(account);
    toast.show(t('accounts.deletion.done'));
  });

  if (!hasReadEffects) {
    return (
      <Sheet
        {...sheetProps}
        footer={
          <>
            {isOwner && (
              <Button variant="secondary" label={t('accounts.deletion.export')} onPress={openExport} />
            )}
            <Button variant="danger" label={t('common.continue')} onPress={() => setHasReadEffects(true)} />
          </>
        }
      >
        <DeletionEffects />
      </Sheet>
    );
  }
  return (
    <Sheet
      {...sheetProps}
      error={form.failure}
      footer={
        confirmation.step === 'requestCode' ? (
          <SendCodeButton confirmation={confirmation} />
        ) : (
          <Button variant="danger" label={t('accounts.deletion.confirm')} onPress={deleteAccount} />
        )
      }
    >
      <ConfirmationFields form={form} confirmation={confirmation} />
    </Sheet>
  );
}
