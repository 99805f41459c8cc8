import type { PrinterConnection } from '@/src/services/printer-link';

import type { Segment } from './slip/esc-pos';
import { applyTimeout, sleep } from './timers';

/** 50 mm/s at 8 dots per millimetre: the speed of a slow portable printer. */
const PRINT_MS_PER_ROW = 2.5;
const UNACKNOWLEDGED_WRITE_INTERVAL_MS = 20;
const WRITE_TIMEOUT_MS = 15_000;
const DRAIN_MS = 500;

async function writeChunks(connection: PrinterConnection, bytes: Uint8Array): Promise<void> {
  for (let offset = 0; offset < bytes.length; offset += connection.pieceSize) {
    const chunk = bytes.subarray(offset, offset + connection.pieceSize);
    await applyTimeout(connection.write(chunk), WRITE_TIMEOUT_MS);
    if (!connection.acknowledged) await sleep(UNACKNOWLEDGED_WRITE_INTERVAL_MS);
  }
}

/**
 * Resolves no sooner than the printer can print `segment`. An acknowledgement confirms only that the radio
 * received a chunk, and a printer whose buffer is full drops bytes silently.
 */
export async function writeSegment(connection: PrinterConnection, segment: Segment): Promise<void> {
  await Promise.all([writeChunks(connection, segment.bytes), sleep(segment.rowCount * PRINT_MS_PER_ROW)]);
}

/** Disconnecting discards unacknowledged writes that the operating system still has queued. */
export async function closeConnection(connection: PrinterConnection): Promise<void> {
  if (!connection.acknowledged) await sleep(DRAIN_MS);
  await connection.disconnect();
}
