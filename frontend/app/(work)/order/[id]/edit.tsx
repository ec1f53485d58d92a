import { EditOrderScreen } from '@/src/features/selling/orders/edit-order-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(EditOrderScreen);
