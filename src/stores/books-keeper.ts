import { createStore } from 'zustand/vanilla';

import { problemOf, refuse, type ErrorCode, type Problem } from '@/core/errors';
import type { Account, Api } from '@/src/api/api';
import { openBooks, type BooksSettings } from '@/src/data/books';
import { eraseBooks, foundShop, type ShopDetails } from '@/src/data/lifecycle';
import { recoverShop, type RecoverableShop } from '@/src/data/shop-recovery';
import type { BooksOwner } from '@/src/data/storage/stored-books';
import { takingTurns } from '@/src/data/storage/turns';
import { scheduleSync, type SyncSchedule } from '@/src/data/sync/schedule';
import type { Services } from '@/src/services';

import { withOpenDrafts, type OpenBooks } from './open-draft';

export interface KeptBooks {
  /** Those of the account that is signed in, and null at once when that changes. */
  books: OpenBooks | null;
  /** Why they did not open. */
  failure: Problem | null;
}

/** The server answers these when the account has left the business that the phone has open. */
const MOVED_ON: readonly (ErrorCode | undefined)[] = ['other_business', 'no_business'];

/** Shared by every keeper, so that a remounted app waits for the last one's books to close. */
const inTurn = takingTurns();

/** Keeps the signed-in account's books open and syncing, and never two copies at once. */
export class BooksKeeper {
  readonly store = createStore<KeptBooks>(() => ({ books: null, failure: null }));
  private current: { books: OpenBooks; schedule: SyncSchedule } | null = null;
  private latestRequest = 0;
  private isInForeground = true;
  private newBusinessId: string | null = null;

  constructor(
    readonly api: Api,
    private readonly services: Pick<Services, 'storage' | 'files' | 'newId'>,
  ) {}

  /** Follows the session until the returned function is called. */
  start(): () => void {
    const unsubscribe = this.api.session.subscribe(({ account }, { account: before }) => {
      if (account?.uid === before?.uid && account?.businessId === before?.businessId) return;
      this.newBusinessId = null;
      this.reopen();
    });
    this.reopen();
    this.refreshAccount();
    return () => {
      unsubscribe();
      this.switchTo(null);
    };
  }

  reopen(): void {
    this.switchTo(this.account);
  }

  setForeground(isInForeground: boolean): void {
    this.isInForeground = isInForeground;
    if (isInForeground) this.catchUp();
    else this.current?.schedule.pause();
  }

  /** Asks the server for whatever happened while it was out of reach. */
  catchUp(): void {
    if (!this.current) this.refreshAccount();
    else if (this.isInForeground) this.current.schedule.resume();
    else void this.current.books.sync();
  }

  /** Needs the server, and throws a `Refusal`. Every try uses one id, so a lost reply makes no second shop. */
  async setUpShop(details: ShopDetails, logo?: Uint8Array): Promise<void> {
    const account = this.account ?? refuse('signed_out');
    const settings = this.settingsFor(account, (this.newBusinessId ??= this.services.newId()));
    try {
      await inTurn(() => foundShop(settings, details, logo));
    } catch (error) {
      this.refreshAccount();
      throw error;
    }
    await this.api.reloadAccount();
  }

  /** Needs the server, and throws a `Refusal`. */
  async recoverShop(shop: RecoverableShop): Promise<void> {
    const settings = this.settingsFor(this.account ?? refuse('signed_out'), shop.businessId);
    await inTurn(() => recoverShop(settings, shop));
    await this.api.reloadAccount();
  }

  /** For an account that was deleted: its books leave the phone, unsent writes included. */
  async signOutAndErase(account: Account): Promise<void> {
    await this.api.signOut();
    const { uid, businessId } = account;
    if (businessId) await this.eraseClosedBooks({ uid, businessId });
  }

  /** Waits until the books of `owner` have closed, then erases them, unsent writes included. */
  eraseClosedBooks(owner: BooksOwner): Promise<void> {
    const { storage, files } = this.services;
    return inTurn(() => eraseBooks({ ...owner, storage, files }));
  }

  private get account(): Account | null {
    return this.api.session.getState().account;
  }

  /** Offline, the stored account stands. */
  private refreshAccount(): void {
    if (this.account) this.api.reloadAccount().catch(() => undefined);
  }

  private settingsFor({ uid, email }: Account, businessId: string): BooksSettings {
    const { storage, files, newId } = this.services;
    return {
      storage,
      files,
      newId,
      uid,
      email,
      businessId,
      now: () => Date.now(),
      call: this.api.callAs(uid),
    };
  }

  private switchTo(account: Account | null): void {
    const request = ++this.latestRequest;
    const isWanted = (): boolean => request === this.latestRequest;
    this.store.setState({ books: null, failure: null });

    inTurn(async () => {
      await this.closeCurrent();
      if (!account?.businessId || !isWanted()) return;
      const books = withOpenDrafts(await openBooks(this.settingsFor(account, account.businessId)));
      if (isWanted()) this.keep(books);
      else await books.close();
    }).catch((error: unknown) => {
      if (isWanted()) this.store.setState({ failure: problemOf(error) });
    });
  }

  private keep(books: OpenBooks): void {
    this.current = { books, schedule: scheduleSync(books) };
    books.store.subscribe(({ sync }, before) => {
      if (sync.trouble !== before.sync.trouble && MOVED_ON.includes(sync.trouble?.code))
        this.refreshAccount();
    });
    this.store.setState({ books });
  }

  private async closeCurrent(): Promise<void> {
    const closing = this.current;
    this.current = null;
    closing?.schedule.stop();
    await closing?.books.close();
  }
}
