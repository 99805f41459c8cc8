import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { instantAt } from '@/core/dates';
import { lockout } from '@/core/rights';
import { LoadingState } from '@/src/components/feedback';
import { useBooksKeeper, useClock } from '@/src/providers';
import type { Books } from '@/src/data/books';
import { AppLockProvider } from '@/src/features/app-lock/app-lock-provider';
import { PrinterProvider } from '@/src/features/printer/printer-provider';
import { ReminderScheduler } from '@/src/features/reminders/reminder-scheduler';
import { PurchaseProvider } from '@/src/features/shop/purchase-provider';

import { BooksFailedScreen } from './books-failed-screen';
import { FirstLoadScreen } from './first-load-screen';
import { LockedOutScreen } from './locked-out-screen';
import { ScreenStack } from './screen-stack';

/** Whatever is mounted here can count on open books, a business and a member who is let in. */
function OpenShop(): ReactElement {
  return (
    <PrinterProvider>
      <PurchaseProvider>
        <ScreenStack />
      </PurchaseProvider>
      <ReminderScheduler />
    </PrinterProvider>
  );
}

/** Reads the store itself, since it must also close the shop's screens while another is on top of them. */
function ShopDoor({ store }: Pick<Books, 'store'>): ReactElement {
  const me = useStore(store, (state) => state.me);
  const premiumUntil = useStore(store, ({ business }) => business?.premiumUntil);
  const toldByServer = useStore(store, ({ sync }) => sync.lockout?.code);
  const hasArrived = me !== null && premiumUntil !== undefined;
  // Premium also ends on a phone that is offline.
  const knownHere = useClock((now) =>
    hasArrived ? lockout(me, { premiumUntil }, 'read', instantAt(now)) : null,
  );

  const reason = toldByServer ?? knownHere;
  if (reason) return <LockedOutScreen reason={reason} />;
  return hasArrived ? <OpenShop /> : <FirstLoadScreen />;
}

export function ShopLayout(): ReactElement {
  const { books, failure } = useStore(useBooksKeeper().store);
  if (failure) return <BooksFailedScreen problem={failure} />;
  if (!books) return <LoadingState />;
  return (
    <AppLockProvider>
      <ShopDoor store={books.store} />
    </AppLockProvider>
  );
}
