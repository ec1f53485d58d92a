import { OrderScreen } from '@/src/features/selling/orders/order-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(OrderScreen);
