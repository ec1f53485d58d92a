import { ExpenseScreen } from '@/src/features/buying/expenses/expense-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(ExpenseScreen);
