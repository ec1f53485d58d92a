import { DeliveryScreen } from '@/src/features/deliveries/delivery-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(DeliveryScreen);
