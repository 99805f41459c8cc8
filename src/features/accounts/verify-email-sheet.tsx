import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet, useToast } from '@/src/components/feedback';
import { BoundInput, useRuledForm } from '@/src/components/forms';
import { Column } from '@/src/components/layout';
import { AppText, Button } from '@/src/components/ui';
import { useApi, useLanguage } from '@/src/providers';

import { accountRule, mapErrorsToFields } from './account-rules';
import { CodeSent } from './code-sent';
import { ResendButton } from './resend-button';
import { isRefusal, requestCode, signInWithProvider, type ProviderLogin } from './sign-in-calls';

export interface UnverifiedLogin {
  login: ProviderLogin;
  /** Empty if the provider sent no address. */
  suggestedEmail: string;
}

const EMAIL_RULES = { email: accountRule.email };
const CODE_RULES = { code: accountRule.code };

/** Completes a provider sign-in with a mailed code, when the provider does not vouch for the address. */
export function VerifyEmailSheet({
  login,
  suggestedEmail,
  onClose,
}: UnverifiedLogin & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const toast = useToast();
  const { language } = useLanguage();
  const emailForm = useRuledForm(EMAIL_RULES, { email: suggestedEmail });
  const codeForm = useRuledForm(CODE_RULES);
  const [recipient, setRecipient] = useState<string | null>(null);

  if (recipient === null) {
    const sendCode = emailForm.submit(async ({ email }) => {
      await requestCode(api, email, language).catch(mapErrorsToFields({ bad_email: 'email' }));
      setRecipient(email);
    });
    return (
      <Sheet
        title={t('accounts.provider.verifyTitle')}
        onClose={onClose}
        error={emailForm.failure}
        footer={<Button label={t('accounts.code.send')} busy={emailForm.busy} onPress={sendCode} />}
      >
        <AppText tone="soft">{t('accounts.provider.verifyIntro')}</AppText>
        <BoundInput
          key="email"
          form={emailForm}
          name="email"
          label={t('common.email')}
          content="email"
          enterKeyHint="send"
          onSubmitEditing={sendCode}
        />
      </Sheet>
    );
  }

  const signIn = codeForm.submit(async ({ code }) => {
    try {
      await signInWithProvider(api, login, { email: recipient, code }).catch(
        mapErrorsToFields({ wrong_code: 'code' }),
      );
    } catch (error) {
      if (!isRefusal(error, 'provider_failed')) throw error;
      // The ID token has expired, so the sign-in must restart at the provider's button.
      onClose();
      toast.fail(error);
    }
  });
  return (
    <Sheet
      title={t('accounts.provider.verifyTitle')}
      onClose={onClose}
      dirty={codeForm.dirty}
      error={codeForm.failure}
      footer={<Button label={t('accounts.signIn')} busy={codeForm.busy} onPress={signIn} />}
    >
      <CodeSent email={recipient} />
      <BoundInput
        key="code"
        form={codeForm}
        name="code"
        label={t('accounts.code.label')}
        content="code"
        autoFocus
        enterKeyHint="go"
        onSubmitEditing={signIn}
      />
      <Column gap={0}>
        <ResendButton onResend={() => requestCode(api, recipient, language)} />
        <Button
          variant="quiet"
          compact
          label={t('accounts.changeEmail')}
          onPress={() => setRecipient(null)}
        />
      </Column>
    </Sheet>
  );
}
