export { ShopScreen as default } from '@/src/features/shop/shop-screen';
