import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmDiscard, useToast } from '@/src/components/feedback';
import { Bound, BoundInput, LocaleField, useFormValue, useRuledForm } from '@/src/components/forms';
import { Column, Page, Row } from '@/src/components/layout';
import { AppText, Button, Fold, SectionHeading } from '@/src/components/ui';
import { DeleteAccountButton } from '@/src/features/accounts/deletion/delete-account-button';
import { Invitations } from '@/src/features/accounts/invitations';
import { ShopRecoveryCard } from '@/src/features/backup/shop-recovery-card';
import { PictureField } from '@/src/features/pictures';
import { useAccount, useApi, useBooksKeeper, useLanguage } from '@/src/providers';
import { useServices } from '@/src/services';
import type { Picture } from '@/src/services/pickers';

import { ContactFields, DocumentLanguageField, PlaceFields, PricingFields } from './shop-fields';
import { SHOP_RULES, settingsOf } from './shop-form';
import { countryUsing, likelyPlace, usualRounding } from './shop-region';
import { useCurrencyChange } from './use-currency-change';

export function SetupScreen(): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const account = useAccount();
  const keeper = useBooksKeeper();
  const toast = useToast();
  const confirmDiscard = useConfirmDiscard();
  const { phone } = useServices();
  const { language } = useLanguage();
  const [place] = useState(() => likelyPlace(phone.region()));
  const [logo, setLogo] = useState<Picture | null>(null);
  const form = useRuledForm(SHOP_RULES, {
    ...place,
    language,
    roundTo: usualRounding(place.currency),
    nextDocNumber: 1,
  });
  const country = useFormValue(form, 'country') ?? null;
  const changeCurrency = useCurrencyChange(form);
  const isInvited = Boolean(account?.invitations.length);

  function chooseCurrency(chosen: string): void {
    changeCurrency(chosen);
    form.set('country', countryUsing(chosen, country));
  }

  const save = form.submit((values) => {
    const { logoUrl, ...details } = settingsOf(values);
    return keeper.setUpShop(details, logo?.bytes);
  });

  async function signOut(): Promise<void> {
    if ((form.dirty || logo) && !(await confirmDiscard())) return;
    await api.signOut().catch(toast.fail);
  }

  return (
    <Page
      title={t('settings.setup.title')}
      subtitle={t('settings.setup.subtitle')}
      onBack={null}
      error={form.failure}
      footer={<Button label={t('settings.setup.open')} onPress={save} />}
    >
      {account && <ShopRecoveryCard email={account.email} />}
      {isInvited && (
        <>
          <Invitations />
          <SectionHeading title={t('settings.setup.orYourOwn')} />
        </>
      )}
      <BoundInput form={form} name="name" label={t('settings.name')} autoCapitalize="words" />
      <Bound form={form} name="currency">
        {(control) => (
          <LocaleField
            kind="currency"
            hint={t('settings.place.currencyHint')}
            {...control}
            onChange={chooseCurrency}
          />
        )}
      </Bound>
      <Fold label={t('settings.setup.more')}>
        <PictureField kind="logo" label={t('settings.logo')} value={logo} onChange={setLogo} />
        <ContactFields form={form} />
        <PricingFields form={form} />
        <SectionHeading title={t('settings.place.heading')} />
        <DocumentLanguageField form={form} />
        <PlaceFields form={form} />
      </Fold>
      <Column fill justify="flex-end" gap={4}>
        {!isInvited && <Invitations />}
        <Column gap={0} align="center">
          <AppText variant="small" tone="soft" align="center">
            {t('start.signedInAs', { email: account?.email })}
          </AppText>
          <Row wrap gap={0} justify="center">
            <Button variant="quiet" compact label={t('start.signOut')} onPress={signOut} />
            <DeleteAccountButton />
          </Row>
        </Column>
      </Column>
    </Page>
  );
}
