// An invoice's status follows what has been paid and credited against it.
export const INVOICE_STATUSES = ['issued', 'partly_paid', 'paid', 'cancelled'] as const;
export type InvoiceStatus = (typeof INVOICE_STATUSES)[number];
