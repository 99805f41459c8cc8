import { Router, type Request } from 'express';

import { IDENTITY_PROVIDERS, relayTradeSchema } from '@/core/account';
import { refuse } from '@/core/errors';
import { parseInput } from '@/core/fields';

import type { Context } from '../context';
import { smallForm, smallJson } from '../http/bodies';
import type { Provider } from './providers';
import { finishRelay, startRelay, startSchema, tradeCode } from './relay';

export function identityRoutes(context: Context): Router {
  const { limits, providers } = context;
  const router = Router();

  function providerOf({ params }: Request): Provider {
    const name = IDENTITY_PROVIDERS.find((known) => known === params.provider) ?? refuse('not_found');
    return providers[name] ?? refuse('provider_off');
  }

  router.get('/auth/providers', (_request, response) => {
    response.json({ providers: IDENTITY_PROVIDERS.filter((name) => providers[name]) });
  });

  router.get('/auth/oauth/:provider/start', limits.byAddress, async (request, response) => {
    const provider = providerOf(request);
    response.redirect(303, await startRelay(context, provider, parseInput(startSchema, request.query)));
  });

  router.get('/auth/oauth/:provider/callback', limits.byAddress, async (request, response) => {
    response.redirect(303, await finishRelay(context, providerOf(request), request.query));
  });

  router.post('/auth/oauth/:provider/callback', limits.byAddress, smallForm, async (request, response) => {
    response.redirect(303, await finishRelay(context, providerOf(request), request.body));
  });

  router.post('/auth/oauth/token', limits.byAddress, smallJson, async (request, response) => {
    response.json({ idToken: await tradeCode(context, parseInput(relayTradeSchema, request.body)) });
  });

  return router;
}
