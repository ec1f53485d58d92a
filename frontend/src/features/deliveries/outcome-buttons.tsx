// The buttons at a stop: set out, delivered or failed.
import type { DeliveryDetail } from '@pedhi/core/api/delivery-records';
import { allows } from '@pedhi/core/rules/delivery-states';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/button';
import { ReasonDialog } from '@/src/components/form/reason-dialog';
import { Row } from '@/src/components/layout';
import { DeliveredDialog } from './delivered-dialog';
import { useOutcomes } from './use-outcomes';

const USUAL_REASONS = ['closed', 'refused', 'unpaid', 'address', 'time'] as const;

export function OutcomeButtons({ delivery }: { delivery: DeliveryDetail }): ReactElement {
  const { t } = useTranslation('deliveries');
  const { startTrip, fail } = useOutcomes();
  const [asking, setAsking] = useState<'deliver' | 'fail'>();
  const close = (): void => setAsking(undefined);
  return (
    <>
      {allows(delivery, 'start') && (
        <Button kind="second" icon="car" label={t('startTrip')} onPress={() => startTrip([delivery])} />
      )}
      <Row>
        <Button grow kind="danger" icon="close" label={t('fail')} onPress={() => setAsking('fail')} />
        <Button grow icon="checkmark" label={t('deliver')} onPress={() => setAsking('deliver')} />
      </Row>
      {asking === 'deliver' && <DeliveredDialog delivery={delivery} onClose={close} />}
      {asking === 'fail' && (
        <ReasonDialog
          title={t('failTitle')}
          message={t('failHint')}
          confirmLabel={t('markFailed')}
          suggestions={USUAL_REASONS.map((reason) => t(`why.${reason}`))}
          onSubmit={(reason) => fail(delivery, reason)}
          onClose={close}
        />
      )}
    </>
  );
}
