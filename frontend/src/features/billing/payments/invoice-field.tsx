// Chooses which of a customer's unpaid invoices a payment is for.
import { invoiceApi } from '@pedhi/core/api/billing/invoices';
import { amountDue } from '@pedhi/core/rules/invoice-states';
import { formatRupees } from '@pedhi/core/rules/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useList } from '@/src/api/use-read';
import { Button } from '@/src/components/button';
import { useField } from '@/src/components/form/field';
import { PickerField } from '@/src/components/form/picker-fields';
import { PickerDialog } from '@/src/components/picker-dialog';
import { useSearch } from '@/src/components/search-box';
import { useFormat } from '@/src/i18n/use-format';

interface InvoicePickerProps {
  customerId: string;
  onPick: (invoiceId: string | null) => void;
  onClose: () => void;
}

function InvoicePicker({ customerId, onPick, onClose }: InvoicePickerProps): ReactElement {
  const { t } = useTranslation('payments');
  const format = useFormat();
  const search = useSearch();
  function pickNone(): void {
    onClose();
    onPick(null);
  }
  return (
    <PickerDialog
      title={t('unpaidInvoices')}
      search={search}
      list={useList(invoiceApi.listInvoices, { q: search.q, status: 'unpaid', customerId })}
      keyOf={({ id }) => id}
      rowOf={(invoice) => ({
        icon: 'receipt',
        title: invoice.number,
        subtitle: format.day(invoice.issuedOn),
        amount: formatRupees(amountDue(invoice)),
        amountCaption: t('due'),
      })}
      empty={{ icon: 'receipt', title: t('noUnpaidInvoices') }}
      footer={<Button kind="second" label={t('oldestFirst')} onPress={pickNone} />}
      onPick={({ id }) => onPick(id)}
      onClose={onClose}
    />
  );
}

interface InvoiceFieldProps {
  customerId: string;
  /** The chosen invoice's number, once it has loaded. */
  number: string | undefined;
  hint: string | undefined;
}

export function InvoiceField({ customerId, number, hint }: InvoiceFieldProps): ReactElement {
  const { t } = useTranslation(['payments', 'common']);
  const { value, setValue, error } = useField<string>('invoiceId');
  return (
    <PickerField
      label={t('invoice')}
      icon="receipt-outline"
      hint={hint}
      error={error}
      shown={value ? (number ?? t('common:loading')) : t('oldestFirst')}
      renderPicker={(close) => <InvoicePicker customerId={customerId} onPick={setValue} onClose={close} />}
    />
  );
}
