// What only a cheque can need: a correction, a bounce, and waiving the bounce's charge.
import { chequeApi } from '@pedhi/core/api/billing/cheques';
import type { PaymentDetail } from '@pedhi/core/api/billing/payments';
import { documentApi } from '@pedhi/core/api/office/documents';
import { chequeStage } from '@pedhi/core/rules/cheques';
import { formatRupees } from '@pedhi/core/rules/money';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWrite } from '@/src/api/use-write';
import { useCan } from '@/src/auth/use-session';
import { Button } from '@/src/components/button';
import { ConfirmButton } from '@/src/components/confirm-dialog';
import { ChoiceField } from '@/src/components/form/choice-fields';
import { FormDialog } from '@/src/components/form/form-dialog';
import { MoneyField } from '@/src/components/form/number-fields';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import { Column } from '@/src/components/layout';
import { ShareDocumentButton } from '@/src/components/share-document-button';
import { today } from '@/src/i18n/use-format';
import { ChequeFields } from './way-fields';

const BOUNCE_REASONS = ['funds', 'signature', 'stopped', 'other'] as const;

interface DialogProps {
  payment: PaymentDetail;
  onClose: () => void;
}

function BounceDialog({ payment, onClose }: DialogProps): ReactElement {
  const { t } = useTranslation('collecting');
  const write = useWrite();
  const reasons = BOUNCE_REASONS.map((reason) => t(`bounce.${reason}`));
  const form = useSchemaForm(chequeApi.bounceCheque.input, { id: payment.id, reason: reasons[0], charge: 0 });
  return (
    <FormDialog
      danger
      title={t('bounce.title', { amount: formatRupees(payment.amount) })}
      message={t('bounce.message')}
      confirmLabel={t('bounce.confirm')}
      form={form}
      onSubmit={(bounce) => write(chequeApi.bounceCheque, bounce)}
      onClose={onClose}
    >
      <ChoiceField
        name="reason"
        label={t('bounce.reason')}
        options={reasons.map((label) => ({ label, value: label }))}
      />
      <MoneyField name="charge" label={t('charge')} hint={t('chargeHint')} blank={0} optional />
    </FormDialog>
  );
}

function CorrectDialog({ payment, onClose }: DialogProps): ReactElement {
  const { t } = useTranslation(['collecting', 'common']);
  const write = useWrite();
  const form = useSchemaForm(chequeApi.correctCheque.input, payment);
  return (
    <FormDialog
      title={t('correct')}
      confirmLabel={t('common:save')}
      form={form}
      onSubmit={(cheque) => write(chequeApi.correctCheque, cheque)}
      onClose={onClose}
    >
      <ChequeFields />
    </FormDialog>
  );
}

export function ChequeActions({ payment }: { payment: PaymentDetail }): ReactElement | null {
  const { t } = useTranslation('collecting');
  const write = useWrite();
  const [asking, setAsking] = useState<'bounce' | 'correct'>();
  if (!useCan()('payments.manage')) return null;
  const { id, customerId, depositSlipId, bounceCharge, status } = payment;
  const stage = chequeStage(payment, today());
  const dialog = { payment, onClose: () => setAsking(undefined) };
  return (
    <Column gap="sm">
      {(stage === 'to_deposit' || stage === 'post_dated') && (
        <Button
          kind="second"
          icon="create-outline"
          label={t('correct')}
          onPress={() => setAsking('correct')}
        />
      )}
      {!!depositSlipId && (
        <ShareDocumentButton
          document={documentApi.printDepositSlip}
          input={{ id: depositSlipId }}
          named
          label={t('slip')}
        />
      )}
      {status !== 'failed' && stage !== 'post_dated' && !!customerId && (
        <Button kind="danger" label={t('bounce')} onPress={() => setAsking('bounce')} />
      )}
      {bounceCharge > 0 && (
        <ConfirmButton
          kind="quiet"
          label={t('waive')}
          title={t('waive.title', { amount: formatRupees(bounceCharge) })}
          message={t('waive.message')}
          onPress={() => write(chequeApi.waiveBounceCharge, { id })}
        />
      )}
      {asking === 'bounce' && <BounceDialog {...dialog} />}
      {asking === 'correct' && <CorrectDialog {...dialog} />}
    </Column>
  );
}
