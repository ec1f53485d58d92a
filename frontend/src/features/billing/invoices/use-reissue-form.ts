// Where a cancelled invoice is corrected: a new invoice's form that starts from what it billed.
import type { Invoice } from '@pedhi/core/api/billing/invoices';
import { orderApi } from '@pedhi/core/api/selling/orders';
import type { Href } from 'expo-router';
import { useRead } from '@/src/api/use-read';
import { isBillable } from '@/src/features/selling/orders/order-actions';

/** Null while the invoice stands, once it has been reissued, and once its order is called off. */
export function useReissueForm(invoice: Invoice | undefined): Href | null {
  const cancelled = invoice?.status === 'cancelled' && !invoice.reissuedAs && !invoice.debitedInvoiceId;
  const first = invoice?.orders[0];
  const order = useRead(orderApi.getOrder, { id: first?.id ?? '' }, { enabled: cancelled && !!first }).data;
  if (!cancelled) return null;
  const { id, customerId, orderId, orders } = invoice;
  if (!first) return `/invoice/new?replaces=${id}`;
  if (!order || !isBillable(order)) return null;
  const params = orderId ? { orderId } : { customerId, from: first.day, to: orders.at(-1)?.day };
  return { pathname: '/invoice/new', params: { ...params, replaces: id } };
}
