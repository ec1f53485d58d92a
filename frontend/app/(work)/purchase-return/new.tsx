import { PurchaseReturnFormScreen } from '@/src/features/buying/supplier-notes/return-form-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(PurchaseReturnFormScreen);
