/** The wording of a report, shared by its screen and its paper. */
import { NO_MONEY, negated, signOf } from '@/core/decimal';
import type { PaperFigure } from '@/src/features/paper/paper';
import type { Stationery } from '@/src/features/paper/stationery';

import type { Report } from './build-report';

/** The phone's language on screen, and the business's language on paper. */
export type Localizer = Pick<Stationery, 't' | 'format'>;

export function buildProfitFigure({ grossProfit }: Report, { t, format }: Localizer): PaperFigure {
  const label = signOf(grossProfit) < 0 ? t('reports.grossLoss') : t('reports.grossProfit');
  return { label, value: format.money(grossProfit), emphasis: 'final' };
}

/** Deductions are negative, so the figures add up to the last one. */
export function buildProfitBreakdown(report: Report, { t, format }: Localizer): PaperFigure[] {
  return [
    { label: t('reports.sales'), value: format.money(report.sales) },
    { label: t('reports.returns'), value: format.money(negated(report.returns)) },
    { label: t('common.tax'), value: format.money(negated(report.tax)) },
    { label: t('reports.cost'), value: format.money(negated(report.cost)) },
    buildProfitFigure(report, { t, format }),
  ];
}

export function buildProfitNotes({ rounding }: Report, { t, format }: Localizer): string[] {
  if (rounding === NO_MONEY) return [t('reports.method')];
  return [t('reports.method'), t('reports.rounding', { amount: format.money(rounding) })];
}

export function buildUncostedWarning(
  { uncostedLineCount, uncostedRevenue }: Report,
  { t, format }: Localizer,
): { title: string; message: string } | null {
  if (uncostedLineCount === 0) return null;
  return {
    title: t('reports.uncosted.title', { count: uncostedLineCount }),
    message: t('reports.uncosted.message', { amount: format.money(uncostedRevenue) }),
  };
}
