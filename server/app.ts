import express, { type Express } from 'express';
import helmet from 'helmet';

import { refuse } from '@/core/errors';

import { accountRoutes } from './accounts/routes';
import type { Context } from './context';
import { compressReplies } from './http/bodies';
import { answerErrors } from './http/errors';
import { identityRoutes } from './identity/routes';
import { logRequests } from './log';
import { pictureRoutes } from './pictures/routes';
import { premiumRoutes } from './premium/routes';
import { safetyRoutes } from './safety/routes';
import { createStatementLinkRouter } from './statement-link/routes';
import { syncRoutes } from './sync/routes';

export function createApp(context: Context, mount?: (app: Express) => void): Express {
  const { settings, db, log } = context;
  const app = express();
  app.disable('x-powered-by').disable('etag');
  app.set('trust proxy', settings.trustProxy ?? 0);
  mount?.(app);

  // Phones pay for every byte, so replies carry only the headers that matter to JSON. A page adds its own.
  app.use(logRequests(log), compressReplies, helmet.xContentTypeOptions());
  if (settings.publicUrl.startsWith('https:')) app.use(helmet.strictTransportSecurity());
  app.use((_request, response, next) => {
    response.setHeader('Cache-Control', 'no-store');
    next();
  });

  app.get('/health', async (_request, response) => {
    await db.query('SELECT 1');
    response.json({ ok: true });
  });
  app.use(syncRoutes(context));
  app.use(accountRoutes(context));
  app.use(identityRoutes(context));
  app.use(safetyRoutes(context));
  app.use(premiumRoutes(context));
  app.use(pictureRoutes(context));
  app.use(createStatementLinkRouter(context));

  app.use(() => refuse('not_found'));
  app.use(answerErrors(log));
  return app;
}
