export { CardSettingsScreen as default } from '@/src/features/billing/card-links/card-settings-screen';
