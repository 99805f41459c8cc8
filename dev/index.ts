import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { createElement, type ReactElement, Suspense, use } from 'react';
import { Platform } from 'react-native';

import { App } from '@/src/app';

import { createBrowserServices } from './stand-ins/browser';
import { finishSignIn, isSignInLanding } from './stand-ins/browser/sign-in-popup';
import { createLocalBilling } from './stand-ins/local-billing';

if (Platform.OS !== 'web') {
  // Several of the phone's libraries throw when a browser imports them.
  const loading = import('@/src/device').then(({ createDeviceServices }) => {
    const device = createDeviceServices();
    return { ...device, billing: createLocalBilling(device.storage) };
  });
  const PhoneApp = (): ReactElement => createElement(App, { services: use(loading) });
  registerRootComponent(() => createElement(Suspense, null, createElement(PhoneApp)));
} else if (isSignInLanding()) {
  finishSignIn();
} else {
  const services = createBrowserServices();
  registerRootComponent(() => createElement(App, { services }));
}
