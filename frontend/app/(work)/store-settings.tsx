export { StoreSettingsScreen as default } from '@/src/features/store/store/store-settings-screen';
