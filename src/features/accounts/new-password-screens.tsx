import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PASSWORD_LENGTH } from '@/core/account';
import { BoundInput, TextField, useLeaveGuard, useRuledForm } from '@/src/components/forms';
import { Page } from '@/src/components/layout';
import { AppText, Button, IconButton } from '@/src/components/ui';
import { useApi, useLanguage } from '@/src/providers';
import { useServices } from '@/src/services';

import { accountRule, mapErrorsToFields } from './account-rules';
import { CodeSent } from './code-sent';
import { ResendButton } from './resend-button';
import { requestCode, signInWithCode } from './sign-in-calls';

/** Both verify an email address by a mailed code and then set its password. Only the text differs. */
type Mode = 'register' | 'reset';

interface StepProps {
  mode: Mode;
  email: string;
}

const TEXT_KEYS = {
  register: {
    title: 'accounts.register.title',
    intro: 'accounts.register.intro',
    password: 'accounts.register.password',
    finish: 'accounts.register.title',
  },
  reset: {
    title: 'accounts.reset.title',
    intro: 'accounts.reset.intro',
    password: 'accounts.newPassword',
    finish: 'accounts.setPassword',
  },
} as const;

const EMAIL_RULES = { email: accountRule.email };
const CODE_RULES = { code: accountRule.code, password: accountRule.newPassword };

function EmailStep({ mode, email, onNext }: StepProps & { onNext: (email: string) => void }): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const { language } = useLanguage();
  const form = useRuledForm(EMAIL_RULES, { email });
  const send = form.submit(async (values) => {
    await requestCode(api, values.email, language).catch(mapErrorsToFields({ bad_email: 'email' }));
    onNext(values.email);
  });

  return (
    <Page
      title={t(TEXT_KEYS[mode].title)}
      error={form.failure}
      footer={<Button label={t('accounts.code.send')} busy={form.busy} onPress={send} />}
    >
      <AppText tone="soft">{t(TEXT_KEYS[mode].intro)}</AppText>
      <BoundInput
        form={form}
        name="email"
        label={t('common.email')}
        content="email"
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={send}
      />
      {/* A phone short of memory closes the app while the user reads their mail. */}
      <Button
        variant="quiet"
        compact
        label={t('accounts.code.have')}
        onPress={form.submit((values) => onNext(values.email))}
      />
    </Page>
  );
}

function CodeStep({ mode, email, onChangeEmail }: StepProps & { onChangeEmail: () => void }): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const { phone } = useServices();
  const { language } = useLanguage();
  const form = useRuledForm(CODE_RULES);
  const finish = form.submit(({ code, password }) =>
    signInWithCode(api, code, { email, password, deviceName: phone.name }).catch(
      mapErrorsToFields({ wrong_code: 'code' }),
    ),
  );
  useLeaveGuard(form.dirty);

  return (
    <Page
      title={t(TEXT_KEYS[mode].title)}
      error={form.failure}
      footer={<Button label={t(TEXT_KEYS[mode].finish)} busy={form.busy} onPress={finish} />}
    >
      <CodeSent email={email} />
      {/* A password manager files the new password under this field. */}
      <TextField
        label={t('common.email')}
        content="email"
        textContentType="username"
        readOnly
        value={email}
        onChange={onChangeEmail}
        action={
          <IconButton icon="pencil-outline" label={t('accounts.changeEmail')} onPress={onChangeEmail} />
        }
      />
      <BoundInput
        form={form}
        name="code"
        next="password"
        label={t('accounts.code.label')}
        content="code"
        autoFocus
      />
      <BoundInput
        form={form}
        name="password"
        label={t(TEXT_KEYS[mode].password)}
        hint={t('accounts.passwordHint', { least: PASSWORD_LENGTH.least })}
        content="newPassword"
        enterKeyHint="go"
        onSubmitEditing={finish}
      />
      <ResendButton onResend={() => requestCode(api, email, language)} />
    </Page>
  );
}

function NewPasswordScreen({ mode }: { mode: Mode }): ReactElement {
  const params = useLocalSearchParams<{ email?: string }>();
  const [{ email, hasCode }, setStep] = useState({ email: params.email ?? '', hasCode: false });
  return hasCode ? (
    <CodeStep mode={mode} email={email} onChangeEmail={() => setStep({ email, hasCode: false })} />
  ) : (
    <EmailStep mode={mode} email={email} onNext={(next) => setStep({ email: next, hasCode: true })} />
  );
}

export function RegisterScreen(): ReactElement {
  return <NewPasswordScreen mode="register" />;
}

export function ResetScreen(): ReactElement {
  return <NewPasswordScreen mode="reset" />;
}
