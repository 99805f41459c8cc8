import type { RequestHandler } from 'express';
import { pino, type Logger } from 'pino';

import type { Settings } from './settings';

interface Failure extends Error {
  code?: string;
  constraint?: string;
  /** Where Sequelize keeps the driver's error. */
  parent?: Failure;
}

/** Messages can quote input, addresses and SQL parameters, so only an error's kind and place are logged. */
function describeError(error: Failure): object {
  const { code, constraint } = error.parent ?? error;
  const frames = error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).*/gm);
  return { type: error.name, code, constraint, frames };
}

/** Log a failure as `{ error }`. */
export function createLog(level: Settings['logLevel'] = 'info'): Logger {
  return pino({ level, serializers: { error: describeError } });
}

/**
 * Logs a route's pattern and never its address, which can hold ids and link tokens. Every open phone polls,
 * so calls that succeed show only at the debug level.
 */
export function logRequests(log: Logger): RequestHandler {
  return (request, response, next) => {
    const start = performance.now();
    response.once('finish', () => {
      const call = { method: request.method, route: request.route?.path, status: response.statusCode };
      log[call.status < 400 ? 'debug' : 'info'](
        { ...call, ms: Math.round(performance.now() - start) },
        'call',
      );
    });
    next();
  };
}
