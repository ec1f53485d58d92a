export { CouponsScreen as default } from '@/src/features/store/coupons/coupons-screen';
