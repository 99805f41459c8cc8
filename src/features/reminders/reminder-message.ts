import { formatterFor } from '@/core/format/formatter';
import type { Business, Customer } from '@/core/records';
import { translatorFor } from '@/src/i18n/translator';

type Shop = Pick<Business, 'name' | 'bank' | 'language' | 'country' | 'currency' | 'reminderMessage'>;

/** What the owner may put in their own wording. They are the same in every language. */
export const REMINDER_PLACEHOLDERS = { name: '{name}', amount: '{amount}', shop: '{shop}', bank: '{bank}' };
type Placeholder = keyof typeof REMINDER_PLACEHOLDERS;

const PLACEHOLDER = /\{+\s*(name|amount|shop|bank)\s*\}+/gi;

/** The wording of a shop that has not written its own. */
export function standardReminder(language: string): string {
  return translatorFor(language)('reminders.message.standard', REMINDER_PLACEHOLDERS);
}

/** In the business's language. The balance and the bank details are added where the wording leaves them out. */
export function reminderMessage(shop: Shop, customer: Pick<Customer, 'name' | 'balance'>): string {
  const t = translatorFor(shop.language);
  const format = formatterFor(shop);
  const { bankName, accountName, accountNumber } = shop.bank ?? {};
  const amount = format.money(customer.balance);
  const bank = [bankName, accountName, accountNumber && format.leftToRight(accountNumber)]
    .filter(Boolean)
    .join('\n');
  const values: Record<Placeholder, string> = { name: customer.name, amount, shop: shop.name, bank };

  const used = new Set<Placeholder>();
  const body = (shop.reminderMessage || standardReminder(shop.language)).replace(
    PLACEHOLDER,
    (_, word: string) => {
      const placeholder = word.toLowerCase() as Placeholder;
      used.add(placeholder);
      return values[placeholder];
    },
  );

  const paragraphs = [body.trim()];
  if (!used.has('amount')) paragraphs.push(t('reminders.message.balance', { amount }));
  if (bank && !used.has('bank')) paragraphs.push(t('reminders.message.payTo', { bank }));
  return paragraphs.join('\n\n');
}
