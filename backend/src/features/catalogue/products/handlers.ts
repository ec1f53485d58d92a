// The endpoints of the Products screens.
import { productApi, productDetail, refuseProduct } from '@pedhi/core/api/catalogue/products';
import { requireVersion } from '@pedhi/core/api/versions';
import { cleanBarcode } from '@pedhi/core/rules/names';
import { and, count, eq, isNotNull, sql } from 'drizzle-orm';
import { databaseError } from '../../../db/connection.ts';
import { alphabetical, pagedList } from '../../../db/paging.ts';
import { found } from '../../../db/prepared.ts';
import { productSearch } from '../../../db/product-search.ts';
import { products } from '../../../db/schema/products.ts';
import { implement } from '../../../http/route.ts';
import { audit } from '../../team/audit/audit.ts';
import { requireGstRate } from '../../team/businesses/businesses.ts';
import { openStock } from '../stock/godown.ts';
import { lockProducts, productIn, type ProductRow, requireProduct } from '../stock/stock.ts';
import {
  companyGroup,
  companyName,
  isLowOnStock,
  isOfCompany,
  listedProductColumns,
  priceChanges,
  withFixedUnit,
} from './products.ts';
import { carryTaxToOrders } from '../../../flows/retax-orders.ts';
import { byAmount, byQuantity, bySearchText, byText } from '../../../db/table-list.ts';

const pageOfProducts = pagedList<{
  archived: boolean;
  low?: true;
  out?: true;
  company?: string;
  barcode?: string;
}>()({
  select: (db, sortColumns) =>
    db
      .select({ ...listedProductColumns, ...sortColumns })
      .from(products)
      .$dynamic(),
  where: ({ archived, low, out, company }) =>
    and(
      eq(products.archived, archived),
      (low ?? out) && isLowOnStock,
      out && sql`${products.stock} = 0`,
      company && isOfCompany(company),
    ),
  search: productSearch,
  sort: alphabetical(products.searchText, products.id),
  table: {
    id: products.id,
    sorts: {
      name: bySearchText(products.searchText, products.id),
      sku: bySearchText(products.skuKey, products.id),
      company: byText(products.company, products.id),
      price: byAmount(products.price, products.id),
      stock: byQuantity(products.stock, products.id),
    },
  },
  hot: true,
});

async function withOwnSku(sku: string, write: PromiseLike<ProductRow[]>): Promise<ProductRow> {
  try {
    return found(await write);
  } catch (fault) {
    throw databaseError(fault)?.constraint === 'products_by_sku' ? refuseProduct.sku_taken({ sku }) : fault;
  }
}

export const productHandlers = implement(productApi, {
  listProducts: ({ db }, { stock, ...query }) =>
    pageOfProducts(db, {
      ...query,
      barcode: query.q && cleanBarcode(query.q),
      ...(stock && { [stock]: true }),
    }),

  listCompanies: async ({ db }) => ({
    items: await db
      .select({ name: companyName.mapWith(String), products: count() })
      .from(products)
      .where(and(isNotNull(products.company), eq(products.archived, false)))
      .groupBy(companyGroup)
      .orderBy(companyGroup),
  }),

  getProduct: (scope, { id }) => requireProduct(scope, id),

  async createProduct(scope, { openingStock, ...fields }) {
    requireGstRate(scope.business, fields.gstRate);
    const product = await withOwnSku(fields.sku, scope.db.insert(products).values(fields).returning());
    await openStock(scope, openingStock > 0 ? [{ productId: product.id, qty: openingStock }] : []);
    return { ...product, stock: openingStock };
  },

  async updateProduct(scope, { id, version, ...changes }) {
    const before = productIn(await lockProducts(scope, [id]), id);
    requireVersion(productDetail, before, version);
    const { sku, unit, gstRate } = { ...before, ...changes };
    // A product keeps a rate that the business has since dropped until someone changes it.
    if (gstRate !== before.gstRate) requireGstRate(scope.business, gstRate);
    if (unit !== before.unit && (await withFixedUnit(scope, [before])).has(id))
      throw refuseProduct.unit_fixed({ name: before.name });
    const after = await withOwnSku(
      sku,
      scope.db
        .update(products)
        .set({ ...changes, sku })
        .where(eq(products.id, id))
        .returning(),
    );
    await audit(scope, ...priceChanges(before, after));
    if (after.gstRate !== before.gstRate) await carryTaxToOrders(scope);
    return after;
  },
});
