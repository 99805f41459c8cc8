/** What the development server and the browser tests add to the real server. */
import { readdirSync } from 'node:fs';
import { join, sep } from 'node:path';

import express, { Router, type RequestHandler } from 'express';

import type { ServerOptions } from '@/server/start';

import { decoderRoute } from './decoder-route';
import { ROOT } from './expo';
import { SIGN_IN_LANDING, openIdOptions, openIdRoute } from './openid-stand-in';
import { pdfRoute } from './pdf-route';
import { purchaseVerifier } from './stand-ins/purchase-verifier';

/** The first segment of each of the app's routes. */
function appSections(): Set<string> {
  const files = readdirSync(join(ROOT, 'app'), { recursive: true, encoding: 'utf8' });
  const firsts = files.map((file) => file.split(sep).find((segment) => !segment.startsWith('(')) ?? '');
  return new Set([SIGN_IN_LANDING, ...firsts.map((name) => name.replace(/\.tsx?$/, ''))]);
}

/** Serves an export of the dev entry. Any other address is left to the server's own pages and calls. */
export function webAppRoute(folder: string): Router {
  const sections = appSections();
  return Router()
    .use(express.static(folder, { index: false, immutable: true, maxAge: '1d' }))
    .get('/{*path}', (request, response, next) => {
      const isPage = request.get('Sec-Fetch-Mode') === 'navigate';
      if (isPage && sections.has(request.path.split('/')[1] ?? ''))
        response.sendFile('index.html', { root: folder });
      else next();
    });
}

export function devServerOptions(...handlers: RequestHandler[]): Omit<ServerOptions, 'settings'> {
  return {
    purchases: purchaseVerifier,
    identity: openIdOptions,
    mount: (app) => app.use(...handlers, pdfRoute, decoderRoute, openIdRoute),
  };
}
