import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { prepareApp, shopRoutes } from '@/test/native/render-app';

import { DaySummaryScreen } from './day-summary-screen';

async function pressButton(name: string) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

async function typeCount(text: string) {
  const app = await prepareApp();
  app.render('/', shopRoutes({ index: DaySummaryScreen }));
  await act(() => jest.advanceTimersByTimeAsync(2_000));
  await pressButton('Enter float or count');
  await act(async () => fireEvent.changeText(screen.getByLabelText('Counted'), text));
  return app;
}

test('a count typed with a decimal comma is reconciled', async () => {
  await typeCount('12,5');
  await pressButton('Save');
  expect(await screen.findByText('The drawer is ₦12.50 over.')).toBeOnTheScreen();
});

test('a count that cannot be stored stays in the sheet, with the reason', async () => {
  const { services } = await typeCount('145');
  jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('database or disk is full'));
  await pressButton('Save');
  expect(await screen.findByText(/^Not saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Counted')).toHaveDisplayValue('145');
});
