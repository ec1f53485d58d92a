// The only code that changes stock. Every change is a movement row.
import { type MovementKind, refuseStock, type Shortage } from '@pedhi/core/api/catalogue/stock';
import { refuse } from '@pedhi/core/api/refusals';
import { addQuantities, fitsUnit, MAX_QUANTITY, quantityByProduct } from '@pedhi/core/rules/quantity';
import { eq, sql } from 'drizzle-orm';
import { found, prepared } from '../../../db/prepared.ts';
import { insertRows } from '../../../db/rows.ts';
import { products } from '../../../db/schema/products.ts';
import { stockMovements } from '../../../db/schema/stock.ts';
import type { Scope } from '../../../db/scope.ts';

export type ProductRow = typeof products.$inferSelect;

/** Products by id, locked until the transaction ends. `moveStock` keeps their `stock` current. */
export type LockedProducts = Map<string, ProductRow>;

export interface Movement {
  productId: string;
  kind: MovementKind;
  /** Negative takes stock away. */
  qty: number;
  orderId?: string;
  reason?: string | null;
}

// Sorted, and weaker than FOR UPDATE so that it does not fight the key-share locks of foreign keys: no deadlocks.
const selectLocked = prepared<{ ids: string[] }>()((db, { ids }) =>
  db
    .select()
    .from(products)
    .where(sql`${products.id} = any(${ids})`)
    .orderBy(products.id)
    .for('no key update'),
);

const setStock = prepared<{ ids: string[]; levels: number[] }>()((db, { ids, levels }) =>
  db
    .update(products)
    .set({ stock: sql`changed.stock` })
    .from(sql`unnest(${ids}::uuid[], ${levels}::numeric[]) as changed (id, stock)`)
    .where(eq(products.id, sql`changed.id`)),
);

const insertMovements = insertRows(stockMovements);

/** Lock all the products a transaction needs in one call: after its customer and order, before any counter. */
export async function lockProducts({ db }: Scope, ids: string[]): Promise<LockedProducts> {
  const locked = new Map((await selectLocked(db, { ids })).map((product) => [product.id, product]));
  if (ids.some((id) => !locked.has(id))) throw refuse.not_found();
  return locked;
}

export function productIn(locked: LockedProducts, id: string): ProductRow {
  return found([locked.get(id)]);
}

export function shortagesOf(
  locked: LockedProducts,
  lines: readonly { productId: string; qty: number }[],
): Shortage[] {
  return [...quantityByProduct(lines)].flatMap(([productId, wanted]) => {
    const { name, unit, stock } = productIn(locked, productId);
    return wanted > stock ? [{ productId, name, unit, wanted, available: stock }] : [];
  });
}

/** Applies every movement or, when any product would go below zero, refuses before writing anything. */
export async function moveStock(
  scope: Scope,
  wanted: Movement[],
  alreadyLocked?: LockedProducts,
): Promise<void> {
  const movements = wanted.filter(({ qty }) => qty !== 0);
  if (movements.length === 0) return;
  const ids = [...new Set(movements.map(({ productId }) => productId))];
  const locked = alreadyLocked ?? (await lockProducts(scope, ids));
  const lines = shortagesOf(
    locked,
    movements.map(({ productId, qty }) => ({ productId, qty: -qty })),
  );
  if (lines.length > 0) throw refuseStock.short_stock({ lines });

  const rows = movements.map((movement) => {
    const product = productIn(locked, movement.productId);
    if (!fitsUnit(movement.qty, product.unit)) throw refuse.whole_quantity_needed({ name: product.name });
    product.stock = addQuantities(product.stock, movement.qty);
    if (movement.kind === 'received' && product.stock > MAX_QUANTITY)
      throw refuseStock.stock_too_large({ name: product.name });
    return { ...movement, stockAfter: product.stock, createdBy: scope.actor?.userId, at: scope.now };
  });
  const levels = ids.map((id) => productIn(locked, id).stock);
  await Promise.all([setStock(scope.db, { ids, levels }), insertMovements(scope.db, rows)]);
}

/** For products that were just written with their first stock already in place. */
export async function recordOpeningStock(
  { db, actor, now }: Scope,
  opened: Pick<ProductRow, 'id' | 'stock'>[],
): Promise<void> {
  const movement = { kind: 'opening', createdBy: actor?.userId, at: now } as const;
  await insertMovements(
    db,
    opened.flatMap(({ id, stock }) =>
      stock > 0 ? { ...movement, productId: id, qty: stock, stockAfter: stock } : [],
    ),
  );
}
