import { RoundScreen } from '@/src/features/field/standing-orders/round-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(RoundScreen);
