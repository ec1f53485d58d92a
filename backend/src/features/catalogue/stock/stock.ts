// Reads and locks products. Whoever changes a product or its stock holds this lock.
import { refuse } from '@pedhi/core/api/refusals';
import { eq } from 'drizzle-orm';
import { found, isAnyOf, prepared } from '../../../db/prepared.ts';
import { products } from '../../../db/schema/products.ts';
import type { Scope } from '../../../db/scope.ts';

export type ProductRow = typeof products.$inferSelect;

/** Products by id, locked until the transaction ends. */
export type LockedProducts = Map<string, ProductRow>;

export async function requireProduct({ db }: Scope, id: string): Promise<ProductRow> {
  return found(await db.select().from(products).where(eq(products.id, id)));
}

function byId(rows: ProductRow[], ids: string[]): LockedProducts {
  const all = new Map(rows.map((product) => [product.id, product]));
  if (ids.some((id) => !all.has(id))) throw refuse.not_found();
  return all;
}

const selectProducts = prepared<{ ids: string[] }>()((db, { ids }) =>
  db.select().from(products).where(isAnyOf(products.id, ids)),
);

// Sorted, and weaker than FOR UPDATE so that it does not fight the key-share locks of foreign keys: no deadlocks.
const selectLocked = prepared<{ ids: string[] }>()((db, { ids }) =>
  db.select().from(products).where(isAnyOf(products.id, ids)).orderBy(products.id).for('no key update'),
);

/** Takes no lock, so that writing a draft never waits for a sale. */
export async function readProducts({ db }: Scope, ids: string[]): Promise<Map<string, ProductRow>> {
  return byId(await selectProducts(db, { ids }), ids);
}

/** Lock all the products a transaction needs in one call: after its customer and order, before any counter. */
export async function lockProducts({ db }: Scope, ids: string[]): Promise<LockedProducts> {
  return byId(await selectLocked(db, { ids }), ids);
}

export function productIn(locked: LockedProducts, id: string): ProductRow {
  return found([locked.get(id)]);
}
