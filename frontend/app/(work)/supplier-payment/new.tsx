import { SupplierPaymentFormScreen } from '@/src/features/buying/supplier-payments/supplier-payment-form-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(SupplierPaymentFormScreen);
