import { compareText, type Day } from '@/core/dates';
import { compareDecimals, money, signOf, sumCents } from '@/core/decimal';
import type { Customer } from '@/core/records';
import type { Paper, PaperRow } from '@/src/features/paper/paper';
import { paperOn, type Stationery } from '@/src/features/paper/stationery';

/** Everyone who owes, the largest debt first. Hand it all customers: a deleted one who owes still counts. */
export function debtorList(stationery: Stationery, customers: readonly Customer[], today: Day): Paper {
  const { t, format } = stationery;
  const debtors = customers
    .filter(({ balance }) => signOf(balance) > 0)
    .sort((a, b) => compareDecimals(b.balance, a.balance) || compareText(a.name, b.name));
  const total = {
    label: t('transfer.debtors.total'),
    value: format.money(money(sumCents(debtors, ({ balance }) => balance))),
  };
  const rows = debtors.map(({ name, phone, lastPaymentDate, balance }): PaperRow => {
    const number = phone ? format.leftToRight(phone) : '';
    return {
      cells: [name, number, lastPaymentDate ? format.day(lastPaymentDate) : '', format.money(balance)],
      narrow: { detail: number },
    };
  });

  return paperOn(stationery, {
    title: t('transfer.debtors.title'),
    facts: [
      { label: t('common.date'), value: format.day(today) },
      { label: t('transfer.kind.customers'), value: format.count(debtors.length) },
    ],
    headline: total,
    tables: [
      {
        columns: [
          { label: t('common.customer'), kind: 'name' },
          { label: t('common.phone'), kind: 'text' },
          { label: t('transfer.debtors.lastPayment'), kind: 'text' },
          { label: t('transfer.debtors.owes'), kind: 'figure' },
        ],
        rows,
      },
    ],
    totals: [{ ...total, emphasis: 'final' }],
  });
}
