import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NO_MONEY, cents, money } from '@/core/decimal';
import { totalsOf } from '@/core/pricing';
import type { PricingTerms } from '@/core/records';
import { AppText, Card, ValueRow } from '@/src/components/ui';
import { useFormat } from '@/src/i18n';

/** The price grows with the rounding step, so that rounding is always a small part of it. */
const ODD_CENTS = 12_342n;
const STEPS = 20n;

export function PriceExample(terms: Omit<PricingTerms, 'fxRate'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const price = ODD_CENTS + STEPS * cents(terms.roundTo ?? NO_MONEY);
  const { subtotal, taxAmount, rounding, total } = totalsOf(price, { ...terms, fxRate: '1' });

  return (
    <Card testID="price-example">
      <AppText variant="label" tone="brand">
        {t('settings.pricing.example', { price: format.money(money(price)) })}
      </AppText>
      <ValueRow label={t('common.subtotal')} amount={format.money(subtotal)} />
      {taxAmount !== NO_MONEY && <ValueRow label={t('common.tax')} amount={format.money(taxAmount)} />}
      {rounding !== NO_MONEY && (
        <ValueRow label={t('settings.pricing.rounding')} amount={format.signedMoney(rounding)} />
      )}
      <ValueRow strong label={t('common.total')} amount={format.money(total)} />
    </Card>
  );
}
