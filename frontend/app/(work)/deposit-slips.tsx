export { DepositSlipsScreen as default } from '@/src/features/billing/cheques/deposit-slips-screen';
