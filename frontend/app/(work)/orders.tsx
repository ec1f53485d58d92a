import { OrdersScreen } from '@/src/features/selling/orders/orders-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(OrdersScreen);
