import { PRINTER_58, PRINTER_80, SPEAKER } from '@/dev/stand-ins/printer-link';
import { getTextLines } from '@/test/support/print-jobs';

import { expect, test } from '../support';
import { checkDrawnSlip, enableDevPanel, pairPrinter, setHardwareState, waitForPrintJob } from './steps';

test('a cashier pairs a printer, and prints a test page after a restart', async ({ openShop, openPhone }) => {
  const shop = await openShop({ premium: true });
  const phone = await openPhone(await shop.hire('cashier'), { route: '/more' });
  await phone.tap('Printer');
  await expect(phone.text('Needs a Bluetooth LE printer')).toBeVisible();
  await phone.checkScreen('printer-unpaired');
  await pairPrinter(phone, 80);
  await phone.checkScreen('printer-paired');

  await enableDevPanel(phone);
  await phone.tap('Print test page');

  expect(getTextLines(await waitForPrintJob(phone))).toContain('Printer'.padEnd(35) + PRINTER_80.name);
  await checkDrawnSlip(phone, 'slip-test-page');
});

test('Reconnect reports whether the printer is reachable', async ({ openShop, openPhone }) => {
  const shop = await openShop({ premium: true });
  const phone = await openPhone(shop.owner, { route: '/printer', width: 320, height: 568, dark: true });
  await pairPrinter(phone);
  await phone.open();

  await setHardwareState(phone, { printerOff: true });
  await phone.tap('Reconnect');
  await expect(phone.text('Printer not reachable')).toBeVisible();
  await phone.checkScreen('printer-unreachable-320');

  await setHardwareState(phone, { printerOff: false });
  await phone.tap('Reconnect');
  await expect(phone.text('The printer is ready')).toBeVisible();
});

test('forgetting the printer returns to the empty state', async ({ openShop, openPhone }) => {
  const phone = await openPhone((await openShop({ premium: true })).owner, { route: '/printer' });
  await pairPrinter(phone);

  await phone.tap('Forget this printer');
  await phone.tap('Forget');

  await expect(phone.text('No printer yet')).toBeVisible();
});

test('a denied permission leads to the system settings', async ({ openShop, openPhone }) => {
  const shop = await openShop({ premium: true });
  const phone = await openPhone(shop.owner, { route: '/printer', denied: ['bluetooth'] });

  await phone.tap('Find my printer');
  await phone.tap('Open settings');

  expect((await phone.outside()).shared).toMatchObject([{ kind: 'settings' }]);
});

test('a search succeeds once Bluetooth is switched on', async ({ openShop, openPhone }) => {
  const phone = await openPhone((await openShop({ premium: true })).owner, { route: '/printer' });
  await setHardwareState(phone, { bluetoothOff: true });
  await phone.tap('Find my printer');
  await expect(phone.text(/^Bluetooth is off/)).toBeVisible();

  await setHardwareState(phone, { bluetoothOff: false });
  await phone.tap('Search again');

  await expect(phone.button(PRINTER_58.name)).toBeVisible();
  await phone.checkScreen('pairing');
});

test('a search that finds nothing says what to check', async ({ openShop, openPhone }) => {
  const phone = await openPhone((await openShop({ premium: true })).owner, { route: '/printer' });
  await setHardwareState(phone, { printerOff: true });

  await phone.tap('Find my printer');

  await expect(phone.text('Looking for printers…')).toBeVisible();
  await expect(phone.top.getByRole('alert')).toContainText('Check that it is on', { timeout: 30_000 });
  await phone.checkScreen('pairing-nothing-found');
});

test('a device that is not a printer is refused', async ({ openShop, openPhone }) => {
  const phone = await openPhone((await openShop({ premium: true })).owner, { route: '/printer' });

  await phone.tap('Find my printer');
  await phone.tap(SPEAKER.name);

  await expect(phone.top.getByRole('alert')).toContainText('not a receipt printer');
  await phone.checkScreen('pairing-unsupported');
});
