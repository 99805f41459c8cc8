import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/src/components/feedback';
import { BoundInput, type RuledForm } from '@/src/components/forms';
import { Column } from '@/src/components/layout';
import { AppText, Button } from '@/src/components/ui';
import { useFormat } from '@/src/i18n';

import { CodeSent } from './code-sent';
import { ResendButton } from './resend-button';
import type { CONFIRMATION_RULES, ConfirmationFlow } from './use-confirmation';

interface ConfirmationFieldsProps<Rules extends typeof CONFIRMATION_RULES> {
  form: RuledForm<Rules>;
  confirmation: ConfirmationFlow;
  /** The field that the return key moves to. */
  next?: keyof Rules & string;
}

export function ConfirmationFields<Rules extends typeof CONFIRMATION_RULES>({
  form,
  confirmation: { step, email, sendCode },
  next,
}: ConfirmationFieldsProps<Rules>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const toast = useToast();

  if (step === 'requestCode') {
    return <AppText>{t('accounts.confirmation.codeIntro', { email: format.leftToRight(email) })}</AppText>;
  }
  if (step === 'code') {
    return (
      <>
        <CodeSent email={email} />
        <Column gap={0}>
          <BoundInput
            form={form}
            name="code"
            next={next}
            label={t('accounts.code.label')}
            content="code"
            autoFocus
          />
          <ResendButton onResend={sendCode} />
        </Column>
      </>
    );
  }
  return (
    <Column gap={0}>
      <BoundInput
        form={form}
        name="currentPassword"
        next={next}
        label={t('accounts.confirmation.currentPassword')}
        content="password"
      />
      <Button
        variant="quiet"
        compact
        label={t('accounts.confirmation.useCode')}
        onPress={() => sendCode().catch(toast.fail)}
      />
    </Column>
  );
}

/** The main action of the `requestCode` step. */
export function SendCodeButton({ confirmation }: { confirmation: ConfirmationFlow }): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  return <Button label={t('accounts.code.send')} onPress={() => confirmation.sendCode().catch(toast.fail)} />;
}
