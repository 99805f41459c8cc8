import { useTranslation } from 'react-i18next';

import { matchLanguage, type Language } from '@/core/format/languages';
import { useServices } from '@/src/services';
import { chooseLanguage } from '@/src/stores/language';

interface LanguageChoice {
  language: Language;
  /** Kept on this phone, for everyone who uses it. A phone restarts the app when the direction changes. */
  setLanguage: (language: Language) => Promise<void>;
}

/** The language of the screens. Documents use the business's own. */
export function useLanguage(): LanguageChoice {
  const services = useServices();
  const { i18n } = useTranslation();
  return {
    language: matchLanguage(i18n.language),
    setLanguage: (language) => chooseLanguage(language, services),
  };
}
