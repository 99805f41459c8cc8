import type { ReactNode } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Action } from '../ui';

export interface Question {
  title: string;
  message?: string;
  /** Says what will happen: "Delete", never "OK". */
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

export interface Toast {
  message: string;
  failed?: boolean;
  action?: Action;
}

export interface Overlays {
  /** The modals on screen, lowest first. */
  shown: string[];
  question: (Question & { resolve: (confirmed: boolean) => void }) | null;
  toast: Toast | null;
  /** Rendered over the root view and over every open modal. */
  cover: ReactNode;
  open: (id: string) => void;
  close: (id: string) => void;
  ask: (question: Question) => Promise<boolean>;
  answer: (confirmed: boolean) => void;
  setToast: (toast: Toast | null) => void;
  setCover: (cover: ReactNode) => void;
}

export const DIALOG_ID = 'dialog';
export const ROOT_ID = 'root';

/** iOS presents a modal only from the topmost one, so that is where dialogs and toasts are drawn. */
export function hostOf({ shown }: Overlays): string {
  return shown.filter((id) => id !== DIALOG_ID).at(-1) ?? ROOT_ID;
}

/** A modal that opens within `handoverMs` of another's closing waits: iOS would otherwise drop it. */
export function createOverlays(handoverMs: number): StoreApi<Overlays> {
  let waiting: string[] = [];
  let handover: ReturnType<typeof setTimeout> | undefined;

  return createStore<Overlays>((set, get) => {
    function showWaiting(): void {
      const arrivals = waiting;
      handover = undefined;
      waiting = [];
      if (arrivals.length > 0) set({ shown: [...get().shown, ...arrivals] });
    }

    return {
      shown: [],
      question: null,
      toast: null,
      cover: null,
      open(id) {
        waiting.push(id);
        if (handover === undefined) showWaiting();
      },
      close(id) {
        waiting = waiting.filter((other) => other !== id);
        if (!get().shown.includes(id)) return;
        clearTimeout(handover);
        if (handoverMs > 0) handover = setTimeout(showWaiting, handoverMs);
        set({ shown: get().shown.filter((other) => other !== id) });
      },
      ask(question) {
        get().question?.resolve(false);
        return new Promise((resolve) => set({ question: { ...question, resolve } }));
      },
      answer(confirmed) {
        get().question?.resolve(confirmed);
        set({ question: null });
      },
      setToast: (toast) => set({ toast }),
      setCover: (cover) => set({ cover }),
    };
  });
}
