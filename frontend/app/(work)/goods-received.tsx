export { GoodsReceivedScreen as default } from '@/src/features/catalogue/stock/goods-received-screen';
