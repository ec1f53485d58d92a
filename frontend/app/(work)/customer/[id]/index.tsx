import { CustomerScreen } from '@/src/features/customers/customer-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(CustomerScreen);
