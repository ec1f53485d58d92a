import { StatementScreen } from '@/src/features/billing/ledger/statement-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(StatementScreen);
