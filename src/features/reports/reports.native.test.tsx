import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { OWNER, prepareApp, shopRoutes } from '@/test/native/render-app';
import { cash, line, saleData } from '@/test/support/test-shop';

import { ReportsScreen } from './reports-screen';

async function renderReports(premiumUntil: string) {
  const app = await prepareApp();
  app.server.setPremium(OWNER, premiumUntil);
  const data = saleData([line('1', '75')], { date: app.elsewhere.today(), tenders: cash('75') });
  await app.elsewhere.save([{ type: 'sale.create', data }]);
  await app.elsewhere.sync();
  app.render('/', shopRoutes({ index: ReportsScreen }));
  await act(() => jest.advanceTimersByTimeAsync(2_000));
}

test('the chart renders once it is measured, with a description for screen readers', async () => {
  await renderReports('2099-01-01T00:00:00.000Z');
  fireEvent(await screen.findByTestId('sales-bars'), 'layout', { nativeEvent: { layout: { width: 350 } } });
  expect(await screen.findByRole('image', { name: /The highest is .*, with ₦75/ })).toBeOnTheScreen();
});

test('a lapsed plan shows the renewal prompt and no figures', async () => {
  await renderReports('2020-01-01T00:00:00.000Z');
  expect(await screen.findByRole('button', { name: 'Renew Premium' })).toBeOnTheScreen();
  expect(screen.queryByTestId('net-sales')).toBeNull();
});
