import { CountSheetScreen } from '@/src/features/catalogue/stock/counting';
import { withParams } from '@/src/navigation/with-params';

export default withParams(CountSheetScreen);
