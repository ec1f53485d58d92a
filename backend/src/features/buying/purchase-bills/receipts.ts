// Ties a bill to the goods receipts that it is for, so that no goods are put in stock twice.
import { refusePurchase } from '@pedhi/core/api/buying/purchase-bills';
import { and, eq, inArray, isNull } from 'drizzle-orm';
import { found } from '../../../db/prepared.ts';
import { goodsReceiptLines, goodsReceipts } from '../../../db/schema/goods-receipts.ts';
import type { Scope } from '../../../db/scope.ts';

interface Received {
  /** Oldest first. */
  receipts: (typeof goodsReceipts.$inferSelect)[];
  lines: (typeof goodsReceiptLines.$inferSelect)[];
}

/** For a bill that does not say whether its goods have come already. */
export async function requireNoneWaiting(
  { db }: Scope,
  supplierId: string,
  productIds: string[],
): Promise<void> {
  const waiting = await db
    .selectDistinct({ number: goodsReceipts.number })
    .from(goodsReceipts)
    .innerJoin(goodsReceiptLines, eq(goodsReceiptLines.receiptId, goodsReceipts.id))
    .where(
      and(
        eq(goodsReceipts.supplierId, supplierId),
        isNull(goodsReceipts.billId),
        isNull(goodsReceipts.cancelledAt),
        inArray(goodsReceiptLines.productId, productIds),
      ),
    );
  if (waiting.length > 0)
    throw refusePurchase.receipts_waiting({ numbers: waiting.map(({ number }) => number) });
}

export async function readReceived(
  { db }: Scope,
  bill: { id: string; supplierId: string },
  ids: string[],
): Promise<Received> {
  if (ids.length === 0) return { receipts: [], lines: [] };
  const receipts = await db
    .select()
    .from(goodsReceipts)
    .where(and(inArray(goodsReceipts.id, ids), eq(goodsReceipts.supplierId, bill.supplierId)))
    .orderBy(goodsReceipts.seq);
  for (const id of ids) {
    const { number, billId, cancelledAt } = found([receipts.find((receipt) => receipt.id === id)]);
    if (cancelledAt || (billId && billId !== bill.id)) throw refusePurchase.receipt_not_open({ number });
  }
  return {
    receipts,
    lines: await db.select().from(goodsReceiptLines).where(inArray(goodsReceiptLines.receiptId, ids)),
  };
}

/** Any other receipt that the bill had awaits a bill again. */
export async function tieReceipts({ db }: Scope, billId: string, ids: string[]): Promise<void> {
  await db.update(goodsReceipts).set({ billId: null }).where(eq(goodsReceipts.billId, billId));
  if (ids.length > 0) await db.update(goodsReceipts).set({ billId }).where(inArray(goodsReceipts.id, ids));
}
