import { CashHolderScreen } from '@/src/features/billing/cash/cash-holder-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(CashHolderScreen);
