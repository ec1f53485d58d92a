export { SuppliersScreen as default } from '@/src/features/buying/suppliers/suppliers-screen';
