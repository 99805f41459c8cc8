import {
  Contact,
  ContactField,
  ContactsSortOrder,
  type PartialContactDetails,
  requestPermissionsAsync,
} from 'expo-contacts';

import type { Contacts, PhoneContact } from '@/src/services/contacts';

import { refusing } from './refusing';
import { waitForDismissal } from './system-dismissal';

const FIELDS = [
  ContactField.FULL_NAME,
  ContactField.COMPANY,
  ContactField.PHONES,
  ContactField.EMAILS,
] as const;

function contactOf({
  id,
  fullName,
  company,
  phones,
  emails,
}: PartialContactDetails<typeof FIELDS>): PhoneContact {
  return {
    id,
    name: fullName?.trim() || company?.trim() || '',
    phones: phones?.flatMap((phone) => phone.number || []) ?? [],
    email: emails?.find((email) => email.address)?.address ?? null,
  };
}

export const contacts: Contacts = {
  async requestAccess() {
    const { granted, accessPrivileges } = await requestPermissionsAsync();
    if (!granted) return 'denied';
    return accessPrivileges === 'limited' ? 'limited' : 'all';
  },
  pick: () =>
    refusing('contact_unreadable', async () => {
      const picked = await Contact.presentPicker();
      await waitForDismissal();
      return picked ? contactOf(await picked.getDetails(FIELDS)) : null;
    }),
  list: () =>
    refusing('contact_unreadable', async () => {
      const all = await Contact.getAllDetails(FIELDS, { sortOrder: ContactsSortOrder.UserDefault });
      return all.map(contactOf);
    }),
  async shareMore() {
    await Contact.presentAccessPicker();
  },
};
