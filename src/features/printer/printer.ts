import { createStore, type StoreApi } from 'zustand/vanilla';

import { refuse } from '@/core/errors';
import { takingTurns } from '@/src/data/storage/turns';
import type { Paper } from '@/src/features/paper/paper';
import type { Services } from '@/src/services';
import type { NearbyDevice, PrinterConnection } from '@/src/services/printer-link';

import { DEFAULT_SETTINGS, readSettings, writeSettings, type PrinterSettings } from './printer-settings';
import type { PaperWidth } from './slip/paper-width';
import { buildSlip } from './slip/slip';
import { streamSlip, type Rasterizer } from './slip/stream-slip';
import { closeConnection, writeSegment } from './transport';

export interface PrinterState {
  isLoaded: boolean;
  settings: PrinterSettings;
  /** Includes the job in progress. */
  jobCount: number;
}

/** `sent` means that the printer received every byte. It does not report whether it had paper. */
export type JobResult = 'sent' | 'cancelled';

export interface Printer {
  store: StoreApi<PrinterState>;
  loadSettings: () => Promise<void>;
  setPaperWidth: (paperWidth: PaperWidth) => Promise<void>;
  /** Resolves after `SCAN_DURATION_MS`, or earlier if `signal` aborts. */
  scanDevices: (onFound: (device: NearbyDevice) => void, signal: AbortSignal) => Promise<void>;
  /** Stores `device` only after a connection has shown that it is a supported printer. */
  pairDevice: (device: NearbyDevice) => Promise<void>;
  forgetDevice: () => Promise<void>;
  checkConnection: () => Promise<void>;
  /** Jobs run one at a time, in order. A `paper` that is already queued is not queued again. */
  printPaper: (paper: Paper) => Promise<JobResult>;
  cancelJobs: () => void;
}

interface Job {
  controller: AbortController;
  result: Promise<JobResult>;
}

const SCAN_DURATION_MS = 10_000;

/**
 * Connects for each job and disconnects after it. A printer accepts one connection, so this lets several phones
 * share it, and a printer that was switched off and on needs no action from the user.
 */
export function createPrinter(
  { storage, printerLink }: Pick<Services, 'storage' | 'printerLink'>,
  rasterizer: Rasterizer,
): Printer {
  const store = createStore<PrinterState>(() => ({
    isLoaded: false,
    settings: DEFAULT_SETTINGS,
    jobCount: 0,
  }));
  const runExclusively = takingTurns();
  const jobs = new Map<Paper, Job>();

  async function updateSettings(changes: Partial<PrinterSettings>): Promise<void> {
    const settings = { ...store.getState().settings, ...changes };
    await writeSettings(storage, settings);
    store.setState({ settings });
  }

  async function requirePermission(): Promise<void> {
    if (!(await printerLink.permission.request())) refuse('bluetooth_denied');
  }

  async function openConnection(device: NearbyDevice | null): Promise<PrinterConnection> {
    if (!device) refuse('printer_unreachable');
    await requirePermission();
    return printerLink.connect(device.id);
  }

  function probeDevice(device: NearbyDevice | null): Promise<void> {
    return runExclusively(async () => {
      const connection = await openConnection(device);
      await connection.disconnect();
    });
  }

  async function sendPaper(paper: Paper, signal: AbortSignal): Promise<void> {
    const { device, paperWidth } = store.getState().settings;
    const connection = await openConnection(device);
    try {
      await streamSlip(buildSlip(paper), {
        paperWidth,
        rasterizer,
        async sendSegment(segment) {
          // Checked between segments only, so that the printer is never left inside a command.
          if (signal.aborted) throw new Error(`Print job aborted: fileName="${paper.fileName}"`);
          await writeSegment(connection, segment);
        },
      });
    } finally {
      await closeConnection(connection);
    }
  }

  async function runJob(paper: Paper, signal: AbortSignal): Promise<JobResult> {
    try {
      if (!signal.aborted) await sendPaper(paper, signal);
    } catch (error) {
      if (!signal.aborted) throw error;
    }
    return signal.aborted ? 'cancelled' : 'sent';
  }

  function printPaper(paper: Paper): Promise<JobResult> {
    const queuedJob = jobs.get(paper);
    if (queuedJob) return queuedJob.result;

    const controller = new AbortController();
    const result = runExclusively(() => runJob(paper, controller.signal)).finally(() => {
      jobs.delete(paper);
      store.setState({ jobCount: jobs.size });
    });
    jobs.set(paper, { controller, result });
    store.setState({ jobCount: jobs.size });
    return result;
  }

  function cancelJobs(): void {
    jobs.forEach(({ controller }) => controller.abort());
  }

  return {
    store,
    printPaper,
    cancelJobs,
    async loadSettings() {
      store.setState({ settings: await readSettings(storage), isLoaded: true });
    },
    setPaperWidth: (paperWidth) => updateSettings({ paperWidth }),
    async scanDevices(onFound, signal) {
      // The duration starts after the permission prompt, which can stay open indefinitely.
      await requirePermission();
      if (signal.aborted) return;
      const controller = new AbortController();
      const timer = setTimeout(() => controller.abort(), SCAN_DURATION_MS);
      signal.addEventListener('abort', () => controller.abort());
      await printerLink.scan(onFound, controller.signal).finally(() => clearTimeout(timer));
    },
    async pairDevice(device) {
      await probeDevice(device);
      await updateSettings({ device });
    },
    async forgetDevice() {
      cancelJobs();
      await updateSettings({ device: null });
    },
    checkConnection: () => probeDevice(store.getState().settings.device),
  };
}
