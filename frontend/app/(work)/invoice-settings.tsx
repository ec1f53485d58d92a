export { InvoiceSettingsScreen as default } from '@/src/features/billing/invoices/invoice-settings-screen';
