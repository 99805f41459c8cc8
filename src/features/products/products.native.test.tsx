import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { ReceiveScreen } from '@/src/features/inventory/receive/receive-screen';
import { OWNER, prepareApp, shopRoutes } from '@/test/native/render-app';

import { ProductFormScreen } from './product-form-screen';

const UPC_A = '036000291452';

async function renderWithProduct(Screen) {
  const { server, elsewhere, render } = await prepareApp();
  server.setPremium(OWNER, '2999-01-01T00:00:00.000Z');
  const product = { id: elsewhere.newId(), name: 'Cola', price: '2', cost: '1.25', barcode: `0${UPC_A}` };
  await elsewhere.save([{ type: 'product.save', data: product }]);
  await elsewhere.sync();
  render('/', shopRoutes({ index: Screen }));
  await act(() => jest.advanceTimersByTimeAsync(2_000));
}

async function scanBarcode(code: string) {
  const button = await screen.findByRole('button', { name: 'Scan' });
  await act(async () => fireEvent.press(button));
  const camera = await screen.findByTestId('scanner', { includeHiddenElements: true });
  await act(async () => fireEvent(camera, 'code', code));
}

test('a camera scan fills the barcode field of the product form', async () => {
  await renderWithProduct(ProductFormScreen);
  await scanBarcode('5012345678900');
  expect(screen.getByDisplayValue('5012345678900')).toBeOnTheScreen();
});

test("a camera scan in Receive Stock opens the product's line with its latest cost", async () => {
  await renderWithProduct(ReceiveScreen);
  await scanBarcode(UPC_A);
  expect(await screen.findByDisplayValue('1.25')).toBeOnTheScreen();
});
