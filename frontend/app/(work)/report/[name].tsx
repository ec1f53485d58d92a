import { ReportScreen } from '@/src/features/office/report-tables/reports-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(ReportScreen);
