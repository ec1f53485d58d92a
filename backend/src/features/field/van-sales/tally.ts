// Adds up a trip's goods: what was loaded, sold and returned, beside what the van should hold.
import type { TripRow as TallyRow } from '@pedhi/core/api/field/van-sales';
import { addQuantities } from '@pedhi/core/rules/quantity';
import type { Condition } from '@pedhi/core/rules/stock-lots';
import { groupsOf } from '@pedhi/core/rules/tax-sums';
import { and, eq, sql } from 'drizzle-orm';
import { orderLines } from '../../../db/schema/orders.ts';
import { outletReturnLines, outletReturns } from '../../../db/schema/outlet-returns.ts';
import { batches, stockLevels } from '../../../db/schema/stock.ts';
import { type ChallanLine, vanSales } from '../../../db/schema/van-sales.ts';
import type { Scope } from '../../../db/scope.ts';
import { productIn, readProducts } from '../../catalogue/stock/stock.ts';
import type { TripRow } from './trips.ts';

interface Goods {
  productId: string;
  condition: Condition;
  qty: number;
}

type Figure = 'loaded' | 'sold' | 'returned' | 'expected' | 'counted';

export function soldOnTrip(
  { db }: Scope,
  tripId: string,
): Promise<{ productId: string; late: boolean; qty: number }[]> {
  return db
    .select({
      productId: orderLines.productId,
      late: vanSales.late,
      qty: sql<number>`sum(${orderLines.qty})`,
    })
    .from(vanSales)
    .innerJoin(orderLines, eq(orderLines.orderId, vanSales.id))
    .where(eq(vanSales.tripId, tripId))
    .groupBy(orderLines.productId, vanSales.late);
}

/** Goods that have expired show as such at once, though they are set aside only when their stock is next locked. */
function goodsInVan({ db, today }: Scope, vanId: string): Promise<Goods[]> {
  return db
    .select({
      productId: stockLevels.productId,
      condition: sql<Condition>`case when ${stockLevels.condition} = 'saleable' and ${batches.expiresOn} < ${today}
        then 'expired' else ${stockLevels.condition} end`,
      qty: sql<number>`sum(${stockLevels.onHand})`,
    })
    .from(stockLevels)
    .leftJoin(batches, eq(batches.id, stockLevels.batchId))
    .where(eq(stockLevels.placeId, vanId))
    .groupBy(sql`1, 2`)
    .orderBy(sql`1, 2`);
}

function returnedToVan({ db }: Scope, { id, vanId }: TripRow): Promise<Goods[]> {
  const { productId, condition, qty } = outletReturnLines;
  return db
    .select({ productId, condition, qty })
    .from(outletReturns)
    .innerJoin(outletReturnLines, eq(outletReturnLines.returnId, outletReturns.id))
    .where(and(eq(outletReturns.tripId, id), eq(outletReturns.placeId, vanId), sql`${qty} > 0`));
}

/** A sale that arrived after the van was settled lowers what was expected, and so explains a short count. */
export async function tallyOf(scope: Scope, trip: TripRow, loaded: ChallanLine[]): Promise<TallyRow[]> {
  const as = (
    figure: Figure,
    goods: (Omit<Goods, 'condition'> & Partial<Goods>)[],
  ): (Goods & { figure: Figure })[] =>
    goods.map(({ productId, condition = 'saleable', qty }) => ({ figure, productId, condition, qty }));
  const sold = await soldOnTrip(scope, trip.id);
  const expected = trip.settledAt
    ? [
        ...trip.counts.map((count) => ({ ...count, qty: count.expected })),
        ...sold.filter(({ late }) => late).map((late) => ({ ...late, qty: -late.qty })),
      ]
    : await goodsInVan(scope, trip.vanId);
  const entries = [
    ...as('loaded', loaded),
    ...as('sold', sold),
    ...as('returned', await returnedToVan(scope, trip)),
    ...as('expected', expected),
    ...as(
      'counted',
      trip.counts.map((count) => ({ ...count, qty: count.counted })),
    ),
  ];
  const products = await readProducts(scope, [...new Set(entries.map(({ productId }) => productId))]);

  const rows = groupsOf(entries, ({ productId, condition }) => productId + condition).map((same) => {
    const [{ productId, condition }] = same;
    const { name, unit, packSize } = productIn(products, productId);
    const sum = (figure: Figure): number =>
      addQuantities(...same.map((entry) => (entry.figure === figure ? entry.qty : 0)));
    const figures = { loaded: sum('loaded'), sold: sum('sold'), returned: sum('returned') };
    const onBoard = Math.max(sum('expected'), 0);
    return {
      productId,
      name,
      unit,
      packSize,
      condition,
      ...figures,
      other: addQuantities(onBoard, -figures.loaded, figures.sold, -figures.returned),
      expected: onBoard,
      counted: trip.settledAt ? sum('counted') : null,
    };
  });
  return rows.sort((a, b) => a.name.localeCompare(b.name) || b.condition.localeCompare(a.condition));
}
