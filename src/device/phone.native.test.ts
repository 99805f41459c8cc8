import { expect, jest, test } from '@jest/globals';
import storage from '@react-native-async-storage/async-storage/jest/async-storage-mock';
import { reloadAppAsync } from 'expo';
import * as Clipboard from 'expo-clipboard';
import * as Haptics from 'expo-haptics';
import { getLocales } from 'expo-localization';
import { I18nManager, Linking, Platform } from 'react-native';

import { createPhone } from './phone';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-device', () => ({ deviceName: 'Given name', modelName: 'Model name' }));
jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success' },
  selectionAsync: jest.fn(() => Promise.reject(new Error('No motor'))),
  notificationAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-localization', () => ({
  getLocales: jest.fn(),
  getCalendars: () => [{ timeZone: 'Africa/Nairobi' }],
}));

const phone = createPhone(storage);

test('the name is the one that tells phones apart on this system', () => {
  expect(phone.name).toBe(Platform.select({ ios: 'Model name', android: 'Given name' }));
});

test('the region comes from the favourite locale, and a group of countries is no country', () => {
  const swahili = { languageTag: 'sw-KE', regionCode: 'KE', currencyCode: 'KES' };
  const spanish = { languageTag: 'es-419', regionCode: '419', currencyCode: null };
  jest
    .mocked(getLocales)
    .mockReturnValueOnce([swahili, spanish] as never)
    .mockReturnValueOnce([spanish] as never);

  expect(phone.region()).toEqual({
    languageTags: ['sw-KE', 'es-419'],
    country: 'KE',
    currency: 'KES',
    timeZone: 'Africa/Nairobi',
  });
  expect(phone.region()).toMatchObject({ country: null, currency: null });
});

test('haptics, copying and settings reach their libraries, and a missing motor is no error', async () => {
  phone.haptic('tick');
  phone.haptic('success');
  await phone.copy('0123456789');
  await phone.openSettings();

  expect(Haptics.selectionAsync).toHaveBeenCalled();
  expect(Haptics.notificationAsync).toHaveBeenCalledWith('success');
  expect(Clipboard.setStringAsync).toHaveBeenCalledWith('0123456789');
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('a new direction restarts the app once, even if the system ignores it', async () => {
  const [allow, force] = [jest.spyOn(I18nManager, 'allowRTL'), jest.spyOn(I18nManager, 'forceRTL')];

  await phone.applyLayout('en', 'ltr');
  expect(allow).toHaveBeenLastCalledWith(false);
  expect(reloadAppAsync).not.toHaveBeenCalled();

  await phone.applyLayout('ar', 'rtl');
  await phone.applyLayout('ar', 'rtl');
  expect(force).toHaveBeenLastCalledWith(true);
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);

  await phone.applyLayout('en', 'ltr');
  await phone.applyLayout('ar', 'rtl');
  expect(reloadAppAsync).toHaveBeenCalledTimes(2);
});
