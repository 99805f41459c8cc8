export { DesignsScreen as default } from '@/src/features/documents/designs/designs-screen';
