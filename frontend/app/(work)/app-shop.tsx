export { AppShopScreen as default } from '@/src/features/team/app-shop/app-shop-screen';
