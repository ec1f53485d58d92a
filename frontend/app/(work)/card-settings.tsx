export { CardSettingsScreen as default } from '@/src/features/card-links/card-settings-screen';
