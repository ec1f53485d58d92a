import { DeliveryScreen } from '@/src/features/field/deliveries/delivery-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(DeliveryScreen);
