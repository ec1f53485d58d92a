// Puts products in the online store, or takes them out.
import { and, eq, gt, inArray, ne, sql } from 'drizzle-orm';
import { products } from '../../../db/schema/products.ts';
import type { Scope } from '../../../db/scope.ts';
import { lockProducts } from '../stock/stock.ts';

/**
 * Lists or unlists products in the store, and gives how many changed. Without ids it takes all that are not archived,
 * but lists none priced at 0.
 */
export async function setListed(scope: Scope, listed: boolean, ids?: string[]): Promise<number> {
  if (ids) await lockProducts(scope, ids);
  const all = and(eq(products.archived, false), listed ? gt(products.price, 0) : undefined);
  const changing = await scope.db
    .select({ id: products.id })
    .from(products)
    .where(and(ne(products.listedInStore, listed), ids ? inArray(products.id, ids) : all))
    .orderBy(products.id)
    .for('no key update');
  await scope.db
    .update(products)
    .set({ listedInStore: listed })
    .where(sql`${products.id} = any(${sql.param(changing.map(({ id }) => id))})`);
  return changing.length;
}
