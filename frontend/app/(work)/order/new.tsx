import { NewOrderScreen } from '@/src/features/selling/orders/new-order-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(NewOrderScreen);
