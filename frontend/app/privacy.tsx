export { PrivacyScreen as default } from '@/src/features/accounts/privacy-screen';
