import { expect, it } from 'vitest';

import { LANGUAGE_CODES } from '@/core/format/languages';

import { buildReminderMessage } from './reminder-message';

const BANK = { bankName: 'First Bank', accountName: null, accountNumber: '0123' };
const SHOP = {
  name: 'Corner Shop',
  bank: null,
  language: 'en',
  country: 'NG',
  currency: 'NGN',
  reminderMessage: null,
};
const ADA = { name: 'Ada', balance: '1500.50', statementUrl: null };

it('greets the customer with the balance, and says how to pay if the shop has a bank', () => {
  const plain = buildReminderMessage(SHOP, ADA);
  expect(plain).toMatch(/^Hello Ada, .* from Corner Shop\. .* ₦1,500\.50\. .*!$/);
  expect(buildReminderMessage({ ...SHOP, bank: BANK }, ADA)).toBe(
    `${plain}\n\nYou can pay to:\nFirst Bank\n0123`,
  );
});

it("fills in the owner's own wording", () => {
  const shop = { ...SHOP, bank: BANK, reminderMessage: '{Name}: {{amount}} to { bank } {soon}' };
  expect(buildReminderMessage(shop, ADA)).toBe('Ada: ₦1,500.50 to First Bank\n0123 {soon}');
});

it('adds the balance to wording that leaves it out', () => {
  expect(buildReminderMessage({ ...SHOP, reminderMessage: 'Abeg pay' }, ADA)).toBe(
    'Abeg pay\n\nBalance today: ₦1,500.50',
  );
});

it('leaves names as they were typed', () => {
  const name = '{amount} $& $t(common.save)';
  expect(buildReminderMessage({ ...SHOP, reminderMessage: '{name} {amount}' }, { ...ADA, name })).toBe(
    `${name} ₦1,500.50`,
  );
});

it('ends with the statement link of a customer who has one', () => {
  const statementUrl = 'https://books.example.com/s/abc';
  expect(buildReminderMessage(SHOP, { ...ADA, statementUrl })).toBe(
    `${buildReminderMessage(SHOP, ADA)}\n\nSee your statement:\n${statementUrl}`,
  );
});

it.each(LANGUAGE_CODES)('fills every placeholder of the default template in %s', (language) => {
  const message = buildReminderMessage({ ...SHOP, language }, ADA);
  expect(message).toContain('Ada');
  expect(message).not.toMatch(/[{}]/);
});
