import { Router } from 'express';

import { purchaseSchema } from '@/core/account';
import type { Instant } from '@/core/dates';
import { refuse } from '@/core/errors';
import { parseInput } from '@/core/fields';

import { memberWith, signedIn } from '../accounts/caller';
import type { Context } from '../context';
import { smallJson } from '../http/bodies';
import { extendPremium } from './premium';

/** Validates `proof` with the billing provider. Returns null if it is invalid, or belongs to another `businessId`. */
export interface PurchaseVerifier {
  verify(proof: string, businessId: string): Promise<{ premiumUntil: Instant } | null>;
}

export function premiumRoutes({ db, purchases }: Context): Router {
  return Router().post('/billing/purchase', signedIn(db), smallJson, async (request, response) => {
    const { businessId } = memberWith(response, 'own');
    if (!purchases) refuse('not_on_sale');
    const { proof } = parseInput(purchaseSchema, request.body);
    const { premiumUntil } = (await purchases.verify(proof, businessId)) ?? refuse('purchase_refused');
    response.json(await extendPremium(db, businessId, premiumUntil));
  });
}
