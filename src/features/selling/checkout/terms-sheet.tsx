import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NO_MONEY, signOf } from '@/core/decimal';
import { refuse } from '@/core/errors';
import { field } from '@/core/fields';
import { Sheet } from '@/src/components/feedback';
import {
  Bound,
  BoundInput,
  Labelled,
  LocaleField,
  SwitchRow,
  rule,
  useFormValue,
  useRuledForm,
} from '@/src/components/forms';
import { Button, ChoiceChips } from '@/src/components/ui';
import { useBusiness } from '@/src/providers';

import type { Bill } from '../cart/bill';
import { setCurrency, type Cart, type ChangeCart } from '../cart/cart';

interface TermsSheetProps {
  cart: Cart;
  bill: Bill;
  change: ChangeCart;
  onClose: () => void;
}

const TYPES = ['receipt', 'invoice'] as const;

/** A rate that is not shown is blank, so it can never be what holds the form back. */
const RULES = {
  type: rule.choice<Cart['type']>('receipt'),
  taxRate: rule.optional(rule.decimal('percent', field.percent)),
  currency: rule.choice(''),
  rate: rule.optional(rule.decimal('rate', field.rate)),
};

const unlessZero = (rate: string): string | null => (signOf(rate) > 0 ? rate : null);

/** The options that most sales never need. */
export function TermsSheet({ cart, bill, change, onClose }: TermsSheetProps): ReactElement {
  const { t } = useTranslation();
  const { currency: shopCurrency, defaultTaxRate } = useBusiness();
  const taxRate = unlessZero(bill.terms.taxRate);
  const form = useRuledForm(RULES, {
    type: cart.type,
    taxRate,
    currency: bill.currency,
    rate: cart.foreign?.rate,
  });
  const currency = useFormValue(form, 'currency') ?? shopCurrency;
  const [isTaxed, setTaxed] = useState(taxRate !== null);
  const isOwing = bill.shortfall !== NO_MONEY;

  const submit = form.submit((values) => {
    const foreign =
      currency === shopCurrency
        ? null
        : { currency, rate: values.rate ?? refuse('required', undefined, 'rate') };
    const tax = { taxRate: isTaxed ? (values.taxRate ?? refuse('required', undefined, 'taxRate')) : '0' };
    change((now) => ({ ...setCurrency(now, foreign), type: values.type, terms: { ...now.terms, ...tax } }));
    onClose();
  });

  function switchTax(on: boolean): void {
    setTaxed(on);
    form.set('taxRate', on ? (taxRate ?? unlessZero(defaultTaxRate)) : null);
  }

  function chooseCurrency(code: string): void {
    if (code !== currency) form.set('rate', null);
    form.set('currency', code);
  }

  return (
    <Sheet
      title={t('selling.terms.more')}
      dirty={form.dirty}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={submit} />}
    >
      <Labelled
        label={t('selling.terms.document')}
        hint={isOwing ? t('selling.terms.becomesInvoice') : undefined}
      >
        {!isOwing && (
          <Bound form={form} name="type">
            {(control) => (
              <ChoiceChips
                {...control}
                label={t('selling.terms.document')}
                options={TYPES.map((type) => ({ value: type, label: t(`common.documentType.${type}`) }))}
              />
            )}
          </Bound>
        )}
      </Labelled>
      <SwitchRow
        label={t('selling.terms.chargeTax')}
        hint={bill.terms.taxIncluded ? t('selling.terms.pricesIncludeTax') : undefined}
        value={isTaxed}
        onChange={switchTax}
      />
      {isTaxed && <BoundInput form={form} name="taxRate" label={t('selling.terms.taxRate')} />}
      <LocaleField kind="currency" value={currency} onChange={chooseCurrency} />
      {currency !== shopCurrency && (
        <BoundInput
          form={form}
          name="rate"
          label={t('selling.terms.rate')}
          hint={t('selling.terms.rateHint', { currency, shopCurrency })}
          prefix={`1 ${currency} =`}
          suffix={shopCurrency}
          onSubmitEditing={submit}
        />
      )}
    </Sheet>
  );
}
