// One delivery, with the next thing to do to it pinned below.
import type { DeliveryDetail } from '@pedhi/core/api/field/delivery-records';
import { allows, isOpen } from '@pedhi/core/rules/delivery-states';
import { formatRupees } from '@pedhi/core/rules/money';
import { router, useNavigation } from 'expo-router';
import { type ReactElement, use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCan } from '@/src/auth/use-session';
import { Button } from '@/src/components/button';
import { Card, Section } from '@/src/components/card';
import { MapCard } from '@/src/components/map-card';
import { Notice } from '@/src/components/notice';
import { ReadScreen } from '@/src/components/read-states';
import { goBack, PlacementContext } from '@/src/components/screen';
import { ReturnsAtOutlet } from '@/src/features/field/outlet-returns/return-parts';
import { useFormat } from '@/src/i18n/use-format';
import { ContainerCounts, type Counting } from './container-counts';
import { DeliveredDialog } from './delivered-dialog';
import { GoodsCard, MoneyTiles, PlaceCard, ProgressCard } from './delivery-cards';
import { LateReportNotice } from './late-report-notice';
import { ApproveButton, ManagerButtons } from './manager-buttons';
import { FailedDialog, OutcomeButtons } from './outcome-buttons';
import { useDelivery } from './use-round';

function DeliveryBody({
  delivery,
  counting,
}: {
  delivery: DeliveryDetail;
  counting: Counting;
}): ReactElement {
  const { t } = useTranslation(['deliveries', 'containers', 'common']);
  const format = useFormat();
  const can = useCan();
  const { id, failReason, finishedAt, withdrawnAt, assigneeName, orderNote } = delivery;
  const { name, lat, lng } = delivery.place;
  const calledOff = failReason !== null || withdrawnAt !== null;
  return (
    <>
      <PlaceCard delivery={delivery} />
      {delivery.lateReports.map((report) => (
        <LateReportNotice key={report.id} delivery={delivery} report={report} />
      ))}
      {!!failReason && !!finishedAt && (
        <Notice tone="danger" title={failReason} message={`${assigneeName} · ${format.moment(finishedAt)}`} />
      )}
      {!!withdrawnAt && !delivery.reportedLate && <Notice tone="neutral" message={t('withdrawnHint')} />}
      {!!orderNote && <Notice title={t('common:note')} message={orderNote} />}
      {delivery.reversed > 0 && (
        <Notice tone="warning" message={t('reversedHint', { amount: formatRupees(delivery.reversed) })} />
      )}
      {!calledOff && <MoneyTiles delivery={delivery} />}
      {can('deliveries.manage') && <ManagerButtons delivery={delivery} />}
      {!calledOff && delivery.containers.length > 0 && (
        <Section title={t('containers:title')}>
          <Card>
            <ContainerCounts delivery={delivery} counting={isOpen(delivery) ? counting : undefined} />
          </Card>
        </Section>
      )}
      <GoodsCard delivery={delivery} />
      <ReturnsAtOutlet customerId={delivery.customerId} />
      {isOpen(delivery) && lat !== null && lng !== null && (
        <MapCard label={t('map')} pins={[{ id, lat, lng, title: name }]} />
      )}
      {!calledOff && <ProgressCard delivery={delivery} />}
    </>
  );
}

export function DeliveryScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('deliveries');
  const manages = useCan()('deliveries.manage');
  const navigation = useNavigation();
  const inPane = use(PlacementContext) === 'pane';
  const read = useDelivery(id);
  const [counts, setCounts] = useState<Counting['counts']>([]);
  // A dialog keeps the delivery as it was: a queued outcome shows as done at once, yet may still be refused.
  const [asking, setAsking] = useState<{ outcome: 'deliver' | 'fail'; delivery: DeliveryDetail }>();
  const counting = { counts, setCounts };
  const close = (): void => setAsking(undefined);

  // A driver goes on to the next stop, unless they have already left while the server was answering.
  function moveOn(): void {
    if (!manages && !inPane && navigation.isFocused()) goBack();
  }

  function nextStep(delivery: DeliveryDetail): ReactElement | null {
    if (isOpen(delivery))
      return (
        <OutcomeButtons
          delivery={delivery}
          counts={counts}
          onAsk={(outcome) => setAsking({ outcome, delivery })}
          onDone={moveOn}
        />
      );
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
    <>
      <ReadScreen
        title={t('one')}
        subtitle={read.data?.orderNumber}
        read={read}
        footer={read.data && nextStep(read.data)}
      >
        {(delivery) => <DeliveryBody delivery={delivery} counting={counting} />}
      </ReadScreen>
      {asking?.outcome === 'deliver' && (
        <DeliveredDialog delivery={asking.delivery} counting={counting} onDone={moveOn} onClose={close} />
      )}
      {asking?.outcome === 'fail' && (
        <FailedDialog delivery={asking.delivery} onDone={moveOn} onClose={close} />
      )}
    </>
  );
}
