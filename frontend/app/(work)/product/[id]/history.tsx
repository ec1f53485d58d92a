import { StockHistoryScreen } from '@/src/features/catalogue/stock/stock-history';
import { withParams } from '@/src/navigation/with-params';

export default withParams(StockHistoryScreen);
