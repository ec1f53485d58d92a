import { StandingOrdersScreen } from '@/src/features/field/standing-orders/standing-orders-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(StandingOrdersScreen);
