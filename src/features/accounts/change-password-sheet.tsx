import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PASSWORD_LENGTH } from '@/core/account';
import { Sheet, useToast } from '@/src/components/feedback';
import { BoundInput, useRuledForm } from '@/src/components/forms';
import { Button } from '@/src/components/ui';
import { useApi } from '@/src/providers';

import { accountRule } from './account-rules';
import { ConfirmationFields, SendCodeButton } from './confirmation-fields';
import { useAccountSafety } from './use-account-safety';
import { CONFIRMATION_RULES, useConfirmation } from './use-confirmation';

interface ChangePasswordSheetProps {
  title: string;
  onClose: () => void;
}

const RULES = { ...CONFIRMATION_RULES, password: accountRule.newPassword };

export function ChangePasswordSheet({ title, onClose }: ChangePasswordSheetProps): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const toast = useToast();
  const { refetch } = useAccountSafety();
  const confirmation = useConfirmation();
  const form = useRuledForm(RULES);
  const needsCode = confirmation.step === 'requestCode';

  const save = form.submit(async (values) => {
    const data = { ...confirmation.selectCredential(values), password: values.password };
    await api.call({ method: 'POST', url: '/account/password', data });
    void refetch();
    onClose();
    toast.show(t('accounts.changePassword.saved'));
  });

  return (
    <Sheet
      title={title}
      subtitle={t('accounts.changePassword.intro')}
      onClose={onClose}
      dirty={form.dirty}
      error={form.failure}
      footer={
        needsCode ? (
          <SendCodeButton confirmation={confirmation} />
        ) : (
          <Button label={t('accounts.setPassword')} busy={form.busy} onPress={save} />
        )
      }
    >
      <ConfirmationFields form={form} confirmation={confirmation} next="password" />
      {!needsCode && (
        <BoundInput
          form={form}
          name="password"
          label={t('accounts.newPassword')}
          hint={t('accounts.passwordHint', { least: PASSWORD_LENGTH.least })}
          content="newPassword"
          enterKeyHint="go"
          onSubmitEditing={save}
        />
      )}
    </Sheet>
  );
}
