import { CustomerPricesScreen } from '@/src/features/catalogue/customers/customer-prices-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(CustomerPricesScreen);
