import { expect, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Modal, Platform } from 'react-native';

import { prepareApp } from './render-app';
import { tap } from './render-parts';

async function renderHome() {
  const { elsewhere, render } = await prepareApp();
  await elsewhere.save([
    { type: 'product.save', data: { id: elsewhere.newId(), name: 'Rice', price: '100' } },
  ]);
  await elsewhere.sync();
  return render('/');
}

/** Android delivers the button to the top modal if there is one, and otherwise to `BackHandler`. */
async function pressHardwareBack(): Promise<void> {
  const topModal = screen.UNSAFE_queryAllByType(Modal).at(-1);
  await act(async () => {
    if (topModal) fireEvent(topModal, 'requestClose');
    else DeviceEventEmitter.emit('hardwareBackPress');
  });
}

test('a double tap on New sale opens one screen', async () => {
  const app = await renderHome();
  const newSale = await screen.findByRole('button', { name: 'New sale' });
  await act(async () => fireEvent.press(newSale));
  await act(async () => fireEvent.press(newSale));

  await tap('Back');
  expect(app.getPathname()).toBe('/');
});

if (Platform.OS === 'android') {
  test('the back button closes the checkout before it leaves the sale', async () => {
    const app = await renderHome();
    await tap('New sale');
    await tap(/^Add Rice/);
    await tap('Checkout: 1 item');
    expect(await screen.findByLabelText('Amount paid')).toBeOnTheScreen();

    await pressHardwareBack();
    expect(screen.queryByLabelText('Amount paid')).toBeNull();
    expect(app.getPathname()).toBe('/sell');

    await pressHardwareBack();
    expect(app.getPathname()).toBe('/');
  });

  test('a sale left with the back button keeps its items', async () => {
    await renderHome();
    await tap('New sale');
    await tap(/^Add Rice/);
    await pressHardwareBack();

    await tap('New sale');
    expect(await screen.findByRole('button', { name: 'Checkout: 1 item' })).toBeOnTheScreen();
  });
}
