import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Day } from '@/core/dates';
import { negated, signOf } from '@/core/decimal';
import { field } from '@/core/fields';
import type { Customer } from '@/core/records';
import {
  Bound,
  BoundInput,
  DateField,
  rule,
  useFormValue,
  useLeaveGuard,
  useRuledForm,
  type RuledForm,
} from '@/src/components/forms';
import { Page } from '@/src/components/layout';
import { Fold, PillTabs } from '@/src/components/ui';
import type { Intent } from '@/src/data/saving';
import { useCorrection } from '@/src/features/sync';
import { useBooks, useBooksState, useMay, useNewId, useToday } from '@/src/providers';

import { CustomerMissing } from './customer-missing';
import { NAME_AND_PHONE } from './customer-rules';
import { customerEdit } from './customer-writes';
import { DeleteCustomer } from './delete-customer';
import { SaveCustomerButton, TwinNotice, useTwinFinder } from './twin-notice';

const SIDES = ['owes', 'credit'] as const;

const RULES = {
  ...NAME_AND_PHONE,
  email: rule.optional(rule.text(field.email)),
  creditLimit: rule.optional(rule.decimal('money', field.money)),
  opening: rule.optional(rule.decimal('money', field.money)),
  side: rule.choice<(typeof SIDES)[number]>('owes'),
  since: rule.choice<Day | null>(null),
};

export function CustomerFormScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const customer = useBooksState(({ customers }) => customers.get(id ?? ''));
  return id && !customer ? <CustomerMissing /> : <CustomerForm key={id} customer={customer} />;
}

function CustomerForm({ customer }: { customer?: Customer }): ReactElement {
  const { t } = useTranslation();
  const books = useBooks();
  const maySetBalance = useMay('void');
  const [newId] = useNewId();
  const [openingId] = useNewId();
  // What changed is judged against what the form showed, whatever another phone has saved since.
  const [before] = useState(customer);
  const corrected = useCorrection('customer.save');
  const id = customer?.id ?? corrected?.id ?? newId;
  const form = useRuledForm(RULES, { ...before, ...corrected });
  const leave = useLeaveGuard(form.dirty);

  const name = useFormValue(form, 'name');
  const phone = useFormValue(form, 'phone');
  const twin = useTwinFinder()(
    {
      name: name && name !== before?.name ? name : '',
      phones: phone && phone !== before?.phone ? [phone] : [],
    },
    id,
  );

  const save = form.submit(async ({ opening, side, since, ...details }) => {
    const latestName = customer && details.name === before?.name ? customer.name : details.name;
    const intents: Intent[] = [customerEdit(id, before, { ...details, name: latestName })];
    if (opening && signOf(opening) > 0) {
      const entry =
        side === 'owes'
          ? { amount: opening, date: since ?? books.today() }
          : { amount: negated(opening), date: books.today() };
      intents.push({
        type: 'adjustment.create',
        data: { id: openingId, customerId: id, kind: 'opening', ...entry },
      });
    }
    await books.save(intents);
    leave(customer ? undefined : () => router.replace(`/customers/${id}`));
  });

  const rarer = (
    <>
      <BoundInput form={form} name="email" label={t('common.email')} content="email" next="creditLimit" />
      <BoundInput
        form={form}
        name="creditLimit"
        label={t('customers.creditLimit')}
        hint={t('customers.form.limitHint')}
      />
    </>
  );

  return (
    <Page
      title={customer ? t('customers.edit') : t('customers.new')}
      error={form.failure}
      footer={<SaveCustomerButton twin={twin} onPress={save} />}
    >
      <BoundInput
        form={form}
        name="name"
        label={t('common.name')}
        content="name"
        next="phone"
        autoFocus={!customer}
      />
      <BoundInput
        form={form}
        name="phone"
        label={t('common.phone')}
        hint={t('customers.form.phoneHint')}
        content="phone"
      />
      {twin && (
        <TwinNotice
          twin={twin}
          action={{
            label: t('customers.twin.open'),
            onPress: () => router.push(`/customers/${twin.customer.id}`),
          }}
        />
      )}
      {/* A refused customer's opening balance is a separate write, which is still in the outbox. */}
      {!customer && !corrected && maySetBalance && <OpeningBalance form={form} />}
      {customer ? rarer : <Fold label={t('customers.form.more')}>{rarer}</Fold>}
      {customer && !customer.deleted && (
        <DeleteCustomer customer={customer} onDeleted={() => leave(() => router.dismissTo('/customers'))} />
      )}
    </Page>
  );
}

function OpeningBalance({ form }: { form: RuledForm<typeof RULES> }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const isTyped = useFormValue(form, 'opening') !== null;
  const side = useFormValue(form, 'side');
  const sides = SIDES.map((value) => ({ value, label: t(`customers.standing.${value}`) }));

  return (
    <>
      <BoundInput
        form={form}
        name="opening"
        label={t('customers.form.opening')}
        hint={t('customers.form.openingHint')}
      />
      {isTyped && (
        <Bound form={form} name="side">
          {(control) => <PillTabs label={t('common.balance')} options={sides} {...control} />}
        </Bound>
      )}
      {isTyped && side === 'owes' && (
        <Bound form={form} name="since">
          {({ value, onChange }) => (
            <DateField
              label={t('customers.form.owingSince')}
              latest={today}
              value={value ?? today}
              onChange={onChange}
            />
          )}
        </Bound>
      )}
    </>
  );
}
