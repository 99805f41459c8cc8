import { createStore } from 'zustand/vanilla';

import type { Books } from '@/src/data/books';
import type { Drafts } from '@/src/data/drafts';

export interface DraftState<T> {
  /** Null until storage has answered. */
  value: T | null;
  /** Rises each time a new draft takes the place of one that a save used up. */
  round: number;
}

/** A form's values on screen, and their copy in storage. */
export class OpenDraft<T> {
  readonly store = createStore<DraftState<T>>(() => ({ value: null, round: 0 }));
  private stage: 'untouched' | 'stored' | 'used' = 'untouched';
  private savesUnderWay = 0;
  private isOpen = false;

  constructor(
    private readonly drafts: Drafts,
    private readonly everyOpen: Set<OpenDraft<unknown>>,
    readonly name: string,
  ) {}

  /** Returns the way to close it. A closed draft hears of no save, so it stores nothing. */
  open(): () => void {
    this.isOpen = true;
    this.everyOpen.add(this);
    return () => {
      this.isOpen = false;
      this.everyOpen.delete(this);
    };
  }

  /** Takes what storage has, which another screen may have changed or used up. */
  async load(makeInitial: () => T): Promise<void> {
    const [{ value }, stage] = [this.store.getState(), this.stage];
    // A draft that cannot be read must not keep its form from opening.
    const stored = await this.drafts.read<T>(this.name).catch(() => null);
    if (this.store.getState().value !== value || this.stage !== stage || this.savesUnderWay > 0) return;
    if (stored === null) {
      if (value === null || stage !== 'untouched') this.show(makeInitial(), 'untouched');
    } else if (JSON.stringify(stored) !== JSON.stringify(value)) {
      this.show(stored, 'stored');
    }
  }

  /** `round` is the one in which the caller saw the draft: a value from an earlier round has used ids. */
  set(change: T | ((current: T) => T), round: number): void {
    const state = this.store.getState();
    if (state.value === null || this.stage === 'used') return;
    if (change instanceof Function) this.replace(change(state.value));
    else if (round === state.round) this.replace(change);
  }

  replace(value: T): void {
    this.show(value, 'stored');
    this.keep();
  }

  clear(initial: T): void {
    this.show(initial, 'untouched');
    this.keep();
  }

  /** Stores nothing while the save is under way, and nothing of this draft once it has succeeded. */
  async follow(save: Promise<unknown>): Promise<void> {
    this.savesUnderWay += 1;
    await save.then(
      () => (this.stage = 'used'),
      () => undefined,
    );
    this.savesUnderWay -= 1;
    this.keep();
  }

  private show(value: T, stage: 'untouched' | 'stored'): void {
    const round = this.store.getState().round + (this.stage === 'used' ? 1 : 0);
    this.stage = stage;
    this.store.setState({ value, round });
  }

  private keep(): void {
    if (this.savesUnderWay > 0) return;
    const { drafts, name } = this;
    // When storage fails the values stay on screen, and saving them says "not saved".
    if (this.stage !== 'stored') drafts.remove(name).catch(() => undefined);
    else if (this.isOpen) drafts.write(name, this.store.getState().value).catch(() => undefined);
  }
}

export interface OpenBooks extends Books {
  draftNamed<T>(name: string): OpenDraft<T>;
}

/** The same books, whose saves tell the drafts on screen when they use one up. */
export function withOpenDrafts(books: Books): OpenBooks {
  const everyOpen = new Set<OpenDraft<unknown>>();
  return {
    ...books,
    draftNamed: (name) => new OpenDraft(books.drafts, everyOpen, name),
    async save(intents, options) {
      const used = [...everyOpen].filter(({ name }) => name === options?.draft);
      const saving = books.save(intents, options);
      await Promise.all(used.map((draft) => draft.follow(saving)));
      return saving;
    },
  };
}
