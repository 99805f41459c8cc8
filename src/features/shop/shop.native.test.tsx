import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { prepareApp, shopRoutes } from '@/test/native/render-app';

import { ShopScreen } from './shop-screen';

async function renderShop(app) {
  app.render('/', shopRoutes({ index: ShopScreen }));
  await act(() => jest.advanceTimersByTimeAsync(2_000));
}

test('without Billing the Shop shows the status and sells nothing', async () => {
  await renderShop(await prepareApp({ billing: undefined }));
  expect(await screen.findByText(/^Plans are not on sale in this build/)).toBeOnTheScreen();
  expect(screen.getByTestId('current-plan')).toHaveTextContent('Free');
  expect(screen.queryByRole('button', { name: /Buy|Restore|Manage/ })).toBeNull();
});

test('plans that failed to load are requested again on retry', async () => {
  const app = await prepareApp();
  jest.spyOn(app.services.billing, 'getPlans').mockRejectedValueOnce(new Error('Store unavailable'));
  await renderShop(app);
  fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));
  expect(await screen.findByRole('button', { name: 'Buy for $4.99 a month' })).toBeOnTheScreen();
});
