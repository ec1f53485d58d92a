// A new invoice: for the order, the period or the invoice to copy that the address names, and otherwise blank.
import { invoiceRunApi } from '@pedhi/core/api/invoice-runs';
import { invoiceApi } from '@pedhi/core/api/invoices';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { ReadScreen } from '@/src/components/read-states';
import { BlankInvoiceScreen } from './blank-invoice-screen';
import { OrderInvoiceScreen } from './order-invoice-screen';

type Params = Partial<Record<'orderId' | 'customerId' | 'from' | 'to' | 'copyOf', string>>;

function CopiedInvoiceScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('invoices');
  const read = useRead(invoiceApi.getInvoice, { id });
  if (!read.data) return <ReadScreen title={t('new')} read={read} />;
  const { customerId, buyer, lines, billDiscount, shipping, note } = read.data;
  // Unless it was chosen, it follows the customer, whose state may be the very thing that was corrected.
  const placeOfSupply = read.data.placeOfSupply === buyer.stateCode ? undefined : read.data.placeOfSupply;
  return <BlankInvoiceScreen start={{ customerId, lines, billDiscount, shipping, placeOfSupply, note }} />;
}

export function NewInvoiceScreen({ orderId, customerId, from, to, copyOf }: Params): ReactElement {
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
  return copyOf ? <CopiedInvoiceScreen id={copyOf} /> : <BlankInvoiceScreen start={{ customerId }} />;
}
