// Prices the lines that someone wants from the catalogue, and refuses what cannot be sold.
import { refuseOrder, type WantedLine } from '@pedhi/core/api/orders';
import { refuse } from '@pedhi/core/api/refusals';
import { priceFor } from '@pedhi/core/rules/customer-prices';
import { MAX_PAISE } from '@pedhi/core/rules/money';
import { priceSale, taxModeFor, type Totals } from '@pedhi/core/rules/pricing';
import { fitsUnit } from '@pedhi/core/rules/quantity';
import { sql } from 'drizzle-orm';
import { found, prepared } from '../../db/prepared.ts';
import { products } from '../../db/schema/products.ts';
import type { Scope } from '../../db/scope.ts';
import { pricesFor } from '../customer-prices/customer-prices.ts';
import type { ProductRow } from '../stock/stock.ts';
import type { OrderLineRow, OrderRow } from './orders.ts';

export type PricedLine = OrderLineRow & { usualPrice: number };
export type Catalogue = Map<string, ProductRow>;

export interface PriceList {
  catalogue: Catalogue;
  /** The customer's own, by product id. */
  ownPrices: Record<string, number> | undefined;
}

type BillTerms = Pick<OrderRow, 'id' | 'placeOfSupply' | 'billDiscount' | 'shipping' | 'replacesOrderId'>;

const selectProducts = prepared<{ ids: string[] }>()((db, { ids }) =>
  db
    .select()
    .from(products)
    .where(sql`${products.id} = any(${ids})`),
);

export function productIdsOf(lines: readonly { productId: string }[]): string[] {
  return [...new Set(lines.map(({ productId }) => productId))];
}

/** Takes no lock, so that writing a draft never waits for a sale. */
export async function readCatalogue({ db }: Scope, ids: string[]): Promise<Catalogue> {
  return new Map((await selectProducts(db, { ids })).map((product) => [product.id, product]));
}

export async function ownPricesOf(scope: Scope, customerId: string): Promise<PriceList['ownPrices']> {
  return (await pricesFor(scope, [customerId])).get(customerId);
}

export function requireSaleable({ name, unit, archived }: ProductRow, qty: number): void {
  if (archived) throw refuseOrder.ordered_product_archived({ name });
  if (!fitsUnit(qty, unit)) throw refuse.whole_quantity_needed({ name });
}

export function priceOrder(
  { business }: Scope,
  order: BillTerms,
  wanted: readonly WantedLine[],
  { catalogue, ownPrices }: PriceList,
): Totals & { lines: PricedLine[] } {
  const goods = wanted.map(({ productId, qty, unitPrice, discount = 0 }, position) => {
    const product = found([catalogue.get(productId)]);
    const { name, hsn, unit, untaxedKind, packSize, containerId, priceIncludesTax, gstRate } = product;
    // An exchange replaces what was sold, even if it is sold no longer.
    if (!order.replacesOrderId) requireSaleable(product, qty);
    const usualPrice = priceFor(product, ownPrices);
    if (qty * (unitPrice ?? usualPrice) > MAX_PAISE) throw refuse.total_too_large();
    return {
      businessId: business.id,
      orderId: order.id,
      position,
      productId,
      name,
      hsn,
      unit,
      untaxedKind,
      packSize,
      containerId,
      qty,
      usualPrice,
      unitPrice: unitPrice ?? usualPrice,
      priceIncludesTax,
      discount,
      gstRate,
      refusedQty: 0,
      returnedQty: 0,
    };
  });
  const { overDiscounted, lines, ...totals } = priceSale({
    lines: goods,
    taxMode: taxModeFor(business, order.placeOfSupply),
    billDiscount: order.billDiscount,
    shipping: order.shipping,
  });
  if (overDiscounted) throw refuse.discount_too_large();
  if (totals.total > MAX_PAISE) throw refuse.total_too_large();
  // The product's own rate is kept, so that a seller who registers before invoicing still charges it.
  for (const line of lines) line.gstRate = found([goods[line.position]]).gstRate;
  return { ...totals, lines };
}
