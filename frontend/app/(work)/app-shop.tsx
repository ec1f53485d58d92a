export { AppShopScreen as default } from '@/src/features/app-shop/app-shop-screen';
