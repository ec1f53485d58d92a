export { InvoiceSettingsScreen as default } from '@/src/features/invoices/invoice-settings-screen';
