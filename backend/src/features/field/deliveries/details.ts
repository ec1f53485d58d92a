// A delivery with all that is needed at the door, so that a driver's phone can work from it with no signal.
import type { DeliveryDetail } from '@pedhi/core/api/field/delivery-records';
import { startOfDay } from '@pedhi/core/rules/calendar';
import { taxModeFor } from '@pedhi/core/rules/pricing';
import { and, eq, gte, or, sql, type SQL } from 'drizzle-orm';
import { found } from '../../../db/prepared.ts';
import { containers } from '../../../db/schema/containers.ts';
import { deliveries, isOpenDelivery, lateReports } from '../../../db/schema/deliveries.ts';
import { orders } from '../../../db/schema/orders.ts';
import type { MemberScope, Scope } from '../../../db/scope.ts';
import { holdingsOf } from '../containers/holdings.ts';
import { memberName } from '../../team/members/members.ts';
import { linesOfOrders } from '../../selling/orders/orders.ts';
import { asDelivery, isReversed, summary } from './reads.ts';

const MOST_ON_A_PHONE = 2000;

const reportsAsJson = sql<
  DeliveryDetail['lateReports']
>`(select coalesce(jsonb_agg(report || jsonb_build_object(
    'id', late_reports.id, 'decision', decision, 'reversed', ${isReversed(sql`(report->>'at')::timestamptz`)},
    'reporterName', ${memberName(lateReports.reportedBy)}) order by seq), '[]')
  from ${lateReports} where delivery_id = deliveries.id)`;

async function withContainers(
  scope: Scope,
  stops: Omit<DeliveryDetail, 'containers'>[],
): Promise<DeliveryDetail[]> {
  if (!scope.business.tradeFeatures.includes('containers'))
    return stops.map((stop) => ({ ...stop, containers: [] }));
  const kinds = await scope.db.select().from(containers).orderBy(containers.name);
  const holdings = await holdingsOf(
    scope,
    stops.map(({ customerId }) => customerId),
  );
  return stops.map((stop) => ({
    ...stop,
    containers: kinds.flatMap(({ id, name }) => {
      const isThis = ({ containerId }: { containerId: string | null }): boolean => containerId === id;
      const held = holdings.get(stop.customerId)?.find(isThis)?.held ?? 0;
      return held !== 0 || stop.lines.some(isThis) || stop.swaps.some(isThis)
        ? [{ containerId: id, name, held }]
        : [];
    }),
  }));
}

async function readDetails(scope: Scope, which: SQL | undefined): Promise<DeliveryDetail[]> {
  const rows = await scope.db
    .select({
      ...summary,
      invoiced: sql<boolean>`orders.invoice_id is not null`,
      orderStatus: orders.status,
      orderTotal: orders.total,
      orderNote: orders.note,
      terms: {
        billDiscount: orders.billDiscount,
        shipping: orders.shipping,
        placeOfSupply: orders.placeOfSupply,
      },
      lateReports: reportsAsJson,
    })
    .from(deliveries)
    .innerJoin(orders, eq(orders.id, deliveries.orderId))
    .where(which)
    .orderBy(deliveries.scheduledFor, deliveries.seq)
    .limit(MOST_ON_A_PHONE);
  if (rows.length === 0) return [];
  const linesOf = new Map(rows.map(({ orderId }) => [orderId, [] as DeliveryDetail['lines']]));
  for (const line of await linesOfOrders(scope, [...linesOf.keys()])) linesOf.get(line.orderId)?.push(line);
  return withContainers(
    scope,
    rows.map(({ terms, ...row }) => ({
      ...asDelivery(row),
      terms: { ...terms, taxMode: taxModeFor(scope.business, terms.placeOfSupply) },
      lines: linesOf.get(row.orderId) ?? [],
    })),
  );
}

/** Given a `driverId`, anyone else's delivery is a 404. */
export async function getDelivery(scope: Scope, id: string, driverId?: string): Promise<DeliveryDetail> {
  const own = driverId ? eq(deliveries.assignedTo, driverId) : undefined;
  return found(await readDetails(scope, and(eq(deliveries.id, id), own)));
}

/** The member's deliveries from today onward, with those overdue and those finished today. */
export function ownDeliveries(scope: MemberScope): Promise<DeliveryDetail[]> {
  const { actor, today } = scope;
  const current = [
    isOpenDelivery,
    gte(deliveries.scheduledFor, today),
    gte(deliveries.finishedAt, startOfDay(today)),
  ];
  return readDetails(scope, and(eq(deliveries.assignedTo, actor.userId), or(...current)));
}
