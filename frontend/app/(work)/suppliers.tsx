import { SuppliersScreen } from '@/src/features/buying/suppliers/suppliers-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(SuppliersScreen);
