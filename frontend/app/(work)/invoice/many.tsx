export { InvoiceManyScreen as default } from '@/src/features/invoices/invoice-many-screen';
