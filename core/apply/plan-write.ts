import type { BookSource } from '../book-source';
import { refuse } from '../errors';
import { isPremiumAt, isWithinGrace } from '../premium';
import { may, type Right } from '../rights';
import { createsFact, type Command, type WriteData, type WriteType } from '../writes';
import { buildActivity } from './activity';
import { foundBusiness, saveBusiness } from './business';
import { remindCustomer, saveCustomer, saveReminder, saveSupplier } from './contacts';
import { createReturn } from './credit-notes';
import { saveMember } from './members';
import { createAdjustment, createPayment } from './payments';
import { saveCategory, saveProduct } from './products';
import { createSale } from './sales';
import type { Outcome, Step, WriteContext } from './step';
import { adjustStock, receiveStock } from './stock';
import { voidFact } from './voids';

interface Rule<T extends WriteType> {
  right: Right;
  premium?: true;
  plan: (step: Step, data: WriteData<T>) => Outcome | Promise<Outcome>;
}

const RULES: { [T in WriteType]: Rule<T> } = {
  'business.save': { right: 'own', plan: saveBusiness },
  'member.save': { right: 'own', plan: saveMember },
  'reminder.save': { right: 'own', plan: saveReminder },
  'customer.save': { right: 'sell', plan: saveCustomer },
  'customer.remind': { right: 'sell', plan: remindCustomer },
  'product.save': { right: 'catalog', plan: saveProduct },
  'category.save': { right: 'catalog', premium: true, plan: saveCategory },
  'supplier.save': { right: 'catalog', premium: true, plan: saveSupplier },
  'stock.receive': { right: 'catalog', premium: true, plan: receiveStock },
  'stock.adjust': { right: 'catalog', premium: true, plan: adjustStock },
  'sale.create': { right: 'sell', plan: createSale },
  'payment.create': { right: 'sell', plan: createPayment },
  'return.create': { right: 'return', plan: createReturn },
  'adjustment.create': { right: 'void', plan: createAdjustment },
  'document.void': { right: 'void', plan: (step, data) => voidFact(step, 'documents', data) },
  'payment.void': { right: 'void', plan: (step, data) => voidFact(step, 'payments', data) },
  'adjustment.void': { right: 'void', plan: (step, data) => voidFact(step, 'adjustments', data) },
};

/**
 * The one function through which the books change, on the phone and on the server. It says which records a
 * parsed write changes, or throws a `Refusal`. It stores nothing.
 */
export async function planWrite(
  books: BookSource,
  command: Command,
  context: WriteContext,
): Promise<Outcome> {
  const business = await books.business();
  if (!business)
    return command.type === 'business.save' ? foundBusiness(context, command.data) : refuse('no_business');

  const members = await books.list('members');
  const member = members.find(({ uid, deleted }) => uid === context.uid && !deleted) ?? refuse('no_business');
  const premium = isPremiumAt(business, context.at) && isWithinGrace(business, context.now);
  const isStaff = member.role !== 'owner';
  const rule = RULES[command.type] as Rule<WriteType>;

  if (member.status === 'disabled') refuse('member_disabled');
  if (isStaff && !premium) refuse('premium_lapsed');
  if (!may(member, rule.right)) refuse('not_allowed');
  if (rule.premium && !premium) refuse('premium_required');
  if (createsFact(command.type) && (await books.isTaken(command.data.id))) refuse('id_taken');

  const step: Step = { books, context, business, member, premium };
  const outcome = await rule.plan(step, command.data);
  if (isStaff && outcome.deed)
    outcome.changes.activity = [buildActivity(step, outcome.deed, command.data.id)];
  return outcome;
}
