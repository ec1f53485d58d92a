// One delivery, with the next thing to do to it pinned below.
import { deliveryApi } from '@pedhi/core/api/deliveries';
import type { DeliveryDetail } from '@pedhi/core/api/delivery-records';
import { allows, isOpen } from '@pedhi/core/rules/delivery-states';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { useCan } from '@/src/auth/use-session';
import { Button } from '@/src/components/button';
import { Notice } from '@/src/components/notice';
import { ReadScreen } from '@/src/components/read-states';
import { useFormat } from '@/src/i18n/use-format';
import { GoodsCard, MoneyTiles, PlaceCard, ProgressCard } from './delivery-cards';
import { ApproveButton, ManagerButtons } from './manager-buttons';
import { OutcomeButtons } from './outcome-buttons';

export function DeliveryScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation(['deliveries', 'common']);
  const format = useFormat();
  const manages = useCan()('deliveries.manage');
  const read = useRead(deliveryApi.getDelivery, { id });

  function nextStep(delivery: DeliveryDetail): ReactElement | null {
    if (isOpen(delivery)) return <OutcomeButtons delivery={delivery} />;
    if (!manages) return null;
    if (allows(delivery, 'approve')) return <ApproveButton id={id} />;
    if (delivery.orderStatus !== 'confirmed') return null;
    return (
      <Button
        icon="refresh"
        label={t('scheduleAgain')}
        onPress={() => router.push(`/delivery/new?orderId=${delivery.orderId}`)}
      />
    );
  }

  return (
    <ReadScreen
      title={t('one')}
      subtitle={read.data?.orderNumber}
      read={read}
      footer={read.data && nextStep(read.data)}
    >
      {(delivery) => {
        const { failReason, finishedAt, withdrawnAt, assigneeName, orderNote } = delivery;
        const calledOff = failReason !== null || withdrawnAt !== null;
        return (
          <>
            <PlaceCard delivery={delivery} />
            {!!failReason && !!finishedAt && (
              <Notice
                tone="danger"
                title={failReason}
                message={`${assigneeName} · ${format.moment(finishedAt)}`}
              />
            )}
            {!!withdrawnAt && <Notice tone="neutral" message={t('withdrawnHint')} />}
            {!!orderNote && <Notice title={t('common:note')} message={orderNote} />}
            {!calledOff && <MoneyTiles delivery={delivery} />}
            <GoodsCard delivery={delivery} />
            {!calledOff && <ProgressCard delivery={delivery} />}
            {manages && <ManagerButtons delivery={delivery} />}
          </>
        );
      }}
    </ReadScreen>
  );
}
