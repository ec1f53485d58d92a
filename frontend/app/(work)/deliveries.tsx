import { DeliveriesScreen } from '@/src/features/field/deliveries/deliveries-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(DeliveriesScreen);
