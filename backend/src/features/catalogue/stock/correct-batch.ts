// Corrects a batch. Its goods follow a changed expiry, into or out of what is saleable.
import { batch, type batchApi, refuseBatch } from '@pedhi/core/api/catalogue/batches';
import type { CheckedInputOf } from '@pedhi/core/api/endpoint';
import { requireVersion } from '@pedhi/core/api/versions';
import { formatRupees } from '@pedhi/core/rules/money';
import { hasExpired } from '@pedhi/core/rules/stock-lots';
import { and, eq } from 'drizzle-orm';
import { found } from '../../../db/prepared.ts';
import { batches } from '../../../db/schema/stock.ts';
import type { Scope } from '../../../db/scope.ts';
import { audit } from '../../team/audit/audit.ts';
import { type BatchRow, levelsOf, lockStock, move, saveStock } from './book.ts';
import { exchangeExpiredHolds } from './holds.ts';
import { getBatch } from './levels.ts';
import { lockProducts } from './stock.ts';

const inWords = ({ number, mrp, expiresOn, price }: Omit<BatchRow, 'businessId' | 'seq'>): string =>
  [number, mrp && `MRP ${formatRupees(mrp)}`, expiresOn, price !== null && formatRupees(price)]
    .filter(Boolean)
    .join(' · ');

export async function correctBatch(
  scope: Scope,
  { id, version, ...changes }: CheckedInputOf<typeof batchApi.updateBatch>,
): Promise<void> {
  const { db, today } = scope;
  const { productId } = await getBatch(scope, id);
  await lockProducts(scope, [productId]);
  const before = await getBatch(scope, id);
  requireVersion(batch, before, version);
  const { number = before.number } = changes;
  const namesakes = and(eq(batches.productId, productId), eq(batches.number, number));
  if (number !== before.number && (await db.$count(batches, namesakes)) > 0)
    throw refuseBatch.batch_number_taken({ number });
  const after = found(
    await db
      .update(batches)
      .set({ ...changes, number })
      .where(eq(batches.id, id))
      .returning(),
  );

  const book = await lockStock(scope, [productId]);
  if (hasExpired(before.expiresOn, today) && !hasExpired(after.expiresOn, today))
    for (const level of levelsOf(book, productId)) {
      if (level.batchId !== id || level.condition !== 'expired') continue;
      const { onHand } = level;
      const source = { sourceKind: 'expiry', sourceId: id } as const;
      move(book, source, 'set_aside', level, { onHand: -onHand });
      move(book, source, 'set_aside', { ...level, condition: 'saleable' }, { onHand });
    }
  await saveStock(book);
  await exchangeExpiredHolds(book);
  await audit(scope, {
    action: 'batch_changed',
    recordId: productId,
    subject: before.name,
    before: inWords(before),
    after: inWords(after),
  });
}
