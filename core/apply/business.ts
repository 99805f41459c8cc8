import { isTimeZone } from '../dates';
import { refuse } from '../errors';
import { FREE_DESIGN } from '../premium';
import type { Business, Member } from '../records';
import type { WriteData } from '../writes';
import { edited, firstStamp, loses } from './editing';
import type { Outcome, Step, WriteContext } from './step';

type Settings = WriteData<'business.save'>;

export function saveBusiness(
  { business, context, premium }: Pick<Step, 'business' | 'context' | 'premium'>,
  data: Settings,
): Outcome {
  if (data.id !== business.id) refuse('other_business');
  // A phone's idea of the next number goes stale with every sale, so a lower one is ignored, not refused.
  const nextDocNumber = Math.max(business.nextDocNumber, data.nextDocNumber ?? 1);
  if (loses(business, context)) {
    return {
      changes: nextDocNumber > business.nextDocNumber ? { businesses: [{ ...business, nextDocNumber }] } : {},
    };
  }
  if (business.currencyLocked && data.currency !== business.currency) refuse('currency_locked');
  if (data.timeZone !== business.timeZone && !isTimeZone(data.timeZone))
    refuse('bad_time_zone', undefined, 'timeZone');

  const designId = premium || data.designId === FREE_DESIGN ? data.designId : undefined;
  return { changes: { businesses: [edited(business, { ...data, nextDocNumber, designId }, context)] } };
}

/** The first `business.save` makes the business, and its sender the owner. */
export function foundBusiness(context: WriteContext, data: Settings): Outcome {
  const business: Business = {
    ...firstStamp(data.id, context),
    ownerUid: context.uid,
    name: data.name,
    logoUrl: null,
    address: null,
    phone: null,
    taxId: null,
    bank: null,
    currency: data.currency,
    currencyLocked: false,
    language: data.language,
    timeZone: 'UTC',
    country: null,
    defaultTaxRate: data.defaultTaxRate,
    taxIncluded: false,
    roundTo: null,
    paymentTermDays: 0,
    footer: null,
    reminderMessage: null,
    nextDocNumber: 1,
    designId: FREE_DESIGN,
    premium: false,
    premiumUntil: null,
  };
  const owner: Member = {
    ...firstStamp(context.uid, context),
    uid: context.uid,
    businessId: data.id,
    email: context.email,
    name: null,
    role: 'owner',
    maxDiscountPct: '100',
    canVoid: true,
    status: 'active',
    deleted: false,
  };
  return {
    changes: { ...saveBusiness({ business, context, premium: false }, data).changes, members: [owner] },
  };
}
