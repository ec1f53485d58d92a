export { AccountScreen as default } from '@/src/features/team/accounts/account-screen';
