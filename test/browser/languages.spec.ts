import { translatorFor } from '@/src/i18n/translator';

import { expect, test, type TestPhone } from './support';
import { LETTERHEAD, paperOn, routeOf } from './support/papers';

const arabic = translatorFor('ar');
const french = translatorFor('fr');
const swahili = translatorFor('sw');

/** Requires the sign-in screen in English. */
async function selectLanguage(phone: TestPhone, languageName: string): Promise<void> {
  await phone.tap('Language: English');
  await phone.tap(phone.text(languageName));
}

test("the phone's language is the default", async ({ openPhone }) => {
  const phone = await openPhone(null, { language: 'sw-KE' });

  await expect(phone.button(swahili('accounts.signIn'))).toBeVisible();
  await expect(phone.button('Sign in')).toBeHidden();
});

test('a phone in an unsupported language gets English', async ({ openPhone }) => {
  const phone = await openPhone(null, { language: 'de-DE' });

  await expect(phone.button('Sign in')).toBeVisible();
});

test('a language selected before sign-in persists across a restart', async ({ openPhone }) => {
  const phone = await openPhone(null);

  await selectLanguage(phone, 'العربية');
  await expect(phone.button(arabic('accounts.signIn'))).toBeVisible();
  await phone.open();

  await expect(phone.button(arabic('accounts.signIn'))).toBeVisible();
  await expect(phone.page.getByRole('main')).toHaveCSS('direction', 'rtl');
});

test("a server refusal is shown in the phone's language", async ({ openPhone, server }) => {
  const { email } = await server.signUp();
  const phone = await openPhone(null, { language: 'fr-SN' });

  await phone.field(french('common.email')).fill(email);
  await phone.field(french('accounts.password')).fill('not the password');
  await phone.tap(french('accounts.signIn'));

  await expect(phone.text(french('errors.wrong_password'))).toContainText('mot de passe');
});

test("a document and its message use the business's language", async ({ openShop, openPhone }) => {
  const shop = await openShop({ ...LETTERHEAD, language: 'fr' });
  const { id: customerId } = await shop.addCustomer('Awa Ba', { phone: '0803 555 0141' });
  const invoice = await shop.addSale({ customerId, lines: [{ name: 'Sucre', unitPrice: '750' }], paid: '0' });
  const phone = await openPhone(shop.owner, { language: 'sw-KE', route: routeOf(invoice) });
  await expect(paperOn(phone)).toContainText(/facture/i);

  await phone.tap(swahili('common.share'));
  await phone.tap('WhatsApp');

  await expect
    .poll(async () => (await phone.outside()).shared)
    .toMatchObject([{ text: expect.stringContaining(`Facture ${invoice.number}`) }]);
});

test('the keypad runs 1, 2, 3 from the left in Arabic', async ({ openShop, openPhone }) => {
  const shop = await openShop();
  const phone = await openPhone(shop.owner, { language: 'ar', route: '/quick' });

  const firstKey = await phone.button('1').boundingBox();
  const thirdKey = await phone.button('3').boundingBox();

  expect(firstKey!.x).toBeLessThan(thirdKey!.x);
});

test('a phone number field runs left to right in Arabic', async ({ openShop, openPhone }) => {
  const shop = await openShop();
  const phone = await openPhone(shop.owner, { language: 'ar', route: '/customers/edit' });

  await expect(phone.field(arabic('common.phone'))).toHaveCSS('direction', 'ltr');
});
