export { LedgerScreen as default } from '@/src/features/customers/ledger/ledger-screen';
