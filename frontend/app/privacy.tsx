export { PrivacyScreen as default } from '@/src/features/team/accounts/privacy-screen';
