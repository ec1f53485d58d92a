export { PeriodInvoicesScreen as default } from '@/src/features/invoices/period-invoices-screen';
