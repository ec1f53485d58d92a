export { StorePreviewScreen as default } from '@/src/features/store/store/store-preview-screen';
