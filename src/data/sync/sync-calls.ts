import { instantAt } from '@/core/dates';
import { problemOf, refuse } from '@/core/errors';
import { LIMITS } from '@/core/limits';
import type { PullPage, PushReply } from '@/core/protocol';
import type { Write } from '@/core/writes';
import type { Call } from '@/src/api/http';

interface Caller {
  call: Call;
  now: () => number;
  businessId: string;
  deviceId: string;
}

const TIMEOUT_MS = 60_000;
/** Under the server's 5 MB at three bytes a character. */
const BATCH_LENGTH = 1_000_000;
const SMALLEST_BATCH = 30;

/** The two sync calls. A batch shrinks while the connection keeps dropping, so that some work gets through. */
export class SyncCalls {
  private batchSize: number = LIMITS.writesPerPush;

  constructor(private readonly caller: Caller) {}

  /** Sends as many of `writes` as fit one batch. With `pull`, the last batch's reply brings the next page. */
  async push(writes: readonly Write[], cursor: string | null, pull: boolean): Promise<PushReply> {
    const { call, now, businessId, deviceId } = this.caller;
    let count = Math.min(writes.length, this.batchSize);
    let batch = JSON.stringify(writes.slice(0, count));
    while (batch.length > BATCH_LENGTH && count > 1) {
      count = Math.max(1, Math.floor((0.9 * count * BATCH_LENGTH) / batch.length));
      batch = JSON.stringify(writes.slice(0, count));
    }

    const envelope = { businessId, deviceId, cursor, pull: pull && count === writes.length };
    try {
      const reply = await call<PushReply>({
        method: 'POST',
        url: '/sync',
        timeout: TIMEOUT_MS,
        headers: { 'Content-Type': 'application/json' },
        // Built for each try: a stale `sentAt` would look like a slow clock, and shift every write's time.
        transformRequest: () =>
          `{"sentAt":"${instantAt(now())}","writes":${batch},${JSON.stringify(envelope).slice(1)}`,
      });
      if (reply?.results?.length !== count) refuse('unreachable');
      this.batchSize = Math.min(LIMITS.writesPerPush, this.batchSize * 4);
      return reply;
    } catch (error) {
      if (problemOf(error).code === 'unreachable')
        this.batchSize = Math.max(SMALLEST_BATCH, this.batchSize >> 1);
      throw error;
    }
  }

  async pull(cursor: string | null): Promise<PullPage> {
    const params = { since: cursor ?? undefined, device: this.caller.deviceId };
    const page = await this.caller.call<PullPage>({ url: '/sync', params, timeout: TIMEOUT_MS });
    // A Wi-Fi login page answers 200 too.
    return typeof page?.cursor === 'string' ? page : refuse('unreachable');
  }
}
