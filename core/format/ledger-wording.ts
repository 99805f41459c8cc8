import type { Entry } from '../entries';
import type { LedgerRow } from '../ledger';
import type { EntryKind, Method } from '../records';
import type { Formatter } from './formatter';

type LedgerKey =
  | `ledger.kind.${EntryKind}`
  | `ledger.method.${Method}`
  | `ledger.${'paidAtSale' | 'handedBack' | 'void' | 'due'}`;

/** An i18next `t` that has the messages of `locales/<language>.json`. */
export type LedgerTranslator = (
  key: LedgerKey,
  params: { number?: string; date?: string; what?: string },
) => string;

export interface LedgerWords {
  /** `Invoice INV-0007`, `Paid at sale INV-0007`, `Void: Payment` */
  title: string;
  /** How the money moved, or when an invoice falls due. */
  detail: string | null;
}

/** `Invoice INV-0007`, `Payment` */
export function entryTitle(
  { kind, number = '' }: Pick<Entry, 'kind' | 'number'>,
  t: LedgerTranslator,
  format: Formatter,
): string {
  return t(`ledger.kind.${kind}`, { number: format.leftToRight(number) });
}

function rowTitle({ entry, part }: LedgerRow, t: LedgerTranslator, format: Formatter): string {
  if (part === 'amount') return entryTitle(entry, t, format);
  const number = format.leftToRight(entry.number ?? '');
  return t(entry.kind === 'credit_note' ? 'ledger.handedBack' : 'ledger.paidAtSale', { number });
}

function rowDetail({ entry, part }: LedgerRow, t: LedgerTranslator, format: Formatter): string | null {
  if (part === 'amount' && entry.number !== undefined) {
    return entry.dueDate ? t('ledger.due', { date: format.day(entry.dueDate) }) : null;
  }
  return entry.method ? t(`ledger.method.${entry.method}`, {}) : null;
}

/** Customers read these words, so they never hold an entry's note: that is the shop's own. */
export function ledgerWords(row: LedgerRow, t: LedgerTranslator, format: Formatter): LedgerWords {
  const title = rowTitle(row, t, format);
  return row.reversal
    ? { title: t('ledger.void', { what: title }), detail: null }
    : { title, detail: rowDetail(row, t, format) };
}
