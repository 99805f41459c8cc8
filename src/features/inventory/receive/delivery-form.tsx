import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BlankState, useConfirm, useToast } from '@/src/components/feedback';
import { ItemList, Page, goBack } from '@/src/components/layout';
import { Button, ButtonRow, IconButton } from '@/src/components/ui';
import { DoubleTapShield } from '@/src/features/selling/double-tap-shield';
import { SupplierField } from '@/src/features/suppliers/supplier-field';
import { SyncNotice } from '@/src/features/sync';
import { useFormat, useProblemText } from '@/src/i18n';
import { useBooksState, useSave } from '@/src/providers';

import {
  buildDeliveryIntents,
  getDeliveryTotal,
  removeLine,
  upsertLine,
  type Delivery,
  type DeliveryLine,
} from './delivery';
import { DeliveryLineRow } from './delivery-line-row';
import { DeliveryLineSheet } from './delivery-line-sheet';
import { DeliveryScanner } from './delivery-scanner';
import { DeliveryTotal } from './delivery-total';
import { ProductPicker } from './product-picker';

interface DeliveryFormProps {
  delivery: Delivery;
  draftName: string;
  /** The product whose line opens with the screen. */
  initialProductId?: string;
  onChange: (update: (current: Delivery) => Delivery) => void;
  onDiscard?: () => void;
}

export function DeliveryForm({
  delivery,
  draftName,
  initialProductId,
  onChange,
  onDiscard,
}: DeliveryFormProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const formatProblem = useProblemText();
  const confirm = useConfirm();
  const toast = useToast();
  const { save, problem } = useSave();
  const tables = useBooksState(({ products, suppliers }) => ({ products, suppliers }));
  const [openSheet, setOpenSheet] = useState<'picker' | 'scanner' | null>(null);
  const [editedProductId, setEditedProductId] = useState(initialProductId);
  const editedProduct = tables.products.get(editedProductId ?? '');
  const hasLines = delivery.lines.length > 0;

  function saveLine(line: DeliveryLine): void {
    onChange((current) => upsertLine(current, line));
  }

  function deleteLine(line: DeliveryLine): void {
    onChange((current) => removeLine(current, line.productId));
    toast.show(t('inventory.receive.lineRemoved'), {
      label: t('common.undo'),
      onPress: () => saveLine(line),
    });
  }

  async function discardDelivery(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('inventory.receive.discardTitle'),
      message: t('common.unsaved.message'),
      confirmLabel: t('common.discard'),
      danger: true,
    });
    if (isConfirmed) onDiscard?.();
  }

  async function saveDelivery(): Promise<void> {
    const result = await save(buildDeliveryIntents(delivery, tables), { draft: draftName, quiet: true });
    if (!result.ok) return;
    toast.show(t('inventory.receive.saved', { count: delivery.lines.length }));
    goBack();
  }

  const header = (
    <>
      <SyncNotice recordId={delivery.id} />
      <SupplierField
        value={delivery.supplierId ?? null}
        onChange={(supplierId) => onChange((current) => ({ ...current, supplierId }))}
      />
      <ButtonRow>
        <Button
          variant="secondary"
          icon="magnify"
          label={t('inventory.receive.addItem')}
          onPress={() => setOpenSheet('picker')}
        />
        <Button
          variant="secondary"
          icon="barcode-scan"
          label={t('scanner.scan')}
          onPress={() => setOpenSheet('scanner')}
        />
      </ButtonRow>
    </>
  );

  return (
    <>
      <Page
        title={t('inventory.receive.title')}
        scroll={false}
        error={problem && formatProblem(problem)}
        actions={
          hasLines &&
          onDiscard && (
            <IconButton
              icon="trash-can-outline"
              label={t('inventory.receive.discard')}
              onPress={discardDelivery}
            />
          )
        }
        footer={
          hasLines && (
            <Button
              label={t('inventory.receive.save', { amount: format.money(getDeliveryTotal(delivery)) })}
              onPress={saveDelivery}
            />
          )
        }
      >
        <ItemList
          items={delivery.lines}
          keyOf={({ productId }) => productId}
          renderItem={(line) => (
            <DeliveryLineRow line={line} onEdit={setEditedProductId} onRemove={deleteLine} />
          )}
          header={header}
          footer={hasLines && <DeliveryTotal delivery={delivery} />}
          empty={
            <BlankState
              icon="package-down"
              title={t('inventory.receive.emptyTitle')}
              message={t('inventory.receive.emptyMessage')}
            />
          }
        />
        {openSheet === 'picker' && (
          <ProductPicker onPick={setEditedProductId} onClose={() => setOpenSheet(null)} />
        )}
        {openSheet === 'scanner' && (
          <DeliveryScanner delivery={delivery} onSaveLine={saveLine} onClose={() => setOpenSheet(null)} />
        )}
        {editedProduct && (
          <DeliveryLineSheet
            product={editedProduct}
            delivery={delivery}
            onSave={saveLine}
            onClose={() => setEditedProductId(undefined)}
          />
        )}
      </Page>
      <DoubleTapShield />
    </>
  );
}
