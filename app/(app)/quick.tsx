export { QuickScreen as default } from '@/src/features/selling/quick/quick-screen';
