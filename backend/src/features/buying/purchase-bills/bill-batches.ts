// Carries a corrected bill's MRP or expiry to its batch.
import type { BillFields } from '@pedhi/core/api/buying/purchase-bills';
import { inArray } from 'drizzle-orm';
import { batches } from '../../../db/schema/stock.ts';
import type { Scope } from '../../../db/scope.ts';
import { correctBatch } from '../../catalogue/stock/correct-batch.ts';
import type { Bill } from './read-bills.ts';

type Line = Pick<BillFields['lines'][number], 'productId' | 'batch'>;

/**
 * Only what this correction changes reaches the batch, which may itself have been corrected since the bill. So a batch
 * that the bill already had comes back as its number alone. The products must be locked.
 */
export async function correctBatches<Each extends Line>(
  scope: Scope,
  before: Bill,
  lines: readonly Each[],
): Promise<Each[]> {
  const productIds = before.lines.flatMap(({ productId, batch }) => (batch ? productId : []));
  const known = await scope.db.select().from(batches).where(inArray(batches.productId, productIds));
  const idOf = new Map(known.map(({ id, productId, number }) => [productId + number, id]));
  const corrected: Each[] = [];
  for (const line of lines) {
    const { productId, batch } = line;
    const was = before.lines.find(
      (old) => old.productId === productId && old.batch?.number === batch?.number,
    )?.batch;
    const id = batch && idOf.get(productId + batch.number);
    if (!batch || !was || !id) {
      corrected.push(line);
      continue;
    }
    const changes = {
      ...(batch.mrp && batch.mrp !== was.mrp && { mrp: batch.mrp }),
      ...(batch.expiresOn && batch.expiresOn !== was.expiresOn && { expiresOn: batch.expiresOn }),
    };
    if (Object.keys(changes).length > 0) await correctBatch(scope, { id, ...changes });
    corrected.push({ ...line, batch: { ...batch, mrp: null, expiresOn: null } });
  }
  return corrected;
}
