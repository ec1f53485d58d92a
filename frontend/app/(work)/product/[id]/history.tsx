import { StockHistoryScreen } from '@/src/features/catalogue/products/stock-history';
import { withParams } from '@/src/navigation/with-params';

export default withParams(StockHistoryScreen);
