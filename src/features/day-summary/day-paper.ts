import type { Drawer } from '@/core/day-summary';
import type { Member } from '@/core/records';
import type { Paper, PaperFigure, PaperNote, PaperTable } from '@/src/features/paper/paper';
import { paperOn, type Stationery } from '@/src/features/paper/stationery';
import { buildPartialNote } from '@/src/features/reports/report-paper';

import type { DaySummary } from './build-day-summary';
import {
  buildDrawerFigures,
  buildMethodRows,
  buildPersonRows,
  buildSalesFigures,
  findPersonName,
  formatDrawerHeading,
  formatTwoWayFlow,
  formatVariance,
  hasPersonBreakdown,
  type FlowRow,
} from './day-figures';

function buildFlowTable(
  stationery: Stationery,
  heading: string,
  nameLabel: string,
  rows: FlowRow[],
): PaperTable {
  const { t, format } = stationery;
  return {
    heading,
    columns: [
      { label: nameLabel, kind: 'name' },
      { label: t('day.moneyIn'), kind: 'figure' },
      { label: t('day.moneyOut'), kind: 'figure' },
      { label: t('common.total'), kind: 'figure' },
    ],
    rows: rows.map(({ name, flow, note }) => ({
      cells: [name, format.money(flow.moneyIn), format.money(flow.moneyOut), format.money(flow.net)],
      note,
      narrow: { detail: formatTwoWayFlow(flow, stationery) ?? '' },
    })),
  };
}

function buildDrawerNote(stationery: Stationery, drawer: Drawer): PaperNote {
  const { t, business } = stationery;
  const lines: string[] = buildDrawerFigures(drawer, stationery).map(({ label, value }) =>
    t('common.labelledValue', { label, value }),
  );
  if (drawer.variance !== null) lines.push(formatVariance(drawer.variance, drawer.currency, stationery));
  return { heading: formatDrawerHeading(drawer, business.currency, t), lines };
}

export function buildDayPaper(
  stationery: Stationery,
  summary: DaySummary,
  members: readonly Member[],
): Paper {
  const { t, format, business } = stationery;
  const directory = { ownerUid: business.ownerUid, members };
  const title = t('day.title');
  const personName = summary.uid && findPersonName(directory, summary.uid, t);
  const net: PaperFigure = { label: t('day.net'), value: format.money(summary.net), emphasis: 'final' };

  const methodRows = buildMethodRows(summary.byMethod, stationery);
  const personRows = hasPersonBreakdown(summary, business.ownerUid)
    ? buildPersonRows(summary.byPerson, directory, stationery)
    : [];
  const tables = [
    buildFlowTable(stationery, t('day.byMethod'), t('day.method'), methodRows),
    buildFlowTable(stationery, t('day.byPerson'), t('day.person'), personRows),
  ];
  const kindFigures = summary.byKind.map((flow) => ({
    label: t(`day.kind.${flow.kind}`),
    value: format.money(flow.net),
  }));
  const drawerNotes = summary.drawers.map((drawer) => buildDrawerNote(stationery, drawer));

  return paperOn(stationery, {
    title,
    party: personName ? { label: t('day.person'), name: personName, lines: [] } : null,
    facts: [
      { label: t('common.date'), value: format.day(summary.day) },
      ...buildSalesFigures(summary, stationery),
    ],
    headline: net,
    tables: tables.filter(({ rows }) => rows.length > 0),
    totals: [...kindFigures, net],
    notes: summary.isPartial ? [buildPartialNote(stationery), ...drawerNotes] : drawerNotes,
    fileName: `${title} ${summary.day} ${personName ?? business.name}`,
  });
}
