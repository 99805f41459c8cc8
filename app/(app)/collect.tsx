export { CollectScreen as default } from '@/src/features/collect/collect-screen';
