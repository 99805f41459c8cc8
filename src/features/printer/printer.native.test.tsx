import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';

import { PRINTER_58 } from '@/dev/stand-ins/printer-link';
import { DocumentScreen } from '@/src/features/documents/document-screen';
import { OWNER, prepareApp, shopRoutes } from '@/test/native/render-app';
import { countCuts, getRasterBlocks } from '@/test/support/print-jobs';
import { cash, line, saleData } from '@/test/support/test-shop';

import { writeSettings } from './printer-settings';
import { DOTS_PER_POINT } from './raster/dots';

const LINE_HEIGHT_DOTS = 32;
const INCLUDE_HIDDEN = { includeHiddenElements: true };

const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));

/** The last match is the one in the topmost sheet or toast. */
async function pressButton(name: string | RegExp) {
  const buttons = await screen.findAllByRole('button', { name });
  await act(async () => fireEvent.press(buttons.at(-1)));
}

/** Jest has no layout engine, so this emits the layout events that a phone would, then lets the job finish. */
async function layOutRasterLines() {
  const height = LINE_HEIGHT_DOTS / DOTS_PER_POINT;
  const views = await screen.findAllByTestId('raster-line', INCLUDE_HIDDEN);
  views.forEach((view, index) =>
    fireEvent(view, 'layout', { nativeEvent: { layout: { y: index * height, height } } }),
  );
  await advanceTime(5_000);
}

/** Opens a naira receipt in a Premium shop. */
async function openReceipt({ isPaired = true } = {}) {
  const app = await prepareApp();
  const captureView = jest.spyOn(app.services.sharing, 'captureView');
  const sale = saleData([line('2', '750', { name: 'سكر' })], {
    type: 'receipt',
    date: app.elsewhere.today(),
    tenders: cash('1500'),
  });
  await app.elsewhere.save([{ type: 'sale.create', data: sale }]);
  await app.elsewhere.sync();
  app.server.setPremium(OWNER, '2100-01-01T00:00:00.000Z');
  if (isPaired) await writeSettings(app.services.storage, { device: PRINTER_58, paperWidth: 58 });
  app.render(`/documents/${sale.id}`, shopRoutes({ index: () => null, 'documents/[id]': DocumentScreen }));
  await advanceTime(2_000);
  return { ...app, captureView };
}

test('the first Print offers pairing, then prints without another tap', async () => {
  const { outside } = await openReceipt({ isPaired: false });

  await pressButton('Print');
  await pressButton(/PT-210/);
  await layOutRasterLines();

  expect(outside.printed.map(countCuts)).toEqual([1]);
});

test('one capture is sliced into a band for each non-ASCII line', async () => {
  const { outside, captureView } = await openReceipt();

  await pressButton('Print');
  await layOutRasterLines();

  expect(captureView).toHaveBeenCalledTimes(1);
  expect(getRasterBlocks(outside.printed[0])).toMatchObject(
    Array(4).fill({ width: 384, height: LINE_HEIGHT_DOTS }),
  );
});

test("raster lines ignore the phone's text size", async () => {
  await openReceipt();

  await pressButton('Print');
  const [nameLine] = await screen.findAllByTestId('raster-line', INCLUDE_HIDDEN);

  expect(within(nameLine).getByText('سكر', INCLUDE_HIDDEN)).toHaveProp('allowFontScaling', false);
});

test('a job finishes after its screen has closed', async () => {
  const { outside } = await openReceipt();

  await pressButton('Print');
  await act(async () => router.replace('/'));
  await layOutRasterLines();

  expect(outside.printed.map(countCuts)).toEqual([1]);
});

test('a failed capture shows "Printer not reachable"', async () => {
  const { captureView } = await openReceipt();
  captureView.mockRejectedValue(new Error('Out of memory'));

  await pressButton('Print');
  await layOutRasterLines();

  expect(screen.getByText('Printer not reachable')).toBeOnTheScreen();
});

test('a failure after the screen has closed offers the PDF in a toast', async () => {
  const { outside } = await openReceipt();
  await pressButton('Print');
  await act(async () => router.replace('/'));

  outside.printerOff = true;
  await layOutRasterLines();
  expect(screen.getByText('Printer not reachable')).toBeOnTheScreen();
  await pressButton('Share');

  expect(outside.shared).toMatchObject([{ fileName: 'Receipt RCT-0001 Corner Shop.pdf' }]);
});
