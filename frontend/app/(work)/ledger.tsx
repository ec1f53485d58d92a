import { LedgerScreen } from '@/src/features/billing/ledger/ledger-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(LedgerScreen);
