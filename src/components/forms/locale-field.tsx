import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/src/i18n';

import {
  countryOptions,
  currencyOptions,
  languageOptions,
  timeZoneOptions,
  withChosenFirst,
} from './locale-options';
import { SelectField, type SelectFieldProps } from './select-field';

const OPTIONS = {
  currency: currencyOptions,
  country: countryOptions,
  language: languageOptions,
  timeZone: timeZoneOptions,
};

const LABEL_KEYS = {
  country: 'common.country',
  currency: 'common.currency',
  language: 'common.language',
  timeZone: 'common.timeZone',
} as const;

interface LocaleFieldProps extends Omit<SelectFieldProps<string>, 'options' | 'label'> {
  kind: keyof typeof OPTIONS;
  label?: string;
}

/** Chooses a currency, country, language or time zone by its name. The value is its code. */
export function LocaleField({ kind, label, value, ...field }: LocaleFieldProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat();
  const all = useMemo(() => OPTIONS[kind](language), [kind, language]);
  const options = useMemo(() => withChosenFirst(all, value), [all, value]);
  return <SelectField {...field} label={label ?? t(LABEL_KEYS[kind])} options={options} value={value} />;
}
