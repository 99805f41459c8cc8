import type { Decimal } from '@/core/decimal';
import { currencyOfCountry, listCountries } from '@/core/format/countries';
import { currencyOf } from '@/core/format/currencies';
import type { PhoneRegion } from '@/src/services/phone';

/** The country table knows these zones by their older names. */
const OLDER_NAMES: Record<string, string> = {
  'America/Argentina/Buenos_Aires': 'America/Buenos_Aires',
  'Asia/Ho_Chi_Minh': 'Asia/Saigon',
  'Asia/Kathmandu': 'Asia/Katmandu',
  'Asia/Kolkata': 'Asia/Calcutta',
  'Asia/Yangon': 'Asia/Rangoon',
  'Europe/Kyiv': 'Europe/Kiev',
};

type Place = Omit<PhoneRegion, 'languageTags'>;

/** The time zone counts for more than the region: many phones in Lagos are left on US English. */
export function likelyPlace(phone: Place): Place {
  const { timeZone } = phone;
  const zone = OLDER_NAMES[timeZone] ?? timeZone;
  const country =
    listCountries('en').find(({ timeZones }) => timeZones.includes(zone))?.code ?? phone.country;
  return { timeZone, country, currency: (country && currencyOfCountry(country)) ?? phone.currency };
}

/** A national currency's code starts with its country's. A shared one, such as the euro, names no country. */
export function countryUsing(currency: string, current: string | null): string | null {
  return (
    [current, currency.slice(0, 2)].find((code) => code && currencyOfCountry(code) === currency) ?? current
  );
}

export function usualRounding(currency: string | null | undefined): Decimal | null {
  return currency && !currencyOf(currency).hasMinorUnit ? '1.00' : null;
}
