import { BatchesScreen } from '@/src/features/catalogue/stock/batches-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(BatchesScreen);
