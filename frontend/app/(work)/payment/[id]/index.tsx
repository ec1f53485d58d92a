import { PaymentScreen } from '@/src/features/billing/payments/payment-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(PaymentScreen);
