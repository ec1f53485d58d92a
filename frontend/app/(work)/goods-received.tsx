export { GoodsReceivedScreen as default } from '@/src/features/catalogue/products/goods-received-screen';
