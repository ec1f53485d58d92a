import { ReceiptFormScreen } from '@/src/features/buying/goods-receipts/receipt-form-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(ReceiptFormScreen);
