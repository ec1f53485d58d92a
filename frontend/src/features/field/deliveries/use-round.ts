// Reads of deliveries. One's own come from the phone's copy, and every one shows what waits in the queue.
import { deliveryApi } from '@pedhi/core/api/field/deliveries';
import type { DeliveryDetail } from '@pedhi/core/api/field/delivery-records';
import type { InputOf } from '@pedhi/core/api/endpoint';
import { type Day, dayOf } from '@pedhi/core/rules/calendar';
import { isOpen, isOverdue } from '@pedhi/core/rules/delivery-states';
import { useMemo } from 'react';
import { type ListRead, type Read, useList, useRead } from '@/src/api/use-read';
import { useCan } from '@/src/auth/use-session';
import { localList } from '@/src/components/paged-list';
import { today } from '@/src/i18n/use-format';
import { useCopiedDeliveries } from '@/src/sync/use-copy';
import { afterOtherStop } from './as-delivered';
import { type Shown, useQueuedOutcomes } from './use-queued-outcomes';

function useOwnDeliveries(): Read<Shown<DeliveryDetail>[]> {
  const { data: copied, ...read } = useCopiedDeliveries();
  const { withQueue, unsent, reported } = useQueuedOutcomes();
  const data = useMemo(() => {
    if (!copied) return undefined;
    const held = new Map(copied.map((stop) => [stop.id, stop]));
    const notInCopy = reported.filter(({ id }) => {
      const stop = held.get(id);
      return stop && isOpen(stop);
    });
    return [...copied, ...unsent.filter(({ id }) => !held.has(id))]
      .map(withQueue)
      .map((stop) => (isOpen(stop) ? notInCopy.reduce(afterOtherStop, stop) : stop));
  }, [copied, withQueue, unsent, reported]);
  return { ...read, data };
}

/** One's own stops for today or a later day, with those still to make first. It needs no connection. */
export function useRound(day: Day): ListRead<Shown<DeliveryDetail>> {
  const { data: own, ...read } = useOwnDeliveries();
  const isToday = day === today();
  const data = useMemo(() => {
    const carriedOver = (stop: Shown): boolean =>
      isOverdue(stop, day) || (!!stop.finishedAt && (!!stop.pending || dayOf(stop.finishedAt) === day));
    const stops = own?.filter((stop) => stop.scheduledFor === day || (isToday && carriedOver(stop)));
    return stops && [...stops.filter(isOpen), ...stops.filter((stop) => !isOpen(stop))];
  }, [own, day, isToday]);
  return { ...localList([]), ...read, data };
}

export function useDeliveries(
  query: InputOf<typeof deliveryApi.listDeliveries>,
  options?: { enabled: boolean },
): ListRead<Shown> {
  const list = useList(deliveryApi.listDeliveries, query, options);
  const { withQueue } = useQueuedOutcomes();
  return { ...list, data: useMemo(() => list.data?.map(withQueue), [list.data, withQueue]) };
}

/** A manager's changes go straight to the server, so for them the copy only stands in when it cannot be reached. */
export function useDelivery(id: string): Read<Shown<DeliveryDetail>> {
  const manages = useCan()('deliveries.manage');
  const own = useOwnDeliveries();
  const copied = own.data?.find((each) => each.id === id);
  const read = useRead(deliveryApi.getDelivery, { id }, { enabled: manages || !copied });
  const { withQueue } = useQueuedOutcomes();
  if (copied && !(manages && read.data && !read.failure)) return { ...own, data: copied };
  return { ...read, data: read.data && withQueue(read.data) };
}
