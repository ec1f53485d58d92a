// Approving a return, with what really came back and where it goes, or rejecting it with a reason.
import { type OutletReturn, outletReturnApi } from '@pedhi/core/api/field/outlet-returns';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWrite } from '@/src/api/use-write';
import { Button } from '@/src/components/button';
import { ChoiceField } from '@/src/components/form/choice-fields';
import { FormDialog } from '@/src/components/form/form-dialog';
import { QuantityField } from '@/src/components/form/number-fields';
import { ReasonDialog } from '@/src/components/form/reason-dialog';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import { Column, Row } from '@/src/components/layout';
import { PlaceField } from '@/src/features/catalogue/stock/places';
import { useConditions } from './return-parts';

const USUAL_REASONS = ['notOurs', 'notReceived', 'twice'] as const;

function ApproveDialog({ request, onClose }: { request: OutletReturn; onClose: () => void }): ReactElement {
  const { t } = useTranslation('outletReturns');
  const write = useWrite();
  const conditions = useConditions();
  const { id, placeId, lines } = request;
  const form = useSchemaForm(outletReturnApi.approveOutletReturn.input, {
    id,
    placeId,
    lines: lines.map(({ position, qty, condition }) => ({ position, qty, condition })),
  });
  return (
    <FormDialog
      title={t('approveTitle')}
      message={t('approveHint')}
      confirmLabel={t('approve')}
      form={form}
      onSubmit={(values) => write(outletReturnApi.approveOutletReturn, values)}
      onClose={onClose}
    >
      {lines.map(({ position, name, unit }) => (
        <Column key={position} gap="sm" role="group" aria-label={name}>
          <QuantityField name={`lines.${position}.qty`} label={name} unit={unit} blank={0} />
          <ChoiceField name={`lines.${position}.condition`} label={t('condition')} options={conditions} />
        </Column>
      ))}
      <PlaceField name="placeId" label={t('goesTo')} />
    </FormDialog>
  );
}

export function ReturnDecision({ request }: { request: OutletReturn }): ReactElement {
  const { t } = useTranslation('outletReturns');
  const write = useWrite();
  const [deciding, setDeciding] = useState<'approve' | 'reject'>();
  const close = (): void => setDeciding(undefined);
  return (
    <Row wrap>
      <Button grow kind="danger" label={t('reject')} onPress={() => setDeciding('reject')} />
      <Button grow icon="checkmark" label={t('approve')} onPress={() => setDeciding('approve')} />
      {deciding === 'approve' && <ApproveDialog request={request} onClose={close} />}
      {deciding === 'reject' && (
        <ReasonDialog
          title={t('rejectTitle')}
          message={t('rejectHint')}
          confirmLabel={t('reject')}
          suggestions={USUAL_REASONS.map((reason) => t(`why.${reason}`))}
          onSubmit={(reason) => write(outletReturnApi.rejectOutletReturn, { id: request.id, reason })}
          onClose={close}
        />
      )}
    </Row>
  );
}
