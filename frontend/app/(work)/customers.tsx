export { CustomersScreen as default } from '@/src/features/catalogue/customers/customers-screen';
