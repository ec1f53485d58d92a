// Reads suppliers' bills.
import type { LastCost, PurchaseBill } from '@pedhi/core/api/buying/purchase-bills';
import { addQuantities } from '@pedhi/core/rules/quantity';
import { and, desc, eq, getTableColumns, gt, isNotNull, isNull, lt, sql } from 'drizzle-orm';
import { newestFirst, pagedList } from '../../../db/paging.ts';
import { found } from '../../../db/prepared.ts';
import { goodsReceipts } from '../../../db/schema/goods-receipts.ts';
import { products } from '../../../db/schema/products.ts';
import {
  purchaseBillLines,
  purchaseBills,
  purchaseReturnLines,
  supplierNotes,
} from '../../../db/schema/purchase-bills.ts';
import { suppliers } from '../../../db/schema/suppliers.ts';
import type { Scope } from '../../../db/scope.ts';
import { bySupplierOr, supplierName } from '../suppliers/document-lists.ts';
import { isFiled } from '../suppliers/suppliers.ts';
import { byAmount, byDate, byText } from '../../../db/table-list.ts';

export type BillRow = typeof purchaseBills.$inferSelect;
export type Bill = BillRow &
  Omit<PurchaseBill, 'version'> & {
    /** The lines of its live returns. */
    returned: (typeof purchaseReturnLines.$inferSelect)[];
  };

const columns = { ...getTableColumns(purchaseBills), supplierName };
const itsSupplier = eq(suppliers.id, purchaseBills.supplierId);

export const pageOfBills = pagedList<{
  supplierId?: string;
  unpaid?: true;
  dueBefore?: string;
  cancelled?: true;
}>()({
  select: (db, sortColumns) =>
    db
      .select({ ...columns, ...sortColumns })
      .from(purchaseBills)
      .innerJoin(suppliers, itsSupplier)
      .$dynamic(),
  where: ({ supplierId, unpaid, dueBefore, cancelled }) =>
    and(
      supplierId && eq(purchaseBills.supplierId, supplierId),
      unpaid && sql`due > 0`,
      dueBefore && lt(purchaseBills.dueOn, dueBefore),
      cancelled && isNotNull(purchaseBills.cancelledAt),
    ),
  search: bySupplierOr(purchaseBills.number),
  sort: newestFirst(purchaseBills.seq),
  table: {
    id: purchaseBills.id,
    dated: purchaseBills.date,
    sorts: {
      date: byDate(purchaseBills.date, purchaseBills.seq),
      supplier: byText(suppliers.name, purchaseBills.seq),
      dueOn: byDate(purchaseBills.dueOn, purchaseBills.seq),
      amount: byAmount(purchaseBills.total, purchaseBills.seq),
      due: byAmount(purchaseBills.due, purchaseBills.seq),
    },
    sums: { amount: purchaseBills.total, due: purchaseBills.due },
    voided: isNotNull(purchaseBills.cancelledAt),
  },
});

export async function readBill(scope: Scope, id: string): Promise<Bill> {
  const { db } = scope;
  const [bills, lines, returned, receipts] = await Promise.all([
    db.select(columns).from(purchaseBills).innerJoin(suppliers, itsSupplier).where(eq(purchaseBills.id, id)),
    db
      .select({ ...getTableColumns(purchaseBillLines), packSize: products.packSize })
      .from(purchaseBillLines)
      .innerJoin(products, eq(products.id, purchaseBillLines.productId))
      .where(eq(purchaseBillLines.billId, id))
      .orderBy(purchaseBillLines.position),
    db
      .select(getTableColumns(purchaseReturnLines))
      .from(supplierNotes)
      .innerJoin(purchaseReturnLines, eq(purchaseReturnLines.noteId, supplierNotes.id))
      .where(and(eq(supplierNotes.billId, id), isNull(supplierNotes.cancelledAt))),
    db.select().from(goodsReceipts).where(eq(goodsReceipts.billId, id)).orderBy(goodsReceipts.seq),
  ]);
  const bill = found(bills);
  const returnedOf = (position: number): number =>
    addQuantities(...returned.filter(({ billPosition }) => billPosition === position).map(({ qty }) => qty));
  return {
    ...bill,
    filed: !bill.opening && (await isFiled(scope, bill.claimMonth)),
    lines: lines.map((line) => ({ ...line, returnedQty: returnedOf(line.position) })),
    returned,
    receipts,
  };
}

export function lastCostsOf({ db }: Scope, supplierId: string): Promise<LastCost[]> {
  const { productId, unitPrice, pricedPer, priceIncludesTax, gstRate } = purchaseBillLines;
  return db
    .selectDistinctOn([productId], {
      productId,
      unitPrice,
      pricedPer,
      priceIncludesTax,
      gstRate,
      date: purchaseBills.date,
    })
    .from(purchaseBills)
    .innerJoin(purchaseBillLines, eq(purchaseBillLines.billId, purchaseBills.id))
    .where(and(eq(purchaseBills.supplierId, supplierId), isNull(purchaseBills.cancelledAt), gt(unitPrice, 0)))
    .orderBy(productId, desc(purchaseBills.date), desc(purchaseBills.seq));
}
