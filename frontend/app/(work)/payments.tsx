import { PaymentsScreen } from '@/src/features/billing/payments/payments-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(PaymentsScreen);
