export { WelcomeScreen as default } from '@/src/features/team/accounts/welcome-screen';
