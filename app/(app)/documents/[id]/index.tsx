export { DocumentScreen as default } from '@/src/features/documents/document-screen';
