export { SignInScreen as default } from '@/src/features/team/accounts/sign-in-screen';
