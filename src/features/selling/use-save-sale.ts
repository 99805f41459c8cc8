import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat, useProblemText } from '@/src/i18n';
import { useBooks, useBusiness, useMe, useSave } from '@/src/providers';

import { billOf, intentsOf, isOverDiscountLimit, type Bill } from './cart/bill';
import type { Cart } from './cart/cart';

/** Route parameters that a save passes to the document screen. */
export type SavedParams = { saved?: string; change?: string; next?: 'sell' | 'quick' };

export interface SaleSaver {
  /** Returns false and sets `failure` if a line exceeds the discount limit or a tender amount is invalid. */
  validateSale: (cart: Cart) => boolean;
  /** Saves `cart`, removes the draft, and replaces this screen with the document screen. */
  saveSale: (cart: Cart) => Promise<void>;
  /** The last validation or save error. It clears when the draft changes. */
  failure: string | null;
}

export function useSaveSale(draftName: string, draft: unknown, next: SavedParams['next']): SaleSaver {
  const { t } = useTranslation();
  const format = useFormat();
  const problemText = useProblemText();
  const books = useBooks();
  const business = useBusiness();
  const { maxDiscountPct } = useMe();
  const { save } = useSave();
  const [failed, setFailed] = useState<{ draft: unknown; reason: string | null } | null>(null);
  // Stays true after a successful save, so that a late tap on another button cannot submit the sale again.
  const isSubmitted = useRef(false);

  const computeBill = (cart: Cart): Bill => billOf(cart, business, books.today(), format.decimalMark);

  function getValidationError(cart: Cart): string | null {
    const line = cart.lines.find((each) => isOverDiscountLimit(each, cart, maxDiscountPct));
    if (line) return t('selling.line.blocked', { name: line.name, limit: format.percent(maxDiscountPct) });
    const tenderProblem = computeBill(cart).tenders.find((tender) => tender.problem)?.problem;
    if (!tenderProblem) return null;
    return t('common.labelledValue', { label: t('selling.pay.amount'), value: problemText(tenderProblem) });
  }

  function validateSale(cart: Cart): boolean {
    const reason = getValidationError(cart);
    setFailed({ draft, reason });
    return reason === null;
  }

  async function saveSale(cart: Cart): Promise<void> {
    if (isSubmitted.current || !validateSale(cart)) return;

    isSubmitted.current = true;
    const bill = computeBill(cart);
    const intents = intentsOf(cart, bill, books.store.getState());
    const result = await save(intents, { draft: draftName, quiet: true });
    if (!result.ok) {
      isSubmitted.current = false;
      setFailed({ draft, reason: result.problem && problemText(result.problem) });
      return;
    }
    const isChangeKept = intents.some(({ type }) => type === 'payment.create');
    const saved: SavedParams = { saved: '1', next, ...(!isChangeKept && { change: bill.change }) };
    router.replace({ pathname: '/documents/[id]', params: { id: cart.id, date: bill.date, ...saved } });
  }

  return { validateSale, saveSale, failure: failed && failed.draft === draft ? failed.reason : null };
}
