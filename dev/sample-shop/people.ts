import type { ShopDetails } from '@/src/data/lifecycle';

const LAGOS = {
  currency: 'NGN',
  country: 'NG',
  language: 'en',
  timeZone: 'Africa/Lagos',
  defaultTaxRate: '0',
};

export const STORE: ShopDetails = {
  ...LAGOS,
  name: 'Mama Nkechi Provisions',
  address: '14 Adeniran Ogunsanya Street, Surulere, Lagos',
  phone: '0803 555 0100',
  taxId: '12345678-0001',
  bank: { bankName: 'Lagoon Trust Bank', accountName: 'Mama Nkechi Provisions', accountNumber: '0123456789' },
  paymentTermDays: 14,
  footer: 'Thank you. Come again!',
};

export const KIOSK: ShopDetails = { ...LAGOS, name: 'Bayo’s Kiosk', address: 'Yaba bus stop, Lagos' };

interface Regular {
  name: string;
  phone?: string;
  creditLimit?: string;
  /** The ages in days of the invoices that they still owe on. */
  unpaid: number[];
}

/** With 14 days to pay, these debts fall in every band from "not due" to "over 90 days late". */
export const REGULARS: Regular[] = [
  { name: 'Adaeze Okafor', phone: '0803 555 0111', unpaid: [9, 0] },
  { name: 'Tunde Bakare', phone: '0805 555 0112', unpaid: [24, 6], creditLimit: '60000' },
  { name: 'Iya Basira Canteen', phone: '0807 555 0113', unpaid: [33, 18, 2], creditLimit: '150000' },
  { name: 'Emeka Nwosu', phone: '0809 555 0114', unpaid: [55] },
  { name: 'Halima Yusuf', phone: '0802 555 0115', unpaid: [1] },
  { name: 'Segun the Barber', unpaid: [82] },
  { name: 'Little Stars Nursery School', phone: '0806 555 0117', unpaid: [66, 40] },
  { name: 'Blessing Etim', phone: '0810 555 0118', unpaid: [20] },
  { name: 'Chinedu Eze', phone: '0813 555 0119', unpaid: [] },
  { name: 'Folake Adeyemi', phone: '0816 555 0120', unpaid: [] },
  { name: 'Musa Abdullahi', phone: '0703 555 0121', unpaid: [] },
  { name: 'Osaze Igbinedion', phone: '0706 555 0122', unpaid: [] },
  { name: 'Grace Chapel Welfare', phone: '0903 555 0123', unpaid: [] },
];

/** Owes from the days of the paper notebook. */
export const OLD_DEBTOR = { name: 'Baba Kazeem', phone: '0802 555 0124' };
/** Has paid ahead. */
export const DEPOSITOR = { name: 'Ngozi Umeh', phone: '0803 555 0125' };
