import { CardLinkFormScreen } from '@/src/features/billing/payments/payment-form-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(CardLinkFormScreen);
