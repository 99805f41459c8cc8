export { ReceiveScreen as default } from '@/src/features/inventory/receive/receive-screen';
