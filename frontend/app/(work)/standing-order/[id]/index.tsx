import { StandingOrderScreen } from '@/src/features/standing-orders/standing-order-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(StandingOrderScreen);
