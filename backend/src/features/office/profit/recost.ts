// Brings the stored cost entries up to date, by replaying only the products and days that have changed.
import { type Goods, replayCosts } from '@pedhi/core/rules/costing';
import { groupsOf } from '@pedhi/core/rules/tax-sums';
import { countDistinct, eq, inArray, min, type SQL, sql } from 'drizzle-orm';
import { inBatches } from '../../../batches.ts';
import type { Db } from '../../../db/connection.ts';
import { found } from '../../../db/prepared.ts';
import { insertRows } from '../../../db/rows.ts';
import { costEntries, staleCosts } from '../../../db/schema/costs.ts';
import { requireHeavyTurn, type Scope } from '../../../db/scope.ts';
import { readEvents, type Stale, staleTable } from './events.ts';

const PRODUCTS_AT_ONCE = 100;
const MOST_PRODUCTS_UNQUEUED = 2000;
const ROWS_AT_ONCE = 2000;

export const THE_BEGINNING = '2000-01-01';

const insertEntries = insertRows(costEntries);

/** For a lateral join: a product's `qty`, `value` and `uncosted` at the end of a day. */
export function stockAtEndOf(productId: SQL, day: SQL): SQL {
  return sql`(select qty_after as qty, value_after as value, uncosted_after as uncosted from ${costEntries}
    where product_id = ${productId} and day <= ${day} order by day desc, position desc limit 1)`;
}

/** The rows go before anything is read, so a write that commits meanwhile leaves its own row for next time. */
async function takeStale(db: Db, productIds: string[]): Promise<Stale[]> {
  const taken = db
    .$with('taken')
    .as(db.delete(staleCosts).where(inArray(staleCosts.productId, productIds)).returning());
  return db
    .with(taken)
    .select({ productId: taken.productId, since: min(taken.since).mapWith(String) })
    .from(taken)
    .groupBy(taken.productId);
}

/** No other transaction may be recosting these products. */
export async function recostProducts(db: Db, productIds: string[]): Promise<void> {
  const stale = await takeStale(db, productIds);
  const { rows } = await db.execute<{ productId: string } & Pick<Goods, keyof Goods>>(
    sql`select stale.product_id as "productId", stock.* from ${staleTable(stale)},
      lateral ${stockAtEndOf(sql`stale.product_id`, sql`stale.since - 1`)} stock`,
  );
  const before = new Map(rows.map(({ productId, ...stock }) => [productId, stock]));
  // Goods that were billed before they came get their cost from a later day, so the replay cannot start between the two.
  for (const product of stale)
    if ((before.get(product.productId)?.qty ?? 0) < 0) {
      before.delete(product.productId);
      product.since = THE_BEGINNING;
    }

  // As a plain join, PostgreSQL may read all the business's entries to find these.
  await db.delete(costEntries).where(sql`ctid = any(array(
    select outdated.ctid from ${staleTable(stale)},
    lateral (select ctid from ${costEntries} where product_id = stale.product_id and day >= stale.since offset 0) outdated
  ))`);

  const entries = groupsOf(await readEvents(db, stale), ({ productId }) => productId).flatMap((events) =>
    replayCosts(events, before.get(events[0].productId)).map(({ event, kind, change, after }, position) => ({
      ...event,
      ...change,
      kind,
      position,
      amount: event.amount ?? 0,
      qtyAfter: after.qty,
      valueAfter: after.value,
      uncostedAfter: after.uncosted,
    })),
  );
  for await (const batch of inBatches(entries, ROWS_AT_ONCE)) await insertEntries(db, batch);
}

/** Takes the business's lock on its entries, which keeps them still until the transaction ends. */
async function lockStaleProducts({ db, business }: Scope): Promise<string[]> {
  await db.execute(sql`select pg_advisory_xact_lock(hashtextextended(${`costs ${business.id}`}, 0))`);
  const stale = await db.selectDistinct({ productId: staleCosts.productId }).from(staleCosts);
  return stale.map(({ productId }) => productId);
}

/** Whether many products await a replay of their whole history, as after an upgrade. It waits for no lock. */
export async function isFarBehind({ db }: Scope): Promise<boolean> {
  const waiting = await db
    .select({ products: countDistinct(staleCosts.productId) })
    .from(staleCosts)
    .where(eq(staleCosts.since, THE_BEGINNING));
  return found(waiting).products > PRODUCTS_AT_ONCE;
}

/** Call it before reading `costEntries`. */
export async function recost(scope: Scope): Promise<void> {
  const productIds = await lockStaleProducts(scope);
  if (productIds.length > MOST_PRODUCTS_UNQUEUED) requireHeavyTurn(scope);
  let done = 0;
  for await (const batch of inBatches(productIds, PRODUCTS_AT_ONCE)) {
    await recostProducts(scope.db, batch);
    done += batch.length;
    scope.heavy?.report(done / productIds.length);
  }
}

/** A short turn of the same work, for a job. It says whether more is left. */
export async function recostSome(scope: Scope): Promise<boolean> {
  const productIds = await lockStaleProducts(scope);
  await recostProducts(scope.db, productIds.slice(0, PRODUCTS_AT_ONCE));
  return productIds.length > PRODUCTS_AT_ONCE;
}
