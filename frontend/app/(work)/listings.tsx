export { ListingsScreen as default } from '@/src/features/store/store/listings-screen';
