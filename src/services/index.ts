import { createContext, useContext } from 'react';

import type { DatePicker } from './date-picker';
import type { FileStorage, KeyValueStorage, SecretStorage } from './storage';

/** Everything outside the app. An entry point builds these and hands them in. */
export interface Services {
  serverUrl: string;
  storage: KeyValueStorage;
  secrets: SecretStorage;
  files: FileStorage;
  /** A random UUID. */
  newId: () => string;
  datePicker: DatePicker;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('The app was started without its services');
  return services;
}
