import type { ReactElement } from 'react';

import type { AmountKind } from '@/core/format/parse-amount';
import { useFormat } from '@/src/i18n';

import { TextField, type TextFieldProps } from './text-field';

export interface DecimalFieldProps extends TextFieldProps {
  kind: AmountKind;
  /** Of money; the shop's unless given. */
  currency?: string;
}

/** Holds the text as typed. A `rule.decimal` reads the number out of it. */
export function DecimalField({ kind, currency, ...field }: DecimalFieldProps): ReactElement {
  const format = useFormat();
  return (
    <TextField
      inputMode="decimal"
      autoCorrect={false}
      selectTextOnFocus
      prefix={kind === 'money' ? format.symbol(currency) : undefined}
      suffix={kind === 'percent' ? '%' : undefined}
      {...field}
    />
  );
}
