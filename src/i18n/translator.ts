// Hermes has no plural rules, and i18next reads them as it starts.
import 'intl-pluralrules';

import { createInstance, type FormatterModule, type ParseKeys, type TFunction } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { isErrorCode, type Problem } from '@/core/errors';
import { embedValue } from '@/core/format/bidi';
import { LANGUAGE_CODES, directionOf, matchLanguage, type Language } from '@/core/format/languages';
import * as coreMessages from '@/core/locales';
import { fillIn } from '@/core/wording';

import * as appMessages from './locales';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof appMessages.en & typeof coreMessages.en };
  }
}

export type Translate = TFunction;
export type TextKey = ParseKeys;

/** Values arrive formatted by `Formatter`, so this has no named formats and only isolates mixed scripts. */
const bidiFormatter: FormatterModule = {
  type: 'formatter',
  init() {},
  add() {},
  addCached() {},
  format: (value, _format, language = 'en') =>
    typeof value === 'string' ? embedValue(value, directionOf(language)) : value,
};

export const i18n = createInstance();

void i18n
  .use(bidiFormatter)
  .use(initReactI18next)
  .init({
    resources: Object.fromEntries(
      LANGUAGE_CODES.map((language) => [
        language,
        { translation: { ...coreMessages[language], ...appMessages[language] } },
      ]),
    ),
    lng: 'en',
    fallbackLng: 'en',
    initAsync: false,
    // Whoever puts text into HTML escapes it there.
    interpolation: { escapeValue: false, alwaysFormat: true },
  });

export function currentLanguage(): Language {
  return matchLanguage(i18n.language);
}

/** Changes the words only. The layout's direction is the platform's to change. */
export async function changeLanguage(language: string): Promise<void> {
  await i18n.changeLanguage(matchLanguage(language));
}

/** For text in another language than the screen's: documents use the business's. */
export function translatorFor(language: string): Translate {
  return i18n.getFixedT(matchLanguage(language));
}

/** A code that only a newer server knows is shown in that server's own words. */
export function problemText(problem: Problem, t: Translate = i18n.t): string {
  return isErrorCode(problem.code) ? fillIn(t(`errors.${problem.code}`), problem.params) : problem.message;
}
