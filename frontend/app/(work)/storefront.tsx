export { StorefrontScreen as default } from '@/src/features/store/storefront-screen';
