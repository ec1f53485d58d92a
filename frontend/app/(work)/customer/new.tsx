export { CustomerFormScreen as default } from '@/src/features/customers/customer-form-screen';
