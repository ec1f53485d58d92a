import { ExpenseFormScreen } from '@/src/features/buying/expenses/expense-form-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(ExpenseFormScreen);
