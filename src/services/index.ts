import { createContext, useContext } from 'react';

import type { Billing } from './billing';
import type { Connection } from './connection';
import type { Contacts } from './contacts';
import type { DatePicker } from './date-picker';
import type { DeviceLock } from './device-lock';
import type { Identity } from './identity';
import type { Notifications } from './notifications';
import type { Phone } from './phone';
import type { FilePicker, PicturePicker } from './pickers';
import type { PrinterLink } from './printer-link';
import type { Scanner } from './scanner';
import type { Sharing } from './sharing';
import type { FileStorage, KeyValueStorage, SecretStorage } from './storage';

/** Everything outside the app. An entry point builds these and hands them in. */
export interface Services {
  serverUrl: string;
  storage: KeyValueStorage;
  secrets: SecretStorage;
  files: FileStorage;
  /** A random UUID. */
  newId: () => string;
  connection: Connection;
  phone: Phone;
  datePicker: DatePicker;
  picturePicker: PicturePicker;
  filePicker: FilePicker;
  sharing: Sharing;
  scanner: Scanner;
  contacts: Contacts;
  notifications: Notifications;
  printerLink: PrinterLink;
  deviceLock: DeviceLock;
  identity: Identity;
  /** Absent where Premium cannot be bought in the app. */
  billing?: Billing;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('The app was started without its services');
  return services;
}
