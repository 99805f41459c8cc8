import { getCalendars, getLocales } from 'expo-localization';

import type { PhoneRegion } from '@/src/services/phone';

export function region(): PhoneRegion {
  const locales = getLocales();
  return {
    languageTags: locales.map((locale) => locale.languageTag),
    // A region can also be a group of countries, such as 419 for Latin America.
    country: locales[0].regionCode?.match(/^[A-Z]{2}$/)?.[0] ?? null,
    currency: locales[0].currencyCode,
    timeZone: getCalendars()[0].timeZone ?? 'UTC',
  };
}
