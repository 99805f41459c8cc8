import type { Decimal } from '@/core/decimal';
import type { Problem } from '@/core/errors';
import type { Formatter } from '@/core/format/formatter';
import { problemText, type Translate } from '@/src/i18n/translator';
import type english from '@/src/i18n/locales/en.json';

import type { Field } from '../table/fields';

/** Why a row is skipped, or what the user should know about one that is not. */
export interface Remark {
  code: keyof typeof english.transfer.remark;
  field?: Field;
  /** The cell as it was written, or the name of another record. */
  text?: string;
  problem?: Problem;
  row?: number;
  amount?: Decimal;
  quantity?: Decimal;
}

const LONGEST_QUOTE = 40;

export function remarkText(remark: Remark, t: Translate, format: Formatter): string {
  const { code, field, text = '', problem, row = 0, amount = '0', quantity = '0' } = remark;
  return t(`transfer.remark.${code}`, {
    field: field ? t(`transfer.field.${field}`) : '',
    text: text.length > LONGEST_QUOTE ? `${text.slice(0, LONGEST_QUOTE)}…` : text,
    why: problem ? problemText(problem, t) : '',
    row,
    amount: format.money(amount),
    quantity: format.quantity(quantity),
  });
}
