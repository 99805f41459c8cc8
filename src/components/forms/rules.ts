import type { z } from 'zod';

import type { Decimal } from '@/core/decimal';
import { problem, type Problem } from '@/core/errors';
import { findProblem } from '@/core/fields';
import type { Formatter } from '@/core/format/formatter';
import { parseAmount, type AmountKind } from '@/core/format/parse-amount';

export type Reading<Value> = { value: Value; problem?: undefined } | { value?: undefined; problem: Problem };

/** Joins what a control holds (its draft) to what is stored. The limits themselves stay in `core/fields.ts`. */
export interface Rule<Draft, Value> {
  kind?: AmountKind | 'whole';
  draftOf(value: Value | null | undefined, format: Formatter): Draft;
  read(draft: Draft, format: Formatter): Reading<Value>;
}

function check<Value>(schema: z.ZodType<Value>, input: unknown): Reading<Value> {
  const fault = findProblem(schema, input);
  return fault ? { problem: fault } : { value: schema.parse(input) };
}

function text(schema: z.ZodType<string>): Rule<string, string> {
  return {
    draftOf: (value) => value ?? '',
    read(draft) {
      const reading = check(schema, draft);
      return reading.problem && draft.trim() === '' ? { problem: problem('required') } : reading;
    },
  };
}

function decimal(kind: AmountKind, schema: z.ZodType<Decimal>): Rule<string, Decimal> {
  return {
    kind,
    draftOf: (value, format) => format.editable(value, kind),
    read(draft, format) {
      const parsed = parseAmount(draft, kind, { usualMark: format.decimalMark });
      return typeof parsed === 'string' ? check(schema, parsed) : { problem: parsed };
    },
  };
}

function whole(schema: z.ZodType<number>): Rule<string, number> {
  return {
    kind: 'whole',
    draftOf: (value) => String(value ?? ''),
    read(draft, format) {
      const parsed = parseAmount(draft, 'quantity', { usualMark: format.decimalMark });
      return typeof parsed === 'string' ? check(schema, Number(parsed)) : { problem: parsed };
    },
  };
}

/** Left blank, the field reads as null. */
function optional<Value>(inner: Rule<string, Value>): Rule<string, Value | null> {
  return {
    ...inner,
    read: (draft, format) => (draft.trim() === '' ? { value: null } : inner.read(draft, format)),
  };
}

/** For a switch, chips or a picker, which can only hold a valid value. */
function choice<Value>(fallback: Value): Rule<Value, Value> {
  return { draftOf: (value) => value ?? fallback, read: (value) => ({ value }) };
}

export const rule = { text, decimal, whole, optional, choice, flag: choice<boolean>(false) };
