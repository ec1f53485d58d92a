export { ProductFormScreen as default } from '@/src/features/catalogue/products/product-form-screen';
