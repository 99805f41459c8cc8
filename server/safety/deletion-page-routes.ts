import { Router } from 'express';
import { z } from 'zod';

import { accountField } from '@/core/account';
import { Refusal, refuse } from '@/core/errors';
import { field, parseInput } from '@/core/fields';

import { mailCode, redeemCode } from '../accounts/codes';
import type { Context } from '../context';
import { smallForm } from '../http/bodies';
import { statusOf } from '../http/errors';
import { createPagePolicy } from '../http/page';
import { getRequestLanguage } from '../messages';
import { deleteAccount } from './deletion';
import { STYLE, renderDeletionPage, type DeletionStep } from './deletion-page';

const PATH = '/delete-account';

const formSchema = z.object({ email: z.string(), code: z.string().optional(), sure: z.string().optional() });

const pageHeaders = createPagePolicy(STYLE);

/** Whether the address has an account is told only to someone who has read its mail. */
async function advance(
  context: Context,
  form: z.output<typeof formSchema>,
  language: string,
): Promise<DeletionStep['name']> {
  const email = parseInput(field.email, form.email);
  if (form.code === undefined) {
    await mailCode(context, email, language, 'deletion');
    return 'code';
  }
  if (!form.sure) refuse('required');
  const user = await redeemCode(
    context,
    { email, code: parseInput(accountField.code, form.code) },
    (transaction) => context.db.models.users.findOne({ where: { email }, transaction }),
  );
  if (user) await deleteAccount(context, user.id);
  return user ? 'deleted' : 'noAccount';
}

export function deletionPageRoutes(context: Context): Router {
  return Router()
    .get(PATH, pageHeaders, (request, response) => {
      response.send(renderDeletionPage({ name: 'address', email: '' }, getRequestLanguage(request)));
    })
    .post(PATH, pageHeaders, context.limits.byAddress, smallForm, async (request, response) => {
      const language = getRequestLanguage(request);
      const form = parseInput(formSchema, request.body);
      const { email } = form;
      try {
        response.send(renderDeletionPage({ name: await advance(context, form, language), email }, language));
      } catch (thrown) {
        if (!(thrown instanceof Refusal)) throw thrown;
        const error = thrown.problem.code;
        const name = form.code === undefined ? 'address' : 'code';
        response.status(statusOf(error)).send(renderDeletionPage({ name, email, error }, language));
      }
    });
}
