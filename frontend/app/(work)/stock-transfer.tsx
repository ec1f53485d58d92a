import { TransferScreen } from '@/src/features/catalogue/stock/transfer-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(TransferScreen);
