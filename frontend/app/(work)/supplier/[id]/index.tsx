import { SupplierScreen } from '@/src/features/buying/suppliers/supplier-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(SupplierScreen);
