import { refuse } from '@/core/errors';
import type { Contacts, PhoneContact } from '@/src/services/contacts';

import type { Outside } from './outside';

export function createContactsStandIn(
  outside: Outside,
  choose: (contacts: PhoneContact[]) => Promise<PhoneContact | null>,
): Contacts {
  const { state } = outside;
  const readable = (): PhoneContact[] =>
    outside.isDenied('contacts')
      ? refuse('contact_unreadable')
      : state.contacts.slice(0, state.contactsShared ?? undefined);

  return {
    async requestAccess() {
      if (outside.isDenied('contacts')) return 'denied';
      return state.contactsShared === null ? 'all' : 'limited';
    },
    async pick() {
      const picked = await choose(state.contacts);
      return !picked || readable().includes(picked) ? picked : refuse('contact_unreadable');
    },
    list: async () => readable(),
    async shareMore() {
      state.contactsShared = state.contacts.length;
      outside.changed();
    },
  };
}
