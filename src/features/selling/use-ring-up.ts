import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat, useProblemText } from '@/src/i18n';
import { useBooks, useBusiness, useMe, useSave } from '@/src/providers';

import { billOf, intentsOf, isOverDiscountLimit, type Bill } from './cart/bill';
import type { Cart } from './cart/cart';

/** What a sale's own screen is told about the save that opened it. */
export type SavedParams = { saved?: string; change?: string; next?: 'sell' | 'quick' };

export interface Till {
  /** Saves the draft, or a cart made from it, and opens the document in this screen's place. */
  ringUp: (cart: Cart) => Promise<void>;
  /** Why it was not saved, until the draft changes. */
  failure: string | null;
}

export function useRingUp(draftName: string, draft: unknown, next: SavedParams['next']): Till {
  const { t } = useTranslation();
  const format = useFormat();
  const problemText = useProblemText();
  const books = useBooks();
  const business = useBusiness();
  const { maxDiscountPct } = useMe();
  const { save } = useSave();
  const [failed, setFailed] = useState<{ draft: unknown; reason: string | null } | null>(null);
  // It stays set after a save, so that a late tap on another button cannot try the same sale a second way.
  const isTaken = useRef(false);

  function objectionTo(cart: Cart, bill: Bill): string | null {
    const line = cart.lines.find((each) => isOverDiscountLimit(each, cart, maxDiscountPct));
    if (line) return t('selling.line.blocked', { name: line.name, limit: format.percent(maxDiscountPct) });
    const mistyped = bill.tenders.find((tender) => tender.problem)?.problem;
    if (!mistyped) return null;
    return t('common.labelledValue', { label: t('selling.pay.amount'), value: problemText(mistyped) });
  }

  async function ringUp(cart: Cart): Promise<void> {
    if (isTaken.current) return;
    const bill = billOf(cart, business, books.today(), format.decimalMark);
    const objection = objectionTo(cart, bill);
    setFailed({ draft, reason: objection });
    if (objection) return;

    isTaken.current = true;
    const intents = intentsOf(cart, bill, books.store.getState());
    const result = await save(intents, { draft: draftName, quiet: true });
    if (!result.ok) {
      isTaken.current = false;
      setFailed({ draft, reason: result.problem && problemText(result.problem) });
      return;
    }
    const isChangeKept = intents.some(({ type }) => type === 'payment.create');
    const saved: SavedParams = { saved: '1', next, ...(!isChangeKept && { change: bill.change }) };
    router.replace({ pathname: '/documents/[id]', params: { id: cart.id, date: bill.date, ...saved } });
  }

  return { ringUp, failure: failed && failed.draft === draft ? failed.reason : null };
}
