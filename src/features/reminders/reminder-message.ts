import { embedValue } from '@/core/format/bidi';
import { formatterFor } from '@/core/format/formatter';
import type { Business, Customer } from '@/core/records';
import { translatorFor } from '@/src/i18n/translator';

type Shop = Pick<Business, 'name' | 'bank' | 'language' | 'country' | 'currency' | 'reminderMessage'>;
export type Recipient = Pick<Customer, 'name' | 'balance' | 'statementUrl'>;

/** The placeholders of a template. They are the same in every language. */
export const REMINDER_PLACEHOLDERS = { name: '{name}', amount: '{amount}', shop: '{shop}', bank: '{bank}' };
export type Placeholder = keyof typeof REMINDER_PLACEHOLDERS;

const PLACEHOLDER_PATTERN = /\{+\s*(name|amount|shop|bank)\s*\}+/gi;

/** The template of a shop whose `reminderMessage` is null. */
export function getDefaultTemplate(language: string): string {
  return translatorFor(language)('reminders.message.standard', REMINDER_PLACEHOLDERS);
}

/**
 * In the business's language. Appends the balance and the bank details if the template omits them, and the
 * statement link if `customer` has one.
 */
export function buildReminderMessage(shop: Shop, customer: Recipient): string {
  const t = translatorFor(shop.language);
  const format = formatterFor(shop);
  const { bankName, accountName, accountNumber } = shop.bank ?? {};
  const amount = format.money(customer.balance);
  const bank = [bankName, accountName, accountNumber && format.leftToRight(accountNumber)]
    .filter(Boolean)
    .join('\n');
  const values: Record<Placeholder, string> = { name: customer.name, amount, shop: shop.name, bank };

  const used = new Set<Placeholder>();
  const template = shop.reminderMessage || getDefaultTemplate(shop.language);
  const body = template.replace(PLACEHOLDER_PATTERN, (_, name: string) => {
    const placeholder = name.toLowerCase() as Placeholder;
    used.add(placeholder);
    return embedValue(values[placeholder], format.direction);
  });

  const paragraphs = [body.trim()];
  if (!used.has('amount')) paragraphs.push(t('reminders.message.balance', { amount }));
  if (bank && !used.has('bank')) paragraphs.push(t('reminders.message.payTo', { bank }));
  if (customer.statementUrl) paragraphs.push(t('reminders.message.link', { url: customer.statementUrl }));
  return paragraphs.join('\n\n');
}
