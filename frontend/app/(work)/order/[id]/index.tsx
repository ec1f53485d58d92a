import { OrderScreen } from '@/src/features/orders/order-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(OrderScreen);
