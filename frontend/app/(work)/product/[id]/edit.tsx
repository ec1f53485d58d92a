import { ProductFormScreen } from '@/src/features/products/product-form-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(ProductFormScreen);
