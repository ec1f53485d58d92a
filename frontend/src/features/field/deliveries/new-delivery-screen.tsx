// Schedules one confirmed order or, when none is named, many.
import { deliveryApi } from '@pedhi/core/api/field/deliveries';
import { orderApi } from '@pedhi/core/api/selling/orders';
import { formatRupees } from '@pedhi/core/rules/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { useWrite } from '@/src/api/use-write';
import { Card } from '@/src/components/card';
import { FormScreen } from '@/src/components/form/form-screen';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import { ListRow } from '@/src/components/list-row';
import { Loaded } from '@/src/components/read-states';
import { goBack } from '@/src/components/screen';
import { useToast } from '@/src/components/toast';
import { today } from '@/src/i18n/use-format';
import { AssignmentFields } from './assignment-fields';
import { DispatchScreen } from './dispatch-screen';
import { EWayNotice } from '@/src/features/selling/orders/e-way-notice';

function ScheduleOrderScreen({ orderId }: { orderId: string }): ReactElement {
  const { t } = useTranslation('deliveries');
  const write = useWrite();
  const toast = useToast();
  const read = useRead(orderApi.getOrder, { id: orderId });
  const form = useSchemaForm(deliveryApi.createDelivery.input, { orderId, scheduledFor: today() });
  return (
    <FormScreen
      title={t('scheduleTitle')}
      subtitle={read.data?.number}
      form={form}
      askBeforeLeaving={false}
      submitLabel={t('schedule')}
      onSubmit={async (values) => {
        await write(deliveryApi.createDelivery, values);
        toast(t('scheduled', { count: 1 }));
        goBack();
      }}
    >
      <Loaded read={read}>
        {({ shipTo, customerName, customerAddress, total }) => (
          <ListRow
            icon="cart"
            title={shipTo?.name ?? customerName}
            subtitle={shipTo?.address ?? customerAddress}
            amount={formatRupees(total)}
          />
        )}
      </Loaded>
      {read.data && <EWayNotice order={read.data} />}
      <Card>
        <AssignmentFields />
      </Card>
    </FormScreen>
  );
}

export function NewDeliveryScreen({ orderId }: { orderId?: string }): ReactElement {
  return orderId ? <ScheduleOrderScreen orderId={orderId} /> : <DispatchScreen />;
}
