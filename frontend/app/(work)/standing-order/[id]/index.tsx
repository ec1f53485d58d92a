import { StandingOrderScreen } from '@/src/features/field/standing-orders/standing-order-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(StandingOrderScreen);
