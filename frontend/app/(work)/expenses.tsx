export { ExpensesScreen as default } from '@/src/features/buying/expenses/expenses-screen';
