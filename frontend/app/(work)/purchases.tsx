import { PurchasesScreen } from '@/src/features/buying/purchase-bills/purchases-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(PurchasesScreen);
