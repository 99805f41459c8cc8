import type { StoreApi } from 'zustand/vanilla';

import type { Changes } from '@/core/collections';
import { dayIn, type Day } from '@/core/dates';
import type { Write } from '@/core/writes';
import type { Call } from '@/src/api/http';
import type { FileStorage, KeyValueStorage } from '@/src/services/storage';

import { Drafts } from './drafts';
import { History } from './history';
import { Pictures } from './pictures';
import { risingIds } from './rising-ids';
import { Saving, type Intent, type SaveOptions, type Sources } from './saving';
import type { BooksState } from './state';
import { StoredBooks, scopeOf, type BooksOwner } from './storage/stored-books';
import { SyncCalls } from './sync/sync-calls';
import { SyncLoop } from './sync/sync-loop';
import { View } from './view';

export interface BooksSettings extends BooksOwner, Sources {
  email: string;
  storage: KeyValueStorage;
  files: FileStorage;
  /** From `Api.callAs`. */
  call: Call;
}

/** One user's copy of one business's books. Screens read and change the books only through this. */
export interface Books extends Sources {
  store: StoreApi<BooksState>;
  history: History;
  drafts: Drafts;
  pictures: Pictures;
  /** The date in the business's time zone. */
  today(): Day;
  /**
   * Checks the writes against the rules and stores them, all or none, without waiting for the network.
   * Resolves with the records that changed, or throws a `Refusal`: `not_saved` if the storage failed.
   * Make a new record's id when its form opens, not on saving, so that a double tap saves it once.
   */
  save(intents: readonly Intent[], options?: SaveOptions): Promise<Changes>;
  /** What `save` would change or throw. */
  preview(intents: readonly Intent[]): Promise<Changes>;
  /** The writes that the server has yet to take, oldest first. */
  waitingWrites(): Write[];
  /** Puts refused writes back in the queue. Saving the same record again replaces a refused write too. */
  retry(writeIds: string | readonly string[]): Promise<void>;
  /** Drops refused writes for good. */
  discard(writeIds: string | readonly string[]): Promise<void>;
  /** Never throws: how it went is in the store's `sync`. */
  sync(): Promise<void>;
  /** Once this resolves nothing more is stored, and the same books may be opened again. */
  close(): Promise<void>;
}

export async function openBooks(settings: BooksSettings): Promise<Books> {
  const { newId, now, businessId } = settings;
  const scope = scopeOf(settings.storage, settings);
  const { stored, lastSave } = await StoredBooks.open(scope, newId);
  const { outbox, inTurn } = stored;
  const view = new View(stored, settings);
  const drafts = new Drafts(scope.within('drafts/'));
  const pictures = new Pictures(scope, settings);
  const saving = new Saving(stored, view, drafts, settings);
  const calls = new SyncCalls({ ...settings, deviceId: stored.head.data.deviceId });
  const loop = new SyncLoop({ stored, view, calls, pictures, businessId, now });

  if (lastSave) await drafts.removeUsedBy(lastSave);
  await view.rebuild();

  const ifRefused = (
    writeIds: string | readonly string[],
    change: (items: typeof outbox.refused) => Promise<void>,
  ): Promise<void> =>
    inTurn(async () => {
      const ids = new Set([writeIds].flat());
      await change(outbox.refused.filter(({ write }) => ids.has(write.id)));
      await view.rebuild();
    });

  return {
    store: view.store,
    history: new History(view),
    drafts,
    pictures,
    newId: risingIds(newId, now),
    now,
    today: () => dayIn(view.store.getState().business?.timeZone ?? 'UTC', now()),
    save: (intents, options = {}) => saving.save(intents, options),
    preview: (intents) => saving.preview(intents),
    waitingWrites: () => outbox.pending().flatMap(({ write, stage }) => (stage === 'accepted' ? [] : write)),
    retry: (ids) =>
      ifRefused(ids, (items) => outbox.setRefusals(new Map(items.map(({ write }) => [write.id, null])))),
    discard: (ids) => ifRefused(ids, (items) => outbox.discard(items)).then(() => saving.clearRecentSaves()),
    sync: () => loop.run(),
    close: async () => {
      loop.stop();
      await inTurn(() => scope.close());
    },
  };
}
