/**
 * One description of anything that the shop hands over, already worded and formatted. The screen, the PDF, the
 * picture, the message and the printed slip only lay it out, so they cannot disagree.
 */
import { hasRtlLetter, isolateText } from '@/core/format/bidi';
import type { Direction, Language } from '@/core/format/languages';

import type { DesignId } from './designs';

export interface PaperFigure {
  label: string;
  value: string;
  /** `strong` for a sum on the way, `final` for the one that the paper ends on. */
  emphasis?: 'strong' | 'final';
}

export interface PaperColumn {
  label: string;
  /** A table has one `name` column, which takes the spare width and wraps. Figures align at the end. */
  kind: 'name' | 'text' | 'figure';
  /** For the last column, where narrow rows put other figures under it. */
  narrowLabel?: string;
}

/** A row where columns do not fit: on a phone, in a message, on a slip. */
export interface NarrowRow {
  name: string;
  detail?: string;
  figure: string;
  underFigure?: string;
}

export interface PaperRow {
  /** One for each column. */
  cells: string[];
  /** Small print under the name. */
  note?: string;
  /** Replaces parts of what `narrowRow` makes of the cells. */
  narrow?: Partial<NarrowRow>;
}

export interface PaperTable {
  heading?: string;
  columns: PaperColumn[];
  rows: PaperRow[];
}

export interface PaperNote {
  heading?: string;
  lines: string[];
}

export interface Paper {
  language: Language;
  direction: Direction;
  design: DesignId;
  shop: { name: string; logoUrl: string | null; lines: string[] };
  title: string;
  number: string | null;
  facts: PaperFigure[];
  party: { label: string; name: string; lines: string[] } | null;
  /** The one figure that the reader looks for. It repeats one of `totals`, and only some designs show it. */
  headline: PaperFigure | null;
  tables: PaperTable[];
  totals: PaperFigure[];
  notes: PaperNote[];
  /** The owner's closing lines. */
  footer: string[];
  /** `void` goes across the whole paper. */
  stamp: { kind: 'paid' | 'void'; text: string } | null;
  /** Without an extension. */
  fileName: string;
  /** The number that a message goes to: with its country code, unless it could not be read as a number. */
  sendTo: string | null;
}

/** If any part has right-to-left letters, all are isolated, so that none reorders the digits of the next. */
export function joinDetails(parts: (string | null | undefined | false)[]): string | undefined {
  const texts = parts.flatMap((part) => part || []);
  const needsIsolates = texts.length > 1 && texts.some(hasRtlLetter);
  return (needsIsolates ? texts.map(isolateText) : texts).join(' · ') || undefined;
}

/** For a screen's subtitle: on a small phone the totals are off-screen until the user scrolls. */
export function formatHeadline({ headline }: Paper): string | undefined {
  return headline ? `${headline.label}: ${headline.value}` : undefined;
}

/** The name and the last column, with the columns between them as a line of small print. */
export function narrowRow({ columns }: PaperTable, { cells, note, narrow }: PaperRow): NarrowRow {
  const nameAt = columns.findIndex(({ kind }) => kind === 'name');
  const lastAt = columns.length - 1;
  const between = columns.map(({ label, kind }, at) => {
    const cell = at === nameAt || at === lastAt ? '' : cells[at];
    return cell && (kind === 'figure' ? `${label} ${cell}` : cell);
  });
  return {
    name: cells[nameAt] ?? '',
    figure: cells[lastAt] ?? '',
    ...narrow,
    detail: joinDetails([narrow?.detail ?? joinDetails(between), note]),
  };
}

export function rowCount({ tables }: Paper): number {
  return tables.reduce((count, { rows }) => count + rows.length, 0);
}

/** Messaging apps shrink a taller picture until it cannot be read. */
const MOST_ROWS_IN_A_PICTURE = 30;

export function isLong(paper: Paper): boolean {
  return rowCount(paper) > MOST_ROWS_IN_A_PICTURE;
}
