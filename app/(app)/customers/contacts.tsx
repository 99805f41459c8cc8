export { ContactsScreen as default } from '@/src/features/customers/contacts-screen';
