import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Bound, BoundInput, LocaleField, SwitchRow, useFormValue } from '@/src/components/forms';
import { SectionHeading } from '@/src/components/ui';
import { LocaleProvider } from '@/src/i18n';

import { PriceExample } from './price-example';
import type { ShopForm } from './shop-form';

interface FieldsProps {
  form: ShopForm;
}

export function ContactFields({ form }: FieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <BoundInput form={form} name="address" label={t('settings.address')} multiline />
      <BoundInput form={form} name="phone" label={t('common.phone')} content="phone" next="taxId" />
      <BoundInput form={form} name="taxId" label={t('settings.taxId')} autoCorrect={false} next="bankName" />
      <SectionHeading title={t('settings.bank.heading')} />
      <BoundInput form={form} name="bankName" label={t('settings.bank.name')} next="accountName" />
      <BoundInput
        form={form}
        name="accountName"
        label={t('settings.bank.accountName')}
        content="name"
        next="accountNumber"
      />
      {/* An IBAN has letters, so this takes the full keyboard. */}
      <BoundInput
        form={form}
        name="accountNumber"
        label={t('settings.bank.accountNumber')}
        hint={t('settings.bank.hint')}
        autoCorrect={false}
      />
    </>
  );
}

export function PricingFields({ form }: FieldsProps): ReactElement {
  const { t } = useTranslation();
  const currency = useFormValue(form, 'currency');
  const country = useFormValue(form, 'country');
  const taxRate = useFormValue(form, 'defaultTaxRate') ?? '0';
  const taxIncluded = useFormValue(form, 'taxIncluded') ?? false;
  const roundTo = useFormValue(form, 'roundTo') ?? null;

  return (
    <LocaleProvider currency={currency} country={country}>
      <SectionHeading title={t('settings.pricing.heading')} />
      <BoundInput form={form} name="defaultTaxRate" label={t('settings.pricing.taxRate')} />
      <Bound form={form} name="taxIncluded">
        {(control) => (
          <SwitchRow
            label={t('settings.pricing.taxIncluded')}
            hint={t('settings.pricing.taxIncludedHint')}
            {...control}
          />
        )}
      </Bound>
      <BoundInput
        form={form}
        name="roundTo"
        label={t('settings.pricing.roundTo')}
        hint={t('settings.pricing.roundToHint')}
      />
      {(roundTo !== null || taxRate !== '0') && <PriceExample {...{ taxRate, taxIncluded, roundTo }} />}
    </LocaleProvider>
  );
}

export function DocumentLanguageField({ form }: FieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Bound form={form} name="language">
      {(control) => <LocaleField kind="language" label={t('settings.documents.language')} {...control} />}
    </Bound>
  );
}

export function PlaceFields({ form }: FieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Bound form={form} name="country">
        {(control) => <LocaleField kind="country" hint={t('settings.place.countryHint')} {...control} />}
      </Bound>
      <Bound form={form} name="timeZone">
        {(control) => <LocaleField kind="timeZone" hint={t('settings.place.timeZoneHint')} {...control} />}
      </Bound>
    </>
  );
}
