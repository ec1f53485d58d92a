// Charges more on an invoice that asked too little.
import { invoiceApi } from '@pedhi/core/api/billing/invoices';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { ReadScreen } from '@/src/components/read-states';
import { AmountNoteForm } from './amount-note-form';

export function NewDebitNoteScreen({ invoiceId }: { invoiceId: string }): ReactElement {
  const { t } = useTranslation('creditNotes');
  const read = useRead(invoiceApi.getInvoice, { id: invoiceId });
  if (!read.data) return <ReadScreen title={t('newDebit')} read={read} />;
  return <AmountNoteForm invoice={read.data} kind="debit" />;
}
