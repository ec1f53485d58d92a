import { CustomerFormScreen } from '@/src/features/customers/customer-form-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(CustomerFormScreen);
