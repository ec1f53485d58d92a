import { BookScreen } from '@/src/features/buying/money-accounts/book-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(BookScreen);
