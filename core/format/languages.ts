export const LANGUAGES = {
  en: { name: 'English', direction: 'ltr' },
  es: { name: 'Español', direction: 'ltr' },
  fr: { name: 'Français', direction: 'ltr' },
  pt: { name: 'Português', direction: 'ltr' },
  ar: { name: 'العربية', direction: 'rtl' },
  hi: { name: 'हिन्दी', direction: 'ltr' },
  sw: { name: 'Kiswahili', direction: 'ltr' },
  id: { name: 'Bahasa Indonesia', direction: 'ltr' },
} as const;

export type Language = keyof typeof LANGUAGES;
export type Direction = 'ltr' | 'rtl';

export const LANGUAGE_CODES = Object.keys(LANGUAGES) as Language[];

/** The first of these tags (`pt-BR`, `sw_KE`) that the app speaks, or else English. */
export function matchLanguage(...tags: (string | null | undefined)[]): Language {
  for (const tag of tags) {
    const code = tag?.toLowerCase().split(/[-_]/)[0];
    // Older Android versions report Indonesian by its withdrawn code.
    const known = code === 'in' ? 'id' : LANGUAGE_CODES.find((language) => language === code);
    if (known) return known;
  }
  return 'en';
}

export function directionOf(language: string): Direction {
  return LANGUAGES[matchLanguage(language)].direction;
}

export function localeOf(language: string, country?: string | null): string {
  return country ? `${matchLanguage(language)}-${country}` : matchLanguage(language);
}
