import { ReportScreen } from '@/src/features/office/reports/reports-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(ReportScreen);
