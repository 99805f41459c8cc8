import { constants } from 'node:zlib';

import compression from 'compression';
import express from 'express';

/** The body of every call but a push or a picture. */
export const smallJson = express.json({ limit: '64kb' });

/** The fastest levels already take most of the repetition out of JSON. */
export const compressReplies = compression({
  level: constants.Z_BEST_SPEED,
  brotli: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
});
