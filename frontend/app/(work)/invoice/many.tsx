export { InvoiceManyScreen as default } from '@/src/features/billing/invoices/invoice-many-screen';
