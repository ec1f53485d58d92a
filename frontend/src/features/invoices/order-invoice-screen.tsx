// Shows what an order's invoice will say, and issues it.
import { invoiceApi, invoiceTerms } from '@pedhi/core/api/invoices';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { useWrite } from '@/src/api/use-write';
import { FormScreen } from '@/src/components/form/form-screen';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import { Loaded, ReadScreen } from '@/src/components/read-states';
import { BuyerSection, ItemsSection } from './bill-parts';
import { NoGstNotice, TermsFields } from './terms-fields';
import { useShowIssued } from './use-show-issued';

export function OrderInvoiceScreen({ orderId }: { orderId: string }): ReactElement {
  const { t } = useTranslation('invoices');
  const write = useWrite();
  const showIssued = useShowIssued();
  const form = useSchemaForm(invoiceTerms, {});
  const chosenPlace = useWatch({ control: form.control, name: 'placeOfSupply' });
  const asOrdered = useRead(invoiceApi.previewInvoice, { orderId });
  const usualPlace = asOrdered.data?.placeOfSupply;
  const preview = useRead(invoiceApi.previewInvoice, {
    orderId,
    placeOfSupply: chosenPlace === usualPlace ? undefined : chosenPlace,
  });

  if (!asOrdered.data) return <ReadScreen title={t('new')} read={asOrdered} />;
  return (
    <FormScreen
      title={t('new')}
      subtitle={t('forOrder', { number: asOrdered.data.orders[0]?.number })}
      form={form}
      submitLabel={t('issue')}
      onSubmit={async (terms) => showIssued(await write(invoiceApi.createInvoice, { orderId, ...terms }))}
    >
      <NoGstNotice />
      <BuyerSection bill={asOrdered.data} />
      <Loaded read={preview}>{(bill) => <ItemsSection bill={bill} />}</Loaded>
      <TermsFields usualPlace={usualPlace} />
    </FormScreen>
  );
}
