// Puts products in the online store, or takes them out.
import { and, eq, gt, inArray, ne, sql } from 'drizzle-orm';
import { products } from '../../../db/schema/products.ts';
import type { Scope } from '../../../db/scope.ts';
import { lockProducts } from '../stock/stock.ts';

/** Without ids, every product that is not archived, though none is listed for nothing. Gives the number that changed. */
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
