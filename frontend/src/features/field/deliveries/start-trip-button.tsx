// Sets out with all of one person's deliveries for a day.
import { MAX_AT_ONCE } from '@pedhi/core/api/bulk';
import type { Delivery } from '@pedhi/core/api/field/delivery-records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmButton } from '@/src/components/confirm-dialog';
import { useOutcomes } from './use-outcomes';

export function StartTripButton({
  unstarted,
  compact,
}: {
  unstarted: Delivery[];
  compact?: boolean;
}): ReactElement {
  const { t } = useTranslation('deliveries');
  const { startTrip } = useOutcomes();
  const load = unstarted.slice(0, MAX_AT_ONCE);
  return (
    <ConfirmButton
      compact={compact}
      icon="car"
      label={t('startTrip')}
      title={t('startTripTitle', { count: load.length })}
      message={t('startTripHint')}
      onPress={() => startTrip(load)}
    />
  );
}
