export { GoodsReceivedScreen as default } from '@/src/features/products/goods-received-screen';
