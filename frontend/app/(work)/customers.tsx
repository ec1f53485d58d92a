export { CustomersScreen as default } from '@/src/features/customers/customers-screen';
