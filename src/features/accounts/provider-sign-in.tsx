import { useQuery } from '@tanstack/react-query';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import type { IdentityProvider } from '@/core/account';
import { problemOf } from '@/core/errors';
import { useToast } from '@/src/components/feedback';
import { Column } from '@/src/components/layout';
import { AppText, Notice } from '@/src/components/ui';
import { useApi } from '@/src/providers';
import { useServices } from '@/src/services';

import { ProviderButton } from './provider-button';
import { requestProviderLogin, signInWithProvider } from './sign-in-calls';
import { VerifyEmailSheet, type UnverifiedLogin } from './verify-email-sheet';

/** The platform's own provider comes first, so that it is visible on a short screen. */
const PROVIDER_ORDER: IdentityProvider[] = Platform.OS === 'ios' ? ['apple', 'google'] : ['google', 'apple'];

/** The Apple and Google buttons, for the providers that the server has configured. */
export function ProviderSignIn(): ReactElement | null {
  const { t } = useTranslation();
  const api = useApi();
  const services = useServices();
  const toast = useToast();
  const [busyProvider, setBusyProvider] = useState<IdentityProvider | null>(null);
  const [unverifiedLogin, setUnverifiedLogin] = useState<UnverifiedLogin | null>(null);
  // A second tap can arrive before `busyProvider` renders.
  const isInFlight = useRef(false);
  const { data, isError, refetch } = useQuery({
    queryKey: ['identity-providers'],
    queryFn: () => api.callSignedOut<{ providers?: string[] }>({ url: '/auth/providers' }),
  });
  const providers = PROVIDER_ORDER.filter((provider) => data?.providers?.includes(provider));

  async function signIn(provider: IdentityProvider): Promise<void> {
    const login = await requestProviderLogin(api, services, provider);
    if (!login) return;
    try {
      await signInWithProvider(api, login);
    } catch (error) {
      const { code, params } = problemOf(error);
      if (code !== 'email_unproven') throw error;
      setUnverifiedLogin({ login, suggestedEmail: String(params?.email ?? '') });
    }
  }

  async function handlePress(provider: IdentityProvider): Promise<void> {
    if (isInFlight.current) return;
    isInFlight.current = true;
    setBusyProvider(provider);
    await signIn(provider).catch(toast.fail);
    setBusyProvider(null);
    isInFlight.current = false;
  }

  if (isError && !data) {
    return (
      <Notice
        tone="soft"
        icon="cloud-off-outline"
        message={t('accounts.provider.unavailable')}
        action={{ label: t('common.retry'), onPress: refetch }}
      />
    );
  }
  if (providers.length === 0) return null;
  return (
    <Column>
      <AppText variant="small" tone="soft" align="center">
        {t('accounts.provider.or')}
      </AppText>
      {providers.map((provider) => (
        <ProviderButton
          key={provider}
          provider={provider}
          busy={provider === busyProvider}
          onPress={() => void handlePress(provider)}
        />
      ))}
      {unverifiedLogin && <VerifyEmailSheet {...unverifiedLogin} onClose={() => setUnverifiedLogin(null)} />}
    </Column>
  );
}
