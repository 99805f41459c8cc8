export { ImportScreen as default } from '@/src/features/import/import-screen';
