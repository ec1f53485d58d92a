export { StorefrontScreen as default } from '@/src/features/store/store/storefront-screen';
