import { ProductsScreen } from '@/src/features/catalogue/products/products-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(ProductsScreen);
