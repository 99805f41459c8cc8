export { RecordPaymentScreen as default } from '@/src/features/payments/record-payment-screen';
