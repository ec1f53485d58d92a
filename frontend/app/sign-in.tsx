export { SignInScreen as default } from '@/src/features/accounts/sign-in-screen';
