// What only a manager does to a delivery: approve it, move it, or try its order again.
import { deliveryApi } from '@pedhi/core/api/field/deliveries';
import type { DeliveryDetail } from '@pedhi/core/api/field/delivery-records';
import { allows, isOverdue } from '@pedhi/core/rules/delivery-states';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWrite } from '@/src/api/use-write';
import { Button } from '@/src/components/button';
import type { Versioned } from '@/src/components/form/use-editing';
import { Row } from '@/src/components/layout';
import { useToast } from '@/src/components/toast';
import { today } from '@/src/i18n/use-format';
import { AssignmentDialog } from './assignment-fields';

export function ApproveButton({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('deliveries');
  const write = useWrite();
  const toast = useToast();
  async function approve(): Promise<void> {
    await write(deliveryApi.approveDelivery, { id });
    toast(t('approved', { count: 1 }));
  }
  return <Button icon="checkmark-done" label={t('approve')} onPress={approve} />;
}

export function ManagerButtons({ delivery }: { delivery: DeliveryDetail & Versioned }): ReactElement {
  const { t } = useTranslation(['deliveries', 'common']);
  const write = useWrite();
  const toast = useToast();
  const [moving, setMoving] = useState(false);
  const { id, orderId, assignedTo, scheduledFor } = delivery;
  return (
    <Row wrap>
      {allows(delivery, 'move') && (
        <Button grow compact kind="quiet" label={t('move')} onPress={() => setMoving(true)} />
      )}
      <Button
        grow
        compact
        kind="quiet"
        label={t('openOrder')}
        onPress={() => router.push(`/order/${orderId}`)}
      />
      {moving && (
        <AssignmentDialog
          title={t('move')}
          confirmLabel={t('common:save')}
          initial={{ assignedTo, scheduledFor: isOverdue(delivery, today()) ? today() : scheduledFor }}
          editing={delivery}
          onSubmit={async (chosen, version) => {
            await write(deliveryApi.moveDelivery, { id, ...chosen, version });
            toast(t('moved'));
          }}
          onClose={() => setMoving(false)}
        />
      )}
    </Row>
  );
}
