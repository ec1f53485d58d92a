import { NewDeliveryScreen } from '@/src/features/deliveries/new-delivery-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(NewDeliveryScreen);
