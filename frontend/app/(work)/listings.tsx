export { ListingsScreen as default } from '@/src/features/store/listings-screen';
