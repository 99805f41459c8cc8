import { refuse } from '@/core/errors';
import type { PrinterConnection, PrinterLink } from '@/src/services/printer-link';

import type { Outside, PrintJob } from './outside';

export const PRINTER_58 = { id: 'dev-printer-58', name: 'PT-210 (58 mm)' };
export const PRINTER_80 = { id: 'dev-printer-80', name: 'RP-80 (80 mm)' };
/** A scan is unfiltered, so it also reports devices that are not printers. */
export const SPEAKER = { id: 'dev-speaker', name: 'Pocket speaker' };

const WIDTH_DOTS_BY_ID = { [PRINTER_58.id]: 384, [PRINTER_80.id]: 576 };
const MAX_CHUNK_BYTES = 100;

/** Enforces a real link's limits: one connection, one write at a time and a maximum chunk size. */
export function createPrinterLinkStandIn(outside: Outside): PrinterLink {
  const { state } = outside;
  let activeJob: PrintJob | null = null;

  function requireRadio(): void {
    if (outside.isDenied('bluetooth')) refuse('printer_unreachable');
    if (state.bluetoothOff) refuse('bluetooth_off');
  }

  function openConnection(widthDots: number): PrinterConnection {
    const job: PrintJob = { widthDots, bytes: [] };
    let isWriting = false;
    activeJob = job;
    return {
      pieceSize: MAX_CHUNK_BYTES,
      acknowledged: true,
      async write(chunk) {
        if (activeJob !== job || state.printerOff || state.bluetoothOff) refuse('printer_unreachable');
        if (isWriting) throw new Error('write was called before the previous write was acknowledged');
        if (chunk.length > MAX_CHUNK_BYTES) {
          throw new Error(`chunk.length=${chunk.length} exceeds pieceSize=${MAX_CHUNK_BYTES}`);
        }
        isWriting = true;
        await Promise.resolve();
        isWriting = false;
        if (!state.printed.includes(job)) state.printed.push(job);
        job.bytes.push(...chunk);
        outside.changed();
      },
      async disconnect() {
        if (activeJob === job) activeJob = null;
      },
    };
  }

  return {
    permission: { request: async () => !outside.isDenied('bluetooth') },
    async scan(onFound, signal) {
      requireRadio();
      if (signal.aborted) return;
      const aborted = new Promise((resolve) => signal.addEventListener('abort', resolve));
      if (!state.printerOff) for (const device of [PRINTER_58, PRINTER_80, SPEAKER]) onFound(device);
      await aborted;
    },
    async connect(id) {
      requireRadio();
      if (id === SPEAKER.id) refuse('printer_unsupported');
      const widthDots = WIDTH_DOTS_BY_ID[id];
      if (!widthDots || state.printerOff || activeJob) refuse('printer_unreachable');
      return openConnection(widthDots);
    },
  };
}
