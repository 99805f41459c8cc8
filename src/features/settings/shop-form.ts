/** The one form behind Business Setup and Business settings. */
import { field } from '@/core/fields';
import type { Business } from '@/core/records';
import { rule } from '@/src/components/forms/rules';
import type { RuledForm, ValuesOf } from '@/src/components/forms/use-ruled-form';
import type { Intent } from '@/src/data/saving';

const line = rule.optional(rule.text(field.shortText));
const paragraph = rule.optional(rule.text(field.note));

export const SHOP_RULES = {
  name: rule.text(field.name),
  logoUrl: rule.choice<string | null>(null),
  address: paragraph,
  phone: line,
  taxId: line,
  bankName: line,
  accountName: line,
  accountNumber: line,
  defaultTaxRate: rule.optional(rule.decimal('percent', field.percent)),
  taxIncluded: rule.flag,
  roundTo: rule.optional(rule.decimal('money', field.positiveMoney)),
  language: rule.choice<string>('en'),
  paymentTermDays: rule.optional(rule.whole(field.termDays)),
  nextDocNumber: rule.whole(field.documentNumber),
  footer: paragraph,
  currency: rule.text(field.currency),
  country: rule.choice<string | null>(null),
  timeZone: rule.choice<string>('UTC'),
};

export type ShopForm = RuledForm<typeof SHOP_RULES>;
type ShopValues = ValuesOf<typeof SHOP_RULES>;
type Settings = Pick<Business, (keyof ShopValues & keyof Business) | 'bank'>;

export function valuesOf({ bank, ...settings }: Settings): ShopValues {
  return { ...settings, bankName: null, accountName: null, accountNumber: null, ...bank };
}

export function settingsOf({ bankName, accountName, accountNumber, ...values }: ShopValues): Settings {
  return {
    ...values,
    defaultTaxRate: values.defaultTaxRate ?? '0',
    paymentTermDays: values.paymentTermDays ?? 0,
    bank: bankName || accountName || accountNumber ? { bankName, accountName, accountNumber } : null,
  };
}

type SettingsWrite = Intent<'business.save'>;

/** A write must carry the required settings, so those that are not changing go as they stand. */
export function settingsWrite(business: Business, changes: Partial<SettingsWrite['data']>): SettingsWrite {
  const { id, name, currency, language, timeZone, defaultTaxRate } = business;
  return {
    type: 'business.save',
    data: { id, name, currency, language, timeZone, defaultTaxRate, ...changes },
  };
}

/** Only what differs from what the form showed, so a save cannot undo another phone's edit of the rest. */
export function changedSettings(shown: Settings, values: ShopValues): Partial<Settings> {
  const before = settingsOf(valuesOf(shown));
  return Object.fromEntries(
    Object.entries(settingsOf(values)).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(before[name as keyof Settings]),
    ),
  );
}
