import type { Locator } from '@playwright/test';

import type { TestPhone } from './phone';

/** A shop with everything that a letterhead can show. */
export const LETTERHEAD = {
  name: 'Mama Nkechi Provisions',
  address: '14 Balogun Street, Lagos',
  phone: '0803 123 4567',
  taxId: '2044-8812',
  bank: { bankName: 'First Bank', accountName: 'Nkechi Okafor', accountNumber: '3081447209' },
  footer: 'Thank you for your custom!',
  currency: 'NGN',
  country: 'NG',
};

export const routeOf = ({ id, date }: { id: string; date: string }): string =>
  `/documents/${id}?date=${date}`;

export const paperOn = (phone: TestPhone): Locator =>
  phone.page.getByTestId('paper').filter({ visible: true });

export const choose = (phone: TestPhone, name: string): Promise<void> =>
  phone.tap(phone.top.getByRole('radio', { name, exact: true }));

export async function share(phone: TestPhone, way: 'PDF' | 'Image' | 'WhatsApp' | 'SMS'): Promise<void> {
  await phone.tap('Share');
  await phone.tap(way);
  await phone.button(way).waitFor({ state: 'hidden', timeout: 60_000 });
}
