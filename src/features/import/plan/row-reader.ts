import type { z } from 'zod';

import type { Decimal } from '@/core/decimal';
import type { Problem } from '@/core/errors';
import { field as rules, findProblem } from '@/core/fields';

import type { Cell } from '../file/sheet';
import { getFirstEmail, getFirstPhone, textOf, valueOf } from '../table/cells';
import { AMOUNT_FIELDS, PHONE_FIELDS, QUANTITY_FIELDS, type Columns, type Field } from '../table/fields';
import { normalizeNumber, readNumber } from '../table/numbers';
import type { Spelling } from '../table/spelling';
import type { TableRow } from '../table/table';
import type { Remark } from './remarks';

/** A row with one of these wrong is skipped. Any other wrong value is only left out. */
const VITAL: readonly Field[] = ['name', ...AMOUNT_FIELDS];
const SCIENTIFIC = /^\d(?:[.,]\d+e\+?|e\+)\d+$/i;
/** A spreadsheet keeps fifteen digits of a number. */
const FIRST_INEXACT = 1e15;

/** Reads one row's cells by field, and collects what is wrong with them. Empty and wrong cells give null. */
export class RowReader {
  readonly number: number;
  /** The app's own exports carry each record's id, and their text is taken just as it is. */
  readonly ownId: string | undefined;
  readonly notes: Remark[];
  fault: Remark | undefined;

  constructor(
    private readonly row: TableRow,
    private readonly columns: Columns,
    readonly spelling: Spelling,
  ) {
    this.number = row.number;
    this.notes = [...(row.notes ?? [])];
    const id = this.text('id');
    this.ownId = id === '' ? undefined : rules.id.safeParse(id).data;
    // A row with a record id is a record, even if its name resembles a subtotal.
    this.fault = this.ownId && row.fault?.code === 'total' ? undefined : row.fault;
  }

  /** The first reason stands. */
  skip(reason: Remark): void {
    this.fault ??= reason;
  }

  has(field: Field): boolean {
    return this.columns[field] !== undefined;
  }

  text(field: Field): string {
    const text = textOf(this.cell(field));
    return this.ownId ? text : text.replace(/[\s\u200b]+/g, ' ').trim();
  }

  readValue(field: Field): string {
    if (!this.has(field)) return '';
    if (this.ownId) return this.text(field);
    const text = valueOf(this.cell(field));
    if (PHONE_FIELDS.includes(field)) return getFirstPhone(text);
    return field === 'email' ? getFirstEmail(text) : text;
  }

  /** What stands for a row that has no name. */
  firstText(): string {
    return this.row.cells.map(textOf).find(Boolean) ?? '';
  }

  checked(field: Field, text: string, rule: z.ZodType = rules.shortText): string | null {
    const problem = text === '' ? null : findProblem(rule, text);
    return problem ? this.reject(field, text, problem) : text || null;
  }

  readAmount(field: Field, rule?: z.ZodType): Decimal | null {
    const text = normalizeNumber(this.readValue(field), field);
    if (text === '') return null;
    const mark = typeof this.cell(field) === 'number' ? '.' : (this.spelling.marks[field] ?? '.');
    const read = readNumber(text, QUANTITY_FIELDS.includes(field) ? 'quantity' : 'money', mark);
    if (typeof read !== 'string') return this.reject(field, text, read);
    return rule ? this.checked(field, read, rule) : read;
  }

  /** A barcode or a phone number, of which every digit counts. */
  code(field: Field): string | null {
    const [cell, text] = [this.cell(field), this.readValue(field)];
    // Saved again as a workbook, 4.6347E+11 becomes the number 463470000000.
    const isRounded = typeof cell === 'number' && (cell >= FIRST_INEXACT || /^\d{6}0{6,}$/.test(text));
    const isKeptAsText = typeof cell === 'string' && cell.startsWith("'");
    if (isKeptAsText || !(isRounded || SCIENTIFIC.test(text))) return this.checked(field, text);
    this.notes.push({ code: 'ruined', field, text });
    return null;
  }

  private cell(field: Field): Cell | undefined {
    const column = this.columns[field];
    return column === undefined ? undefined : this.row.cells[column];
  }

  private reject(field: Field, text: string, problem: Problem): null {
    if (VITAL.includes(field)) this.skip({ code: 'badValue', field, text, problem });
    else this.notes.push({ code: 'valueLeftOut', field, text, problem });
    return null;
  }
}
