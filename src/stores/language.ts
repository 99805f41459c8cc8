import { directionOf, matchLanguage, type Language } from '@/core/format/languages';
import { changeLanguage } from '@/src/i18n';
import type { Services } from '@/src/services';

type Parts = Pick<Services, 'storage' | 'phone'>;

const KEY = 'language';

async function speak(language: Language, { phone }: Parts): Promise<void> {
  await changeLanguage(language);
  await phone.applyLayout(language, directionOf(language));
}

/** The language chosen on this phone, or else the phone's own. */
export async function restoreLanguage(parts: Parts): Promise<void> {
  const chosen = await parts.storage.getItem(KEY);
  await speak(matchLanguage(chosen, ...parts.phone.region().languageTags), parts);
}

export async function chooseLanguage(language: Language, parts: Parts): Promise<void> {
  await parts.storage.setItem(KEY, language);
  await speak(language, parts);
}
