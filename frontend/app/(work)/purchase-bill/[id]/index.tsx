import { BillScreen } from '@/src/features/buying/purchase-bills/bill-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(BillScreen);
