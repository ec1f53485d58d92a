// The buttons at a stop, and the dialog that asks why it failed.
import type { DeliveryDetail } from '@pedhi/core/api/field/delivery-records';
import { allows } from '@pedhi/core/rules/delivery-states';
import { type Count, usualCounts } from '@pedhi/core/rules/doorstep';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/button';
import { ReasonDialog } from '@/src/components/form/reason-dialog';
import { Row } from '@/src/components/layout';
import { useOutcomes } from './use-outcomes';

const USUAL_REASONS = ['closed', 'refused', 'unpaid', 'address', 'time'] as const;

interface AtStop {
  delivery: DeliveryDetail;
  counts?: Partial<Count>[];
  onDone?: () => void;
}

/** One tap: everything accepted, the empties as shown, and no money taken. */
export function AsOrderedButton({
  delivery,
  counts,
  onDone,
  disabled,
}: AtStop & { disabled?: boolean }): ReactElement {
  const { t } = useTranslation('deliveries');
  const { deliver } = useOutcomes(onDone);
  return (
    <Button
      // A list reuses its rows, and one stop's spinner must not pass to the next.
      key={delivery.id}
      grow
      compact
      kind="second"
      disabled={disabled}
      label={t(delivery.amountDue > 0 ? 'asOrderedOnCredit' : 'asOrdered')}
      onPress={() =>
        deliver(delivery, { collected: 0, method: 'cash', swaps: usualCounts(delivery, counts) })
      }
    />
  );
}

export function OutcomeButtons({
  delivery,
  counts,
  onDone,
  onAsk,
}: AtStop & { onAsk: (outcome: 'deliver' | 'fail') => void }): ReactElement {
  const { t } = useTranslation('deliveries');
  const { startTrip } = useOutcomes();
  return (
    <>
      <Row wrap>
        {allows(delivery, 'start') && (
          <Button grow compact kind="quiet" label={t('startTrip')} onPress={() => startTrip([delivery])} />
        )}
        <AsOrderedButton delivery={delivery} counts={counts} onDone={onDone} />
      </Row>
      <Row wrap>
        <Button grow kind="danger" icon="close" label={t('fail')} onPress={() => onAsk('fail')} />
        <Button grow icon="checkmark" label={t('deliver')} onPress={() => onAsk('deliver')} />
      </Row>
    </>
  );
}

export function FailedDialog({ delivery, onDone, onClose }: AtStop & { onClose: () => void }): ReactElement {
  const { t } = useTranslation('deliveries');
  const { fail } = useOutcomes(onDone);
  return (
    <ReasonDialog
      title={t('failTitle')}
      message={t('failHint')}
      confirmLabel={t('markFailed')}
      suggestions={USUAL_REASONS.map((reason) => t(`why.${reason}`))}
      onSubmit={(reason) => fail(delivery, reason)}
      onClose={onClose}
    />
  );
}
