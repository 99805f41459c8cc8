/** The wording of a day summary, shared by its screen and its paper. */
import type { Drawer, MethodFlow, MoneyFlow, PersonTotals } from '@/core/day-summary';
import { NO_MONEY, negated, signOf, unsigned, type Decimal } from '@/core/decimal';
import type { Member } from '@/core/records';
import { joinDetails, type PaperFigure } from '@/src/features/paper/paper';
import type { Localizer } from '@/src/features/reports/report-figures';
import type { Translate } from '@/src/i18n';

import type { DaySummary } from './build-day-summary';

export interface StaffDirectory {
  ownerUid: string;
  /** Removed members included. A cashier's phone holds only its own record, and a manager's no colleague's email. */
  members: readonly Member[];
}

/** Null if this phone holds neither a name nor an email for `uid`. */
export function findPersonName(
  { ownerUid, members }: StaffDirectory,
  uid: string,
  t: Translate,
): string | null {
  // A member who was removed and invited again has two records.
  const records = members.filter((member) => member.uid === uid);
  const member = records.find(({ deleted }) => !deleted) ?? records[0];
  if (member?.name) return member.name;
  return uid === ownerUid ? t('common.role.owner') : member?.email || null;
}

/** One line of a breakdown. */
export interface FlowRow {
  key: string;
  name: string;
  flow: MoneyFlow;
  note: string | undefined;
}

export function buildMethodRows(byMethod: readonly MethodFlow[], { t, format }: Localizer): FlowRow[] {
  return byMethod.map((flow) => ({
    key: flow.method,
    name: t(`common.method.${flow.method}`),
    flow,
    note: joinDetails(
      flow.foreign.map(
        ({ net, currency }) =>
          net !== NO_MONEY && t('day.includesForeign', { amount: format.money(net, currency) }),
      ),
    ),
  }));
}

/** A breakdown by person adds nothing to one person's summary, or to a day on which the owner worked alone. */
export function hasPersonBreakdown({ uid, byPerson }: DaySummary, ownerUid: string): boolean {
  return uid === null && byPerson.some((person) => person.uid !== ownerUid);
}

/** Each row's `key` is the person's uid. */
export function buildPersonRows(
  byPerson: readonly PersonTotals[],
  directory: StaffDirectory,
  { t, format }: Localizer,
): FlowRow[] {
  const unnamed = byPerson.filter(({ uid }) => findPersonName(directory, uid, t) === null);
  return byPerson.map((flow) => ({
    key: flow.uid,
    name:
      findPersonName(directory, flow.uid, t) ?? t('day.otherStaff', { number: unnamed.indexOf(flow) + 1 }),
    flow,
    note:
      flow.creditGiven === NO_MONEY
        ? undefined
        : t('day.amountOnCredit', { amount: format.money(flow.creditGiven) }),
  }));
}

/** `₦900 in · ₦50 out`. A side that is zero is omitted. */
export function formatFlow({ moneyIn, moneyOut }: MoneyFlow, { t, format }: Localizer): string | undefined {
  return joinDetails([
    moneyIn !== NO_MONEY && t('day.amountIn', { amount: format.money(moneyIn) }),
    moneyOut !== NO_MONEY && t('day.amountOut', { amount: format.money(moneyOut) }),
  ]);
}

/** Undefined when money moved one way only, because the net amount then says everything. */
export function formatTwoWayFlow(flow: MoneyFlow, localizer: Localizer): string | undefined {
  return flow.moneyIn === NO_MONEY || flow.moneyOut === NO_MONEY ? undefined : formatFlow(flow, localizer);
}

export function buildSalesFigures(
  { sales, creditGiven }: DaySummary,
  { t, format }: Localizer,
): PaperFigure[] {
  return [
    { label: t('day.sold'), value: format.money(sales) },
    { label: t('day.creditGiven'), value: format.money(creditGiven) },
  ];
}

export function formatDrawerHeading({ currency }: Drawer, businessCurrency: string, t: Translate): string {
  return currency === businessCurrency
    ? t('day.drawer.heading')
    : t('day.drawer.foreignHeading', { currency });
}

export function buildDrawerFigures(drawer: Drawer, { t, format }: Localizer): PaperFigure[] {
  const { currency, openingFloat, moneyIn, moneyOut, expected, counted } = drawer;
  const figures: PaperFigure[] = [
    { label: t('day.drawer.openingFloat'), value: format.money(openingFloat ?? NO_MONEY, currency) },
    { label: t('day.drawer.cashIn'), value: format.money(moneyIn, currency) },
    { label: t('day.drawer.cashOut'), value: format.money(negated(moneyOut), currency) },
    { label: t('day.drawer.expected'), value: format.money(expected, currency), emphasis: 'strong' },
  ];
  if (counted !== null)
    figures.push({ label: t('day.drawer.counted'), value: format.money(counted, currency) });
  return figures;
}

export function formatVariance(variance: Decimal, currency: string, { t, format }: Localizer): string {
  if (signOf(variance) === 0) return t('day.drawer.exact');
  const amount = format.money(unsigned(variance), currency);
  return signOf(variance) > 0 ? t('day.drawer.over', { amount }) : t('day.drawer.short', { amount });
}
