// Accepting a request, approving it with what came back damaged, or rejecting it with a reason.
import { returnApi, type ReturnDetail } from '@pedhi/core/api/store/returns';
import { isSwap } from '@pedhi/core/rules/returns';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWrite } from '@/src/api/use-write';
import { Button } from '@/src/components/button';
import { SwitchField } from '@/src/components/form/choice-fields';
import { FormDialog } from '@/src/components/form/form-dialog';
import { QuantityField } from '@/src/components/form/number-fields';
import { ReasonDialog } from '@/src/components/form/reason-dialog';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import { Column, Row } from '@/src/components/layout';
import { useFormat } from '@/src/i18n/use-format';
import { AcceptDialog } from './return-instructions';

function ApproveDialog({ request, onClose }: { request: ReturnDetail; onClose: () => void }): ReactElement {
  const { t } = useTranslation('returns');
  const format = useFormat();
  const write = useWrite();
  const { id, type, lines } = request;
  const form = useSchemaForm(returnApi.approveReturn.input, {
    id,
    damaged: lines.map(({ position }) => ({ position, qty: 0 })),
  });
  const asReturn = useWatch({ control: form.control, name: 'asReturn' });
  const ifReplaced = isSwap(request) ? 'willSwap' : 'willReplace';
  const ifCredited = request.orderToInvoice ? 'willNotBill' : 'willCredit';
  const outcome = type === 'exchange' && !asReturn ? ifReplaced : ifCredited;
  return (
    <FormDialog
      title={t(`approve.${type}`)}
      message={`${t('onlyOnceBack')} ${t(outcome)}`}
      confirmLabel={t('approve')}
      form={form}
      onSubmit={(values) => write(returnApi.approveReturn, values)}
      onClose={onClose}
    >
      {lines.map(({ position, name, qty, unit }, index) => (
        <QuantityField
          key={position}
          name={`damaged.${index}.qty`}
          label={t('damagedOf', { name })}
          hint={t('damagedHint', { qty: format.quantity(qty, unit) })}
          unit={unit}
          blank={0}
        />
      ))}
      {type === 'exchange' && <SwitchField name="asReturn" label={t('asReturn')} hint={t('asReturnHint')} />}
    </FormDialog>
  );
}

export function ReturnDecision({ request }: { request: ReturnDetail }): ReactElement {
  const { t } = useTranslation('returns');
  const write = useWrite();
  const [deciding, setDeciding] = useState<'accept' | 'approve' | 'reject'>();
  const accepted = request.acceptedAt !== null;
  const close = (): void => setDeciding(undefined);
  return (
    <Column gap="sm">
      {!accepted && <Button icon="arrow-undo" label={t('accept')} onPress={() => setDeciding('accept')} />}
      <Row wrap>
        <Button grow kind="danger" label={t('reject')} onPress={() => setDeciding('reject')} />
        <Button
          grow
          kind={accepted ? 'main' : 'second'}
          icon="checkmark"
          label={t('approve')}
          onPress={() => setDeciding('approve')}
        />
      </Row>
      {deciding === 'accept' && <AcceptDialog request={request} onClose={close} />}
      {deciding === 'approve' && <ApproveDialog request={request} onClose={close} />}
      {deciding === 'reject' && (
        <ReasonDialog
          title={t('reject.title')}
          message={t('reject.message')}
          confirmLabel={t('reject')}
          suggestions={[t('reject.used'), t('reject.notReceived'), t('reject.policy')]}
          onSubmit={(reason) => write(returnApi.rejectReturn, { id: request.id, reason })}
          onClose={close}
        />
      )}
    </Column>
  );
}
