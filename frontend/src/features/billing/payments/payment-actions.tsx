// What can be done to a payment as it stands.
import { cardLinkApi } from '@pedhi/core/api/billing/card-links';
import { documentApi } from '@pedhi/core/api/office/documents';
import { paymentApi, type PaymentDetail } from '@pedhi/core/api/billing/payments';
import { formatRupees } from '@pedhi/core/rules/money';
import { paymentAllows } from '@pedhi/core/rules/payment-states';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWrite } from '@/src/api/use-write';
import { useCan } from '@/src/auth/use-session';
import { Button } from '@/src/components/button';
import { ConfirmButton } from '@/src/components/confirm-dialog';
import { FormDialog } from '@/src/components/form/form-dialog';
import { ReasonDialog } from '@/src/components/form/reason-dialog';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import { Column, Row } from '@/src/components/layout';
import { ShareLinkButton } from '@/src/features/billing/card-links/open-card-link';
import { CustomerField } from '@/src/features/catalogue/customers/customer-field';
import { ShareDocumentButton } from '@/src/components/share-document-button';

interface Props {
  payment: PaymentDetail;
}

function SettleDialog({ payment, onClose }: Props & { onClose: () => void }): ReactElement {
  const { t } = useTranslation('payments');
  const write = useWrite();
  const form = useSchemaForm(paymentApi.settlePayment.input, {
    id: payment.id,
    customerId: payment.customerId ?? undefined,
  });
  return (
    <FormDialog
      title={t('settle.title', { amount: formatRupees(payment.amount) })}
      message={t('settle.message')}
      confirmLabel={t('settle')}
      form={form}
      onSubmit={(input) => write(paymentApi.settlePayment, input)}
      onClose={onClose}
    >
      {payment.handedIn && <CustomerField name="customerId" hint={payment.note ?? undefined} />}
    </FormDialog>
  );
}

function SettleButton({ payment }: Props): ReactElement {
  const { t } = useTranslation('payments');
  const [asking, setAsking] = useState(false);
  const late = payment.status === 'failed';
  return (
    <>
      <Button
        grow
        kind={late ? 'quiet' : 'main'}
        label={t(late ? 'settle.late' : 'settle')}
        onPress={() => setAsking(true)}
      />
      {asking && <SettleDialog payment={payment} onClose={() => setAsking(false)} />}
    </>
  );
}

function UndoButton({ payment, action }: Props & { action: 'fail' | 'reverse' }): ReactElement {
  const { t } = useTranslation('payments');
  const write = useWrite();
  const [asking, setAsking] = useState(false);
  const atTheBank = payment.method === 'cash' || payment.cheque ? [] : [t('reason.missing')];
  return (
    <>
      <Button grow kind="danger" label={t(action)} onPress={() => setAsking(true)} />
      {asking && (
        <ReasonDialog
          title={t(`${action}.title`, { amount: formatRupees(payment.amount) })}
          message={t(`${action}.message`)}
          confirmLabel={t(`${action}.confirm`)}
          suggestions={[...atTheBank, t('reason.twice'), t('reason.amount'), t('reason.customer')]}
          onSubmit={(reason) => write(paymentApi[`${action}Payment`], { id: payment.id, reason })}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

function RefundButton({ payment }: Props): ReactElement {
  const { t } = useTranslation('payments');
  return (
    <Button
      kind={payment.refundDue ? 'main' : 'quiet'}
      icon="return-up-back"
      label={t('refund.start')}
      onPress={() => router.push(`/refund/new?customerId=${payment.customerId}`)}
    />
  );
}

/** The step to pin under the screen, if this member has one. */
export function useNextAction(payment: PaymentDetail | undefined): ReactElement | null {
  const { t } = useTranslation(['payments', 'cardLinks', 'invoices']);
  const can = useCan();
  if (!payment) return null;
  const { id, status, link, customerId, invoiceId } = payment;
  if (status === 'captured') {
    if (payment.refundDue && can('payments.manage')) return <RefundButton payment={payment} />;
    if (!can(documentApi.printReceipt)) return null;
    const toInvoice = payment.held && payment.unallocated > 0 && can('invoices.manage');
    return (
      <Row wrap>
        <ShareDocumentButton
          grow
          kind={toInvoice ? 'second' : 'main'}
          document={documentApi.printReceipt}
          input={{ id }}
          label={t('shareReceipt')}
        />
        {toInvoice && (
          <Button
            grow
            label={t('invoices:create')}
            onPress={() => router.push(`/invoice/new?orderId=${payment.orderId}`)}
          />
        )}
      </Row>
    );
  }
  if (payment.failure === 'reversed' && payment.method === 'cash' && can('payments.manage'))
    return (
      <Button
        kind="second"
        label={t('enterAgain')}
        onPress={() => router.push({ pathname: '/payment/new', params: { customerId, reentryOf: id } })}
      />
    );
  if (status === 'failed') {
    if (!link || payment.orderId) return null;
    const params = { customerId, invoiceId: invoiceId ?? undefined, upTo: payment.amount };
    return (
      <Button
        icon="card"
        label={t('cardLinks:sendAnother')}
        onPress={() => router.push({ pathname: '/card-link/new', params })}
      />
    );
  }
  if (link)
    return link.url && link.reportedAmount === null ? (
      <ShareLinkButton url={link.url} amount={payment.amount} />
    ) : null;
  if (!can('payments.manage')) return null;
  return (
    <Row wrap>
      <UndoButton payment={payment} action="fail" />
      <SettleButton payment={payment} />
    </Row>
  );
}

/** The rarer actions. */
export function PaymentActions({ payment }: Props): ReactElement {
  const { t } = useTranslation('cardLinks');
  const manages = useCan()('payments.manage');
  const write = useWrite();
  const { id, status, unallocated, held, refundDue } = payment;
  return (
    <Column gap="sm">
      {manages && unallocated > 0 && !held && !refundDue && <RefundButton payment={payment} />}
      {manages && paymentAllows(payment, 'reverse') && <UndoButton payment={payment} action="reverse" />}
      {manages && status === 'failed' && paymentAllows(payment, 'settle') && (
        <SettleButton payment={payment} />
      )}
      {paymentAllows(payment, 'cancelLink') && (
        <ConfirmButton
          kind="danger"
          label={t('cancel')}
          title={t('cancel.title')}
          message={t('cancel.message')}
          onPress={() => write(cardLinkApi.cancelCardLink, { id })}
        />
      )}
    </Column>
  );
}
