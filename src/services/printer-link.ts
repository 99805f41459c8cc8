import type { Permission } from './permission';

export interface NearbyDevice {
  /** Meaningful on this phone only. Pairing is remembering it. */
  id: string;
  name: string;
}

export interface PrinterConnection {
  /** The most bytes that one `write` takes. */
  pieceSize: number;
  /** If false, `write` resolves before the printer has the piece, so the caller must pause between pieces. */
  acknowledged: boolean;
  /** One at a time. */
  write(piece: Uint8Array): Promise<void>;
  /** Never fails. */
  disconnect(): Promise<void>;
}

/** The Bluetooth LE link alone. Failures are a `Refusal` with `printer_unreachable` or `bluetooth_off`. */
export interface PrinterLink {
  permission: Pick<Permission, 'request'>;
  /**
   * Reports each named device once, and resolves when `signal` aborts. Printers seldom advertise what they
   * are, so other devices show too.
   */
  scan(onFound: (device: NearbyDevice) => void, signal: AbortSignal): Promise<void>;
  /** Refuses with `printer_unsupported` if the device is no ESC/POS printer that the app knows. */
  connect(id: string): Promise<PrinterConnection>;
}
