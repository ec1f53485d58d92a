import { NewDeliveryScreen } from '@/src/features/field/deliveries/new-delivery-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(NewDeliveryScreen);
