import { join } from 'node:path';

import type { PrintJob } from '@/dev/stand-ins/outside';
import { PRINTER_58, PRINTER_80 } from '@/dev/stand-ins/printer-link';
import { countCuts } from '@/test/support/print-jobs';

import { expect, type TestPhone } from '../support';
import { choose } from '../support/papers';

/** Requires an open pairing sheet. */
export async function selectPrinter(phone: TestPhone, paperWidth: 58 | 80 = 58): Promise<void> {
  await choose(phone, `${paperWidth} mm`);
  await phone.tap(paperWidth === 58 ? PRINTER_58.name : PRINTER_80.name);
  await expect(phone.text('Pair a printer')).toBeHidden();
}

/** Requires the Printer screen. */
export async function pairPrinter(phone: TestPhone, paperWidth: 58 | 80 = 58): Promise<void> {
  await phone.tap('Find my printer');
  await selectPrinter(phone, paperWidth);
}

export async function setHardwareState(
  phone: TestPhone,
  state: { printerOff?: boolean; bluetoothOff?: boolean },
): Promise<void> {
  await phone.page.evaluate((changes) => void Object.assign(window.tillslateDev, changes), state);
}

/** Waits until exactly one job exists and its paper has been cut. */
export async function waitForPrintJob(phone: TestPhone): Promise<PrintJob> {
  await expect
    .poll(async () => (await phone.outside()).printed.map(countCuts), { timeout: 60_000 })
    .toEqual([1]);
  return (await phone.outside()).printed[0]!;
}

/** Restarts the app with the developer panel, which draws the printed paper. */
export async function enableDevPanel(phone: TestPhone): Promise<void> {
  await phone.page.evaluate(() => localStorage.setItem('dev.panel', '1'));
  await phone.open();
}

/** Asserts that the developer panel draws the slip, and saves it if `SCREENSHOTS` is set. */
export async function checkDrawnSlip(phone: TestPhone, name: string): Promise<void> {
  await phone.page.setViewportSize({ width: 700, height: 5_000 });
  await phone.page.locator('#dev-panel summary').click();
  const slip = phone.page.getByRole('img', { name: 'Printed slip' });
  await expect(slip.locator('canvas').first()).toBeVisible();
  if (process.env.SCREENSHOTS) {
    await slip.screenshot({ path: join(process.env.SCREENSHOTS, `${name}.png`), scale: 'css' });
  }
}
