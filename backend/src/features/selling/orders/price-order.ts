// Prices the lines that someone wants from the catalogue, and refuses what cannot be sold.
import { refuseOrder } from '@pedhi/core/api/selling/order-refusals';
import type { WantedLine } from '@pedhi/core/api/selling/orders';
import { type Refusal, refuse } from '@pedhi/core/api/refusals';
import { usualPriceOf } from '@pedhi/core/rules/batch-prices';
import { type OwnPrices, priceOfLine, samePrice } from '@pedhi/core/rules/customer-prices';
import { MAX_PAISE } from '@pedhi/core/rules/money';
import { wantedLinesOf } from '@pedhi/core/rules/order-edits';
import {
  billDiscountOf,
  priceSale,
  type TaxAmounts,
  taxModeFor,
  type Totals,
} from '@pedhi/core/rules/pricing';
import { fitsUnit } from '@pedhi/core/rules/quantity';
import { benefitsOf, type Promised } from '@pedhi/core/rules/scheme-grants';
import { discountOn, type SchemeBook, schemeBook, type SchemeLine } from '@pedhi/core/rules/schemes';
import { sql } from 'drizzle-orm';
import { found } from '../../../db/prepared.ts';
import { customers } from '../../../db/schema/customers.ts';
import type { Scope } from '../../../db/scope.ts';
import type { CustomerRow } from '../../catalogue/balances/balances.ts';
import { pricesFor } from '../customer-prices/customer-prices.ts';
import { readListPrices } from '../price-lists/price-lists.ts';
import { giftsOf, schemesFor } from '../schemes/schemes.ts';
import type { BatchRow } from '../../catalogue/stock/book.ts';
import { type ProductRow, readProducts } from '../../catalogue/stock/stock.ts';
import type { OrderLineRow, OrderRow } from './orders.ts';

export type PricedLine = OrderLineRow & { usualPrice: number; batchNumber: string | null };
export type Catalogue = Map<string, ProductRow>;

export interface PriceList {
  catalogue: Catalogue;
  ownPrices: OwnPrices | undefined;
  schemes: SchemeBook;
  promised?: Promised;
  /** Those that the lines name. */
  batches?: ReadonlyMap<string | null, BatchRow>;
}

export type CustomerPriceList = PriceList & { customer: CustomerRow };

type BillTerms = Pick<
  OrderRow,
  'id' | 'placeOfSupply' | 'billDiscount' | 'billDiscountPercent' | 'shipping' | 'replacesOrderId'
>;

export function productIdsOf(lines: readonly { productId: string }[]): string[] {
  return [...new Set(lines.map(({ productId }) => productId))];
}

function withList(own: OwnPrices | undefined, list: OwnPrices['list']): OwnPrices | undefined {
  return list ? { prices: {}, ...own, list } : own;
}

/** A customer's prices and schemes for these goods. `gifts` must be in the catalogue that the order is priced from. */
export async function termsFor(
  scope: Scope,
  { id, groupId, priceListId }: CustomerRow,
  lines: readonly { productId: string }[],
  { day = scope.today, inStore = false } = {},
): Promise<Pick<PriceList, 'ownPrices' | 'schemes'> & { gifts: { productId: string }[] }> {
  const productIds = productIdsOf(lines);
  const [own, lists, running] = await Promise.all([
    pricesFor(scope, [id]),
    readListPrices(scope, [priceListId], productIds),
    schemesFor(scope, productIds, day, { inStore }),
  ]);
  return {
    ownPrices: withList(own.get(id), lists.get(priceListId)),
    schemes: schemeBook(running, day, groupId),
    gifts: giftsOf(running),
  };
}

/** Reads at once the customers, products, prices and schemes of many orders, and gives them by customer. */
export async function readPriceLists(
  scope: Scope,
  wanted: readonly { customerId: string; lines: readonly { productId: string }[] }[],
  day = scope.today,
): Promise<(customerId: string) => CustomerPriceList> {
  const ids = wanted.map(({ customerId }) => customerId);
  const rows = await scope.db
    .select()
    .from(customers)
    .where(sql`${customers.id} = any(${sql.param(ids)})`);
  const buyers = new Map(rows.map((customer) => [customer.id, customer]));
  const productIds = productIdsOf(wanted.flatMap(({ lines }) => lines));
  const running = await schemesFor(scope, productIds, day);
  const catalogue = await readProducts(scope, [...productIds, ...productIdsOf(giftsOf(running))]);
  const prices = await pricesFor(scope, ids);
  const lists = await readListPrices(
    scope,
    rows.map(({ priceListId }) => priceListId),
    productIds,
  );
  return (id) => {
    const customer = found([buyers.get(id)]);
    const ownPrices = withList(prices.get(id), lists.get(customer.priceListId));
    return { customer, catalogue, ownPrices, schemes: schemeBook(running, day, customer.groupId) };
  };
}

/** Why a draft can no longer be confirmed: its customer or one of its products has been archived since. */
export function objectionToDraft(
  customer: CustomerRow,
  lines: readonly { productId: string }[],
  catalogue: Catalogue,
): Refusal | undefined {
  if (customer.archived) return refuseOrder.ordering_customer_archived({ name: customer.name });
  const archived = lines.map(({ productId }) => catalogue.get(productId)).find((each) => each?.archived);
  return archived && refuseOrder.ordered_product_archived({ name: archived.name });
}

/** Saved lines, to be priced afresh: only a price that was set by hand, or is its batch's, stays. */
export function atTodaysPrices({ lines }: { lines: readonly OrderLineRow[] }): WantedLine[] {
  return wantedLinesOf({ lines: lines.filter(({ earnedBy }) => !earnedBy) }).map(({ unitPrice, ...line }) =>
    line.priceSetByHand || line.batchId ? { ...line, unitPrice } : line,
  );
}

export function requireSaleable({ name, unit, archived }: ProductRow, qty: number): void {
  if (archived) throw refuseOrder.ordered_product_archived({ name });
  if (!fitsUnit(qty, unit)) throw refuse.whole_quantity_needed({ name });
}

/** `earlier` are the lines of the draft being edited. A price that stays as it was also keeps its terms. */
export function priceOrder(
  { business }: Scope,
  order: BillTerms,
  wanted: readonly WantedLine[],
  { catalogue, ownPrices, batches, schemes, promised }: PriceList,
  earlier: readonly OrderLineRow[] = [],
): Totals & { billDiscount: number; lines: PricedLine[] } {
  function goodsFor(line: WantedLine, position: number): Omit<PricedLine, keyof TaxAmounts> & SchemeLine {
    const {
      productId,
      batchId = null,
      qty,
      unitPrice,
      discount = 0,
      discountPercent = null,
      noScheme = false,
    } = line;
    const product = found([catalogue.get(productId)]);
    const { name, hsn, unit, untaxedKind, packSize, containerId, gstRate, company } = product;
    // An exchange replaces what was sold, even if it is sold no longer.
    if (!order.replacesOrderId) requireSaleable(product, qty);
    const batch = batches?.get(batchId);
    const usual = usualPriceOf(product, batch, ownPrices);
    const kept = earlier.find((each) => each.productId === productId && each.unitPrice === unitPrice);
    const price = priceOfLine(line, kept ?? usual);
    if (qty * price.unitPrice > MAX_PAISE) throw refuse.total_too_large();
    return {
      businessId: business.id,
      orderId: order.id,
      position,
      productId,
      batchId,
      batchNumber: batch?.number ?? null,
      name,
      hsn,
      unit,
      untaxedKind,
      packSize,
      containerId,
      qty,
      ...price,
      usualPrice: usual.unitPrice,
      priceSetByHand: kept?.priceSetByHand ?? !samePrice(price, usual),
      company,
      discount,
      discountPercent,
      noScheme,
      schemeDiscount: 0,
      schemeNames: [],
      earnedBy: null,
      gstRate,
      refusedQty: 0,
      returnedQty: 0,
    };
  }

  const goods = wanted.map(goodsFor);
  for (const [index, { discount, free, names }] of benefitsOf(goods, schemes, promised).entries()) {
    const line = found([goods[index]]);
    line.discount = discountOn(line, discount);
    line.schemeDiscount = discount;
    line.schemeNames = names;
    if (!free) continue;
    const given = goodsFor({ productId: free.productId, qty: free.qty, unitPrice: 0 }, goods.length);
    given.priceSetByHand = false;
    given.earnedBy = { productId: line.productId, qty: free.forQty, free: free.qty };
    goods.push(given);
  }
  const taxMode = taxModeFor(business, order.placeOfSupply);
  const billDiscount = billDiscountOf(goods, taxMode, order);
  const { overDiscounted, lines, ...totals } = priceSale({
    lines: goods,
    taxMode,
    billDiscount,
    shipping: order.shipping,
  });
  if (overDiscounted) throw refuse.discount_too_large();
  if (totals.total > MAX_PAISE) throw refuse.total_too_large();
  // The product's own rate is kept, so that a seller who registers before invoicing still charges it.
  for (const line of lines) line.gstRate = found([goods[line.position]]).gstRate;
  return { ...totals, billDiscount, lines };
}
