import { CustomerFormScreen } from '@/src/features/catalogue/customers/customer-form-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(CustomerFormScreen);
