import { ReceiptsScreen } from '@/src/features/buying/goods-receipts/receipts-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(ReceiptsScreen);
