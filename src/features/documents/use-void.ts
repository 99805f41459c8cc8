import { createElement, useState, type ReactElement } from 'react';

import type { Fact } from '@/core/records';
import { useMay } from '@/src/providers';

import { VoidSheet } from './void-sheet';

interface Voider {
  mayVoid: boolean;
  askToVoid: (fact: Fact) => void;
  /** Render it in the screen, or inside the sheet that holds the action. */
  voidSheet: ReactElement | null;
}

/** Voids a document, payment or adjustment, after saying what that will do. */
export function useVoid(onVoided?: () => void): Voider {
  const [fact, setFact] = useState<Fact | null>(null);
  return {
    mayVoid: useMay('void'),
    askToVoid: setFact,
    voidSheet: fact && createElement(VoidSheet, { fact, onVoided, onClose: () => setFact(null) }),
  };
}
