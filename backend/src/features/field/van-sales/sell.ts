// Records a sale that has already been made from a van, as a delivered order at the prices that the outlet was charged.
import type { CheckedInputOf } from '@pedhi/core/api/endpoint';
import type { vanApi } from '@pedhi/core/api/field/van-sales';
import { dayOf } from '@pedhi/core/rules/calendar';
import { swapsAt } from '@pedhi/core/rules/doorstep';
import { doorParts } from '@pedhi/core/rules/payment-parts';
import { addQuantities, quantityByProduct } from '@pedhi/core/rules/quantity';
import { and, eq } from 'drizzle-orm';
import { found } from '../../../db/prepared.ts';
import { vanSales, vanTrips } from '../../../db/schema/van-sales.ts';
import { type MemberScope, noLaterThanNow } from '../../../db/scope.ts';
import { type CustomerRow, lockCustomer } from '../../catalogue/balances/balances.ts';
import { lockStock, readLots } from '../../catalogue/stock/book.ts';
import {
  draftOrder,
  type OrderRequest,
  type PlacedOrder,
  saveOrders,
  type UnsavedOrder,
} from '../../selling/orders/place-order.ts';
import { type PriceList, productIdsOf, termsFor } from '../../selling/orders/price-order.ts';
import { audit } from '../../team/audit/audit.ts';
import { moveContainers } from '../containers/holdings.ts';
import { requireKinds } from '../containers/kinds.ts';
import { sendFromVan } from './sold-stock.ts';
import { holdTrip, isOwnTrip } from './trips.ts';

export type Sale = CheckedInputOf<typeof vanApi.sellFromVan>;

/** `usualTotal` is what the server would have charged for the same goods, with any free goods that no scheme gives. */
function priceAsSold(
  scope: MemberScope,
  { id, at, lines, schemes: quoted }: Sale,
  customer: CustomerRow,
  terms: PriceList,
): { order: UnsavedOrder; usualTotal: number } {
  // An outlet or a product that has been archived since was still sold to, or sold.
  const catalogue = new Map([...terms.catalogue].map(([key, row]) => [key, { ...row, archived: false }]));
  const price = (goods: OrderRequest['lines'], promised?: PriceList['promised']): UnsavedOrder =>
    draftOrder(
      scope,
      { id, at, source: 'field', lines: goods },
      { ...customer, archived: false },
      { ...terms, catalogue, promised },
    );
  const wanted = lines.map(({ productId, batchId, qty }) => ({ productId, batchId, qty }));
  const usual = price(wanted);
  const namesOn = (productId: string): string[] | undefined =>
    usual.lines.find((line) => line.productId === productId)?.schemeNames;
  const grants = quoted.map((grant) => ({ ...grant, names: namesOn(grant.productId) }));
  const order = price(lines, { lines, grants });

  const usualGoods = quantityByProduct(usual.lines);
  const extra = [...quantityByProduct(order.lines)]
    .map(([productId, qty]) => ({
      productId,
      qty: addQuantities(qty, -(usualGoods.get(productId) ?? 0)),
      noScheme: true,
    }))
    .filter(({ qty }) => qty > 0);
  return { order, usualTotal: extra.length > 0 ? price([...wanted, ...extra]).total : usual.total };
}

/** The outlet need not be on the seller's route any longer, nor the trip still out. */
export async function recordVanSale(scope: MemberScope, sale: Sale): Promise<PlacedOrder> {
  const { tripId, noteNumber, collected } = sale;
  const at = noLaterThanNow(scope, sale.at);
  const customer = await lockCustomer(scope, sale.customerId);
  const trip = found([await holdTrip(scope, and(eq(vanTrips.id, tripId), isOwnTrip(scope)))]);
  await requireKinds(scope, sale.swaps ?? []);
  const { gifts, ...terms } = await termsFor(scope, customer, sale.lines, { day: dayOf(at) });
  const given = sale.schemes.flatMap((grant) => [grant, grant.free ?? grant]);
  const book = await lockStock(scope, productIdsOf([...sale.lines, ...gifts, ...given]));
  await readLots(book, sale.lines);

  const priced = priceAsSold(scope, sale, customer, {
    ...terms,
    catalogue: book.products,
    batches: book.batches,
  });
  const order = found(await saveOrders(scope, [{ ...priced.order, status: 'delivered', deliveredAt: at }]));
  await sendFromVan(book, trip, order);

  const { id, total } = order;
  const { usualTotal } = priced;
  const swaps = swapsAt(order.lines, sale.swaps);
  for (const swap of swaps)
    await moveContainers(scope, {
      ...swap,
      customerId: customer.id,
      kind: 'delivery',
      note: order.number,
      at,
    });
  await scope.db.insert(vanSales).values({
    id,
    tripId,
    noteNumber,
    usualTotal,
    collected,
    parts: doorParts(sale),
    swaps,
    late: !!trip.settledAt,
  });
  await audit(scope, {
    action: 'order_price_set',
    recordId: id,
    subject: `${order.number} · ${noteNumber}`,
    before: usualTotal,
    after: total,
  });
  return order;
}
