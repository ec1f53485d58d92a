// The endpoints of goods that come before their bill.
import {
  type GoodsReceipt,
  goodsReceipt,
  goodsReceiptApi,
  type ReceiptFields,
} from '@pedhi/core/api/buying/goods-receipts';
import { refusePurchase } from '@pedhi/core/api/buying/purchase-bills';
import { requireVersion } from '@pedhi/core/api/versions';
import { and, eq, getTableColumns, isNull } from 'drizzle-orm';
import { newestFirst, pagedList } from '../../../db/paging.ts';
import { found } from '../../../db/prepared.ts';
import { insertRows } from '../../../db/rows.ts';
import { goodsReceiptLines, goodsReceipts } from '../../../db/schema/goods-receipts.ts';
import { products } from '../../../db/schema/products.ts';
import { suppliers } from '../../../db/schema/suppliers.ts';
import type { Scope } from '../../../db/scope.ts';
import { implement } from '../../../http/route.ts';
import type { StockBook } from '../../catalogue/stock/book.ts';
import { audit } from '../../team/audit/audit.ts';
import { nextNumber } from '../../team/businesses/counters.ts';
import { markArrived, undoArrival } from '../purchase-orders/purchase-orders.ts';
import { bySupplierOr, supplierName } from '../suppliers/document-lists.ts';
import { lockSupplier, lockSupplierOf, madeNow, requireInUse } from '../suppliers/suppliers.ts';
import { lockGoods, restock } from './stocking.ts';

type ReceiptRow = typeof goodsReceipts.$inferSelect;
type Receipt = ReceiptRow & Omit<GoodsReceipt, 'version'>;

const columns = { ...getTableColumns(goodsReceipts), supplierName };
const itsSupplier = eq(suppliers.id, goodsReceipts.supplierId);
const insertLines = insertRows(goodsReceiptLines);

const pageOfReceipts = pagedList<{ supplierId?: string; unbilled?: true }>()({
  select: (db, sortColumns) =>
    db
      .select({ ...columns, ...sortColumns })
      .from(goodsReceipts)
      .innerJoin(suppliers, itsSupplier)
      .$dynamic(),
  where: ({ supplierId, unbilled }) =>
    and(
      supplierId && eq(goodsReceipts.supplierId, supplierId),
      unbilled && and(isNull(goodsReceipts.billId), isNull(goodsReceipts.cancelledAt)),
    ),
  search: bySupplierOr(goodsReceipts.number, goodsReceipts.reference),
  sort: newestFirst(goodsReceipts.seq),
});

async function readReceipt({ db }: Scope, id: string): Promise<Receipt> {
  const { name: description, unit, packSize, gstRate } = products;
  const [receipts, lines] = await Promise.all([
    db.select(columns).from(goodsReceipts).innerJoin(suppliers, itsSupplier).where(eq(goodsReceipts.id, id)),
    db
      .select({ ...getTableColumns(goodsReceiptLines), description, unit, packSize, gstRate })
      .from(goodsReceiptLines)
      .innerJoin(products, eq(products.id, goodsReceiptLines.productId))
      .where(eq(goodsReceiptLines.receiptId, id))
      .orderBy(goodsReceiptLines.position),
  ]);
  return { ...found(receipts), lines };
}

async function lockOpenReceipt(scope: Scope, id: string): Promise<Receipt> {
  await lockSupplierOf(scope, goodsReceipts, id);
  const receipt = await readReceipt(scope, id);
  if (receipt.billId || receipt.cancelledAt)
    throw refusePurchase.receipt_not_open({ number: receipt.number });
  return receipt;
}

function stockReceipt(
  book: StockBook,
  { id, number, date, placeId }: ReceiptRow,
  lines: ReceiptFields['lines'],
): Promise<void> {
  return restock(
    book,
    { sourceKind: 'goods_receipt', sourceId: id, sourceNumber: number, day: date, placeId },
    lines,
  );
}

async function saveLines(book: StockBook, receipt: ReceiptRow, lines: ReceiptFields['lines']): Promise<void> {
  await insertLines(
    book.scope.db,
    lines.map((line, position) => ({ ...line, receiptId: receipt.id, position })),
  );
  await stockReceipt(book, receipt, lines);
}

export const goodsReceiptHandlers = implement(goodsReceiptApi, {
  listGoodsReceipts: ({ db }, { unbilled, ...query }) =>
    pageOfReceipts(db, { ...query, unbilled: unbilled || undefined }),
  getGoodsReceipt: (scope, { id }) => readReceipt(scope, id),

  async createGoodsReceipt(scope, { lines, ...fields }) {
    const { db, today } = scope;
    requireInUse(await lockSupplier(scope, fields.supplierId));
    const book = await lockGoods(scope, lines);
    const number = `GR-${await nextNumber(scope, 'goods_receipt')}`;
    const receipt = found(
      await db
        .insert(goodsReceipts)
        .values({ ...fields, number, date: today, ...madeNow(scope) })
        .returning(),
    );
    await saveLines(book, receipt, lines);
    await markArrived(scope, { supplierId: fields.supplierId, day: today, goods: lines });
    return readReceipt(scope, receipt.id);
  },

  async correctGoodsReceipt(scope, { id, version, lines, reference = null, note = null }) {
    const before = await lockOpenReceipt(scope, id);
    requireVersion(goodsReceipt, before, version);
    const book = await lockGoods(scope, before.lines, lines);
    await scope.db.update(goodsReceipts).set({ reference, note }).where(eq(goodsReceipts.id, id));
    await scope.db.delete(goodsReceiptLines).where(eq(goodsReceiptLines.receiptId, id));
    await saveLines(book, before, lines);
    await audit(scope, {
      action: 'goods_receipt_corrected',
      recordId: id,
      subject: `${before.number} · ${before.supplierName}`,
    });
    return readReceipt(scope, id);
  },

  async cancelGoodsReceipt(scope, { id, reason }) {
    const receipt = await lockOpenReceipt(scope, id);
    await stockReceipt(await lockGoods(scope, receipt.lines), receipt, []);
    await scope.db
      .update(goodsReceipts)
      .set({ cancelledAt: scope.now, cancelReason: reason })
      .where(eq(goodsReceipts.id, id));
    await undoArrival(scope, receipt);
    await audit(scope, {
      action: 'goods_receipt_cancelled',
      recordId: id,
      subject: `${receipt.number} · ${receipt.supplierName}`,
      reason,
    });
    return readReceipt(scope, id);
  },
});
