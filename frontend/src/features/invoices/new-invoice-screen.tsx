// A new invoice: for the order or the period that the address names, and otherwise blank.
import { invoiceRunApi } from '@pedhi/core/api/invoice-runs';
import { invoiceApi } from '@pedhi/core/api/invoices';
import type { ReactElement } from 'react';
import { BlankInvoiceScreen } from './blank-invoice-screen';
import { OrderInvoiceScreen } from './order-invoice-screen';

type Params = Partial<Record<'orderId' | 'customerId' | 'from' | 'to', string>>;

export function NewInvoiceScreen({ orderId, customerId, from, to }: Params): ReactElement {
  if (orderId)
    return (
      <OrderInvoiceScreen
        billing={{ orderId }}
        preview={invoiceApi.previewInvoice}
        create={invoiceApi.createInvoice}
      />
    );
  if (customerId && from && to)
    return (
      <OrderInvoiceScreen
        billing={{ customerId, from, to }}
        preview={invoiceRunApi.previewPeriodInvoice}
        create={invoiceRunApi.createPeriodInvoice}
      />
    );
  return <BlankInvoiceScreen customerId={customerId} />;
}
