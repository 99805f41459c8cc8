export { ShopLayout as default } from '@/src/features/start/shop-layout';

export const unstable_settings = { anchor: '(tabs)' };
