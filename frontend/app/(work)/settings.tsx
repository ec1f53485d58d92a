export { SettingsScreen as default } from '@/src/features/team/businesses/settings-screen';
