import { createContext, useCallback, useContext, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';

import type { Problem } from '@/core/errors';
import { formatterFor, type FormatSettings, type Formatter } from '@/core/format/formatter';

import { i18n, problemText } from './translator';

const FormatContext = createContext<Formatter>(formatterFor({ language: 'en' }));

interface LocaleProviderProps extends Omit<FormatSettings, 'language'> {
  children: ReactNode;
}

/** Takes the shop's currency, country and time zone, when there is a shop. It may be nested. */
export function LocaleProvider({ children, ...shop }: LocaleProviderProps): ReactElement {
  const { language } = useTranslation(undefined, { i18n }).i18n;
  return (
    <I18nextProvider i18n={i18n}>
      <FormatContext value={formatterFor({ ...shop, language })}>{children}</FormatContext>
    </I18nextProvider>
  );
}

export function useFormat(): Formatter {
  return useContext(FormatContext);
}

export function useProblemText(): (problem: Problem) => string {
  const { t } = useTranslation();
  return useCallback((problem) => problemText(problem, t), [t]);
}
