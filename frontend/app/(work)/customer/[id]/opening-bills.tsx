import { OpeningBillsScreen } from '@/src/features/billing/ledger/opening-bills-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(OpeningBillsScreen);
