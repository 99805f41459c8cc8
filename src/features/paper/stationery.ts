import { signOf, unsigned, type Decimal } from '@/core/decimal';
import { formatterFor, type Formatter } from '@/core/format/formatter';
import { normalisePhone } from '@/core/format/phone';
import type { Business } from '@/core/records';
import { translatorFor, type Translate } from '@/src/i18n/translator';

import { designInUse, type DesignId } from './designs';
import type { Paper, PaperNote } from './paper';

/** What every paper of a shop starts from. It speaks the business's language, not the phone's. */
export interface Stationery {
  business: Business;
  design: DesignId;
  t: Translate;
  format: Formatter;
}

export interface Addressee {
  name: string;
  phone?: string | null;
}

type PaperContent = Pick<Paper, 'title'> & Partial<Omit<Paper, 'language' | 'direction' | 'design' | 'shop'>>;

export function stationeryOf(business: Business, isPremium: boolean): Stationery {
  return {
    business,
    design: designInUse(business.designId, isPremium),
    t: translatorFor(business.language),
    format: formatterFor(business),
  };
}

function linesOf(...texts: (string | null | undefined)[]): string[] {
  return texts.flatMap((text) => text?.split('\n') ?? []).flatMap((line) => line.trim() || []);
}

/** Puts content under the shop's letterhead. Whatever is left out is empty. */
export function paperOn({ business, design, t, format }: Stationery, content: PaperContent): Paper {
  const { name, logoUrl, address, phone, taxId } = business;
  const taxLine = taxId && t('paper.taxId', { id: format.leftToRight(taxId) });
  return {
    language: format.language,
    direction: format.direction,
    design,
    shop: { name, logoUrl, lines: linesOf(address, phone && format.leftToRight(phone), taxLine) },
    number: null,
    facts: [],
    party: null,
    headline: null,
    tables: [],
    totals: [],
    notes: [],
    footer: [],
    stamp: null,
    fileName: linesOf(content.title, content.number, name).join(' '),
    sendTo: null,
    ...content,
  };
}

/** The parts of a paper that a customer gets: whom it is for, how to pay, and the owner's footer. */
export function forCustomer(
  { business, t, format }: Stationery,
  label: string,
  customer: Addressee | null,
  notes: PaperNote[] = [],
): Pick<Paper, 'party' | 'sendTo' | 'notes' | 'footer'> {
  const phone = customer?.phone || null;
  const { bankName, accountName, accountNumber } = business.bank ?? {};
  const bank = linesOf(bankName, accountName, accountNumber && format.leftToRight(accountNumber));
  return {
    party: customer && { label, name: customer.name, lines: linesOf(phone && format.leftToRight(phone)) },
    sendTo: phone && (normalisePhone(phone, business.country) ?? phone),
    notes: bank.length > 0 ? [...notes, { heading: t('paper.bank'), lines: bank }] : notes,
    footer: linesOf(business.footer),
  };
}

/** `₦70`, or `₦30 in credit`: a customer should not have to read a minus sign. */
export function balanceText({ t, format }: Stationery, balance: Decimal): string {
  const amount = format.money(unsigned(balance));
  return signOf(balance) < 0 ? t('paper.inCredit', { amount }) : amount;
}
