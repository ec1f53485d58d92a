import { RefundsScreen } from '@/src/features/billing/payments/refunds-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(RefundsScreen);
