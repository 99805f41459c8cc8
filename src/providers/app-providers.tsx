import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';

import { Api } from '@/src/api/api';
import { FailedState, UiProvider } from '@/src/components/feedback';
import { Page } from '@/src/components/layout';
import { LocaleProvider } from '@/src/i18n';
import { ServicesContext, type Services } from '@/src/services';
import { BooksKeeper } from '@/src/stores/books-keeper';
import { restoreLanguage } from '@/src/stores/language';
import { FONTS } from '@/src/theme/fonts';

import { SessionProviders } from './session-providers';
import { useSplashUntil } from './splash';

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

type Launch = { keeper: BooksKeeper } | { error: unknown };

/** Reads only what the phone has stored, so the app starts offline too. */
async function launch(services: Services): Promise<Launch> {
  try {
    const [api] = await Promise.all([Api.open(services), restoreLanguage(services)]);
    return { keeper: new BooksKeeper(api, services) };
  } catch (error) {
    return { error };
  }
}

/** Stands outside the router, so the books stay open and go on syncing when a screen crashes. */
export function AppProviders({ services, children }: AppProvidersProps): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [launched, setLaunched] = useState<Launch | null>(null);

  useEffect(() => void launch(services).then(setLaunched), [services]);
  useSplashUntil(launched !== null && 'error' in launched);

  if (!launched || !(areFontsLoaded || fontError)) return null;
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <StatusBar style="auto" />
          {'keeper' in launched ? (
            <SessionProviders keeper={launched.keeper}>{children}</SessionProviders>
          ) : (
            <LocaleProvider>
              <UiProvider>
                <Page onBack={null}>
                  <FailedState error={launched.error} onRetry={() => launch(services).then(setLaunched)} />
                </Page>
              </UiProvider>
            </LocaleProvider>
          )}
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
