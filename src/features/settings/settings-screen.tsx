import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { documentNumber } from '@/core/apply/posting';
import { useConfirm, useToast } from '@/src/components/feedback';
import { Bound, BoundInput, LocaleField, useLeaveGuard, useRuledForm } from '@/src/components/forms';
import { Page } from '@/src/components/layout';
import { Button, SectionHeading } from '@/src/components/ui';
import { StoredPictureField } from '@/src/features/pictures';
import { RoleGate } from '@/src/features/premium';
import { SyncNotice, useCorrection } from '@/src/features/sync';
import { useFormat } from '@/src/i18n';
import { useBooks, useBusiness } from '@/src/providers';

import { ContactFields, DocumentLanguageField, PlaceFields, PricingFields } from './shop-fields';
import { SHOP_RULES, changedSettings, settingsWrite, valuesOf } from './shop-form';
import { useCurrencyChange } from './use-currency-change';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <RoleGate right="own" title={t('settings.title')}>
      <SettingsForm />
    </RoleGate>
  );
}

function SettingsForm(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const confirm = useConfirm();
  const books = useBooks();
  const business = useBusiness();
  const { currency, currencyLocked } = business;
  const [shown] = useState(business);
  const corrected = useCorrection('business.save');
  const form = useRuledForm(
    SHOP_RULES,
    valuesOf({ ...shown, ...corrected, ...(currencyLocked && { currency }) }),
  );
  const leave = useLeaveGuard(form.dirty);
  const changeCurrency = useCurrencyChange(form);

  async function mayNumberFrom(next: number): Promise<boolean> {
    if (next < business.nextDocNumber) {
      form.setError('nextDocNumber', t('settings.numbering.tooLow', { least: business.nextDocNumber }));
      return false;
    }
    return confirm({
      title: t('settings.numbering.ask', { number: format.leftToRight(documentNumber('invoice', next)) }),
      message: t('settings.numbering.forGood'),
      confirmLabel: t('settings.numbering.raise'),
    });
  }

  const save = form.submit(async (values) => {
    const changes = changedSettings(shown, values);
    if (changes.nextDocNumber && !(await mayNumberFrom(changes.nextDocNumber))) return false;
    if (corrected || Object.keys(changes).length > 0) {
      // Another phone's first sale can lock the currency while this form is open.
      await books.save([settingsWrite(business, { ...changes, ...(currencyLocked && { currency }) })]);
      toast.show(t('common.saved'));
    }
    return leave();
  });

  return (
    <Page
      title={t('settings.title')}
      error={form.failure}
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      <SyncNotice recordId={business.id} />
      <BoundInput form={form} name="name" label={t('settings.name')} autoCapitalize="words" />
      <Bound form={form} name="logoUrl">
        {({ value, onChange }) => (
          <StoredPictureField kind="logo" label={t('settings.logo')} value={value} onChange={onChange} />
        )}
      </Bound>
      <ContactFields form={form} />
      <PricingFields form={form} />

      <SectionHeading title={t('settings.documents.heading')} />
      <DocumentLanguageField form={form} />
      <BoundInput
        form={form}
        name="paymentTermDays"
        label={t('settings.documents.term')}
        hint={t('settings.documents.termHint')}
        next="nextDocNumber"
      />
      <BoundInput
        form={form}
        name="nextDocNumber"
        label={t('settings.numbering.next')}
        hint={t('settings.numbering.hint')}
        next="footer"
      />
      <BoundInput
        form={form}
        name="footer"
        label={t('settings.documents.footer')}
        hint={t('settings.documents.footerHint')}
        multiline
      />

      <SectionHeading title={t('settings.place.heading')} />
      <Bound form={form} name="currency">
        {(control) => (
          <LocaleField
            kind="currency"
            hint={t('settings.place.currencyHint')}
            {...control}
            onChange={changeCurrency}
            {...(currencyLocked && { disabled: true, value: currency, hint: t('errors.currency_locked') })}
          />
        )}
      </Bound>
      <PlaceFields form={form} />
    </Page>
  );
}
