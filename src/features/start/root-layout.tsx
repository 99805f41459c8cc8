import { DefaultTheme, LocaleProvider, Stack, ThemeProvider } from 'expo-router';
import { useDeferredValue, useMemo, type ReactElement } from 'react';

import { useDeletionCheck } from '@/src/features/accounts/deletion/use-deletion-check';
import { useAccount } from '@/src/providers';
import { useTheme } from '@/src/theme';

import { SCENES } from './screen-stack';

/** Exactly one group is open at a time, and the router moves into it when the session changes. */
export function RootLayout(): ReactElement | null {
  const account = useAccount();
  const { colors, scheme, direction } = useTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.page },
    }),
    [colors, scheme],
  );
  const hasShop = Boolean(account?.businessId);
  // A guard that turns a link away during the router's very first render leaves the address unchanged.
  const hasRouterStarted = useDeferredValue(true, false);
  useDeletionCheck();

  if (!hasRouterStarted) return null;
  return (
    <ThemeProvider value={theme}>
      <LocaleProvider direction={direction}>
        <Stack {...SCENES}>
          <Stack.Protected guard={hasShop}>
            <Stack.Screen name="(app)" />
          </Stack.Protected>
          <Stack.Protected guard={account !== null && !hasShop}>
            <Stack.Screen name="(welcome)" />
          </Stack.Protected>
          <Stack.Protected guard={account === null}>
            <Stack.Screen name="(auth)" />
          </Stack.Protected>
        </Stack>
      </LocaleProvider>
    </ThemeProvider>
  );
}
