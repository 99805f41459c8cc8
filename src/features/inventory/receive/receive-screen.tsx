import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BlankState } from '@/src/components/feedback';
import { Page } from '@/src/components/layout';
import { usePremium } from '@/src/features/premium';
import { useCorrection } from '@/src/features/sync';
import { useBooks, useDraft } from '@/src/providers';

import { InventoryGate } from '../inventory-gate';
import type { Delivery } from './delivery';
import { DeliveryForm } from './delivery-form';

export function ReceiveScreen(): ReactElement {
  const { t } = useTranslation();
  const { productId } = useLocalSearchParams<{ productId?: string }>();
  const { newId } = useBooks();
  const isPremium = usePremium().active;
  const correction = useCorrection('stock.receive');
  // A correction has its own draft, so that it does not overwrite a delivery in progress.
  const draftName = correction ? `delivery-${correction.id}` : 'delivery';
  const { draft, setDraft, resetDraft } = useDraft<Delivery>(
    draftName,
    () => correction ?? { id: newId(), supplierId: null, lines: [] },
  );

  return (
    <InventoryGate>
      {isPremium && draft ? (
        <DeliveryForm
          delivery={draft}
          draftName={draftName}
          initialProductId={productId}
          onChange={setDraft}
          onDiscard={correction ? undefined : () => resetDraft()}
        />
      ) : (
        <Page title={t('inventory.receive.title')}>
          {!isPremium && (
            <BlankState
              icon="lock-outline"
              title={t('errors.premium_required')}
              message={t('inventory.receive.lapsed')}
            />
          )}
        </Page>
      )}
    </InventoryGate>
  );
}
