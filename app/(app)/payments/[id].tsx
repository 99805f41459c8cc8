export { PaymentScreen as default } from '@/src/features/documents/payment-screen';
