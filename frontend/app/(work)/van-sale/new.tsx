import { VanSaleScreen } from '@/src/features/field/van-sales/van-sale-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(VanSaleScreen);
