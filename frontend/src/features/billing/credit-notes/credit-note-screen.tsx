// One credit note.
import { creditNoteApi } from '@pedhi/core/api/billing/credit-notes';
import { documentApi } from '@pedhi/core/api/office/documents';
import { ledgerApi } from '@pedhi/core/api/billing/ledger';
import { mergeLines } from '@pedhi/core/rules/billing';
import { formatRupees } from '@pedhi/core/rules/money';
import { isTooLateForTax } from '@pedhi/core/rules/tax-periods';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { Card } from '@/src/components/card';
import { Fact } from '@/src/components/fact';
import { ListRow } from '@/src/components/list-row';
import { Notice } from '@/src/components/notice';
import { ReadScreen } from '@/src/components/read-states';
import { ShareDocumentButton } from '@/src/components/share-document-button';
import { BuyerSection, ItemsSection, NumberAndDay } from '@/src/features/billing/invoices/bill-parts';
import { RefundRow } from '@/src/features/billing/payments/refund-row';
import { useFormat } from '@/src/i18n/use-format';
import { PortalStandingCards } from '@/src/features/office/portal-files/portal-standing';

function CreditToRefund({ customerId }: { customerId: string }): ReactElement | null {
  const amount = useRead(ledgerApi.getStanding, { id: customerId }).data?.refundable;
  return amount ? <RefundRow customerId={customerId} amount={amount} /> : null;
}

export function CreditNoteScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation(['creditNotes', 'invoices', 'common']);
  const format = useFormat();
  const read = useRead(creditNoteApi.getCreditNote, { id });
  const share = (
    <ShareDocumentButton
      kind="main"
      document={documentApi.printCreditNote}
      input={{ id }}
      label={t('invoices:sharePdf')}
    />
  );
  return (
    <ReadScreen title={t('one')} read={read} footer={read.data && share}>
      {(note) => (
        <>
          <Card lead gap="sm">
            <NumberAndDay bill={note} />
            <Fact label={t('invoices:credited')} value={formatRupees(note.total)} ink="warning" />
            <Fact label={t('common:reason')} value={format.reason(note.reason)} />
          </Card>
          {note.taxTotal > 0 && isTooLateForTax(note) && (
            <Notice tone="warning" message={t('tooLateForTax')} />
          )}
          {note.withoutGst && <Notice message={t('lowersNoGst')} />}
          <PortalStandingCards id={note.id} />
          <CreditToRefund customerId={note.customerId} />
          <ListRow
            icon="receipt"
            title={t('against', { number: note.invoiceNumber })}
            subtitle={format.day(note.invoiceIssuedOn)}
            onPress={() => router.push(`/invoice/${note.invoiceId}`)}
          />
          <BuyerSection bill={note} />
          <ItemsSection bill={{ ...note, lines: mergeLines(note.lines) }} />
        </>
      )}
    </ReadScreen>
  );
}
