export { ProductsScreen as default } from '@/src/features/catalogue/products/products-screen';
