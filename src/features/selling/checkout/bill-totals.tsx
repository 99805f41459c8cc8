import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NO_MONEY, signOf } from '@/core/decimal';
import { Column } from '@/src/components/layout';
import { ValueRow } from '@/src/components/ui';
import { useFormat } from '@/src/i18n';
import { useBusiness } from '@/src/providers';

import type { Bill } from '../cart/bill';

export function BillTotals({ bill }: { bill: Bill }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const shopCurrency = useBusiness().currency;
  const { currency, terms } = bill;
  const isTaxed = signOf(terms.taxRate) > 0;
  const rate = format.percent(terms.taxRate);
  const tax = format.money(bill.taxAmount, currency);

  return (
    <Column gap={1}>
      {isTaxed && !terms.taxIncluded && (
        <>
          <ValueRow label={t('common.subtotal')} amount={format.money(bill.subtotal, currency)} />
          <ValueRow label={t('selling.terms.tax', { rate })} amount={tax} />
        </>
      )}
      {bill.rounding !== NO_MONEY && (
        <ValueRow label={t('selling.terms.rounding')} amount={format.signedMoney(bill.rounding, currency)} />
      )}
      <ValueRow strong label={t('common.total')} amount={format.money(bill.total, currency)} />
      {isTaxed && terms.taxIncluded && (
        <ValueRow label={t('selling.terms.taxIncluded', { rate })} amount={tax} />
      )}
      {currency !== shopCurrency && (
        <ValueRow
          label={t('selling.terms.worth', { currency: shopCurrency, rate: format.rate(terms.fxRate) })}
          amount={format.money(bill.baseTotal)}
        />
      )}
    </Column>
  );
}
