import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { field } from '@/core/fields';
import type { Supplier } from '@/core/records';
import { Sheet, useConfirm, useToast } from '@/src/components/feedback';
import { BoundInput, rule, useRuledForm } from '@/src/components/forms';
import { Button } from '@/src/components/ui';
import { pickChangedFields } from '@/src/data/changed-fields';
import { NAME_AND_PHONE } from '@/src/features/customers/customer-rules';
import { usePremium } from '@/src/features/premium';
import { useBooks, useBooksState, useNewId, useSave } from '@/src/providers';

interface SupplierSheetProps {
  /** The record when the sheet opened. Undefined creates a supplier. */
  original?: Supplier;
  /** Called after `onClose`. */
  onSaved?: (supplierId: string) => void;
  onClose: () => void;
}

const RULES = { ...NAME_AND_PHONE, note: rule.optional(rule.text(field.note)) };

export function SupplierSheet({ original, onSaved, onClose }: SupplierSheetProps): ReactElement {
  const { t } = useTranslation();
  const books = useBooks();
  const readOnly = !usePremium().active;
  const [newId] = useNewId();
  const id = original?.id ?? newId;
  const current = useBooksState(({ suppliers }) => suppliers.get(id));
  const form = useRuledForm(RULES, original);

  const saveSupplier = form.submit(async (values) => {
    const { name } = current ?? values;
    await books.save([{ type: 'supplier.save', data: { id, name, ...pickChangedFields(values, original) } }]);
    onClose();
    onSaved?.(id);
  });

  return (
    <Sheet
      title={original ? t('inventory.supplier.label') : t('inventory.supplier.new')}
      subtitle={readOnly ? t('premium.readOnly') : null}
      dirty={form.dirty}
      error={form.failure}
      onClose={onClose}
      footer={!readOnly && <Button label={t('common.save')} onPress={saveSupplier} />}
    >
      <BoundInput
        form={form}
        name="name"
        label={t('common.name')}
        content="name"
        readOnly={readOnly}
        autoFocus={!original}
        next="phone"
      />
      <BoundInput
        form={form}
        name="phone"
        label={t('common.phone')}
        content="phone"
        readOnly={readOnly}
        next="note"
      />
      <BoundInput form={form} name="note" label={t('common.note')} readOnly={readOnly} multiline />
      {original && current && !readOnly && <DeleteSupplierButton supplier={current} onDeleted={onClose} />}
    </Sheet>
  );
}

interface DeleteSupplierButtonProps {
  supplier: Supplier;
  onDeleted: () => void;
}

function DeleteSupplierButton({
  supplier: { id, name },
  onDeleted,
}: DeleteSupplierButtonProps): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const toast = useToast();
  const { save } = useSave();

  async function deleteSupplier(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('products.delete.title', { name }),
      message: t('inventory.supplier.deleteMessage'),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (!isConfirmed) return;

    const result = await save({ type: 'supplier.save', data: { id, name, deleted: true } });
    if (!result.ok) return;
    onDeleted();
    toast.show(t('products.delete.done', { name }), {
      label: t('common.undo'),
      onPress: () => save({ type: 'supplier.save', data: { id, name, deleted: false } }),
    });
  }

  return (
    <Button
      variant="danger"
      icon="trash-can-outline"
      label={t('inventory.supplier.delete')}
      onPress={deleteSupplier}
    />
  );
}
