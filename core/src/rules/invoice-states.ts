// An invoice's status follows what has been paid and credited against it.
import { type Day, daysBetween } from './calendar.ts';

export const INVOICE_STATUSES = ['issued', 'partly_paid', 'paid', 'cancelled'] as const;
export type InvoiceStatus = (typeof INVOICE_STATUSES)[number];

export interface Settlement {
  status: InvoiceStatus;
  total: number;
  paid: number;
  credited: number;
}

export function amountDue({ status, total, paid, credited }: Settlement): number {
  return status === 'cancelled' ? 0 : total - paid - credited;
}

/** Zero until the day after the due date, and once nothing is due. */
export function daysOverdue(invoice: Settlement & { dueOn: Day }, today: Day): number {
  return amountDue(invoice) > 0 ? Math.max(daysBetween(invoice.dueOn, today), 0) : 0;
}
