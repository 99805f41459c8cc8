import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { problem } from '@/core/errors';
import { startPhone } from '@/dev/headless-phone';
import { prepareApp, shopRoutes } from '@/test/native/render-app';
import { cash, line, saleData } from '@/test/support/test-shop';

import { DocumentScreen } from './document-screen';
import { SalesScreen } from './list/sales-screen';

async function press(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

/** The sales list of a phone that made this sale before it was started. */
async function listAfterSelling(data, refusal = null) {
  const app = await prepareApp();
  const { books } = await startPhone(app.services);
  await books.save([{ type: 'sale.create', data }]);
  await books.close();
  app.server.refusing = () => refusal;
  app.render('/', shopRoutes({ index: SalesScreen, 'documents/[id]': DocumentScreen }));
  await act(() => jest.advanceTimersByTimeAsync(2_000));
  return app;
}

test('a 2,000-line receipt draws only its first lines, and shares all of them', async () => {
  const lines = Array(2_000).fill(line('1', '5', { name: 'Bolt' }));
  const { outside } = await listAfterSelling(saleData(lines, { type: 'receipt', tenders: cash('10000') }));
  await press(/RCT-0001/);
  expect(await screen.findAllByText('Bolt')).toHaveLength(10);

  await press('Share');
  await press('PDF');
  expect(outside.shared[0].fileName).toBe('Receipt RCT-0001 Corner Shop.pdf');
  expect(outside.shared[0].text.match(/Bolt/g)).toHaveLength(2_000);
});

test('a refused sale gives its reason, and cannot be shared, paid, returned or voided', async () => {
  await listAfterSelling(
    saleData([line('1', '5')], { tenders: cash('5') }),
    problem('discount_limit', { limit: 10 }),
  );
  await press(/Your discount limit is 10%/);

  expect(await screen.findByText('REFUSED')).toBeOnTheScreen();
  expect(screen.getByText('Your discount limit is 10%.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Share|Print|Record payment|Return|Void)$/ })).toBeNull();
});
