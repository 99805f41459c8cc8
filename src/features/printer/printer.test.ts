import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { memoryStorage } from '@/dev/stand-ins/memory-storage';
import { initialOutsideState } from '@/dev/stand-ins/outside';
import { PRINTER_58, SPEAKER, createPrinterLinkStandIn } from '@/dev/stand-ins/printer-link';
import { paperOn } from '@/src/features/paper/stationery';
import { paperShop } from '@/test/support/paper-shop';
import { countCuts, getTextLines } from '@/test/support/print-jobs';
import { refusalOf } from '@/test/support/test-shop';

import { createPrinter } from './printer';

const { stationery } = await paperShop();
const FIRST_PAPER = paperOn(stationery, { title: 'First' });
const SECOND_PAPER = paperOn(stationery, { title: 'Second' });

async function startPrinter(storage = memoryStorage()) {
  const outside = initialOutsideState();
  const isDenied = vi.fn(() => false);
  const printerLink = createPrinterLinkStandIn({ state: outside, isDenied, changed: () => undefined });
  const printer = createPrinter(
    { storage, printerLink },
    { rasterizeLines: vi.fn(), rasterizeLogo: vi.fn() },
  );
  await printer.loadSettings();
  return { printer, outside, isDenied, storage };
}

async function startPairedPrinter() {
  const context = await startPrinter();
  await context.printer.pairDevice(PRINTER_58);
  return context;
}

async function runToCompletion<T>(promise: Promise<T>): Promise<T> {
  await vi.runAllTimersAsync();
  return promise;
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test('the printer and the paper width survive a restart', async () => {
  const { printer, storage } = await startPairedPrinter();
  await printer.setPaperWidth(80);

  const restarted = await startPrinter(storage);

  expect(restarted.printer.store.getState().settings).toEqual({ device: PRINTER_58, paperWidth: 80 });
});

test('a forgotten printer stays forgotten after a restart', async () => {
  const { printer, storage } = await startPairedPrinter();
  await printer.forgetDevice();

  const restarted = await startPrinter(storage);

  expect(restarted.printer.store.getState().settings.device).toBeNull();
});

test.each(['{', '{"device":null,"paperWidth":7}'])(
  'invalid settings %s fall back to the defaults',
  async (json) => {
    const { printer } = await startPrinter(memoryStorage(new Map([['printer', json]])));

    expect(printer.store.getState().settings).toEqual({ device: null, paperWidth: 58 });
  },
);

test('an unsupported device does not replace the paired printer', async () => {
  const { printer } = await startPairedPrinter();

  expect(await refusalOf(printer.pairDevice(SPEAKER))).toBe('printer_unsupported');
  expect(printer.store.getState().settings.device).toEqual(PRINTER_58);
});

test('a scan ends by itself', async () => {
  const { printer } = await startPrinter();
  const onEnded = vi.fn();

  void printer.scanDevices(vi.fn(), new AbortController().signal).then(onEnded);
  await vi.advanceTimersByTimeAsync(10_000);

  expect(onEnded).toHaveBeenCalled();
});

test('concurrent jobs print one at a time, in order', async () => {
  const { printer, outside } = await startPairedPrinter();

  await runToCompletion(Promise.all([printer.printPaper(FIRST_PAPER), printer.printPaper(SECOND_PAPER)]));

  expect(outside.printed.map((job) => getTextLines(job).at(-1))).toEqual(['First', 'Second']);
});

test('a paper that is already queued prints once', async () => {
  const { printer, outside } = await startPairedPrinter();

  await runToCompletion(Promise.all([printer.printPaper(FIRST_PAPER), printer.printPaper(FIRST_PAPER)]));

  expect(outside.printed).toHaveLength(1);
});

test('a paper can be printed again after its job has finished', async () => {
  const { printer, outside } = await startPairedPrinter();

  await runToCompletion(printer.printPaper(FIRST_PAPER));
  await runToCompletion(printer.printPaper(FIRST_PAPER));

  expect(outside.printed).toHaveLength(2);
});

test('a job fails if the permission was revoked after pairing', async () => {
  const { printer, isDenied } = await startPairedPrinter();
  isDenied.mockReturnValue(true);

  expect(await refusalOf(printer.printPaper(FIRST_PAPER))).toBe('bluetooth_denied');
});

test('the next job reconnects after the printer loses power during a job', async () => {
  const { printer, outside } = await startPairedPrinter();
  const failure = refusalOf(printer.printPaper(FIRST_PAPER));
  await vi.advanceTimersByTimeAsync(10);
  outside.printerOff = true;
  expect(await runToCompletion(failure)).toBe('printer_unreachable');

  outside.printerOff = false;

  expect(await runToCompletion(printer.printPaper(FIRST_PAPER))).toBe('sent');
});

test('cancelling stops the current job and skips the queued one', async () => {
  const { printer, outside } = await startPairedPrinter();
  const results = Promise.all([printer.printPaper(FIRST_PAPER), printer.printPaper(SECOND_PAPER)]);
  await vi.advanceTimersByTimeAsync(10);

  printer.cancelJobs();

  expect(await runToCompletion(results)).toEqual(['cancelled', 'cancelled']);
  expect(outside.printed.map(countCuts)).toEqual([0]);
});
