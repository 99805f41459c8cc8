import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { problemOf } from '@/core/errors';
import type { Customer } from '@/core/records';
import { IconDisc, ListRow } from '@/src/components/ui';
import type { Intent } from '@/src/data/saving';
import { useSingleFlight } from '@/src/hooks';
import { problemText } from '@/src/i18n';
import { useBooks, useSave } from '@/src/providers';
import { useServices } from '@/src/services';
import type { PhoneContact } from '@/src/services/contacts';

import { detailsFromQuery } from './customer-search';
import { detailsOfContact, markDeleted } from './customer-writes';
import { twinFinder } from './directory';
import { NewCustomerSheet, type NewCustomerStart } from './new-customer-sheet';

interface AddCustomerRowsProps {
  /** What was typed in the search above. */
  query: string;
  onPick: (customer: Customer) => void;
}

/** The two ways to a customer who is not on the list: typing them in, and the phone's contacts. */
export function AddCustomerRows({ query, onPick }: AddCustomerRowsProps): ReactElement {
  const { t } = useTranslation();
  const { contacts } = useServices();
  const { store, newId } = useBooks();
  const { save } = useSave();
  const [start, setStart] = useState<NewCustomerStart | null>(null);

  async function saveAndPick(intent: Intent): Promise<void> {
    const result = await save(intent);
    if (result.ok && result.changes.customers?.[0]) await pick(result.changes.customers[0]);
  }

  async function pick(customer: Customer): Promise<void> {
    if (customer.deleted) return saveAndPick(markDeleted(customer, false));
    setStart(null);
    onPick(customer);
  }

  async function takeContact(contact: PhoneContact): Promise<void> {
    const { customers, business } = store.getState();
    const twin = twinFinder(customers.all(), business?.country ?? null)(contact);
    const details = detailsOfContact(contact);
    if (twin?.by === 'phone') await pick(twin.customer);
    else if (twin || !contact.name) setStart({ ...details, name: contact.name });
    else await saveAndPick({ type: 'customer.save', data: { id: newId(), ...details } });
  }

  const [pickContact] = useSingleFlight(async () => {
    const typeInstead = (reason: string): void => setStart({ reason });
    try {
      if ((await contacts.requestAccess()) === 'denied') return typeInstead(t('customers.contacts.denied'));
      const contact = await contacts.pick();
      if (contact) await takeContact(contact);
    } catch (error) {
      typeInstead(problemText(problemOf(error)));
    }
  });

  return (
    <>
      <ListRow
        title={query ? t('customers.picker.addNamed', { name: query }) : t('customers.new')}
        titleTone="brand"
        leading={<IconDisc name="account-plus-outline" />}
        onPress={() => setStart(detailsFromQuery(query))}
      />
      {query === '' && (
        <ListRow
          title={t('customers.picker.fromContacts')}
          titleTone="brand"
          leading={<IconDisc name="contacts-outline" />}
          onPress={pickContact}
        />
      )}
      {start && <NewCustomerSheet start={start} onDone={pick} onClose={() => setStart(null)} />}
    </>
  );
}
