import type { PhoneContact } from '@/src/services/contacts';
import type { PlannedNotification } from '@/src/services/notifications';

import { SAMPLE_CONTACTS } from './sample-contacts';

/** Denying `lock` is getting the PIN wrong. */
export const DENIABLE = ['camera', 'contacts', 'notifications', 'bluetooth', 'photos', 'lock'] as const;
export type Deniable = (typeof DENIABLE)[number];

export interface SharedItem {
  kind: 'pdf' | 'png' | 'csv' | 'text' | 'whatsapp' | 'sms' | 'link' | 'clipboard' | 'settings';
  /** The message, the link, the CSV, or the HTML of a PDF. */
  text: string;
  fileName?: string;
  /** The number of a WhatsApp message or an SMS. */
  to?: string | null;
}

/** The bytes that a printer received over one connection. */
export interface PrintJob {
  /** The physical width of that printer's print head. */
  widthDots: number;
  bytes: number[];
}

/** What left the app, and the world that it finds. Tests read the first and change the second. */
export interface OutsideState {
  /** Oldest first. */
  shared: SharedItem[];
  scheduled: PlannedNotification[];
  printed: PrintJob[];
  /** No device is in range. */
  printerOff: boolean;
  bluetoothOff: boolean;
  contacts: PhoneContact[];
  /** As on an iPhone that shares only its first so many contacts. Null shares all. */
  contactsShared: number | null;
  hasScreenLock: boolean;
}

export interface Outside {
  state: OutsideState;
  isDenied(name: Deniable): boolean;
  /** A stand-in calls it after changing `state`. */
  changed(): void;
}

export function initialOutsideState(): OutsideState {
  return {
    shared: [],
    scheduled: [],
    printed: [],
    printerOff: false,
    bluetoothOff: false,
    contacts: [...SAMPLE_CONTACTS],
    contactsShared: null,
    hasScreenLock: true,
  };
}

export async function record(outside: Outside, item: SharedItem): Promise<void> {
  outside.state.shared.push(item);
  outside.changed();
}
