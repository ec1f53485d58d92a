// The products that a customer may order, at their own prices and with their schemes.
import { type Price, priceFor } from '@pedhi/core/rules/customer-prices';
import { cleanBarcode } from '@pedhi/core/rules/names';
import { chargesGst } from '@pedhi/core/rules/pricing';
import { schemesOn, type SchemeTerms } from '@pedhi/core/rules/schemes';
import { and, eq, getTableColumns, inArray } from 'drizzle-orm';
import { alphabetical, pagedList } from '../../db/paging.ts';
import { productSearch } from '../../db/product-search.ts';
import { products } from '../../db/schema/products.ts';
import type { Scope } from '../../db/scope.ts';
import type { CustomerRow } from '../../features/catalogue/balances/balances.ts';
import { type ProductRow, readProducts } from '../../features/catalogue/stock/stock.ts';
import { productIdsOf, termsFor } from '../../features/selling/orders/price-order.ts';
import { usualGoodsOf } from '../../features/selling/orders/usual-goods.ts';

const PRODUCTS_ON_A_PAGE = 30;
const MOST_REFILLS = 3;

/** All that a customer's page may know of a product. */
export type Offered = Pick<ProductRow, 'id' | 'name' | 'unit' | 'packSize' | 'mrp' | 'containerId'> &
  Price & { taxOnTop: boolean; inStock: boolean; schemes: SchemeTerms[] };

/** In the order given. What is archived or has no price, such as a scheme's gift, is left out. */
export async function offer(
  scope: Scope,
  customer: CustomerRow,
  rows: readonly ProductRow[],
): Promise<Offered[]> {
  if (rows.length === 0) return [];
  const { ownPrices, schemes } = await termsFor(
    scope,
    customer,
    rows.map(({ id }) => ({ productId: id })),
  );
  return rows.flatMap((product) => {
    const { id, name, unit, packSize, mrp, containerId, company, gstRate, stock, archived } = product;
    const price = priceFor(product, ownPrices);
    if (archived || price.unitPrice === 0) return [];
    return {
      ...{ id, name, unit, packSize, mrp, containerId, ...price },
      taxOnTop: chargesGst(scope.business) && gstRate > 0 && !price.priceIncludesTax,
      inStock: stock > 0,
      schemes: schemesOn(schemes, { productId: id, company }),
    };
  });
}

/** Each product once, in the order of the lines. */
export async function productsOn(
  scope: Scope,
  lines: readonly { productId: string }[],
): Promise<ProductRow[]> {
  const ids = productIdsOf(lines);
  const catalogue = ids.length > 0 ? await readProducts(scope, ids) : undefined;
  return ids.flatMap((id) => catalogue?.get(id) ?? []);
}

async function usualOf(scope: Scope, { id }: CustomerRow): Promise<{ productId: string; qty: number }[]> {
  return (await usualGoodsOf(scope, [id])).get(id) ?? [];
}

const pageOfProducts = pagedList<{ barcode?: string }>()({
  select: (db, sortColumns) =>
    db
      .select({ ...getTableColumns(products), ...sortColumns })
      .from(products)
      .$dynamic(),
  where: () => eq(products.archived, false),
  search: productSearch,
  sort: alphabetical(products.searchText, products.id),
  hot: true,
});

export interface ShelfQuery {
  q?: string;
  cursor?: string;
}

export interface Shelves {
  /** Only the first page has these two. No product is on two shelves. */
  chosen: Offered[];
  usual: Offered[];
  others: Offered[];
  nextCursor: string | null;
  /** The quantity last ordered, by product. */
  lastQty: Map<string, number>;
}

export async function shelvesFor(
  scope: Scope,
  customer: CustomerRow,
  inBasket: readonly { productId: string }[],
  { q, cursor }: ShelfQuery,
): Promise<Shelves> {
  const usual = await usualOf(scope, customer);
  const page = await pageOfProducts(scope.db, {
    q,
    cursor,
    barcode: q && cleanBarcode(q),
    limit: PRODUCTS_ON_A_PAGE,
  });
  const first = q || cursor ? [] : await productsOn(scope, [...inBasket, ...usual]);
  const firstIds = new Set(first.map(({ id }) => id));
  const chosenIds = new Set(productIdsOf(inBasket));
  const all = await offer(scope, customer, [...first, ...page.items.filter(({ id }) => !firstIds.has(id))]);
  return {
    chosen: all.filter(({ id }) => firstIds.has(id) && chosenIds.has(id)),
    usual: all.filter(({ id }) => firstIds.has(id) && !chosenIds.has(id)),
    others: all.filter(({ id }) => !firstIds.has(id)),
    nextCursor: page.nextCursor,
    lastQty: new Map(usual.map(({ productId, qty }) => [productId, qty])),
  };
}

export type Refill = Offered & { qty: number };

/** What they usually take in a container or, before their first order, what fills the kinds that they hold. */
export async function refillsFor(
  scope: Scope,
  customer: CustomerRow,
  containerIds: string[],
): Promise<Refill[]> {
  const usual = await usualOf(scope, customer);
  const bought = (await productsOn(scope, usual)).filter(
    ({ containerId, archived }) => containerId && !archived,
  );
  const rows =
    bought.length > 0 || containerIds.length === 0
      ? bought
      : await scope.db
          .select()
          .from(products)
          .where(and(inArray(products.containerId, containerIds), eq(products.archived, false)))
          .orderBy(products.searchText)
          .limit(MOST_REFILLS);
  return (await offer(scope, customer, rows.slice(0, MOST_REFILLS))).map((product) => ({
    ...product,
    qty: usual.find(({ productId }) => productId === product.id)?.qty ?? 1,
  }));
}
