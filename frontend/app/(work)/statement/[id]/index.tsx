import { StatementScreen } from '@/src/features/ledger/statement-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(StatementScreen);
