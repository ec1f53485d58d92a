import { CorrectBillScreen } from '@/src/features/buying/purchase-bills/bill-form-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(CorrectBillScreen);
