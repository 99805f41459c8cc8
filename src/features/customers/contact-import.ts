import { nameKey } from '@/core/catalog';
import type { Customer } from '@/core/records';
import type { Intent } from '@/src/data/saving';
import type { PhoneContact } from '@/src/services/contacts';

import { detailsOfContact, markDeleted, type ContactDetails } from './customer-writes';
import { PhoneBook, twinFinder, type Twin } from './directory';

/**
 * What importing a contact would do. `known` is already a customer and `repeat` is an earlier contact again,
 * so neither can be imported. `complete` gives its number to a customer of that name who has none.
 */
type Outcome = 'new' | 'known' | 'repeat' | 'namesake' | 'complete' | 'restore';

export interface Candidate extends ContactDetails {
  id: string;
  outcome: Outcome;
  /** The customer, or the earlier contact, that it matches. */
  match?: Pick<Customer, 'id' | 'name'>;
}

function outcomeBeside({ customer, by }: Twin, phone: string | null): Outcome {
  if (by === 'phone' || !phone) return customer.deleted ? 'restore' : 'known';
  return customer.phone || customer.deleted ? 'namesake' : 'complete';
}

export function candidatesOf(
  contacts: readonly PhoneContact[],
  customers: readonly Customer[],
  country: string | null,
): Candidate[] {
  const findTwin = twinFinder(customers, country);
  const byPhone = new PhoneBook<Candidate>(country);
  const byName = new Map<string, Candidate>();

  function judge(
    contact: PhoneContact,
    { name, phone }: ContactDetails,
  ): Pick<Candidate, 'outcome' | 'match'> {
    const twin = findTwin({ name, phones: contact.phones });
    if (twin?.by !== 'phone') {
      const sameName = byName.get(nameKey(name));
      const [samePerson] = phone ? contact.phones.flatMap((each) => byPhone.holdersOf(each)) : [sameName];
      if (samePerson) return { outcome: 'repeat', match: samePerson };
      if (sameName) return { outcome: 'namesake', match: sameName };
    }
    return twin ? { outcome: outcomeBeside(twin, phone), match: twin.customer } : { outcome: 'new' };
  }

  return contacts.flatMap((contact) => {
    const details = detailsOfContact(contact);
    if (details.name === '') return [];
    const candidate = { id: contact.id, ...details, ...judge(contact, details) };
    byName.set(nameKey(details.name), candidate);
    for (const phone of contact.phones) byPhone.add(phone, candidate);
    return candidate;
  });
}

export function isImportable({ outcome }: Candidate): boolean {
  return outcome !== 'known' && outcome !== 'repeat';
}

export function importWrite(
  { outcome, match, name, phone, email }: Candidate,
  newId: () => string,
): Intent<'customer.save'> {
  if (match && outcome === 'restore') return markDeleted(match, false);
  const data =
    match && outcome === 'complete'
      ? { id: match.id, name: match.name, phone }
      : { id: newId(), name, phone, email };
  return { type: 'customer.save', data };
}
