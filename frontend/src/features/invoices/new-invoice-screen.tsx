// A new invoice: an order's when one is named, and otherwise blank.
import type { ReactElement } from 'react';
import { BlankInvoiceScreen } from './blank-invoice-screen';
import { OrderInvoiceScreen } from './order-invoice-screen';

export function NewInvoiceScreen({
  orderId,
  customerId,
}: {
  orderId?: string;
  customerId?: string;
}): ReactElement {
  return orderId ? <OrderInvoiceScreen orderId={orderId} /> : <BlankInvoiceScreen customerId={customerId} />;
}
