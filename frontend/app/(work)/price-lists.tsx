export { PriceListsScreen as default } from '@/src/features/selling/price-lists/price-lists-screen';
