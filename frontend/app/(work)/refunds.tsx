import { RefundsScreen } from '@/src/features/payments/refunds-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(RefundsScreen);
