import { VansScreen } from '@/src/features/field/van-sales/vans-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(VansScreen);
