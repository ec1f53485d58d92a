import { SettleScreen } from '@/src/features/field/van-sales/settle-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(SettleScreen);
