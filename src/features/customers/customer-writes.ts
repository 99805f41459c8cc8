import { LIMITS } from '@/core/limits';
import type { Customer } from '@/core/records';
import type { Intent } from '@/src/data/saving';
import type { PhoneContact } from '@/src/services/contacts';

export type ContactDetails = Pick<Customer, 'name' | 'phone' | 'email'>;
type Details = ContactDetails & Pick<Customer, 'creditLimit'>;

const OPTIONAL = ['phone', 'email', 'creditLimit'] as const;

/** Holds only the optional fields that differ from `before`, so it cannot undo another phone's edit of the rest. */
export function customerEdit(
  id: string,
  before: Details | undefined,
  after: Details,
): Intent<'customer.save'> {
  const changed = OPTIONAL.filter((name) => after[name] !== (before?.[name] ?? null));
  const fields = Object.fromEntries(changed.map((name) => [name, after[name]]));
  return { type: 'customer.save', data: { id, name: after.name, ...fields } };
}

export function markDeleted(
  { id, name }: Pick<Customer, 'id' | 'name'>,
  deleted: boolean,
): Intent<'customer.save'> {
  return { type: 'customer.save', data: { id, name, deleted } };
}

const clipped = (text: string): string => [...text].slice(0, LIMITS.nameLength).join('');

/** A contact that is only a number goes by that number. */
export function detailsOfContact({ name, phones: [phone], email }: PhoneContact): ContactDetails {
  return {
    name: clipped(name || phone || email || ''),
    phone: phone ? clipped(phone) : null,
    email: email && clipped(email),
  };
}
