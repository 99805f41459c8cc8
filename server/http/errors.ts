import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';

import { Refusal, problem, type ErrorCode, type Problem } from '@/core/errors';

import { isOutage } from '../db/outage';

/** Any other refusal is a 400. */
const STATUSES: Partial<Record<ErrorCode, number>> = {
  signed_out: 401,
  wrong_password: 401,
  wrong_code: 401,
  provider_off: 401,
  provider_failed: 401,
  email_unproven: 403,
  password_not_confirmed: 403,
  code_not_confirmed: 403,
  no_business: 403,
  not_allowed: 403,
  member_disabled: 403,
  premium_lapsed: 403,
  not_on_sale: 403,
  not_found: 404,
  invitation_unknown: 404,
  already_in_business: 409,
  other_business: 409,
  history_lost: 409,
  id_taken: 409,
  too_many_pictures: 409,
  request_too_large: 413,
  too_many_writes: 413,
  bad_picture: 415,
  purchase_refused: 422,
  rate_limited: 429,
  server_error: 500,
  mail_failed: 503,
  unavailable: 503,
};

export function statusOf(code: ErrorCode): number {
  return STATUSES[code] ?? 400;
}

function sizeName(bytes: number): string {
  return bytes >= 2 ** 20 ? `${bytes / 2 ** 20} MB` : `${bytes / 2 ** 10} KB`;
}

function problemFor(error: unknown): Problem {
  if (error instanceof Refusal) return error.problem;
  if (isOutage(error)) return problem('unavailable');
  // Express and its body parsers mark the client's faults with a status.
  const { status = 500, limit } = error as { status?: number; limit?: number };
  if (status === 413 && limit) return problem('request_too_large', { limit: sizeName(limit) });
  return problem(status < 500 ? 'bad_request' : 'server_error');
}

export function answerErrors(log: Logger): ErrorRequestHandler {
  return (error, _request, response, _next) => {
    const reason = problemFor(error);
    const status = statusOf(reason.code);
    if (status >= 500) log[status === 500 ? 'error' : 'warn']({ error }, reason.code);
    if (response.headersSent) response.destroy();
    else response.status(status).json({ error: reason });
  };
}
