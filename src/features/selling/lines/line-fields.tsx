import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NO_MONEY } from '@/core/decimal';
import { field } from '@/core/fields';
import { lineTotal } from '@/core/pricing';
import { BoundInput, rule, useFormValue, type RuledForm } from '@/src/components/forms';
import { Column, Row } from '@/src/components/layout';
import { ValueRow } from '@/src/components/ui';
import { translatorFor, useFormat } from '@/src/i18n';
import { useBusiness, useMe } from '@/src/providers';

export const LINE_RULES = {
  name: rule.text(field.shortText),
  unitPrice: rule.decimal('money', field.money),
  qty: rule.decimal('quantity', field.quantity),
  discountPct: rule.optional(rule.decimal('percent', field.percent)),
};

interface LineFormProps {
  form: RuledForm<typeof LINE_RULES>;
  currency: string | undefined;
}

interface LineFieldsProps extends LineFormProps {
  focus: 'unitPrice' | 'qty' | null;
  priceHint?: string;
  onSubmit: () => void;
}

/** What a line with no name is called on its document. */
export function useUnnamedLine(): string {
  return translatorFor(useBusiness().language)('selling.line.unnamed');
}

export function LineFields({ form, currency, focus, priceHint, onSubmit }: LineFieldsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { role, maxDiscountPct } = useMe();
  const shared = { form, onSubmitEditing: onSubmit };

  return (
    <>
      <BoundInput
        {...shared}
        name="unitPrice"
        label={t('common.price')}
        hint={priceHint}
        currency={currency}
        autoFocus={focus === 'unitPrice'}
      />
      <Row align="flex-start">
        <Column fill>
          <BoundInput {...shared} name="qty" label={t('common.quantity')} autoFocus={focus === 'qty'} />
        </Column>
        <Column fill>
          <BoundInput
            {...shared}
            name="discountPct"
            label={t('common.discount')}
            placeholder="0"
            hint={
              role === 'owner'
                ? undefined
                : t('selling.line.limit', { limit: format.percent(maxDiscountPct) })
            }
          />
        </Column>
      </Row>
    </>
  );
}

export function LineTotal({ form, currency }: LineFormProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const qty = useFormValue(form, 'qty') ?? '0';
  const unitPrice = useFormValue(form, 'unitPrice') ?? NO_MONEY;
  const discountPct = useFormValue(form, 'discountPct') ?? '0';
  const total = lineTotal({ qty, unitPrice, discountPct });
  return <ValueRow label={t('common.amount')} amount={format.money(total, currency)} />;
}
