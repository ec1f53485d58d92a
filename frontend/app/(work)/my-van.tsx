import { MyVanScreen } from '@/src/features/field/van-sales/my-van-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(MyVanScreen);
