import { z } from 'zod';

import { Refusal, problem } from '@/core/errors';
import type { KeyValueStorage } from '@/src/services/storage';

import { PAPER_WIDTHS } from './slip/paper-width';

/** Not scoped to an account: a device id is valid on this phone only, for everyone who signs in on it. */
const STORAGE_KEY = 'printer';

const settingsSchema = z.object({
  device: z.object({ id: z.string(), name: z.string() }).nullable(),
  paperWidth: z.literal(PAPER_WIDTHS),
});

export type PrinterSettings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: PrinterSettings = { device: null, paperWidth: 58 };

/** Falls back to the defaults if the stored value is missing or unreadable: the user can pair again. */
export async function readSettings(storage: KeyValueStorage): Promise<PrinterSettings> {
  try {
    const json = await storage.getItem(STORAGE_KEY);
    return json === null ? DEFAULT_SETTINGS : settingsSchema.parse(JSON.parse(json));
  } catch {
    return DEFAULT_SETTINGS;
  }
}

export async function writeSettings(storage: KeyValueStorage, settings: PrinterSettings): Promise<void> {
  try {
    await storage.setItem(STORAGE_KEY, JSON.stringify(settings));
  } catch (cause) {
    throw new Refusal(problem('not_saved'), { cause });
  }
}
