// Shows what the invoice for an order, or for a period's orders, will say, and issues it.
import type { CustomerPeriod, invoiceRunApi } from '@pedhi/core/api/billing/invoice-runs';
import { type invoiceApi, invoiceTerms } from '@pedhi/core/api/billing/invoices';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Refused } from '@/src/api/client';
import { useRead } from '@/src/api/use-read';
import { useWrite } from '@/src/api/use-write';
import { Button } from '@/src/components/button';
import { FormScreen } from '@/src/components/form/form-screen';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import { Empty, Loaded, ReadScreen } from '@/src/components/read-states';
import { Screen } from '@/src/components/screen';
import { BeforeIssuing } from './before-issuing';
import { BuyerSection, PinnedTotal } from './bill-parts';
import { InvoiceItems } from './invoice-items';
import { SinceOrder } from './since-order';
import { TermsFields } from './terms-fields';
import type { TypedInvoice } from './typed-lines';
import { useShowIssued } from './use-show-issued';

interface OrderInvoiceProps {
  billing: { orderId: string } | CustomerPeriod;
  start: Partial<TypedInvoice>;
  preview: typeof invoiceApi.previewInvoice | typeof invoiceRunApi.previewPeriodInvoice;
  create: typeof invoiceApi.createInvoice | typeof invoiceRunApi.createPeriodInvoice;
}

export function OrderInvoiceScreen({ billing, start, preview, create }: OrderInvoiceProps): ReactElement {
  const { t } = useTranslation('invoices');
  const write = useWrite();
  const showIssued = useShowIssued();
  const form = useSchemaForm(invoiceTerms, start);
  const chosenPlace = useWatch({ control: form.control, name: 'placeOfSupply' });
  const asOrdered = useRead(preview, billing);
  const usualPlace = asOrdered.data?.placeOfSupply;
  const asChosen = useRead(preview, {
    ...billing,
    placeOfSupply: chosenPlace === usualPlace ? undefined : chosenPlace,
  });

  const { failure } = asOrdered;
  if (failure instanceof Refused && failure.code === 'already_invoiced') {
    const open = (): void => router.replace(`/invoice/${failure.details.invoiceId as string}`);
    return (
      <Screen title={t('new')}>
        <Empty
          icon="receipt"
          tone="info"
          title={failure.message}
          action={<Button label={t('openExisting')} onPress={open} />}
        />
      </Screen>
    );
  }
  if (!asOrdered.data) return <ReadScreen title={t('new')} read={asOrdered} />;
  const { orders, total } = asChosen.data ?? asOrdered.data;
  return (
    <FormScreen
      title={t('new')}
      form={form}
      footer={
        <PinnedTotal
          label={t('forOrders', { count: orders.length, number: orders[0]?.number })}
          total={total}
        />
      }
      submitLabel={t('issue')}
      onSubmit={async (terms) => showIssued(await write(create, { ...billing, ...terms }))}
    >
      <BeforeIssuing />
      <SinceOrder bill={asChosen.data ?? asOrdered.data} />
      <BuyerSection bill={asOrdered.data} />
      <Loaded read={asChosen}>{(bill) => <InvoiceItems bill={bill} />}</Loaded>
      <TermsFields customerId={asOrdered.data?.customerId} usualPlace={start.placeOfSupply ?? usualPlace} />
    </FormScreen>
  );
}
