export { PrinterScreen as default } from '@/src/features/printer/printer-screen';
