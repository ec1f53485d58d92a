import { NewStandingOrderScreen } from '@/src/features/standing-orders/standing-form-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(NewStandingOrderScreen);
