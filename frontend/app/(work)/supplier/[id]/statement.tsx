import { SupplierStatementScreen } from '@/src/features/buying/suppliers/supplier-statement-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(SupplierStatementScreen);
