import { ReceiptScreen } from '@/src/features/buying/goods-receipts/receipt-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(ReceiptScreen);
