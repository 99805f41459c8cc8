import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';

import { latinDigits, withoutDirectionMarks } from './digits';

/** `+2348031234567`, completing a local number with the shop's country. Null if it cannot be a number. */
export function normalisePhone(text: string, country: string | null): string | null {
  const plain = latinDigits(withoutDirectionMarks(text)).trim();
  const home = country && isSupportedCountry(country) ? country : undefined;
  // People write 00 for + even where the country dials out with another prefix.
  for (const spelling of new Set([plain.replace(/^00/, '+'), plain])) {
    const number = parsePhoneNumberFromString(spelling, home);
    if (number?.isPossible()) return number.number;
  }
  return null;
}

/** What follows `wa.me/`: the country code and number, with no plus or trunk zero. */
export function whatsAppDigits(text: string, country: string | null): string | null {
  return normalisePhone(text, country)?.slice(1) ?? null;
}

/** Equal for two spellings of one number. Null for text with no digits. */
export function phoneKey(text: string, country: string | null): string | null {
  return whatsAppDigits(text, country) ?? (latinDigits(text).replace(/\D/g, '') || null);
}
