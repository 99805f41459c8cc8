export interface PhoneContact {
  id: string;
  /** Empty for a contact that is only a number. */
  name: string;
  /** As the user typed them. */
  phones: string[];
  email: string | null;
}

/** `limited`: the iPhone's user shares only some contacts with the app. */
export type ContactsAccess = 'all' | 'limited' | 'denied';

export interface Contacts {
  /** Shows the system's prompt if there is still one to show. Call it before anything else here. */
  requestAccess(): Promise<ContactsAccess>;
  /** Null on cancel. Refuses with `contact_unreadable` for one outside a limited access. */
  pick(): Promise<PhoneContact | null>;
  list(): Promise<PhoneContact[]>;
  /** Under limited access, lets the user share more. List again afterwards. */
  shareMore(): Promise<void>;
}
