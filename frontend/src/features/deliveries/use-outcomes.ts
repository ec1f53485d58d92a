// What a driver reports: setting out, delivered and failed. Each goes through the queue, so none needs a signal.
import { deliveryApi, type DoorReport } from '@pedhi/core/api/deliveries';
import type { Delivery, DeliveryDetail } from '@pedhi/core/api/delivery-records';
import { useTranslation } from 'react-i18next';
import { useToast } from '@/src/components/toast';
import { useQueuedWrite } from '@/src/sync/use-queue';
import { asDelivered } from './as-delivered';

interface Outcomes {
  startTrip: (deliveries: Delivery[]) => Promise<void>;
  deliver: (delivery: DeliveryDetail, report: DoorReport) => Promise<void>;
  fail: (delivery: DeliveryDetail, reason: string) => Promise<void>;
}

export function useOutcomes(): Outcomes {
  const { t } = useTranslation('deliveries');
  const queue = useQueuedWrite();
  const toast = useToast();
  return {
    async startTrip(deliveries) {
      const trip = { ids: deliveries.map(({ id }) => id), at: new Date().toISOString() };
      const note = { title: t('tripStarted'), subtitle: t('count', { count: deliveries.length }) };
      const [refused] = (await queue(deliveryApi.startTrip, trip, note))?.refused ?? [];
      if (refused) toast(`${refused.name}: ${refused.message}`, 'warning');
      else toast(note.title);
    },

    async deliver(delivery, given) {
      const { id, customerId, place } = delivery;
      const report = { ...given, at: new Date().toISOString() };
      await queue(
        deliveryApi.deliver,
        { ...report, id },
        {
          title: t('stage.delivered'),
          subtitle: place.name,
          shown: asDelivered(delivery, report),
          ...(report.collected > 0 && {
            amount: report.collected,
            money: { customerId, method: report.method },
          }),
        },
      );
      toast(t('deliveredTo', { name: place.name }));
    },

    async fail(delivery, reason) {
      const at = new Date().toISOString();
      const shown: DeliveryDetail = { ...delivery, status: 'failed', failReason: reason, finishedAt: at };
      const note = { title: t('markedFailed'), subtitle: delivery.place.name, shown };
      await queue(deliveryApi.failDelivery, { id: delivery.id, reason, at }, note);
      toast(note.title);
    },
  };
}
