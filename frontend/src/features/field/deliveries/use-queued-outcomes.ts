// Lays what still waits in the queue over what the server last said, so that no refresh hides a driver's work.
import { deliveryApi } from '@pedhi/core/api/field/deliveries';
import type { Delivery, DeliveryDetail } from '@pedhi/core/api/field/delivery-records';
import { allows, isOpen } from '@pedhi/core/rules/delivery-states';
import { useMemo } from 'react';
import type { EntryState } from '@/src/sync/entries';
import { usePendingWrites } from '@/src/sync/use-queue';
import type { Reported } from './as-delivered';

export type Shown<Record extends Delivery = Delivery> = Record & { pending?: EntryState };

interface QueuedOutcomes {
  withQueue: <Record extends Delivery>(delivery: Record) => Shown<Record>;
  /** Whole, because a delivery that has been given to someone else is no longer in the phone's copy. */
  unsent: DeliveryDetail[];
  /** Every "Delivered" in the queue, oldest first. */
  reported: Reported[];
}

export function useQueuedOutcomes(): QueuedOutcomes {
  const trips = usePendingWrites(deliveryApi.startTrip);
  const delivered = usePendingWrites<typeof deliveryApi.deliver, Reported>(deliveryApi.deliver);
  const failed = usePendingWrites<typeof deliveryApi.failDelivery, DeliveryDetail>(deliveryApi.failDelivery);

  return useMemo(() => {
    const tripOf = new Map(trips.flatMap((trip) => trip.input.ids.map((id) => [id, trip] as const)));
    const outcomeOf = new Map([...delivered, ...failed].map((outcome) => [outcome.input.id, outcome]));
    return {
      unsent: [...outcomeOf.values()].filter(({ state }) => state !== 'landed').map(({ shown }) => shown),
      reported: delivered.map(({ shown }) => shown),
      withQueue(delivery) {
        const outcome = outcomeOf.get(delivery.id);
        if (outcome && (outcome.state !== 'landed' || isOpen(delivery)))
          return { ...delivery, ...outcome.shown, pending: outcome.state };
        const trip = tripOf.get(delivery.id);
        return trip && allows(delivery, 'start')
          ? { ...delivery, startedAt: trip.queuedAt, pending: trip.state }
          : delivery;
      },
    };
  }, [trips, delivered, failed]);
}
