// The catalogue as a field phone keeps it: all of it at first, and then what has changed.
import type { OutputOf } from '@pedhi/core/api/endpoint';
import type { syncApi } from '@pedhi/core/api/field/sync';
import { and, eq, gt, type SQL } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import type { Db } from '../../../db/connection.ts';
import { isAmong } from '../../../db/rows.ts';
import { products } from '../../../db/schema/products.ts';
import { stockMovements } from '../../../db/schema/stock.ts';
import { listedProductColumns } from '../../catalogue/products/products.ts';
import { changedBetween, readCursor, readPresent, type Snapshot, writeCursor } from './snapshots.ts';

const PRODUCTS_PER_PAGE = 1000;
const FEW_CHANGES = 5000;

/**
 * Narrows the catalogue to what may have changed, unless so much has that walking it is quicker. A product's own
 * stamp has no index, which would slow every sale. Instead each change is either an edit or a stock movement.
 */
async function touchedBetween(db: Db, since: Snapshot, now: Snapshot): Promise<SQL | undefined> {
  const touched = await unionAll(
    db
      .select({ id: products.id })
      .from(products)
      .where(changedBetween(products.editedIn, since, now)),
    db
      .select({ id: stockMovements.productId })
      .from(stockMovements)
      .where(changedBetween(stockMovements.changedIn, since, now)),
  ).limit(FEW_CHANGES + 1);
  return touched.length > FEW_CHANGES
    ? undefined
    : isAmong(
        products.id,
        touched.map(({ id }) => id),
      );
}

export async function syncProducts(
  db: Db,
  cursor: string | null | undefined,
): Promise<OutputOf<typeof syncApi.syncProducts>> {
  const present = await readPresent(db);
  const { history } = present;
  const at = readCursor(cursor, present);
  const since = at?.since ?? null;
  const upTo = at?.pass?.upTo ?? present.snapshot;
  const wanted = since
    ? and(await touchedBetween(db, since, present.snapshot), changedBetween(products.changedIn, since, upTo))
    : eq(products.archived, false);
  const rows = await db
    .select(listedProductColumns)
    .from(products)
    .where(and(wanted, at?.pass && gt(products.id, at.pass.afterId)))
    .orderBy(products.id)
    .limit(PRODUCTS_PER_PAGE + 1);
  const afterId = rows.length > PRODUCTS_PER_PAGE ? rows[PRODUCTS_PER_PAGE - 1]?.id : undefined;
  return {
    items: rows.slice(0, PRODUCTS_PER_PAGE),
    cursor: writeCursor(afterId ? { history, since, pass: { upTo, afterId } } : { history, since: upTo }),
    more: afterId !== undefined,
    afresh: at === null,
  };
}
