// What a driver reports: setting out, delivered and failed. Each goes through the queue, so none needs a signal.
import { deliveryApi, type DoorReport } from '@pedhi/core/api/field/deliveries';
import type { Delivery, DeliveryDetail } from '@pedhi/core/api/field/delivery-records';
import { seenAtDoor } from '@pedhi/core/rules/seen-at-door';
import { useTranslation } from 'react-i18next';
import { useToast } from '@/src/components/toast';
import { useFormat } from '@/src/i18n/use-format';
import { useQueuedWrite } from '@/src/sync/use-queue';
import { usePartsText } from '@/src/features/billing/payments/payment-row';
import { asDelivered } from './as-delivered';

interface Outcomes {
  startTrip: (deliveries: Delivery[]) => Promise<void>;
  deliver: (delivery: DeliveryDetail, report: DoorReport) => Promise<void>;
  fail: (delivery: DeliveryDetail, reason: string) => Promise<void>;
}

/** `onDone` follows a stop that was delivered or failed. */
export function useOutcomes(onDone?: () => void): Outcomes {
  const { t } = useTranslation(['deliveries', 'containers', 'common']);
  const format = useFormat();
  const queue = useQueuedWrite();
  const partsText = usePartsText();
  const toast = useToast();

  function detailsOf({
    orderNumber,
    method,
    parts,
    lines,
    swaps,
    containers,
    proofNote,
    failReason,
  }: DeliveryDetail): string {
    const refused = lines
      .filter(({ refusedQty }) => refusedQty > 0)
      .map(
        ({ name, refusedQty, unit }) =>
          `${name}: ${t('notAccepted', { qty: format.quantity(refusedQty, unit) })}`,
      );
    const swapped = containers.map(({ containerId, name }) => {
      const swap = swaps.find((each) => each.containerId === containerId);
      return swap && `${name}: ${t('containers:swapped', swap)}`;
    });
    return [
      orderNumber,
      ...refused,
      ...swapped,
      proofNote,
      failReason,
      parts ? partsText(parts) : method && t(`common:method.${method}`),
    ]
      .filter(Boolean)
      .join('\n');
  }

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
      const seen = seenAtDoor(delivery.orderTotal, delivery.lines, given.refused);
      const report = { ...given, seen, at: new Date().toISOString() };
      const shown = asDelivered(delivery, report);
      await queue(
        deliveryApi.deliver,
        { ...report, id },
        {
          title: t('stage.delivered'),
          subtitle: place.name,
          details: detailsOf(shown),
          shown,
          ...(report.collected > 0 && {
            amount: report.collected,
            money: { customerId, method: report.method },
          }),
        },
      );
      toast(t('deliveredTo', { name: place.name }));
      onDone?.();
    },

    async fail(delivery, reason) {
      const at = new Date().toISOString();
      const shown: DeliveryDetail = { ...delivery, status: 'failed', failReason: reason, finishedAt: at };
      const note = {
        title: t('markedFailed'),
        subtitle: delivery.place.name,
        details: detailsOf(shown),
        shown,
      };
      await queue(deliveryApi.failDelivery, { id: delivery.id, reason, at }, note);
      toast(note.title);
      onDone?.();
    },
  };
}
