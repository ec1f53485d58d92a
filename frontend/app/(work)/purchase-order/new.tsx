import { ToOrderScreen } from '@/src/features/buying/purchase-orders/to-order-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(ToOrderScreen);
