// What can be done with an invoice: share it, take its money, and correct it.
import { documentApi } from '@pedhi/core/api/office/documents';
import type { Invoice } from '@pedhi/core/api/billing/invoices';
import { amountDue } from '@pedhi/core/rules/invoice-states';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/button';
import { Column, Row } from '@/src/components/layout';
import { Text } from '@/src/components/text';
import { ShareDocumentButton } from '@/src/components/share-document-button';
import { CancelInvoiceButton } from './cancel-invoice-button';
import { useReissueForm } from './use-reissue-form';

export function NextSteps({ invoice }: { invoice: Invoice }): ReactElement {
  const { t } = useTranslation('invoices');
  const { id, customerId } = invoice;
  const unpaid = amountDue(invoice) > 0;
  const again = useReissueForm(invoice);
  return (
    <Row wrap>
      <ShareDocumentButton
        grow
        kind={unpaid || again ? 'second' : 'main'}
        document={documentApi.printInvoice}
        input={{ id }}
        label={t('sharePdf')}
      />
      {again && <Button grow label={t('issueAgain')} onPress={() => router.push(again)} />}
      {unpaid && (
        <Button
          grow
          icon="wallet-outline"
          label={t('recordPayment')}
          onPress={() => router.push({ pathname: '/payment/new', params: { customerId, invoiceId: id } })}
        />
      )}
    </Row>
  );
}

export function OtherSteps({ invoice }: { invoice: Invoice }): ReactElement {
  const { t } = useTranslation('invoices');
  const { id, customerId } = invoice;
  return (
    <Row wrap>
      <ShareDocumentButton
        grow
        compact
        kind="quiet"
        document={documentApi.printInvoice}
        input={{ id, allCopies: true }}
        named
        label={t('threeCopies')}
      />
      {amountDue(invoice) > 0 && (
        <Button
          grow
          compact
          kind="quiet"
          icon="card-outline"
          label={t('cardLink')}
          onPress={() => router.push({ pathname: '/card-link/new', params: { customerId, invoiceId: id } })}
        />
      )}
    </Row>
  );
}

export function Corrections({ invoice }: { invoice: Invoice }): ReactElement {
  const { t } = useTranslation(['invoices', 'creditNotes']);
  const whyNotCancel =
    (invoice.creditNotes.length > 0 && t('creditedSoStays')) ||
    (invoice.filed && t('filedSoStays')) ||
    (invoice.debitNotes.length > 0 && t('creditNotes:debitedSoStays'));
  return (
    <Column gap="sm">
      <Row wrap>
        <Button
          grow
          kind="quiet"
          icon="arrow-undo-outline"
          label={t('creditNotes:one')}
          onPress={() => router.push({ pathname: '/credit-note/new', params: { invoiceId: invoice.id } })}
        />
        {!invoice.debitedInvoiceId && invoice.orderStatus !== 'cancelled' && (
          <Button
            grow
            kind="quiet"
            icon="arrow-redo-outline"
            label={t('creditNotes:debit')}
            onPress={() => router.push({ pathname: '/debit-note/new', params: { invoiceId: invoice.id } })}
          />
        )}
        {!whyNotCancel && <CancelInvoiceButton invoice={invoice} />}
      </Row>
      {!!whyNotCancel && (
        <Text type="caption" ink="secondary" align="center">
          {whyNotCancel}
        </Text>
      )}
    </Column>
  );
}
