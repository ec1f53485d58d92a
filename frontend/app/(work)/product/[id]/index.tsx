import { ProductScreen } from '@/src/features/catalogue/products/product-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(ProductScreen);
