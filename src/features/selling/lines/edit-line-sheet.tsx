import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { signOf } from '@/core/decimal';
import { Sheet } from '@/src/components/feedback';
import { BoundInput, useFormValue, useRuledForm } from '@/src/components/forms';
import { Button, ButtonRow } from '@/src/components/ui';
import { useFormat } from '@/src/i18n';

import {
  converted,
  editLine,
  entryOfLine,
  removeLine,
  type Cart,
  type CartLine,
  type ChangeCart,
} from '../cart/cart';
import { LINE_RULES, LineFields, LineTotal, useUnnamedLine } from './line-fields';

interface EditLineSheetProps {
  line: CartLine;
  cart: Cart;
  change: ChangeCart;
  onClose: () => void;
}

export function EditLineSheet({
  line,
  cart: { foreign },
  change,
  onClose,
}: EditLineSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const unnamed = useUnnamedLine();
  const form = useRuledForm(LINE_RULES, {
    ...entryOfLine(line, foreign),
    discountPct: signOf(line.discountPct) > 0 ? line.discountPct : null,
  });
  const currency = foreign?.currency;
  const usual = line.catalogPrice && converted(line.catalogPrice, foreign);
  const isRepriced = useFormValue(form, 'unitPrice') !== usual;

  const submit = form.submit(({ name, discountPct, ...figures }) => {
    change((now) =>
      editLine(now, line.key, { ...figures, name: name || unnamed, discountPct: discountPct ?? '0' }),
    );
    onClose();
  });

  function remove(): void {
    onClose();
    change((now) => removeLine(now, line.key));
  }

  return (
    <Sheet
      title={line.name}
      dirty={form.dirty}
      onClose={onClose}
      footer={
        <>
          <LineTotal form={form} currency={currency} />
          <ButtonRow>
            <Button variant="danger" icon="delete-outline" label={t('common.remove')} onPress={remove} />
            <Button label={t('common.done')} onPress={submit} />
          </ButtonRow>
        </>
      }
    >
      {line.productId === null && (
        <BoundInput form={form} name="name" label={t('common.name')} placeholder={unnamed} next="unitPrice" />
      )}
      <LineFields
        form={form}
        currency={currency}
        focus="qty"
        priceHint={
          usual && isRepriced
            ? t('selling.line.usualPrice', { price: format.money(usual, currency) })
            : undefined
        }
        onSubmit={submit}
      />
    </Sheet>
  );
}
