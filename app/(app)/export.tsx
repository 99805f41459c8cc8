export { ExportScreen as default } from '@/src/features/export/export-screen';
