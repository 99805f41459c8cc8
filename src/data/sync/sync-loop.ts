/**
 * Pushes the outbox, then pulls. A write leaves the outbox only when a pull says that the records include
 * it, so it counts exactly once on screen whichever requests and replies are lost.
 */
import { countChanges } from '@/core/collections';
import { Refusal, problem, refuse, type ErrorCode, type Problem } from '@/core/errors';
import { LIMITS } from '@/core/limits';
import { CLOCK_TOLERANCE_MS, type PullPage, type WriteResult } from '@/core/protocol';
import { seesCosts } from '@/core/rights';

import { getPictureUrls, type Pictures } from '../pictures';
import type { Queued } from '../storage/outbox';
import type { StoredBooks } from '../storage/stored-books';
import type { View } from '../view';
import { Intake } from './intake';
import type { SyncCalls } from './sync-calls';

interface Parts {
  stored: StoredBooks;
  view: View;
  calls: SyncCalls;
  pictures: Pictures;
  businessId: string;
  now: () => number;
}

const LOCKOUTS: readonly ErrorCode[] = ['member_disabled', 'premium_lapsed', 'other_business'];
const IDLE_STORE_MS = 300_000;

function refusalsIn(results: readonly WriteResult[]): Map<string, Problem> {
  return new Map(results.flatMap((result) => (result.ok ? [] : [[result.id, result.error] as const])));
}

export class SyncLoop {
  private intake: Intake;
  private mustResend = false;
  /** Kept writes that the server took again, and that the pull from nothing has yet to show. */
  private resent: string[] = [];
  private readonly missedOnce = new WeakSet<Queued>();
  private running: Promise<void> | null = null;
  private isWanted = false;
  private isStopped = false;

  constructor(private readonly parts: Parts) {
    this.intake = new Intake(parts.stored.head.data.cursor);
  }

  /** Resolves after a round that began later than this call. A failure is reported in the state, not thrown. */
  run(): Promise<void> {
    this.isWanted = true;
    return (this.running ??= Promise.resolve().then(() => this.runWhileWanted()));
  }

  /** No reply that arrives after this is stored. */
  stop(): void {
    this.isStopped = true;
  }

  private async runWhileWanted(): Promise<void> {
    const { view, stored, pictures } = this.parts;
    view.report({ busy: true });
    while (this.isWanted && !this.isStopped) {
      this.isWanted = false;
      try {
        while (await this.exchange());
        await pictures.upload();
        view.report({ trouble: null });
      } catch (error) {
        const trouble = error instanceof Refusal ? error.problem : problem('storage_full');
        const lockout = LOCKOUTS.includes(trouble.code) ? trouble : view.store.getState().sync.lockout;
        view.report({ trouble, lockout });
        if (lockout?.code !== stored.head.data.lockout?.code)
          await stored.head.write({ lockout }).catch(() => undefined);
      }
    }
    this.running = null;
    view.report({ busy: false });
  }

  /** One request and its reply. Answers whether there is more to do. */
  private async exchange(): Promise<boolean> {
    const { stored, calls } = this.parts;
    if (this.mustResend) await this.resendKept();

    const waiting = stored.outbox.nextToSend(LIMITS.writesPerPush);
    const pushed = waiting.length > 0 ? await this.push(waiting) : undefined;
    if (waiting.length > 0 && !pushed) return true;

    const page = pushed ?? (await this.unlessStopped(calls.pull(this.intake.cursor)));
    if (page.reset && this.intake.cursor !== null) this.mustResend = true;
    else await this.take(page);
    return this.mustResend || page.more || stored.outbox.waiting > 0;
  }

  private async push(waiting: readonly Queued[]): Promise<PullPage | undefined> {
    const { stored, view, calls } = this.parts;
    const isAll = waiting.length === stored.outbox.waiting;
    try {
      const writes = waiting.map(({ write }) => write);
      const { results, page } = await this.unlessStopped(calls.push(writes, this.intake.cursor, isAll));
      const accepted = waiting.slice(0, results.length).filter((_, index) => results[index]?.ok);
      stored.outbox.accept(accepted);
      await this.setRefusals(refusalsIn(results));
      view.report({ trouble: null });
      return page;
    } catch (error) {
      if (!(error instanceof Refusal && error.problem.code === 'history_lost')) throw error;
      this.mustResend = true;
      return undefined;
    }
  }

  /** The cursor no longer holds, so the server may have lost what it once confirmed. */
  private async resendKept(): Promise<void> {
    const { stored, calls, pictures } = this.parts;
    const { outbox } = stored;
    const kept = await stored.readKeptWrites();
    await pictures.sendAgain(getPictureUrls(kept));

    this.resent = [];
    while (kept.length > 0) {
      const { results } = await this.unlessStopped(calls.push(kept, null, false));
      const refusals = refusalsIn(results);
      const batch = kept.splice(0, results.length);
      const writes = batch.filter(({ id }) => refusals.has(id) && !outbox.queue.has(id));
      if (writes.length > 0) await stored.inTurn(() => outbox.add({ writes, tempCount: 0 }));
      await this.setRefusals(refusals);
      this.resent.push(...batch.flatMap(({ id }) => (refusals.has(id) ? [] : id)));
    }
    outbox.askAgain(outbox.pending());
    this.intake = new Intake(null);
    this.mustResend = false;
  }

  private async take(page: PullPage): Promise<void> {
    const { stored, view, businessId, now } = this.parts;
    const { intake } = this;
    intake.add(page);
    const inDoubt = !page.current && stored.outbox.pending().some(({ stage }) => stage !== 'unsent');
    if (!intake.isReady(page, inDoubt)) {
      return view.report({
        trouble: null,
        arriving: intake.size,
        ...(page.older && { progress: page.progress ?? 1 }),
      });
    }
    if (intake.fresh && !this.isComplete(intake, businessId)) return;

    const after = {
      progress: page.progress ?? (page.more ? stored.head.data.progress : null),
      syncedAt: page.now,
      lockout: null,
    };
    const { lockout, syncedAt, progress } = stored.head.data;
    const isStale = !syncedAt || Math.abs(Date.parse(page.now) - Date.parse(syncedAt)) > IDLE_STORE_MS;
    if (intake.size > 0 || lockout || isStale || progress !== after.progress) {
      await stored.commit(intake, { ...after, cursor: page.cursor }, () => {
        view.report(after);
        return view.rebuild(intake.changes);
      });
    }
    this.intake = new Intake(page.cursor);

    const ahead = now() - Date.parse(page.now);
    view.report({
      ...after,
      trouble: null,
      arriving: 0,
      clockAheadMs: Math.abs(ahead) > CLOCK_TOLERANCE_MS ? ahead : 0,
    });
    if (countChanges(intake.older) > 0) view.publish();
    if (page.current) this.doubtTheMissing();
    if (countChanges(intake.changes) > 0 || (page.older && !page.more)) await this.retryUnblocked();
    const { me } = view.store.getState();
    await stored.runMaintenance({
      today: page.now.slice(0, 10),
      mayStoreCosts: me === null || seesCosts(me.role),
      rebuildView: () => view.rebuild(),
    });
  }

  /** Checks a pull from nothing before it replaces the phone's books. */
  private isComplete(intake: Intake, businessId: string): boolean {
    if (intake.changes.businesses?.at(-1)?.id !== businessId) {
      this.intake = new Intake(null);
      refuse('other_business');
    }
    // A second restore, between the sending and the pull, leaves no other trace.
    const included = new Set(intake.included);
    this.mustResend = this.resent.some((id) => !included.has(id));
    return !this.mustResend;
  }

  /** A write that was accepted, and that the records still lack, was lost in a restore: it goes again. */
  private doubtTheMissing(): void {
    const { outbox } = this.parts.stored;
    const missing = outbox.pending().filter(({ stage }) => stage === 'accepted');
    if (missing.length === 0) return;
    outbox.askAgain(missing);
    // The second time, the cursor itself is in doubt. That waits for the next round, so it cannot loop.
    this.mustResend = missing.some((item) => this.missedOnce.has(item));
    for (const item of missing) this.missedOnce.add(item);
    if (this.mustResend) refuse('server_error');
  }

  /** A write refused for naming something unknown goes again once that something has arrived. */
  private async retryUnblocked(): Promise<void> {
    const { stored, view } = this.parts;
    const unblocked = new Map<string, null>();
    for (const { write, refusal } of stored.outbox.refused) {
      if (!refusal?.code.endsWith('_unknown')) continue;
      if (await view.plan([write]).catch(() => null)) unblocked.set(write.id, null);
    }
    await this.setRefusals(unblocked);
  }

  private async setRefusals(refusals: ReadonlyMap<string, Problem | null>): Promise<void> {
    const { stored, view } = this.parts;
    if (refusals.size > 0)
      await stored.inTurn(() => stored.outbox.setRefusals(refusals).then(() => view.rebuild()));
  }

  private async unlessStopped<T>(reply: Promise<T>): Promise<T> {
    const body = await reply;
    return this.isStopped ? refuse('signed_out') : body;
  }
}
