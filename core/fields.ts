/** Each input's rules, declared once for forms and for the server. */
import { z } from 'zod';

import { instantAt, isDay } from './dates';
import {
  MONEY_DECIMALS,
  QUANTITY_DECIMALS,
  RATE_DECIMALS,
  cents,
  fromUnits,
  money,
  toUnits,
} from './decimal';
import { Refusal, isErrorCode, problem, type ErrorCode, type Problem } from './errors';
import { LIMITS } from './limits';
import type { Params } from './wording';

type Fault = [code: ErrorCode, params?: Params];

/** `read` answers with the value as it will be stored, or with what is wrong with it. */
function textField(read: (text: string) => string | Fault): z.ZodString {
  return z.string().check((payload) => {
    const result = read(payload.value);
    if (typeof result === 'string') payload.value = result;
    else payload.issues.push({ code: 'custom', message: result[0], params: result[1], input: payload.value });
  });
}

/** NUL, or half of a surrogate pair: PostgreSQL stores neither. */
const UNSTORABLE = /\0|[\ud800-\udbff](?![\udc00-\udfff])|(?:^|[^\ud800-\udbff])[\udc00-\udfff]/;

function words(limit: number, needed: boolean): z.ZodString {
  return textField((raw) => {
    const text = raw.trim();
    if (text.length > limit && (text.length > 2 * limit || [...text].length > limit)) {
      return ['too_long', { limit }];
    }
    if (UNSTORABLE.test(text)) return ['bad_text'];
    return needed && text === '' ? ['required'] : text;
  });
}

function matching(pattern: RegExp, code: ErrorCode, tidy = (text: string): string => text): z.ZodString {
  return textField((raw) => {
    const text = tidy(raw);
    return text.length <= 254 && pattern.test(text) ? text : [code];
  });
}

function decimal(decimals: number, judge: (value: number) => Fault | null): z.ZodString {
  const isMoney = decimals === MONEY_DECIMALS;
  const fraction = isMoney ? '\\.\\d\\d' : `(\\.\\d{0,${decimals - 1}}[1-9])?`;
  const asStored = new RegExp(`^(0|[1-9]\\d{0,${LIMITS.amountDigits - 1}})${fraction}$`);

  return textField((text) => {
    if (asStored.test(text)) return judge(Number(text)) ?? text;
    const parts = /^-?(\d+)(?:\.(\d+))?$/.exec(text);
    if (!parts) return ['bad_number'];
    const [, whole = '', decimalPart = ''] = parts;
    if (decimalPart.length > decimals) return ['too_many_decimals', { limit: decimals }];
    if (whole.length > LIMITS.amountDigits) return ['too_large', { limit: LIMITS.amountDigits }];
    return (
      judge(Number(text)) ?? (isMoney ? money(cents(text)) : fromUnits(toUnits(text, decimals), decimals))
    );
  });
}

const notNegative = (value: number): Fault | null => (value < 0 ? ['negative'] : null);
const positive = (value: number): Fault | null => (value <= 0 ? ['not_positive'] : null);
const notZero = (value: number): Fault | null => (value === 0 ? ['zero'] : null);

function wholeNumber(least: number, limit: number): z.ZodNumber {
  return z.number().refine((value) => Number.isInteger(value) && value >= least && value <= limit, {
    message: 'out_of_range',
    params: { least, limit },
  });
}

const INSTANT = /^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-]\d\d:\d\d)$/;
const EMAIL = /^[\w.!#$%&'*+/=?^`{|}~-]+@[a-z0-9-]+(\.[a-z0-9-]+)+$/;
const lowerCase = (text: string): string => text.toLowerCase();

export const field = {
  id: matching(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/, 'invalid', lowerCase),
  name: words(LIMITS.nameLength, true),
  shortText: words(LIMITS.nameLength, false),
  note: words(LIMITS.noteLength, false),
  email: matching(EMAIL, 'bad_email', (text) => lowerCase(text.trim())),
  currency: matching(/^[A-Z]{3}$/, 'bad_currency'),
  country: matching(/^[A-Z]{2}$/, 'invalid'),
  language: matching(/^[a-z]{2,3}(-[A-Za-z0-9]{2,8}){0,2}$/, 'invalid'),
  timeZone: matching(/^[A-Za-z][\w+/-]*$/, 'bad_time_zone'),
  day: textField((text) => (isDay(text) ? text : ['bad_date'])),
  instant: textField((text) => {
    const time = INSTANT.test(text) && isDay(text.slice(0, 10)) ? Date.parse(text) : NaN;
    return Number.isNaN(time) ? ['bad_date'] : instantAt(time);
  }),
  money: decimal(MONEY_DECIMALS, notNegative),
  positiveMoney: decimal(MONEY_DECIMALS, positive),
  signedMoney: decimal(MONEY_DECIMALS, notZero),
  quantity: decimal(QUANTITY_DECIMALS, positive),
  stockLevel: decimal(QUANTITY_DECIMALS, notNegative),
  signedQuantity: decimal(QUANTITY_DECIMALS, notZero),
  percent: decimal(QUANTITY_DECIMALS, (value) =>
    value < 0 || value > 100 ? ['out_of_range', { least: 0, limit: 100 }] : null,
  ),
  rate: decimal(RATE_DECIMALS, positive),
  documentNumber: wholeNumber(1, LIMITS.documentNumber),
  termDays: wholeNumber(0, LIMITS.paymentTermDays),
  lineIndex: wholeNumber(0, LIMITS.linesPerDocument - 1),
};

/** A list whose length is checked before any item is, so that an oversized one is refused at once. */
export function listOf<T extends z.ZodType>(
  item: T,
  limit: number,
  code: ErrorCode,
): z.ZodType<z.output<T>[], z.input<T>[]> {
  const isShort = (value: unknown): boolean => !Array.isArray(value) || value.length <= limit;
  return z.custom<z.input<T>[]>(isShort, { message: code, params: { limit } }).pipe(z.array(item));
}

function problemFrom(error: z.ZodError): Problem {
  const [issue] = error.issues;
  const code = issue && isErrorCode(issue.message) ? issue.message : 'invalid';
  return problem(code, issue?.code === 'custom' ? issue.params : undefined, issue?.path.join('.'));
}

/** What is wrong with a value, or null: for showing beside a form's field. */
export function findProblem(schema: z.ZodType, value: unknown): Problem | null {
  const result = schema.safeParse(value);
  return result.success ? null : problemFrom(result.error);
}

/** The value as it will be stored. Throws a `Refusal` that names the first fault. */
export function parseInput<T extends z.ZodType>(schema: T, value: unknown): z.output<T> {
  const result = schema.safeParse(value);
  if (!result.success) throw new Refusal(problemFrom(result.error));
  return result.data;
}
