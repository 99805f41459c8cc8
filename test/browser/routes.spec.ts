import { readdirSync } from 'node:fs';

import { instantAt, shiftDay } from '@/core/dates';
import { directionOf, type Language } from '@/core/format/languages';
import { translatorFor } from '@/src/i18n/translator';

import { expect, test, type TestPhone, type TestShop } from './support';
import { LETTERHEAD } from './support/papers';

const LANGUAGES: Language[] = ['en', 'ar'];
const SMALL_PHONE = { width: 320, height: 640 };

const SIGNED_OUT_ROUTES = ['/sign-in', '/register', '/reset'];
const NO_SHOP_ROUTES = ['/setup', '/join'];
const SHOP_ROUTES = {
  sales: ['/', '/sell', '/quick', '/sales', '/documents/[id]', '/documents/[id]/return', '/day', '/reports'],
  customer: [
    '/customers',
    '/customers/[id]',
    '/customers/[id]/statement',
    '/customers/contacts',
    '/customers/edit',
    '/collect',
    '/notebook',
    '/pay',
    '/payments/[id]',
  ],
  product: [
    '/products',
    '/products/edit',
    '/categories',
    '/inventory',
    '/inventory/[id]',
    '/inventory/receive',
    '/suppliers',
  ],
  settings: [
    '/more',
    '/account',
    '/activity',
    '/backup',
    '/designs',
    '/export',
    '/import',
    '/language',
    '/printer',
    '/settings',
    '/shop',
    '/staff',
    '/staff/edit',
  ],
};

/** The route of each screen file in app/. Layouts and expo-router's `+` files have no route of their own. */
function listAppRoutes(): string[] {
  return readdirSync('app', { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !/_layout|\+/.test(file))
    .map((file) => file.replace('.tsx', '').split(/[\\/]/))
    .map((segments) => segments.filter((segment) => segment !== 'index' && !segment.startsWith('(')))
    .map((segments) => `/${segments.join('/')}`);
}

/** Returns the value of `[id]` for each first route segment. */
async function seedShop(shop: TestShop): Promise<Record<string, string>> {
  const categoryId = await shop.add('category.save', { name: 'Grains' });
  const rice = await shop.addProduct('Rice, 5 kg', '8500', { stock: '12', cost: '7000', categoryId });
  const ada = await shop.addCustomer('Ada Obi', { phone: '0803 555 0141' });
  const invoice = await shop.addSale({
    customerId: ada.id,
    lines: [{ product: rice }, { name: 'سكر', qty: '2', unitPrice: '750' }],
    paid: '2000',
    dueDate: shiftDay(shop.books.today(), 7),
  });
  const payment = await shop.addPayment(ada.id, '500');
  await shop.add('reminder.save', { customerId: ada.id, remindAt: instantAt(Date.now()) });
  await shop.add('supplier.save', { name: 'Dangote Depot' });
  await shop.hire('cashier');
  return { customers: ada.id, documents: invoice.id, payments: payment.id, inventory: rice.id };
}

async function checkRoute(phone: TestPhone, path: string, language: Language): Promise<void> {
  await test.step(path, async () => {
    await phone.open(path);
    await expect(phone.text(translatorFor(language)('common.loading'))).toHaveCount(0);
    await expect(phone.page).toHaveURL(path);
    await expect(phone.page.getByRole('main')).toHaveCSS('direction', directionOf(language));
    await phone.checkScreen(`route-${language}${path.replaceAll('/', '-')}`);
  });
}

test('the routes below are all the routes in app/', () => {
  const testedRoutes = [...SIGNED_OUT_ROUTES, ...NO_SHOP_ROUTES, ...Object.values(SHOP_ROUTES).flat()];

  expect(testedRoutes.sort()).toEqual(listAppRoutes().sort());
});

for (const language of LANGUAGES) {
  test.describe(`in ${language}`, () => {
    const phoneOptions = { ...SMALL_PHONE, language };

    test('the signed-out routes have no faults', async ({ openPhone }) => {
      const phone = await openPhone(null, { ...phoneOptions, route: null });

      for (const route of SIGNED_OUT_ROUTES) await checkRoute(phone, route, language);
    });

    test('the routes of an account with no shop have no faults', async ({ openPhone, server }) => {
      const phone = await openPhone(await server.signUp(), { ...phoneOptions, route: null });

      for (const route of NO_SHOP_ROUTES) await checkRoute(phone, route, language);
    });

    test('the not-found screen has no faults', async ({ openPhone }) => {
      const phone = await openPhone(null, { ...phoneOptions, route: null });

      await checkRoute(phone, '/more/unknown', language);
    });

    for (const [group, routes] of Object.entries(SHOP_ROUTES)) {
      test(`the ${group} routes have no faults`, async ({ openShop, openPhone }) => {
        const shop = await openShop({ ...LETTERHEAD, language, premium: true });
        const ids = await seedShop(shop);
        const phone = await openPhone(shop.owner, phoneOptions);

        for (const route of routes) {
          await checkRoute(phone, route.replace('[id]', ids[route.split('/')[1]]), language);
        }
      });
    }
  });
}
