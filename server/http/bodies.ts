import { constants, gzipSync } from 'node:zlib';

import compression from 'compression';
import express, { type Response } from 'express';

/** The body of every call but a push or a picture. */
export const smallJson = express.json({ limit: '64kb' });
export const smallForm = express.urlencoded({ limit: '64kb' });

/** A shorter reply is not worth compressing, and a longer one would hold up other calls meanwhile. */
const ZIPPED_AT_ONCE = { from: 1024, to: 16 * 1024 };

/** The fastest levels already take most of the repetition out of JSON. */
export const compressReplies = compression({
  threshold: ZIPPED_AT_ONCE.from,
  level: constants.Z_BEST_SPEED,
  brotli: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
});

/** For JSON that is text already. One sale's reply is zipped here in less time than handing it to a thread takes. */
export function sendJsonText(response: Response, text: string): void {
  const { from, to } = ZIPPED_AT_ONCE;
  let body = Buffer.from(text);
  if (body.length >= from && body.length <= to && response.req.acceptsEncodings('gzip')) {
    body = gzipSync(body, { level: constants.Z_BEST_SPEED });
    response.setHeader('Content-Encoding', 'gzip');
  }
  response.setHeader('Content-Type', 'application/json; charset=utf-8');
  response.setHeader('Content-Length', body.length).end(body);
}
