import { createContext, use, useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { problemOf } from '@/core/errors';
import { useToast } from '@/src/components/feedback';
import { useAccount, useApi, useBooks, useLatest, useMay } from '@/src/providers';
import { useServices } from '@/src/services';

import { PurchaseManager } from './purchase-manager';

const PurchaseContext = createContext<PurchaseManager | null>(null);

/** Null for staff, and when `Services.billing` is absent. */
export function usePurchaseManager(): PurchaseManager | null {
  return use(PurchaseContext);
}

/** Resumes a stored purchase at start-up and after each successful sync, whichever screen is open. */
export function PurchaseProvider({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { billing } = useServices();
  const api = useApi();
  const books = useBooks();
  const toast = useToast();
  const uid = useAccount()?.uid;
  const isOwner = useMay('own');
  const manager = useMemo(
    () => (billing && isOwner ? new PurchaseManager(billing, books, api.callAs(uid)) : null),
    [api, billing, books, isOwner, uid],
  );

  const resumePurchase = useLatest(async () => {
    try {
      if ((await manager?.resumePurchase()) === 'confirmed') toast.show(t('shop.confirmed'));
    } catch (error) {
      // Any other error is retried after the next sync.
      if (problemOf(error).code === 'purchase_refused') toast.fail(error);
    }
  });

  useEffect(() => {
    if (!manager) return undefined;
    void resumePurchase();
    return books.store.subscribe(({ sync }, previous) => {
      if (sync.syncedAt !== previous.sync.syncedAt) void resumePurchase();
    });
  }, [books, manager, resumePurchase]);

  return <PurchaseContext value={manager}>{children}</PurchaseContext>;
}
