// Sends goods back to their supplier, at the cost and tax of the bill that brought them.
import { randomUUID } from 'node:crypto';
import type { PurchaseBillLine } from '@pedhi/core/api/buying/purchase-bills';
import { refuseSupplierNote, type supplierNoteApi } from '@pedhi/core/api/buying/supplier-notes';
import type { CheckedInputOf } from '@pedhi/core/api/endpoint';
import { refuse } from '@pedhi/core/api/refusals';
import { totalOf } from '@pedhi/core/rules/allocation';
import { monthOf } from '@pedhi/core/rules/calendar';
import { landedCost, leftAfter, returnTotals, shareOf, type Units } from '@pedhi/core/rules/purchases';
import { addQuantities, fitsUnit } from '@pedhi/core/rules/quantity';
import { draw } from '@pedhi/core/rules/stock-lots';
import { and, eq, isNull } from 'drizzle-orm';
import { found } from '../../../db/prepared.ts';
import { insertRows } from '../../../db/rows.ts';
import { purchaseBills, purchaseReturnLines, supplierNotes } from '../../../db/schema/purchase-bills.ts';
import type { Scope } from '../../../db/scope.ts';
import { batchOf, readLots, type StockBook } from '../../catalogue/stock/book.ts';
import { takeOut } from '../../catalogue/stock/godown.ts';
import { nextNumber } from '../../team/businesses/counters.ts';
import { broughtBy, lockGoods } from '../goods-receipts/stocking.ts';
import { type Bill, readBill } from '../purchase-bills/read-bills.ts';
import { settleSupplier } from '../suppliers/dues.ts';
import { lockSupplierOf, madeNow, requireLive } from '../suppliers/suppliers.ts';
import { creditAndCost } from './notes.ts';

type NewReturn = CheckedInputOf<typeof supplierNoteApi.createPurchaseReturn>;

const insertLines = insertRows(purchaseReturnLines);

/** Finds the goods on the bill's lines, earliest first, and gives each line's share. */
function sharesOf(
  bill: Bill,
  wanted: NewReturn['lines'],
): { shares: (PurchaseBillLine & Units)[]; emptiesBill: boolean } {
  const lines = bill.lines.map((line) => {
    const returned = bill.returned.filter(({ billPosition }) => billPosition === line.position);
    const left = leftAfter({ ...line, qty: addQuantities(line.qty, line.freeQty) }, returned);
    return { line, left, qty: left.qty };
  });
  for (const { productId, position, qty } of wanted) {
    const pool = lines.filter(
      ({ line }) => line.productId === productId && (position ?? line.position) === line.position,
    );
    const { description: name, unit } = found(pool).line;
    if (!fitsUnit(qty, unit)) throw refuse.whole_quantity_needed({ name });
    if (draw(pool, qty).missing > 0)
      throw refuseSupplierNote.more_than_bought({
        name,
        left: addQuantities(...pool.map(({ left }) => left.qty)),
      });
  }
  return {
    shares: lines
      .filter(({ left, qty }) => qty < left.qty)
      .map(({ line, left, qty }) => ({ ...line, ...shareOf(left, addQuantities(left.qty, -qty)) })),
    emptiesBill: lines.every(({ qty }) => qty === 0),
  };
}

/** A line's goods may lie in another batch than it prints: their receipt named one, or the batch was renamed since. */
async function batchFinder(book: StockBook, bill: Bill): Promise<(line: PurchaseBillLine) => string | null> {
  const brought = await broughtBy(book.scope, [bill, ...bill.receipts]);
  await readLots(book, brought);
  const prints = ({ productId, batch }: PurchaseBillLine, lot: (typeof brought)[number]): boolean =>
    productId === lot.productId && batch?.number === batchOf(book, lot)?.number;
  const unprinted = brought.filter((lot) => !bill.lines.some((line) => prints(line, lot)));
  return (line) => {
    const lot =
      brought.find((each) => prints(line, each)) ??
      unprinted.find(({ productId }) => productId === line.productId);
    return lot?.batchId ?? null;
  };
}

/** Gives the return's id. */
export async function returnGoods(
  scope: Scope,
  { purchaseBillId: billId, condition, note, ...wanted }: NewReturn,
): Promise<string> {
  const { db, today } = scope;
  const supplier = await lockSupplierOf(scope, purchaseBills, billId);
  const bill = await readBill(scope, billId);
  requireLive(bill);
  const { shares, emptiesBill } = sharesOf(bill, wanted.lines);
  const earlier = await db
    .select({ amount: supplierNotes.total })
    .from(supplierNotes)
    .where(
      and(
        eq(supplierNotes.billId, billId),
        eq(supplierNotes.kind, 'return'),
        isNull(supplierNotes.cancelledAt),
      ),
    );

  const book = await lockGoods(scope, shares);
  const batchIdOf = await batchFinder(book, bill);
  const goods = shares.map((share) => ({
    share,
    productId: share.productId,
    qty: share.qty,
    condition,
    batchId: batchIdOf(share),
  }));
  const id = randomUUID();
  const number = `PR-${await nextNumber(scope, 'purchase_return')}`;
  const sent = await takeOut(
    book,
    { sourceKind: 'purchase_return', sourceId: id, sourceNumber: number },
    'sent_back',
    goods,
  );

  await db.insert(supplierNotes).values({
    ...{ id, number, billId, note, kind: 'return', date: today, claimMonth: monthOf(today) },
    ...{ supplierId: supplier.id, supplierGstin: bill.supplierGstin, taxMode: bill.taxMode },
    ...returnTotals(shares, bill.total - totalOf(earlier), emptiesBill),
    ...creditAndCost(shares),
    ...madeNow(scope),
  });
  await insertLines(
    db,
    sent.map(({ share, lots }, position) => ({
      ...share,
      noteId: id,
      position,
      billPosition: share.position,
      condition: found(lots).condition,
      cost: landedCost(share, share.inputCredit),
    })),
  );
  await settleSupplier(scope, supplier);
  return id;
}
