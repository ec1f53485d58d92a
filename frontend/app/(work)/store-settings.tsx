export { StoreSettingsScreen as default } from '@/src/features/store/store-settings-screen';
