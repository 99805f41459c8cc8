/// <reference types="expo/types/metro-require" />
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { AppProviders } from '@/src/providers/app-providers';
import type { Services } from '@/src/services';

const routes = require.context('../app', true, /\.tsx?$/);

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactElement {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
