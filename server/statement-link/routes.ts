import { Router, type ErrorRequestHandler, type Request, type RequestHandler, type Response } from 'express';

import { instantAt } from '@/core/dates';
import { field, parseInput } from '@/core/fields';

import { callerOf, memberWith, signedIn } from '../accounts/caller';
import type { Context } from '../context';
import { isOutage } from '../db/outage';
import { createPagePolicy } from '../http/page';
import { getRequestLanguage } from '../messages';
import { PAGE_PATH, createLink, revokeLink, type LinkRequest } from './links';
import { renderErrorPage, renderStatementPage } from './page';
import { PAGE_STYLE } from './page-style';
import { getLogoId, readStatement } from './read-statement';

/** Every response of the server already has `Cache-Control: no-store`. */
const setPrivacyHeaders: RequestHandler = (_request, response, next) => {
  response.set({ 'X-Robots-Tag': 'noindex, nofollow, noarchive', 'Referrer-Policy': 'no-referrer' });
  next();
};

/** The same page for a revoked token and one that never existed. */
function sendNotFoundPage(request: Request, response: Response): void {
  response.status(404).send(renderErrorPage('notFound', getRequestLanguage(request)));
}

/** Public: the token in the path is the only credential. */
function createPageRouter({ db, log }: Context): Router {
  const router = Router({ strict: true }).use(setPrivacyHeaders, createPagePolicy(PAGE_STYLE));

  router.get('/:token', async (request, response) => {
    const { token } = request.params;
    const statement = await readStatement(db, token);
    if (!statement) return sendNotFoundPage(request, response);
    // Relative, so that it also resolves under a PUBLIC_URL that has a path.
    const logoPath = getLogoId(statement.shop) && `${token}/logo`;
    response.send(renderStatementPage({ ...statement, logoPath, now: instantAt(Date.now()) }));
  });

  router.get('/:token/logo', async (request, response) => {
    const statement = await readStatement(db, request.params.token);
    const id = statement && getLogoId(statement.shop);
    const logo = id && (await db.models.pictures.findOne({ where: { businessId: statement.shop.id, id } }));
    if (!logo) return sendNotFoundPage(request, response);
    response.type(logo.type).send(logo.bytes);
  });

  const sendErrorPage: ErrorRequestHandler = (error, request, response, next) => {
    // Express throws a URIError for a path with malformed percent-encoding.
    if (error instanceof URIError) return sendNotFoundPage(request, response);
    if (!isOutage(error)) return next(error);
    log.warn({ error }, 'unavailable');
    response.status(503).send(renderErrorPage('unavailable', getRequestLanguage(request)));
  };

  return router.use(sendNotFoundPage).use(sendErrorPage);
}

function parseLinkRequest(request: Request, response: Response): LinkRequest {
  const { businessId, role } = memberWith(response, 'sell');
  return {
    businessId,
    role,
    uid: callerOf(response).uid,
    customerId: parseInput(field.id, request.params.id),
  };
}

export function createStatementLinkRouter(context: Context): Router {
  return Router()
    .post('/customers/:id/link', signedIn(context.db), async (request, response) => {
      response.json({ url: await createLink(context, parseLinkRequest(request, response)) });
    })
    .delete('/customers/:id/link', signedIn(context.db), async (request, response) => {
      await revokeLink(context, parseLinkRequest(request, response));
      response.status(204).end();
    })
    .use(PAGE_PATH, createPageRouter(context));
}
