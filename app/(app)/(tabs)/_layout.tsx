export { TabsLayout as default } from '@/src/features/start/tabs-layout';
