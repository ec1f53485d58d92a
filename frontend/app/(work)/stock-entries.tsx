export { StockEntriesScreen as default } from '@/src/features/catalogue/stock/stock-history';
