export { LocaleProvider, useFormat, useProblemText } from './locale-provider';
export {
  changeLanguage,
  currentLanguage,
  i18n,
  problemText,
  translatorFor,
  type TextKey,
  type Translate,
} from './translator';
