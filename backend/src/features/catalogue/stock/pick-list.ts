// Tells whoever packs or loads some orders which batch to pull, and from where.
import type { PickedLot } from '@pedhi/core/api/catalogue/godowns';
import { eq, sql } from 'drizzle-orm';
import { isAmong } from '../../../db/rows.ts';
import { products } from '../../../db/schema/products.ts';
import { batches, places, stockMovements } from '../../../db/schema/stock.ts';
import type { Scope } from '../../../db/scope.ts';

/** The lots that these orders hold or have sent out. */
export function pickList({ db }: Scope, orderIds: string[]): Promise<PickedLot[]> {
  const qty = sql<number>`sum(${stockMovements.reservedChange} - ${stockMovements.onHandChange})`;
  const { id: productId, name, unit } = products;
  return db
    .select({ productId, name, unit, placeName: places.name, batchNumber: batches.number, qty })
    .from(stockMovements)
    .innerJoin(products, eq(productId, stockMovements.productId))
    .innerJoin(places, eq(places.id, stockMovements.placeId))
    .leftJoin(batches, eq(batches.id, stockMovements.batchId))
    .where(isAmong(stockMovements.orderId, orderIds))
    .groupBy(products.businessId, productId, places.name, batches.number, batches.expiresOn)
    .having(sql`${qty} > 0`)
    .orderBy(products.searchText, batches.expiresOn, places.name);
}
