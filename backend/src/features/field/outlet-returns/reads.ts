// Reads returns from outlets. One that waits is shown as approving it today would leave it.
import type {
  OutletReturn,
  OutletReturnLine,
  ReturnableProduct,
  ReturnCredit,
} from '@pedhi/core/api/field/outlet-returns';
import { addDays, startOfDay } from '@pedhi/core/rules/calendar';
import { matchToSales, type OutletReturnStatus } from '@pedhi/core/rules/outlet-returns';
import { may } from '@pedhi/core/rules/roles';
import { and, eq, getTableColumns, gte, inArray, sql } from 'drizzle-orm';
import { newestFirst, pagedList } from '../../../db/paging.ts';
import { found } from '../../../db/prepared.ts';
import { customers } from '../../../db/schema/customers.ts';
import { deliveries } from '../../../db/schema/deliveries.ts';
import { orderLines, orders } from '../../../db/schema/orders.ts';
import { outletReturnLines, outletReturns } from '../../../db/schema/outlet-returns.ts';
import { products } from '../../../db/schema/products.ts';
import { places } from '../../../db/schema/stock.ts';
import { vanTrips } from '../../../db/schema/van-sales.ts';
import type { MemberScope, Scope } from '../../../db/scope.ts';
import { mainGodownId } from '../../catalogue/stock/book.ts';
import { memberName } from '../../team/members/members.ts';
import { holdTrip, isOut } from '../van-sales/trips.ts';
import { isOwnStop, type ReturnRow } from './returns.ts';
import { byBill, type OutletSale, salesTo, valueOf } from './sales.ts';

const DAYS_ON_A_SHELF = 730;

const { name, unit, packSize } = products;

const columns = {
  ...getTableColumns(outletReturns),
  customerName: customers.name,
  createdByName: memberName(outletReturns.createdBy),
  productNames: sql<string[]>`(select json_agg(distinct products.name) from ${outletReturnLines} line
    join ${products} on products.id = line.product_id where line.return_id = outlet_returns.id)`,
};

/** Field staff reach only the returns that they recorded. */
export function recorderOf({ actor }: MemberScope): string | undefined {
  return may(actor.role, 'orders.manage') ? undefined : actor.userId;
}

export const pageOfReturns = pagedList<{
  status?: OutletReturnStatus;
  customerId?: string;
  createdBy?: string;
}>()({
  select: (db, sortColumns) =>
    db
      .select({ ...columns, ...sortColumns })
      .from(outletReturns)
      .innerJoin(customers, eq(customers.id, outletReturns.customerId))
      .$dynamic(),
  where: ({ status, customerId, createdBy }) =>
    and(
      status && eq(outletReturns.status, status),
      customerId && eq(outletReturns.customerId, customerId),
      createdBy && eq(outletReturns.createdBy, createdBy),
    ),
  search: sql`lower(${outletReturns.number} || ' ' || ${customers.name})`,
  sort: newestFirst(outletReturns.seq),
});

export function linesOfReturn({ db }: Scope, id: string): Promise<OutletReturnLine[]> {
  return db
    .select({ ...getTableColumns(outletReturnLines), name, unit, packSize })
    .from(outletReturnLines)
    .innerJoin(products, eq(products.id, outletReturnLines.productId))
    .where(eq(outletReturnLines.returnId, id))
    .orderBy(outletReturnLines.position);
}

export type MatchedLine = OutletReturnLine & { matches: OutletSale[] };

export async function matchLines(
  scope: Scope,
  customerId: string,
  lines: OutletReturnLine[],
): Promise<MatchedLine[]> {
  const productIds = lines.map(({ productId }) => productId);
  return matchToSales(lines, await salesTo(scope, customerId, productIds)).map((line) => ({
    ...line,
    unmatchedQty: line.unmatched,
    value: valueOf(line.matches),
  }));
}

export function toBeCredited({ saleNumber, invoiceLineId }: OutletSale): ReturnCredit {
  return { saleNumber, invoiced: !!invoiceLineId, creditNoteId: null, creditNoteNumber: null, total: null };
}

/** The van that carries the goods, while it is still out, and otherwise the main godown. */
export async function usualPlaceOf(scope: Scope, { tripId }: ReturnRow): Promise<string> {
  const trip = tripId ? await holdTrip(scope, and(eq(vanTrips.id, tripId), isOut)) : undefined;
  return trip?.vanId ?? mainGodownId(scope);
}

export async function getOutletReturn(scope: MemberScope, id: string): Promise<OutletReturn> {
  const { db } = scope;
  const recorder = recorderOf(scope);
  const request = found(
    await db
      .select(columns)
      .from(outletReturns)
      .innerJoin(customers, eq(customers.id, outletReturns.customerId))
      .where(and(eq(outletReturns.id, id), recorder ? eq(outletReturns.createdBy, recorder) : undefined)),
  );
  const lines = await linesOfReturn(scope, id);
  // Field staff are not shown an outlet's bills or what it paid.
  if (recorder)
    return { ...request, placeName: null, credits: [], lines: lines.map((line) => ({ ...line, value: 0 })) };

  const waits = request.status === 'waiting';
  const placeId = waits ? await usualPlaceOf(scope, request) : request.placeId;
  const [place] = placeId ? await db.select().from(places).where(eq(places.id, placeId)) : [];
  const shown = { ...request, lines, placeId, placeName: place?.name ?? null };
  if (!waits) return shown;
  const matched = await matchLines(scope, request.customerId, lines);
  const sales = byBill(matched.flatMap(({ matches }) => matches));
  return { ...shown, lines: matched, credits: sales.map(([sale]) => toBeCredited(sale)) };
}

export function returnableProducts(scope: MemberScope): Promise<ReturnableProduct[]> {
  const { db, today } = scope;
  const ownOutlets = db.select({ id: deliveries.customerId }).from(deliveries).where(isOwnStop(scope));
  const ordered = db
    .select({ id: orderLines.productId })
    .from(orders)
    .innerJoin(orderLines, eq(orderLines.orderId, orders.id))
    .where(
      and(
        inArray(orders.customerId, ownOutlets),
        gte(orders.createdAt, startOfDay(addDays(today, -DAYS_ON_A_SHELF))),
      ),
    );
  return db
    .select({ id: products.id, name, unit, packSize })
    .from(products)
    .where(inArray(products.id, ordered))
    .orderBy(products.searchText);
}
