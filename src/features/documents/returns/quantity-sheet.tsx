import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { compareDecimals, signOf, type Decimal } from '@/core/decimal';
import { refuse } from '@/core/errors';
import { field } from '@/core/fields';
import { Sheet } from '@/src/components/feedback';
import { BoundInput, rule, useRuledForm } from '@/src/components/forms';
import { Button } from '@/src/components/ui';
import { useFormat } from '@/src/i18n';

import type { ReturnableLine } from './return-plan';

interface QuantitySheetProps {
  item: ReturnableLine;
  value: Decimal;
  onChange: (qty: Decimal) => void;
  onClose: () => void;
}

/** Zero or nothing takes the line off the return. */
const RULES = { qty: rule.optional(rule.decimal('quantity', field.stockLevel)) };

export function QuantitySheet({
  item: { line, left },
  value,
  onChange,
  onClose,
}: QuantitySheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const form = useRuledForm(RULES, { qty: signOf(value) > 0 ? value : null });

  const done = form.submit(({ qty }) => {
    if (qty && compareDecimals(qty, left) > 0)
      refuse('return_exceeds_sold', { left: format.quantity(left), name: line.name }, 'qty');
    onChange(qty ?? '0');
    onClose();
  });

  return (
    <Sheet
      title={line.name}
      dirty={form.dirty}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={done} />}
    >
      <BoundInput
        autoFocus
        large
        form={form}
        name="qty"
        label={t('common.quantity')}
        onSubmitEditing={done}
      />
    </Sheet>
  );
}
