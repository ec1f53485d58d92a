import { LoadVanScreen } from '@/src/features/field/van-sales/load-van-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(LoadVanScreen);
