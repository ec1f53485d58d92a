import { NewStandingOrderScreen } from '@/src/features/field/standing-orders/standing-form-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(NewStandingOrderScreen);
