/** Finds the list in a sheet, among its titles, totals and empty rows. */
import { refuse } from '@/core/errors';

import { HEAD_ROWS, isFilled, type Cell, type Sheet } from '../file/sheet';
import type { Remark } from '../plan/remarks';
import { inSlices } from '../slices';
import { fold, textOf, wordSet } from './cells';
import type { ImportKind } from './fields';
import { matchHeader } from './headers';
import { isNumber } from './numbers';
import words from './words.json';

export interface TableRow {
  /** As a spreadsheet numbers it, from 1. */
  number: number;
  cells: Cell[];
  /** Why the row cannot be used, whatever its columns mean. */
  fault?: Remark;
  notes?: Remark[];
}

export interface Table {
  name: string;
  /** One for each column. All are empty where the sheet has no header. */
  headers: string[];
  /** How many fields the header names. */
  recognised: number;
  rows: TableRow[];
}

export type Tables = [Table, ...Table[]];

const TOTAL = wordSet(words.values.total);
const MOST_COLUMNS = 300;

export function isTotal(text: string): boolean {
  return text.length < 30 && !/\d/.test(text) && TOTAL.has(fold(text));
}

function fieldsNamedBy(row: readonly Cell[], kind: ImportKind): number {
  const texts = row.slice(0, MOST_COLUMNS).filter(isFilled).map(textOf);
  const matches = texts.flatMap((text) => matchHeader(text, kind) ?? []);
  const count = new Set(matches.map(({ field }) => field)).size;
  const exact = matches.filter((match) => match.exact).length;
  if (texts.some(isNumber)) return exact > 1 ? count : 0;
  return exact > 0 || count > 1 ? count : 0;
}

const widthOf = (row: readonly Cell[]): number => row.filter(isFilled).length;

/** Lone sentences under the list, set off by an empty row or a total: `Printed on 7 January`. */
function markFooter(rows: TableRow[]): void {
  const isSentence = ({ cells }: TableRow): boolean =>
    widthOf(cells) === 1 && /[\d:]|(\s\S+){2}/.test(textOf(cells.find(isFilled)));
  for (let index = rows.length - 1; index > 0; index--) {
    const [above, row] = [rows[index - 1], rows[index]];
    if (!above || !row || !isSentence(row) || rows.length - index > HEAD_ROWS) return;
    if (row.number > above.number + 1 || isTotal(textOf(above.cells.find(isFilled)))) {
      for (const each of rows.slice(index)) each.fault = { code: 'notInList' };
    }
  }
}

/** `Total for Ada` is a subtotal only below a row labelled `Ada`, so `Total Energies` remains a customer. */
async function markSubtotals(rows: readonly TableRow[]): Promise<void> {
  const labels = new Set<string>();
  await inSlices(rows, (row) => {
    const label = textOf(row.cells.find(isFilled));
    const [firstWord = '', ...rest] = label.split(' ');
    const groupLabels = [rest.join(' '), rest.slice(1).join(' ')];
    if (groupLabels.some((group) => labels.has(group)) && isTotal(firstWord)) row.fault = { code: 'total' };
    labels.add(label);
  });
}

/** Whether `lower` only subdivides `upper`, as `Debit` and `Credit` do under a merged `Closing balance` cell. */
function isSubheader(upper: readonly Cell[], lower: readonly Cell[], kind: ImportKind): boolean {
  const labels = lower.filter(isFilled).map(textOf);
  const hasRowSpan = upper.some((cell, column) => isFilled(cell) && !isFilled(lower[column]));
  return hasRowSpan && labels.length > 1 && labels.every((label) => matchHeader(label, kind)?.exact);
}

function mergeHeaderRows(upper: readonly Cell[], lower: readonly Cell[], kind: ImportKind): string[] {
  let parent = '';
  return Array.from({ length: Math.max(upper.length, lower.length) }, (_, column) => {
    const label = textOf(lower[column]);
    parent = textOf(upper[column]) || parent;
    if (label === '') return textOf(upper[column]);
    return matchHeader(`${parent} ${label}`, kind)?.exact ? `${parent} ${label}` : label;
  });
}

interface Header {
  cells: Cell[];
  /** The index of the header's last row. */
  rowIndex: number;
}

/** The row that names the most fields, merged with its neighbour if the header spans two rows. */
function findHeader(head: readonly Cell[][], scores: readonly number[], kind: ImportKind): Header | null {
  const bestScore = Math.max(0, ...scores);
  if (bestScore === 0) return null;
  const bestIndex = scores.indexOf(bestScore);
  for (const rowIndex of [bestIndex, bestIndex + 1]) {
    const [upper = [], lower = []] = [head[rowIndex - 1], head[rowIndex]];
    if (scores[rowIndex - 1] && isSubheader(upper, lower, kind))
      return { cells: mergeHeaderRows(upper, lower, kind), rowIndex };
  }
  return { cells: head[bestIndex] ?? [], rowIndex: bestIndex };
}

async function findTable(sheet: Sheet, kind: ImportKind): Promise<Table> {
  const head = sheet.rows.slice(0, HEAD_ROWS);
  const isWide = head.some((row) => widthOf(row) > 1);
  const scores: number[] = [];
  await inSlices(head, (row) => scores.push(isWide && widthOf(row) === 1 ? 0 : fieldsNamedBy(row, kind)));
  const header = findHeader(head, scores, kind);

  const getRowFault = (cells: Cell[]): Remark | undefined => {
    if (header?.cells.every((cell, column) => cell === cells[column])) return { code: 'notInList' };
    const overflows = sheet.isDelimited && header && cells.slice(header.cells.length).some(isFilled);
    return overflows ? { code: 'tooManyCells' } : undefined;
  };

  const rows: TableRow[] = [];
  await inSlices(sheet.rows, (cells, index) => {
    if (index > (header?.rowIndex ?? -1) && cells.some(isFilled))
      rows.push({ number: index + 1, cells, fault: getRowFault(cells) });
  });
  if (isWide) markFooter(rows);
  await markSubtotals(rows);

  const length = Math.min(MOST_COLUMNS, Math.max(0, ...head.map((row) => row.length)));
  const headers = Array.from({ length }, (_, column) => textOf(header?.cells[column]));
  return { name: sheet.name, headers, recognised: Math.max(0, ...scores), rows };
}

/** Each sheet's list, the likeliest for this kind first. */
export async function findTables(sheets: readonly Sheet[], kind: ImportKind): Promise<Tables> {
  const tables: Table[] = [];
  for (const sheet of sheets) tables.push(await findTable(sheet, kind));
  const [best, ...others] = tables
    .filter(({ rows }) => rows.length > 0)
    .sort((a, b) => b.recognised - a.recognised || b.rows.length - a.rows.length);
  return best ? [best, ...others] : refuse('file_empty');
}
