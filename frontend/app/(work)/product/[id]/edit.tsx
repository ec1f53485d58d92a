import { ProductFormScreen } from '@/src/features/catalogue/products/product-form-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(ProductFormScreen);
