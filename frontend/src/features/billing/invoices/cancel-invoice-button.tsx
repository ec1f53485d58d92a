// Cancels an invoice, after asking why and saying what follows.
import { type Invoice, invoiceApi } from '@pedhi/core/api/billing/invoices';
import { formatRupees } from '@pedhi/core/rules/money';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWrite } from '@/src/api/use-write';
import { Button } from '@/src/components/button';
import { ReasonDialog } from '@/src/components/form/reason-dialog';
import { Notice } from '@/src/components/notice';

export function CancelInvoiceButton({
  invoice: { id, number, paid, fromStock, debitedInvoiceId },
}: {
  invoice: Invoice;
}): ReactElement {
  const { t } = useTranslation(['invoices', 'stock', 'creditNotes']);
  const write = useWrite();
  const [asking, setAsking] = useState(false);
  const cancel = t(debitedInvoiceId ? 'creditNotes:cancelDebit' : 'cancel');
  return (
    <>
      <Button grow kind="danger" icon="close-circle-outline" label={cancel} onPress={() => setAsking(true)} />
      {asking && (
        <ReasonDialog
          title={t('cancelTitle', { number })}
          message={t('cancelMessage')}
          confirmLabel={cancel}
          suggestions={[t('reason.wrongAmount'), t('reason.wrongCustomer'), t('reason.saleCancelled')]}
          onSubmit={(reason) => write(invoiceApi.cancelInvoice, { id, reason })}
          onClose={() => setAsking(false)}
        >
          {fromStock && <Notice message={t('stock:goesBack')} />}
          {paid > 0 && (
            <Notice tone="warning" message={t('paidBecomesAdvance', { amount: formatRupees(paid) })} />
          )}
        </ReasonDialog>
      )}
    </>
  );
}
