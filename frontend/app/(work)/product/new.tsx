export { ProductFormScreen as default } from '@/src/features/products/product-form-screen';
