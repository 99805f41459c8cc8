import type { PhoneContact } from '@/src/services/contacts';

/** As untidy as a real address book: one number under two names, no number, no name, other scripts. */
const ENTRIES: [name: string, phones: string[], email?: string][] = [
  ['Abiodun Salami', ['0803 555 0141'], 'abiodun@example.com'],
  ['Bisi Tailor', ['+234 805 555 0172', '0701 555 0119']],
  ['Chinedu Mechanic', ['0806-555-0163']],
  ['Dayo Landlord', [], 'dayo@example.com'],
  ['Esther Wanjiru', ['+254 712 555 018']],
  ['Farouk & Sons', ['(0809) 555 0127']],
  ['Oga Abiodun', ['+2348035550141']],
  ['Zainab Lawal', ['08125550196']],
  ['فاطمة الزهراء', ['+20 100 555 0134']],
  ['प्रिया शर्मा', ['+91 98555 50155']],
  ['', ['0810 555 0188']],
];

export const SAMPLE_CONTACTS: PhoneContact[] = ENTRIES.map(([name, phones, email], index) => ({
  id: `contact-${index + 1}`,
  name,
  phones,
  email: email ?? null,
}));
