/** How a table writes its numbers and dates. What its own values do not settle becomes a question. */
import type { DecimalMark } from '@/core/format/parse-amount';

import { inSlices, type Pace } from '../slices';
import { valueOf } from './cells';
import { orderShownBy, type DateOrder } from './days';
import { NUMBER_FIELDS, QUANTITY_FIELDS, type Columns, type Field } from './fields';
import { markShownBy, normalizeNumber } from './numbers';
import type { Table } from './table';

export interface Spelling {
  marks: Partial<Record<Field, DecimalMark>>;
  order?: DateOrder;
}

export interface Answers {
  mark?: DecimalMark;
  order?: DateOrder;
}

export interface Question {
  about: keyof Answers;
  row: number;
  text: string;
}

interface Survey<T> {
  shown: Set<T>;
  /** The first value that reads two ways. */
  unsure?: Omit<Question, 'about'>;
}

const onlyOf = <T>(found: ReadonlySet<T>): T | undefined => (found.size === 1 ? [...found][0] : undefined);

export async function findSpelling(
  table: Table,
  columns: Columns,
  answers: Answers,
  pace: Pace,
): Promise<{ spelling: Spelling; questions: Question[] }> {
  async function survey<T>(field: Field, shownBy: (text: string) => T | 'either' | null): Promise<Survey<T>> {
    const column = columns[field];
    const found: Survey<T> = { shown: new Set() };
    if (column === undefined) return found;
    const seen = new Set<string>();
    await inSlices(
      table.rows,
      ({ cells, number, fault }) => {
        const cell = cells[column];
        if (fault || typeof cell !== 'string' || seen.has(cell)) return;
        seen.add(cell);
        const text = normalizeNumber(valueOf(cell), field);
        const shown = shownBy(text);
        if (shown === 'either') found.unsure ??= { row: number, text };
        else if (shown) found.shown.add(shown);
      },
      pace,
    );
    return found;
  }

  const surveys = new Map<Field, Survey<DecimalMark>>();
  for (const field of NUMBER_FIELDS) surveys.set(field, await survey<DecimalMark>(field, markShownBy));
  const inWholeTable = onlyOf(new Set([...surveys.values()].flatMap(({ shown }) => [...shown])));
  const inAmounts = onlyOf(
    new Set(
      [...surveys].flatMap(([field, { shown }]) => (QUANTITY_FIELDS.includes(field) ? [] : [...shown])),
    ),
  );

  const spelling: Spelling = { marks: {} };
  const questions: Question[] = [];
  for (const [field, { shown, unsure }] of surveys) {
    // Someone who writes a price as 15.000 may still write a weight as 2.5, so quantities settle no amount.
    const proven = onlyOf(shown) ?? (QUANTITY_FIELDS.includes(field) ? inWholeTable : inAmounts);
    spelling.marks[field] = proven ?? answers.mark;
    if (unsure && !proven && questions.length === 0) questions.push({ about: 'mark', ...unsure });
  }

  const dates = await survey<DateOrder>('since', orderShownBy);
  spelling.order = onlyOf(dates.shown) ?? answers.order;
  if (dates.unsure && !onlyOf(dates.shown)) questions.push({ about: 'order', ...dates.unsure });
  return { spelling, questions };
}
