// Finds the batches that goods arrive in, and makes those that are new.
import { randomUUID } from 'node:crypto';
import { type BatchDetails, refuseStock } from '@pedhi/core/api/catalogue/stock';
import { eq, sql } from 'drizzle-orm';
import { insertRows } from '../../../db/rows.ts';
import { batches } from '../../../db/schema/stock.ts';
import { switchOnFeature } from '../../team/businesses/trade-features.ts';
import { type BatchRow, levelsOf, type StockBook } from './book.ts';
import { productIn } from './stock.ts';

interface Batched {
  productId: string;
  batchId?: string | null;
  batch?: BatchDetails | null;
}

const insertBatches = insertRows(batches);

const keyOf = (productId: string, { number }: { number: string }): string =>
  `${productId} ${number.toUpperCase()}`;

async function readNamed(
  book: StockBook,
  named: (Batched & { batch: BatchDetails })[],
): Promise<Map<string, BatchRow>> {
  const productIds = named.map(({ productId }) => productId);
  const numbers = named.map(({ batch }) => batch.number.toUpperCase());
  const rows = await book.scope.db
    .select()
    .from(batches)
    .where(
      sql`(${batches.productId}, ${batches.number}) in (select * from unnest(${sql.param(productIds)}::uuid[], ${sql.param(numbers)}::text[]))`,
    );
  for (const row of rows) book.batches.set(row.id, row);
  return new Map(rows.map((row) => [keyOf(row.productId, row), row]));
}

/** A batch has one MRP and one expiry. More goods of it may fill in what it lacks, and bring a new selling price. */
async function addDetails(
  book: StockBook,
  known: BatchRow,
  given: BatchDetails,
  isEmpty: boolean,
): Promise<void> {
  // An empty batch is on no screen to be corrected, as after its mistaken bill was cancelled.
  const [first, second] = isEmpty ? [given, known] : [known, given];
  const mrp = first.mrp ?? second.mrp ?? null;
  const expiresOn = first.expiresOn ?? second.expiresOn ?? null;
  const price = given.price ?? known.price;
  if ((given.mrp ?? mrp) !== mrp || (given.expiresOn ?? expiresOn) !== expiresOn)
    throw refuseStock.batch_differs({
      name: productIn(book.products, known.productId).name,
      number: known.number,
    });
  if (mrp === known.mrp && expiresOn === known.expiresOn && price === known.price) return;
  Object.assign(known, { mrp, expiresOn, price });
  await book.scope.db.update(batches).set({ mrp, expiresOn, price }).where(eq(batches.id, known.id));
}

/** Gives each line its `batchId`, from its `batch` where it has one. */
export async function withBatchIds<Line extends Batched>(
  book: StockBook,
  lines: readonly Line[],
): Promise<(Line & { batchId: string | null })[]> {
  const named = lines.flatMap(({ productId, batch }) => (batch ? { productId, batch } : []));
  let saved = new Map<string, BatchRow>();
  if (named.length > 0) {
    saved = await readNamed(book, named);
    const fresh = new Map<string, typeof batches.$inferInsert>();
    for (const { productId, batch } of named) {
      const key = keyOf(productId, batch);
      if (saved.has(key) || fresh.has(key)) continue;
      const { number, mrp, expiresOn, price } = batch;
      fresh.set(key, { id: randomUUID(), productId, number: number.toUpperCase(), mrp, expiresOn, price });
    }
    if (fresh.size > 0) {
      await insertBatches(book.scope.db, [...fresh.values()]);
      await switchOnFeature(book.scope, 'batches');
      saved = await readNamed(book, named);
    }
  }
  const batched = [];
  const inUse = new Set(
    named.flatMap(({ productId }) => levelsOf(book, productId).map(({ batchId }) => batchId)),
  );
  for (const line of lines) {
    const known = line.batch && saved.get(keyOf(line.productId, line.batch));
    if (known && line.batch) {
      await addDetails(book, known, line.batch, !inUse.has(known.id));
      inUse.add(known.id);
    }
    batched.push({ ...line, batchId: known?.id ?? line.batchId ?? null });
  }
  return batched;
}
