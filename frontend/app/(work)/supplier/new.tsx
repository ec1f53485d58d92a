import { SupplierFormScreen } from '@/src/features/buying/suppliers/supplier-form-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(SupplierFormScreen);
