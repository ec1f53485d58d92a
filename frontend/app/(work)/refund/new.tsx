import { RefundFormScreen } from '@/src/features/billing/payments/refund-form-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(RefundFormScreen);
