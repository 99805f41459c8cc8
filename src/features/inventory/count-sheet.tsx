import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { field } from '@/core/fields';
import type { Product } from '@/core/records';
import type { WriteData } from '@/core/writes';
import { Sheet, useToast } from '@/src/components/feedback';
import { BoundInput, rule, useFormValue, useRuledForm } from '@/src/components/forms';
import { Button, ValueRow } from '@/src/components/ui';
import { buildCountIntent, getCountDifference } from '@/src/features/products/product-intents';
import { useMark } from '@/src/features/sync';
import { useFormat } from '@/src/i18n';
import { useBooks, useNewId } from '@/src/providers';

interface CountSheetProps {
  product: Product;
  /** The refused adjustment that this count replaces. */
  correction?: WriteData<'stock.adjust'>;
  onClose: () => void;
}

const RULES = {
  countedQty: rule.decimal('quantity', field.stockLevel),
  note: rule.optional(rule.text(field.note)),
};

/** The user enters the counted level. Its difference from the recorded level is saved as an adjustment. */
export function CountSheet({ product, correction, onClose }: CountSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const books = useBooks();
  const [newId] = useNewId();
  const id = correction?.id ?? newId;
  const mark = useMark(id);
  const form = useRuledForm(RULES, { note: correction?.note });
  const countedQty = useFormValue(form, 'countedQty');
  const { name, stockQty } = product;

  const saveCount = form.submit(async (values) => {
    const intent = buildCountIntent({ id, productId: product.id, currentQty: stockQty, ...values });
    if (intent) await books.save([intent]);
    else if (mark && mark !== 'pending') await books.discard(mark.write.id);
    onClose();
    toast.show(t('inventory.count.saved', { name, quantity: format.quantity(values.countedQty) }));
  });

  return (
    <Sheet
      title={t('inventory.count.title')}
      subtitle={name}
      dirty={form.dirty}
      error={form.failure}
      onClose={onClose}
      footer={
        <>
          <ValueRow
            label={t('inventory.count.difference')}
            amount={format.signedQuantity(getCountDifference(countedQty ?? stockQty, stockQty))}
          />
          <Button label={t('inventory.count.save')} onPress={saveCount} />
        </>
      }
    >
      <BoundInput
        form={form}
        name="countedQty"
        label={t('inventory.count.counted')}
        hint={t('inventory.count.recorded', { quantity: format.quantity(stockQty) })}
        large
        autoFocus
        onSubmitEditing={saveCount}
      />
      <BoundInput
        form={form}
        name="note"
        label={t('common.note')}
        placeholder={t('inventory.count.notePlaceholder')}
        onSubmitEditing={saveCount}
      />
    </Sheet>
  );
}
