// The endpoints of the Products screens.
import { productApi, refuseProduct } from '@pedhi/core/api/products';
import { eq, getTableColumns } from 'drizzle-orm';
import { alphabetical, pagedList } from '../../db/paging.ts';
import { found, prepared } from '../../db/prepared.ts';
import { products } from '../../db/schema/products.ts';
import { hasEveryWord } from '../../db/word-search.ts';
import { implement } from '../../http/route.ts';
import { requireGstRate } from '../businesses/businesses.ts';
import { moveStock } from '../stock/stock.ts';

const { description, searchText, skuKey, changedIn, ...listColumns } = getTableColumns(products);

const pageOfProducts = pagedList<{ archived: boolean }>()({
  select: (db, sortColumns) =>
    db
      .select({ ...listColumns, ...sortColumns })
      .from(products)
      .$dynamic(),
  where: ({ archived }) => eq(products.archived, archived),
  search: hasEveryWord(products.searchText),
  sort: alphabetical(products.searchText, products.id),
});

const findProduct = prepared<{ id: string }>()((db, { id }) =>
  db.select().from(products).where(eq(products.id, id)),
);

export const productHandlers = implement(productApi, {
  listProducts: ({ db }, query) => pageOfProducts(db, query),

  getProduct: async ({ db }, { id }) => found(await findProduct(db, { id })),

  async createProduct(scope, { openingStock, ...fields }) {
    requireGstRate(scope.business, fields.gstRate);
    const [product] = await scope.db.insert(products).values(fields).onConflictDoNothing().returning();
    if (!product) throw refuseProduct.sku_taken({ sku: fields.sku });
    await moveStock(scope, [{ productId: product.id, kind: 'opening', qty: openingStock }]);
    return { ...product, stock: openingStock };
  },
});
