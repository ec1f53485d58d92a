// Today's outlets and visits: the phone's copy, with whatever is still in the queue.
import { customerApi } from '@pedhi/core/api/catalogue/customers';
import { orderApi } from '@pedhi/core/api/selling/orders';
import { paymentApi } from '@pedhi/core/api/billing/payments';
import { routeApi } from '@pedhi/core/api/field/routes';
import { vanApi, type VanSale } from '@pedhi/core/api/field/van-sales';
import { type Day, dayOf } from '@pedhi/core/rules/calendar';
import { byOutlet, outletsOn } from '@pedhi/core/rules/visits';
import { useMemo } from 'react';
import type { Read } from '@/src/api/use-read';
import type { ShownVisit, VisitedStop } from '@/src/features/field/routes/visit-parts';
import { today } from '@/src/i18n/use-format';
import { type Entry, isCallTo, isUnsent } from '@/src/sync/entries';
import type { PhoneOutlet } from '@/src/sync/queued-outlets';
import { useSync } from '@/src/sync/sync-provider';
import { useCopiedWork, useOutletRecords } from '@/src/sync/use-copy';
import { useMirror } from '@/src/sync/use-mirror';
import { useEntries } from '@/src/sync/use-queue';

const VISIT_CALLS = [
  [orderApi.createOrder, 'order'],
  [paymentApi.createPayment, 'payment'],
  [paymentApi.handInPayment, 'payment'],
  [routeApi.recordNoOrder, 'no_order'],
  [vanApi.sellFromVan, 'order'],
] as const;

function queuedVisit(entry: Entry): ShownVisit[] {
  const kind = VISIT_CALLS.find(([endpoint]) => isCallTo(endpoint, entry))?.[1];
  if (!kind) return [];
  const {
    id,
    customerId,
    reason = null,
  } = entry.input as { id: string; customerId: string; reason?: string };
  const visit = {
    id,
    kind,
    customerId,
    reason,
    amount: entry.amount ?? 0,
    at: entry.queuedAt,
    refused: entry.state === 'attention',
    pending: isUnsent(entry) ? entry.state : undefined,
  };
  if (!isCallTo(vanApi.sellFromVan, entry)) return [visit];
  // A van's sale is an order and the money taken for it.
  const sale = { ...visit, amount: (entry.shown as VanSale).total };
  return visit.amount > 0 ? [sale, { ...visit, kind: 'payment' }] : [sale];
}

/** Looked at after every round of sync, so that a screen left open overnight turns to the new day. */
export function useToday(): Day {
  return useMirror(useSync().work.mirror, today);
}

export function useTodaysVisits(): ShownVisit[] {
  const day = useToday();
  const saved = useCopiedWork('visits').data;
  const entries = useEntries();
  return useMemo(() => {
    const savedIds = new Set(saved?.map(({ id }) => id));
    const queued = entries.flatMap(queuedVisit).filter(({ id }) => !savedIds.has(id));
    return [...(saved ?? []), ...queued].filter(({ at }) => dayOf(at) === day);
  }, [saved, entries, day]);
}

export interface MyDay {
  routeNames: string[];
  stops: VisitedStop<PhoneOutlet>[];
}

export function useMyDay(): Read<MyDay> {
  const day = useToday();
  const { data: routes, ...read } = useCopiedWork('routes');
  const outlets = useOutletRecords().data;
  const entries = useEntries();
  const visits = useTodaysVisits();

  const data = useMemo(() => {
    if (!routes || !outlets) return undefined;
    const todays = routes.filter(({ date }) => date === day);
    const added = entries
      .filter((entry) => isCallTo(customerApi.createCustomer, entry) && dayOf(entry.queuedAt) === day)
      .map(({ input }) => input.id as string);
    const visitsAt = byOutlet(visits);
    // An outlet of another day's route joins the list once something has been done there.
    const stops = outletsOn([...todays, { customerIds: [...added, ...visitsAt.keys()] }])
      .flatMap((id) => outlets.get(id) ?? [])
      .filter(({ archived }) => !archived)
      .map((outlet, index) => ({ ...outlet, number: index + 1, visits: visitsAt.get(outlet.id) ?? [] }));
    return { routeNames: todays.map(({ name }) => name), stops };
  }, [routes, outlets, entries, visits, day]);
  return { ...read, data };
}
