import english from './locales/en.json';
import { fillIn, type Params } from './wording';

/** The one list of codes is the keys of `errors` in `locales/en.json`. */
export type ErrorCode = keyof typeof english.errors;

/** What the API calls an error. `message` is English; the app translates `code` with `params`. */
export interface Problem {
  code: ErrorCode;
  message: string;
  params?: Params;
  /** The input at fault, as a path such as `lines.0.qty`. */
  field?: string;
}

export function isErrorCode(text: string): text is ErrorCode {
  return Object.hasOwn(english.errors, text);
}

export function problem(code: ErrorCode, params?: Params, field?: string): Problem {
  const sentence = fillIn(english.errors[code], params);
  return {
    code,
    message: field ? `${field}: ${sentence}` : sentence,
    ...(params && { params }),
    ...(field && { field }),
  };
}

/** A failure with a reason that the user can be told. */
export class Refusal extends Error {
  readonly problem: Problem;

  constructor(reason: Problem, options?: ErrorOptions) {
    super(reason.message, options);
    this.problem = reason;
  }
}

export function refuse(code: ErrorCode, params?: Params, field?: string): never {
  throw new Refusal(problem(code, params, field));
}

export function problemOf(error: unknown): Problem {
  return error instanceof Refusal ? error.problem : problem('unexpected');
}
