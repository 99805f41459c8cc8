import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { METHODS, type Method } from '@/core/records';

import { ChoiceChips, type IconName } from '../ui';
import { Labelled } from './labelled';

export const METHOD_ICONS: Record<Method, IconName> = {
  cash: 'cash',
  transfer: 'bank-outline',
  card: 'credit-card-outline',
  other: 'dots-horizontal',
};

interface MethodChipsProps {
  label?: string;
  value: Method | null;
  onChange: (method: Method) => void;
}

export function MethodChips({ label, value, onChange }: MethodChipsProps): ReactElement {
  const { t } = useTranslation();
  const name = label ?? t('common.paidBy');
  // Only the chosen one has its icon, so that all four fit one line of a phone.
  const options = METHODS.map((method) => ({
    value: method,
    label: t(`common.method.${method}`),
    icon: method === value ? METHOD_ICONS[method] : undefined,
  }));
  return (
    <Labelled label={name}>
      <ChoiceChips label={name} options={options} value={value} onChange={onChange} />
    </Labelled>
  );
}
