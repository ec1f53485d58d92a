export { CashAndBankScreen as default } from '@/src/features/buying/money-accounts/cash-and-bank-screen';
