import { CashHolderScreen } from '@/src/features/cash/cash-holder-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(CashHolderScreen);
