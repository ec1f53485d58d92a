export { GodownsScreen as default } from '@/src/features/catalogue/stock/godowns-screen';
