import { CustomerScreen } from '@/src/features/catalogue/customers/customer-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(CustomerScreen);
