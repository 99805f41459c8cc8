export { SuppliersScreen as default } from '@/src/features/suppliers/suppliers-screen';
