export { CostsScreen as default } from '@/src/features/office/profit/costs-screen';
