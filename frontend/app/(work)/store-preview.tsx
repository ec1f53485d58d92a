export { StorePreviewScreen as default } from '@/src/features/store/store-preview-screen';
