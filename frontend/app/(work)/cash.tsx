export { CashScreen as default } from '@/src/features/billing/cash/cash-screen';
