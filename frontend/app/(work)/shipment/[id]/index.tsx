import { ShipmentScreen } from '@/src/features/store/shipments/shipment-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(ShipmentScreen);
