// The endpoints of suppliers' bills.
import { randomUUID } from 'node:crypto';
import { purchaseBill, purchaseBillApi, refusePurchase } from '@pedhi/core/api/buying/purchase-bills';
import { requireVersion } from '@pedhi/core/api/versions';
import { eq } from 'drizzle-orm';
import { purchaseBills } from '../../../db/schema/purchase-bills.ts';
import type { Scope } from '../../../db/scope.ts';
import { implement } from '../../../http/route.ts';
import { audit } from '../../team/audit/audit.ts';
import { undoArrival } from '../purchase-orders/purchase-orders.ts';
import { lockGoods, restock } from '../goods-receipts/stocking.ts';
import { settleSupplier } from '../suppliers/dues.ts';
import {
  lockSupplier,
  lockSupplierOf,
  requireInUse,
  requireLive,
  requireSupplier,
  requireUnfiled,
  type SupplierRow,
} from '../suppliers/suppliers.ts';
import { saveOpeningBills } from './opening-bills.ts';
import { type Bill, lastCostsOf, pageOfBills, readBill } from './read-bills.ts';
import { tieReceipts } from './receipts.ts';
import { billAsSource, saveBill } from './save-bill.ts';

async function lockOpenBill(scope: Scope, id: string): Promise<{ supplier: SupplierRow; bill: Bill }> {
  const supplier = await lockSupplierOf(scope, purchaseBills, id);
  const bill = await readBill(scope, id);
  requireLive(bill);
  if (!bill.opening) await requireUnfiled(scope, bill);
  if (bill.returned.length > 0) throw refusePurchase.bill_has_returns();
  return { supplier, bill };
}

const about = ({ id, number, supplierName }: Bill): { recordId: string; subject: string } => ({
  recordId: id,
  subject: `${number} · ${supplierName}`,
});

export const purchaseBillHandlers = implement(purchaseBillApi, {
  listPurchaseBills: ({ db, today }, { show, ...query }) =>
    pageOfBills(db, {
      ...query,
      unpaid: show === 'unpaid' || show === 'overdue' || undefined,
      dueBefore: show === 'overdue' ? today : undefined,
      cancelled: show === 'cancelled' || undefined,
    }),
  getPurchaseBill: (scope, { id }) => readBill(scope, id),

  async createPurchaseBill(scope, { supplierId, placeId = null, ...fields }) {
    const supplier = await lockSupplier(scope, supplierId);
    requireInUse(supplier);
    const id = randomUUID();
    await saveBill(scope, supplier, { ...fields, id, placeId });
    return readBill(scope, id);
  },

  async correctPurchaseBill(scope, { version, ...fields }) {
    const { supplier, bill } = await lockOpenBill(scope, fields.id);
    if (bill.opening) throw refusePurchase.opening_bill_has_no_lines();
    requireVersion(purchaseBill, bill, version);
    await saveBill(scope, supplier, { ...fields, placeId: bill.placeId }, bill);
    const after = await readBill(scope, bill.id);
    // An entry whose two sides are equal would be left out of the trail.
    const before = bill.total === after.total ? undefined : bill.total;
    await audit(scope, { action: 'purchase_bill_corrected', ...about(after), before, after: after.total });
    return after;
  },

  async cancelPurchaseBill(scope, { id, reason }) {
    const { supplier, bill } = await lockOpenBill(scope, id);
    await restock(await lockGoods(scope, bill.lines), billAsSource(bill), []);
    await tieReceipts(scope, id, []);
    await scope.db
      .update(purchaseBills)
      .set({ cancelledAt: scope.now, cancelReason: reason })
      .where(eq(purchaseBills.id, id));
    await undoArrival(scope, bill);
    await (bill.opening
      ? saveOpeningBills(scope, supplier, { bills: [], openingDues: supplier.openingDues - bill.total })
      : settleSupplier(scope, supplier));
    await audit(scope, { action: 'purchase_bill_cancelled', ...about(bill), before: bill.total, reason });
    return readBill(scope, id);
  },

  async listLastCosts(scope, { id }) {
    await requireSupplier(scope, id);
    return { items: await lastCostsOf(scope, id) };
  },
});
