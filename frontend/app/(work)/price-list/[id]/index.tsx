import { PriceListScreen } from '@/src/features/selling/price-lists/price-list-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(PriceListScreen);
