import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm, useToast } from '@/src/components/feedback';
import { Page } from '@/src/components/layout';
import { Chip } from '@/src/components/ui';
import { useBooks, useDraft } from '@/src/providers';

import { emptyCart } from './cart/cart';
import { serve, type Counter, type ParkedSale } from './cart/counter';
import { ParkedSheet } from './parked-sheet';
import { SaleForm } from './sale-form';
import type { TileOrder } from './tiles/tile-order';

interface CounterSaleProps {
  start: Counter;
  order: TileOrder;
  /** Of the first sale only. */
  customerId?: string;
}

/** The sale being served, with the parked ones a tap away. */
export function CounterSale({ start, order, customerId }: CounterSaleProps): ReactElement {
  const { t } = useTranslation();
  const books = useBooks();
  const toast = useToast();
  const confirm = useConfirm();
  const [{ draftName, parked }, setCounter] = useState(start);
  const [isListing, setListing] = useState(false);
  const { draft, setDraft, resetDraft } = useDraft(draftName, () =>
    emptyCart(books.newId, draftName === start.draftName ? customerId : null),
  );
  if (!draft) return <Page title={t('selling.title')} />;

  const notSaved = (): void => toast.fail(t('errors.not_saved'));
  const confirmClearing = (): Promise<boolean> =>
    confirm({
      title: t('selling.clear.title'),
      message: t('selling.clear.message'),
      confirmLabel: t('common.clear'),
      danger: true,
    });

  async function turnTo(sale?: ParkedSale): Promise<void> {
    // A draft's own writes fail silently. This cart leaves the screen, so it must be known to be stored.
    await (draft?.lines.length ? books.drafts.write(draftName, draft) : books.drafts.remove(draftName));
    setCounter(await serve(books, draftName, sale?.draftName));
    setListing(false);
  }

  async function throwAway(sale: ParkedSale): Promise<void> {
    if (!(await confirmClearing())) return;
    await books.drafts.remove(sale.draftName);
    setCounter({ draftName, parked: parked.filter((other) => other !== sale) });
    setListing(parked.length > 1);
  }

  return (
    <>
      <SaleForm
        key={draft.id}
        title={t('selling.title')}
        draftName={draftName}
        cart={draft}
        change={setDraft}
        order={order}
        onPark={() => turnTo().then(() => toast.show(t('selling.park.done')), notSaved)}
        onClear={async () => (await confirmClearing()) && resetDraft()}
        actions={
          parked.length > 0 && (
            <Chip
              icon="pause-circle-outline"
              label={t('selling.park.count', { number: parked.length })}
              onPress={() => setListing(true)}
            />
          )
        }
      />
      {isListing && (
        <ParkedSheet
          sales={parked}
          isServing={draft.lines.length > 0}
          onResume={(sale) => turnTo(sale).catch(notSaved)}
          onClear={(sale) => throwAway(sale).catch(notSaved)}
          onClose={() => setListing(false)}
        />
      )}
    </>
  );
}
