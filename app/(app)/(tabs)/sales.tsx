export { SalesScreen as default } from '@/src/features/documents/list/sales-screen';
