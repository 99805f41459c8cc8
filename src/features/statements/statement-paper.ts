import { FIRST_DAY, later, type Day, type DayRange } from '@/core/dates';
import { money, signOf, sumCents, unsigned } from '@/core/decimal';
import { ledgerWords } from '@/core/format/ledger-wording';
import type { LedgerRow, Statement } from '@/core/ledger';
import type { Paper, PaperFigure, PaperRow, PaperTable } from '@/src/features/paper/paper';
import {
  balanceText,
  forCustomer,
  paperOn,
  type Addressee,
  type Stationery,
} from '@/src/features/paper/stationery';

/** A statement of all time starts at the first entry, and none vouches for days that have not come. */
export function coveredRange(rows: readonly LedgerRow[], chosen: DayRange, today: Day): DayRange {
  const from = chosen.from === FIRST_DAY ? (rows[0]?.date ?? today) : chosen.from;
  const lastKnown = later(rows.at(-1)?.date ?? today, today);
  return { from, to: later(from, chosen.to < lastKnown ? chosen.to : lastKnown) };
}

function rowsTable({ t, format }: Stationery, rows: readonly LedgerRow[]): PaperTable {
  const rowOf = (row: LedgerRow): PaperRow => {
    const { title, detail } = ledgerWords(row, t, format);
    const date = format.day(row.date);
    const amount = format.money(unsigned(row.amount));
    const balance = format.money(row.balance);
    return {
      cells: [date, title, ...(signOf(row.amount) < 0 ? ['', amount] : [amount, '']), balance],
      note: detail ?? undefined,
      narrow: { detail: date, figure: format.signedMoney(row.amount), underFigure: balance },
    };
  };
  return {
    columns: [
      { label: t('common.date'), kind: 'text' },
      { label: t('paper.statement.details'), kind: 'name' },
      { label: t('paper.statement.charged'), kind: 'figure' },
      { label: t('paper.statement.credited'), kind: 'figure' },
      { label: t('common.balance'), kind: 'figure', narrowLabel: t('paper.statement.amountAndBalance') },
    ],
    rows: rows.map(rowOf),
  };
}

export function statementPaper(stationery: Stationery, customer: Addressee, statement: Statement): Paper {
  const { t, format } = stationery;
  const { rows } = statement;
  const title = t('paper.statement.title');
  const sumOf = (sign: 1 | -1): string => {
    const some = rows.filter(({ amount }) => signOf(amount) === sign);
    return format.money(money(sumCents(some, ({ amount }) => unsigned(amount))));
  };
  const opening = { label: t('paper.statement.opening'), value: balanceText(stationery, statement.opening) };
  const closing: PaperFigure = {
    label: t('paper.statement.closing'),
    value: balanceText(stationery, statement.closing),
    emphasis: 'final',
  };

  return paperOn(stationery, {
    title,
    facts: [{ label: t('common.period.label'), value: format.range(statement) }, opening],
    headline: closing,
    tables: rows.length > 0 ? [rowsTable(stationery, rows)] : [],
    totals: [
      opening,
      { label: t('paper.statement.charged'), value: sumOf(1) },
      { label: t('paper.statement.credited'), value: sumOf(-1) },
      closing,
    ],
    fileName: `${title} ${statement.to} ${customer.name}`,
    ...forCustomer(
      stationery,
      t('common.customer'),
      customer,
      rows.length > 0 ? [] : [{ lines: [t('paper.statement.quiet')] }],
    ),
  });
}
