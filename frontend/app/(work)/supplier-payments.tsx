import { SupplierPaymentsScreen } from '@/src/features/buying/supplier-payments/supplier-payments-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(SupplierPaymentsScreen);
