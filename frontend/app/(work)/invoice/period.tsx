export { PeriodInvoicesScreen as default } from '@/src/features/billing/invoices/period-invoices-screen';
