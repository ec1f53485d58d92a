// A new invoice: for the order or the period that the address names, and otherwise blank. It may correct a cancelled one.
import { invoiceRunApi } from '@pedhi/core/api/billing/invoice-runs';
import { invoiceApi } from '@pedhi/core/api/billing/invoices';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { ReadScreen } from '@/src/components/read-states';
import { BlankInvoiceScreen } from './blank-invoice-screen';
import { OrderInvoiceScreen } from './order-invoice-screen';
import type { TypedInvoice } from './typed-lines';

type Params = Partial<Record<'orderId' | 'customerId' | 'from' | 'to' | 'replaces', string>>;

function InvoiceForm({
  orderId,
  customerId,
  from,
  to,
  start,
}: Params & { start: Partial<TypedInvoice> }): ReactElement {
  if (orderId)
    return (
      <OrderInvoiceScreen
        billing={{ orderId }}
        start={start}
        preview={invoiceApi.previewInvoice}
        create={invoiceApi.createInvoice}
      />
    );
  if (customerId && from && to)
    return (
      <OrderInvoiceScreen
        billing={{ customerId, from, to }}
        start={start}
        preview={invoiceRunApi.previewPeriodInvoice}
        create={invoiceRunApi.createPeriodInvoice}
      />
    );
  return <BlankInvoiceScreen start={{ customerId, ...start }} />;
}

function CorrectionForm({ id, ...params }: Params & { id: string }): ReactElement {
  const { t } = useTranslation('invoices');
  const read = useRead(invoiceApi.getCorrection, { id });
  if (!read.data) return <ReadScreen title={t('new')} read={read} />;
  const lines = read.data.lines.map((line) => ({ ...line, billedBefore: true }));
  // A saved copy shows first, and the form starts again if a product has been corrected since.
  return (
    <InvoiceForm
      key={JSON.stringify(read.data)}
      {...params}
      start={{ ...read.data, lines, replacesInvoiceId: id }}
    />
  );
}

export function NewInvoiceScreen(params: Params): ReactElement {
  return params.replaces ? (
    <CorrectionForm id={params.replaces} {...params} />
  ) : (
    <InvoiceForm {...params} start={{}} />
  );
}
