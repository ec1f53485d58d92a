export { SettingsScreen as default } from '@/src/features/businesses/settings-screen';
