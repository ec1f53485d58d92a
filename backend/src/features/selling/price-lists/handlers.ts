// The endpoints of price lists.
import { DONE } from '@pedhi/core/api/fields';
import {
  priceList,
  priceListApi,
  type PriceListHead,
  versionedListPrice,
} from '@pedhi/core/api/selling/price-lists';
import { refuseScheme } from '@pedhi/core/api/selling/schemes';
import { requireVersion } from '@pedhi/core/api/versions';
import { priceFor } from '@pedhi/core/rules/customer-prices';
import { and, eq, getTableColumns, ne, sql } from 'drizzle-orm';
import { alphabetical, pagedList } from '../../../db/paging.ts';
import { found } from '../../../db/prepared.ts';
import { customers } from '../../../db/schema/customers.ts';
import { listPrices } from '../../../db/schema/list-prices.ts';
import { priceLists } from '../../../db/schema/outlet-terms.ts';
import { products } from '../../../db/schema/products.ts';
import type { Scope } from '../../../db/scope.ts';
import { hasEveryWord } from '../../../db/word-search.ts';
import { implement } from '../../../http/route.ts';
import { type ProductRow, requireProduct } from '../../catalogue/stock/stock.ts';
import { audit } from '../../team/audit/audit.ts';
import { switchOnFeature } from '../../team/businesses/trade-features.ts';

type Head = Omit<PriceListHead, 'version'>;

const columns = {
  id: priceLists.id,
  name: priceLists.name,
  percentOff: priceLists.percentOff,
  outlets: sql<number>`(select count(*) from ${customers} where customers.price_list_id = price_lists.id)`,
};

const pageOfPrices = pagedList<{ id: string }>()({
  select: (db, sortColumns) =>
    db
      .select({
        ...getTableColumns(products),
        listPrice: listPrices.price,
        listPriceIncludesTax: listPrices.priceIncludesTax,
        ...sortColumns,
      })
      .from(listPrices)
      .innerJoin(products, eq(products.id, listPrices.productId))
      .$dynamic(),
  where: ({ id }) => and(eq(listPrices.priceListId, id), eq(products.archived, false)),
  search: hasEveryWord(products.searchText),
  sort: alphabetical(products.searchText, products.id),
});

async function getList({ db }: Scope, id: string): Promise<Head> {
  return found(await db.select(columns).from(priceLists).where(eq(priceLists.id, id)));
}

/** Locks the list, and has phones fetch it again. */
async function reviseList(scope: Scope, id: string): Promise<Head> {
  await scope.db
    .update(priceLists)
    .set({ revision: sql`revision + 1` })
    .where(eq(priceLists.id, id));
  return getList(scope, id);
}

async function requireNewName({ db }: Scope, name: string, id?: string): Promise<void> {
  const twin = and(sql`lower(name) = lower(${name})`, id ? ne(priceLists.id, id) : undefined);
  if ((await db.$count(priceLists, twin)) > 0) throw refuseScheme.selling_name_taken({ name });
}

async function changePrice(
  scope: Scope,
  { id, productId, price, priceIncludesTax: withTax, version }: PriceChange,
): Promise<ProductRow & { listPriceIncludesTax: boolean }> {
  const list = await reviseList(scope, id);
  const product = await requireProduct(scope, productId);
  const [earlier] = await scope.db
    .delete(listPrices)
    .where(and(eq(listPrices.priceListId, id), eq(listPrices.productId, productId)))
    .returning();
  const was = earlier ?? product;
  requireVersion(
    versionedListPrice,
    { listPrice: was.price, listPriceIncludesTax: was.priceIncludesTax },
    version,
  );
  const priceIncludesTax = withTax ?? product.priceIncludesTax;
  if (price !== undefined)
    await scope.db.insert(listPrices).values({ priceListId: id, productId, price, priceIncludesTax });
  const { unitPrice: usual } = priceFor(product, { prices: {}, list: { ...list, prices: {} } });
  await audit(scope, {
    action: 'list_price_changed',
    subject: `${list.name}: ${product.name}`,
    before: earlier?.price ?? usual,
    after: price ?? usual,
  });
  return { ...product, listPriceIncludesTax: priceIncludesTax };
}

interface PriceChange {
  id: string;
  productId: string;
  /** Left out to remove it. */
  price?: number;
  priceIncludesTax?: boolean;
  version?: number;
}

export const priceListHandlers = implement(priceListApi, {
  listPriceLists: async ({ db }) => ({
    items: await db
      .select(columns)
      .from(priceLists)
      .orderBy(sql`lower(name)`),
  }),

  async createPriceList(scope, fields) {
    await switchOnFeature(scope, 'schemes');
    await requireNewName(scope, fields.name);
    const list = found(await scope.db.insert(priceLists).values(fields).returning());
    await audit(scope, {
      action: 'list_percent_changed',
      subject: list.name,
      before: 0,
      after: list.percentOff,
    });
    return { ...list, outlets: 0 };
  },

  async updatePriceList(scope, { id, version, ...changes }) {
    const before = await reviseList(scope, id);
    requireVersion(priceList, before, version);
    const { name = before.name, percentOff = before.percentOff } = changes;
    await requireNewName(scope, name, id);
    await scope.db.update(priceLists).set({ name, percentOff }).where(eq(priceLists.id, id));
    await audit(scope, {
      action: 'list_percent_changed',
      subject: name,
      before: before.percentOff,
      after: percentOff,
    });
    return { ...before, name, percentOff };
  },

  async removePriceList(scope, { id }) {
    const { name, outlets } = await reviseList(scope, id);
    if (outlets > 0) throw refuseScheme.still_in_use({ name });
    await scope.db.delete(listPrices).where(eq(listPrices.priceListId, id));
    await scope.db.delete(priceLists).where(eq(priceLists.id, id));
    return DONE;
  },

  async listListPrices(scope, query) {
    await getList(scope, query.id);
    return pageOfPrices(scope.db, query);
  },

  setListPrice: async (scope, change) => ({ ...(await changePrice(scope, change)), listPrice: change.price }),

  async removeListPrice(scope, key) {
    await changePrice(scope, key);
    return DONE;
  },
});
