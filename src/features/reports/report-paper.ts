import type { Paper, PaperNote, PaperTable } from '@/src/features/paper/paper';
import { paperOn, type Stationery } from '@/src/features/paper/stationery';

import type { Report } from './build-report';
import {
  buildProfitBreakdown,
  buildProfitFigure,
  buildProfitNotes,
  buildUncostedWarning,
} from './report-figures';

function buildProductTable({ t, format }: Stationery, { topProducts }: Report): PaperTable {
  return {
    heading: t('reports.products.heading'),
    columns: [
      { label: t('paper.item'), kind: 'name' },
      { label: t('paper.qty'), kind: 'figure' },
      { label: t('reports.products.metric.profit'), kind: 'figure' },
      { label: t('reports.products.revenueBeforeTax'), kind: 'figure' },
    ],
    rows: topProducts.revenue.map(({ name, qty, profit, revenue, hasUncostedLines }) => ({
      cells: [name, format.quantity(qty), format.money(profit), format.money(revenue)],
      note: hasUncostedLines ? t('reports.products.noCost') : undefined,
    })),
  };
}

/** Whoever receives a paper cannot see the screen's warning, so the paper repeats it. */
export function buildPartialNote({ t }: Stationery): PaperNote {
  return { heading: t('reports.partial.title'), lines: [t('reports.partial.paperNote')] };
}

function buildNotes(stationery: Stationery, report: Report): PaperNote[] {
  const notes: PaperNote[] = [];
  const uncosted = buildUncostedWarning(report, stationery);
  if (report.isPartial) notes.push(buildPartialNote(stationery));
  if (uncosted) notes.push({ heading: uncosted.title, lines: [uncosted.message] });
  return [...notes, { lines: buildProfitNotes(report, stationery) }];
}

export function buildReportPaper(stationery: Stationery, report: Report): Paper {
  const { t, format, business } = stationery;
  const { range, debt, generatedOn } = report;
  const title = t('reports.paperTitle');
  const productTable = buildProductTable(stationery, report);

  return paperOn(stationery, {
    title,
    facts: [
      { label: t('common.period.label'), value: format.range(range) },
      { label: t('reports.debt.creditGiven'), value: format.money(report.creditGiven) },
      { label: t('reports.debt.owedOn', { date: format.day(generatedOn) }), value: format.money(debt.owed) },
    ],
    headline: buildProfitFigure(report, stationery),
    tables: productTable.rows.length > 0 ? [productTable] : [],
    totals: buildProfitBreakdown(report, stationery),
    notes: buildNotes(stationery, report),
    fileName: `${title} ${range.from} ${range.to} ${business.name}`,
  });
}
