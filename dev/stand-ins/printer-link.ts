import { refuse } from '@/core/errors';
import type { NearbyDevice, PrinterConnection, PrinterLink } from '@/src/services/printer-link';

import type { Outside } from './outside';

const PRINTER: NearbyDevice = { id: 'dev-printer', name: 'PT-210 receipt printer' };
const PIECE_SIZE = 100;

/** One printer, as strict as a real link about the size and the order of its pieces. */
export function createPrinterLinkStandIn(outside: Outside): PrinterLink {
  const inReach = (): boolean => !outside.state.printerOff && !outside.isDenied('bluetooth');

  function open(): PrinterConnection {
    const received: number[] = [];
    let link: 'idle' | 'writing' | 'closed' = 'idle';
    return {
      pieceSize: PIECE_SIZE,
      acknowledged: true,
      async write(piece) {
        if (link === 'closed' || !inReach()) refuse('printer_unreachable');
        if (link === 'writing') throw new Error('A piece was sent before the last one was acknowledged');
        if (piece.length > PIECE_SIZE) throw new Error(`A piece holds at most ${PIECE_SIZE} bytes`);
        link = 'writing';
        await Promise.resolve();
        if (link === 'writing') link = 'idle';
        if (!outside.state.printed.includes(received)) outside.state.printed.push(received);
        received.push(...piece);
        outside.changed();
      },
      async disconnect() {
        link = 'closed';
      },
    };
  }

  return {
    permission: { request: async () => !outside.isDenied('bluetooth') },
    async scan(onFound, signal) {
      if (outside.isDenied('bluetooth')) refuse('printer_unreachable');
      if (signal.aborted) return;
      const stopped = new Promise((resolve) => signal.addEventListener('abort', resolve));
      if (inReach()) onFound(PRINTER);
      await stopped;
    },
    connect: async (id) => (id === PRINTER.id && inReach() ? open() : refuse('printer_unreachable')),
  };
}
