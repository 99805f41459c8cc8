import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Customer } from '@/core/records';
import { Sheet } from '@/src/components/feedback';
import { BoundInput, useFormValue, useRuledForm } from '@/src/components/forms';
import { Notice } from '@/src/components/ui';
import { useBooks, useNewId } from '@/src/providers';

import { NAME_AND_PHONE } from './customer-rules';
import type { ContactDetails } from './customer-writes';
import { SaveCustomerButton, TwinNotice, useTwinFinder } from './twin-notice';

export interface NewCustomerStart extends Partial<ContactDetails> {
  /** Why the details have to be typed. */
  reason?: string;
}

interface NewCustomerSheetProps {
  start: NewCustomerStart;
  /** The new customer, or the one whom they turned out to be. */
  onDone: (customer: Customer) => unknown;
  onClose: () => void;
}

export function NewCustomerSheet({ start, onDone, onClose }: NewCustomerSheetProps): ReactElement {
  const { t } = useTranslation();
  const books = useBooks();
  const [id] = useNewId();
  const form = useRuledForm(NAME_AND_PHONE, start);
  const name = useFormValue(form, 'name') ?? '';
  const phone = useFormValue(form, 'phone');
  const twin = useTwinFinder()({ name, phones: phone ? [phone] : [] }, id);

  const save = form.submit(async (values) => {
    const changes = await books.save([
      { type: 'customer.save', data: { id, email: start.email, ...values } },
    ]);
    if (changes.customers?.[0]) await onDone(changes.customers[0]);
  });

  return (
    <Sheet
      title={t('customers.new')}
      onClose={onClose}
      dirty={form.dirty}
      error={form.failure}
      footer={<SaveCustomerButton twin={twin} onPress={save} />}
    >
      {start.reason ? <Notice message={start.reason} /> : null}
      <BoundInput
        form={form}
        name="name"
        label={t('common.name')}
        content="name"
        next="phone"
        autoFocus={!start.name}
      />
      <BoundInput
        form={form}
        name="phone"
        label={t('common.phone')}
        hint={t('customers.form.phoneHint')}
        content="phone"
        autoFocus={Boolean(start.name) && !start.phone}
        onSubmitEditing={twin ? undefined : save}
      />
      {twin && (
        <TwinNotice
          twin={twin}
          action={{ label: t('customers.twin.use'), onPress: () => onDone(twin.customer) }}
        />
      )}
    </Sheet>
  );
}
