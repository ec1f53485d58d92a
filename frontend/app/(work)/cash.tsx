export { CashScreen as default } from '@/src/features/cash/cash-screen';
