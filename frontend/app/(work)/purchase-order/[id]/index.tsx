import { PurchaseOrderScreen } from '@/src/features/buying/purchase-orders/purchase-orders-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(PurchaseOrderScreen);
