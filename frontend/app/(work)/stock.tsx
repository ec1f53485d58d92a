export { StockScreen as default } from '@/src/features/catalogue/stock/stock-screen';
