export { ReturnScreen as default } from '@/src/features/documents/returns/return-screen';
