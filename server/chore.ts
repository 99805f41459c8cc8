import type { Logger } from 'pino';

/** Background work. What is due is kept in the database, so any process may do it. */
export interface Chore {
  /** Runs it now, or once more after the run in hand. */
  wake(): void;
  /** Waits for the step in hand. */
  stop(): Promise<void>;
}

/** `step` answers true while there is more to do. A failure is logged, and the next turn tries again. */
export function startChore(log: Logger, everyMs: number, step: () => Promise<boolean | void>): Chore {
  let running: Promise<void> | null = null;
  let due = false;
  let stopped = false;

  async function run(): Promise<void> {
    while (due && !stopped) {
      due = false;
      const more = await step().catch((error: unknown) => log.warn({ error }, 'background work failed'));
      if (more) due = true;
    }
    running = null;
  }

  function wake(): void {
    due = true;
    if (!stopped) running ??= run();
  }

  const timer = setInterval(wake, everyMs);
  wake();
  return {
    wake,
    async stop() {
      stopped = true;
      clearInterval(timer);
      await running;
    },
  };
}
