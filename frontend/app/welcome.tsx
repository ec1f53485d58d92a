export { WelcomeScreen as default } from '@/src/features/accounts/welcome-screen';
