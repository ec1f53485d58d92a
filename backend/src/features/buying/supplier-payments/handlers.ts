// The endpoints of payments to suppliers.
import {
  refuseSupplierPayment,
  type SupplierPayment,
  supplierPaymentApi,
} from '@pedhi/core/api/buying/supplier-payments';
import { matchUp } from '@pedhi/core/rules/allocation';
import { and, eq, getTableColumns, inArray, isNotNull } from 'drizzle-orm';
import { newestFirst, pagedList } from '../../../db/paging.ts';
import { found } from '../../../db/prepared.ts';
import { purchaseBills, supplierPaymentBills } from '../../../db/schema/purchase-bills.ts';
import { supplierPayments, suppliers } from '../../../db/schema/suppliers.ts';
import type { Scope } from '../../../db/scope.ts';
import { implement } from '../../../http/route.ts';
import { audit } from '../../team/audit/audit.ts';
import { bySupplierOr, supplierName } from '../suppliers/document-lists.ts';
import { settleSupplier } from '../suppliers/dues.ts';
import {
  lockSupplier,
  lockSupplierOf,
  madeNow,
  requireLive,
  requireNotFuture,
} from '../suppliers/suppliers.ts';
import { byAmount, byDate, byText } from '../../../db/table-list.ts';

const columns = { ...getTableColumns(supplierPayments), supplierName };
const itsSupplier = eq(suppliers.id, supplierPayments.supplierId);

const pageOfPayments = pagedList<{ supplierId?: string }>()({
  select: (db, sortColumns) =>
    db
      .select({ ...columns, ...sortColumns })
      .from(supplierPayments)
      .innerJoin(suppliers, itsSupplier)
      .$dynamic(),
  where: ({ supplierId }) => supplierId && eq(supplierPayments.supplierId, supplierId),
  search: bySupplierOr(supplierPayments.reference),
  sort: newestFirst(supplierPayments.seq),
  table: {
    id: supplierPayments.id,
    dated: supplierPayments.date,
    sorts: {
      date: byDate(supplierPayments.date, supplierPayments.seq),
      supplier: byText(suppliers.name, supplierPayments.seq),
      amount: byAmount(supplierPayments.amount, supplierPayments.seq),
    },
    sums: { amount: supplierPayments.amount },
    voided: isNotNull(supplierPayments.cancelledAt),
  },
});

async function readPayment({ db }: Scope, id: string): Promise<SupplierPayment> {
  const [payments, bills] = await Promise.all([
    db
      .select(columns)
      .from(supplierPayments)
      .innerJoin(suppliers, itsSupplier)
      .where(eq(supplierPayments.id, id)),
    db
      .select({ billId: purchaseBills.id, number: purchaseBills.number, amount: supplierPaymentBills.amount })
      .from(supplierPaymentBills)
      .innerJoin(purchaseBills, eq(purchaseBills.id, supplierPaymentBills.billId))
      .where(eq(supplierPaymentBills.paymentId, id))
      .orderBy(purchaseBills.seq),
  ]);
  return { ...found(payments), bills };
}

/** In the order named. A bill that has been paid meanwhile refuses the payment, so that two people do not both pay it. */
async function duesOn(
  { db }: Scope,
  supplierId: string,
  billIds: string[],
): Promise<{ billId: string; amount: number }[]> {
  const bills = await db
    .select()
    .from(purchaseBills)
    .where(and(eq(purchaseBills.supplierId, supplierId), inArray(purchaseBills.id, billIds)));
  return [...new Set(billIds)].map((billId) => {
    const { number, due } = found([bills.find(({ id }) => id === billId)]);
    if (due === 0) throw refuseSupplierPayment.bill_already_paid({ number });
    return { billId, amount: due };
  });
}

export const supplierPaymentHandlers = implement(supplierPaymentApi, {
  listSupplierPayments: ({ db }, query) => pageOfPayments(db, query),
  getSupplierPayment: (scope, { id }) => readPayment(scope, id),

  async createSupplierPayment(scope, { amount, billIds, refund, date = scope.today, ...fields }) {
    const supplier = await lockSupplier(scope, fields.supplierId);
    requireNotFuture(scope, date);
    if (refund && amount > -supplier.balance)
      throw refuseSupplierPayment.more_than_advance({ advance: Math.max(-supplier.balance, 0) });
    const dues = await duesOn(scope, supplier.id, billIds);
    const { id } = found(
      await scope.db
        .insert(supplierPayments)
        .values({ ...fields, date, amount: refund ? -amount : amount, ...madeNow(scope) })
        .returning(),
    );
    const shares = matchUp([{ paymentId: id, amount }], dues);
    if (shares.length > 0) await scope.db.insert(supplierPaymentBills).values(shares);
    await settleSupplier(scope, supplier);
    return readPayment(scope, id);
  },

  async reverseSupplierPayment(scope, { id, reason }) {
    const supplier = await lockSupplierOf(scope, supplierPayments, id);
    const payment = await readPayment(scope, id);
    requireLive(payment);
    const reversed = { cancelledAt: scope.now, cancelReason: reason };
    await scope.db.update(supplierPayments).set(reversed).where(eq(supplierPayments.id, id));
    await settleSupplier(scope, supplier);
    await audit(scope, {
      action: 'supplier_payment_reversed',
      recordId: id,
      subject: supplier.name,
      before: payment.amount,
      reason,
    });
    return { ...payment, ...reversed };
  },
});
