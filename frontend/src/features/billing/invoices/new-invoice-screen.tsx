// A new invoice: for the order or the period that the address names, and otherwise blank. It may correct a cancelled one.
import { counterSaleApi } from '@pedhi/core/api/billing/counter-sales';
import { invoiceRunApi } from '@pedhi/core/api/billing/invoice-runs';
import { invoiceApi } from '@pedhi/core/api/billing/invoices';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { useCan } from '@/src/auth/use-session';
import { useOnComputer } from '@/src/components/keys';
import { ReadScreen } from '@/src/components/read-states';
import { BlankInvoiceScreen } from './blank-invoice-screen';
import { KeyedInvoiceScreen } from './keyed-invoice-screen';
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
  const { replaces, orderId, from, customerId } = params;
  const sellsGoods = useCan()(counterSaleApi.createCounterSale);
  const isKeyed = useOnComputer() && sellsGoods && !orderId && !from;
  // The keyboard or phone form is chosen once, so that resizing the window keeps what was typed.
  const [start, setStart] = useState<Partial<TypedInvoice> | undefined>(isKeyed ? undefined : {});
  if (replaces) return <CorrectionForm id={replaces} {...params} />;
  return start ? (
    <InvoiceForm {...params} start={start} />
  ) : (
    <KeyedInvoiceScreen customerId={customerId} onFullForm={setStart} />
  );
}
