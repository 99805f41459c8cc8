import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BoundInput, useFormValue, useRuledForm } from '@/src/components/forms';
import { Column, Page, Row } from '@/src/components/layout';
import { AppText, Button, ButtonRow, Card, Notice } from '@/src/components/ui';
import { LanguageButton } from '@/src/features/settings/language-button';
import { useProblemText } from '@/src/i18n';
import { useApi, useSessionEnd } from '@/src/providers';
import { useServices } from '@/src/services';
import { space } from '@/src/theme';

import { accountRule } from './account-rules';
import { Brand } from './brand';
import { ProviderSignIn } from './provider-sign-in';
import { signInWithEmail } from './sign-in-calls';

const RULES = { email: accountRule.email, password: accountRule.password };

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const problemText = useProblemText();
  const api = useApi();
  const { phone } = useServices();
  const ended = useSessionEnd();
  const form = useRuledForm(RULES);
  const email = useFormValue(form, 'email');
  const params = email ? { email } : {};
  const signIn = form.submit((login) => signInWithEmail(api, { ...login, deviceName: phone.name }));

  return (
    <Page
      onBack={null}
      error={form.failure}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('accounts.register.title')}
            onPress={() => router.push({ pathname: '/register', params })}
          />
          <Button label={t('accounts.signIn')} busy={form.busy} onPress={signIn} />
        </ButtonRow>
      }
    >
      <Column>
        <Row wrap gap={0} justify="space-between" style={styles.header}>
          <Brand />
          <LanguageButton />
        </Row>
        <AppText tone="soft">{t('accounts.tagline')}</AppText>
      </Column>
      {ended && <Notice tone="caution" title={problemText(ended)} message={t('accounts.workKept')} />}
      <Card>
        <BoundInput
          form={form}
          name="email"
          next="password"
          label={t('common.email')}
          content="email"
          textContentType="username"
        />
        <BoundInput
          form={form}
          name="password"
          label={t('accounts.password')}
          content="password"
          enterKeyHint="go"
          onSubmitEditing={signIn}
        />
        <Row justify="center">
          <Button
            variant="quiet"
            compact
            label={t('accounts.forgot')}
            onPress={() => router.push({ pathname: '/reset', params })}
          />
        </Row>
      </Card>
      <ProviderSignIn />
    </Page>
  );
}

const styles = StyleSheet.create({ header: { marginTop: space[3] } });
