// The endpoints of a customer's own prices.
import { customerPriceApi, versionedPrice } from '@pedhi/core/api/selling/customer-prices';
import { DONE } from '@pedhi/core/api/fields';
import { requireVersion } from '@pedhi/core/api/versions';
import { and, eq, getTableColumns } from 'drizzle-orm';
import { alphabetical, pagedList } from '../../../db/paging.ts';
import { customerPrices } from '../../../db/schema/customer-prices.ts';
import { products } from '../../../db/schema/products.ts';
import type { Scope } from '../../../db/scope.ts';
import { hasEveryWord } from '../../../db/word-search.ts';
import { implement } from '../../../http/route.ts';
import { audit } from '../../team/audit/audit.ts';
import { markCustomerChanged, requireCustomer } from '../../catalogue/customers/customers.ts';
import { type ProductRow, requireProduct } from '../../catalogue/stock/stock.ts';

const pageOfPrices = pagedList<{ id: string }>()({
  select: (db, sortColumns) =>
    db
      .select({
        ...getTableColumns(products),
        customerPrice: customerPrices.price,
        customerPriceIncludesTax: customerPrices.priceIncludesTax,
        ...sortColumns,
      })
      .from(customerPrices)
      .innerJoin(products, eq(products.id, customerPrices.productId))
      .$dynamic(),
  where: ({ id }) => and(eq(customerPrices.customerId, id), eq(products.archived, false)),
  search: hasEveryWord(products.searchText),
  sort: alphabetical(products.searchText, products.id),
});

async function changePrice(
  scope: Scope,
  customerId: string,
  productId: string,
  price: number | null,
  includesTax?: boolean,
  version?: number,
): Promise<ProductRow & { customerPriceIncludesTax: boolean }> {
  const customer = await markCustomerChanged(scope, customerId);
  const product = await requireProduct(scope, productId);
  const [earlier] = await scope.db
    .delete(customerPrices)
    .where(and(eq(customerPrices.customerId, customerId), eq(customerPrices.productId, productId)))
    .returning();
  const was = earlier ?? product;
  requireVersion(
    versionedPrice,
    { customerPrice: was.price, customerPriceIncludesTax: was.priceIncludesTax },
    version,
  );
  const priceIncludesTax = includesTax ?? product.priceIncludesTax;
  if (price !== null)
    await scope.db.insert(customerPrices).values({ customerId, productId, price, priceIncludesTax });
  await audit(scope, {
    action: 'customer_price_changed',
    recordId: customerId,
    subject: `${customer.name}: ${product.name}`,
    before: was.price,
    after: price ?? product.price,
  });
  return { ...product, customerPriceIncludesTax: priceIncludesTax };
}

export const customerPriceHandlers = implement(customerPriceApi, {
  async listCustomerPrices(scope, query) {
    await requireCustomer(scope, query.id);
    return pageOfPrices(scope.db, query);
  },

  setCustomerPrice: async (scope, { id, productId, price, priceIncludesTax, version }) => ({
    ...(await changePrice(scope, id, productId, price, priceIncludesTax, version)),
    customerPrice: price,
  }),

  async removeCustomerPrice(scope, { id, productId }) {
    await changePrice(scope, id, productId, null);
    return DONE;
  },
});
