import { Stack } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import type { ReactElement } from 'react';

import { UiProvider } from '@/src/components/feedback';
import { LocaleProvider } from '@/src/i18n';
import { ServicesContext, type Services } from '@/src/services';

import { createTestServices } from './services';

/** Renders routes made of shared parts alone, for a shop in Lagos with no books behind it. */
export function renderParts(routes: Record<string, () => ReactElement>, overrides?: Partial<Services>) {
  const { services } = createTestServices(overrides);
  return renderRouter({
    _layout: () => (
      <ServicesContext value={services}>
        <LocaleProvider currency="NGN" country="NG" timeZone="Africa/Lagos">
          <UiProvider>
            <Stack screenOptions={{ headerShown: false }} />
          </UiProvider>
        </LocaleProvider>
      </ServicesContext>
    ),
    ...routes,
  });
}

export async function tap(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

/** Renders one screen, and waits for the icon font to load. */
export async function renderScreen(Screen: () => ReactElement): Promise<void> {
  renderParts({ index: Screen });
  await act(async () => undefined);
}
