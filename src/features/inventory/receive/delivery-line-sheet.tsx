import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NO_MONEY, compareDecimals } from '@/core/decimal';
import { field } from '@/core/fields';
import type { Product } from '@/core/records';
import { Sheet } from '@/src/components/feedback';
import { BoundInput, rule, useFormValue, useRuledForm } from '@/src/components/forms';
import { Button, ValueRow } from '@/src/components/ui';
import { useFormat } from '@/src/i18n';

import { getCostTotal } from '../stock-value';
import { findLine, type Delivery, type DeliveryLine } from './delivery';

interface DeliveryLineSheetProps {
  product: Product;
  delivery: Delivery;
  onSave: (line: DeliveryLine) => void;
  onClose: () => void;
}

const RULES = {
  qty: rule.decimal('quantity', field.quantity),
  unitCost: rule.decimal('money', field.money),
};

/** Edits the product's line in `delivery`, or adds one. */
export function DeliveryLineSheet({
  product,
  delivery,
  onSave,
  onClose,
}: DeliveryLineSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [existingLine] = useState(() => findLine(delivery, product.id));
  const form = useRuledForm(RULES, existingLine ?? { unitCost: product.cost });
  const qty = useFormValue(form, 'qty') ?? '0';
  const unitCost = useFormValue(form, 'unitCost') ?? NO_MONEY;
  const exceedsPrice = compareDecimals(unitCost, product.price) > 0;

  const saveLine = form.submit((values) => {
    onSave({ productId: product.id, ...values });
    onClose();
  });

  return (
    <Sheet
      title={product.name}
      subtitle={
        product.trackStock
          ? t('products.stock.level', { quantity: format.quantity(product.stockQty) })
          : t('inventory.receive.startsTracking')
      }
      dirty={form.dirty}
      onClose={onClose}
      footer={
        <>
          <ValueRow label={t('common.amount')} amount={format.money(getCostTotal(qty, unitCost))} />
          <Button
            label={existingLine ? t('common.done') : t('inventory.receive.addLine')}
            onPress={saveLine}
          />
        </>
      }
    >
      <BoundInput
        form={form}
        name="qty"
        label={t('common.quantity')}
        hint={
          existingLine &&
          t('inventory.receive.alreadyListed', { quantity: format.quantity(existingLine.qty) })
        }
        autoFocus
        next="unitCost"
      />
      <BoundInput
        form={form}
        name="unitCost"
        label={t('inventory.receive.unitCost')}
        hint={exceedsPrice ? t('products.form.costAbovePrice') : t('inventory.receive.unitCostHint')}
        onSubmitEditing={saveLine}
      />
    </Sheet>
  );
}
