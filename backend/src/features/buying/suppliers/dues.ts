// The one writer of what is owed to a supplier. It works everything out afresh, so no correction can leave it behind.
import type { SupplierDues } from '@pedhi/core/api/buying/suppliers';
import { ageDues } from '@pedhi/core/rules/ageing';
import { totalOf } from '@pedhi/core/rules/allocation';
import { sumBy } from '@pedhi/core/rules/exact';
import { settleDues } from '@pedhi/core/rules/supplier-dues';
import { and, eq, gt, isNull, or, sql } from 'drizzle-orm';
import { found } from '../../../db/prepared.ts';
import { purchaseBills, supplierNotes, supplierPaymentBills } from '../../../db/schema/purchase-bills.ts';
import { supplierPayments, suppliers } from '../../../db/schema/suppliers.ts';
import type { Scope } from '../../../db/scope.ts';
import { audit } from '../../team/audit/audit.ts';
import type { SupplierRow } from './suppliers.ts';

/** Call it last, under the supplier's lock. A supplier whose account opens again is no longer archived. */
export async function settleSupplier(
  { db }: Scope,
  { id, openingDues, archived }: SupplierRow,
): Promise<SupplierRow> {
  const livePayments = and(eq(supplierPayments.supplierId, id), isNull(supplierPayments.cancelledAt));
  const [bills, notes, paid, shares] = await Promise.all([
    db
      .select({
        id: purchaseBills.id,
        total: sql<number>`case when cancelled_at is null then total else 0 end`,
        due: purchaseBills.due,
        opening: purchaseBills.opening,
      })
      .from(purchaseBills)
      .where(
        and(
          eq(purchaseBills.supplierId, id),
          or(isNull(purchaseBills.cancelledAt), gt(purchaseBills.due, 0)),
        ),
      )
      .orderBy(purchaseBills.date, purchaseBills.seq),
    db
      .select({ billId: supplierNotes.billId, amount: supplierNotes.total })
      .from(supplierNotes)
      .where(and(eq(supplierNotes.supplierId, id), isNull(supplierNotes.cancelledAt))),
    db
      .select({ amount: sql<number>`coalesce(sum(amount), 0)` })
      .from(supplierPayments)
      .where(livePayments),
    db
      .select({ billId: supplierPaymentBills.billId, amount: supplierPaymentBills.amount })
      .from(supplierPayments)
      .innerJoin(supplierPaymentBills, eq(supplierPaymentBills.paymentId, supplierPayments.id))
      .where(livePayments),
  ]);
  const named = new Map<string | null, number>();
  for (const { billId, amount } of [...notes, ...shares])
    named.set(billId, (named.get(billId) ?? 0) + amount);

  const { balance, openingLeft, ...settled } = settleDues({
    openingDues: openingDues - sumBy(bills, ({ opening, total }) => (opening ? total : 0)),
    bills: bills.map((bill) => ({ ...bill, named: named.get(bill.id) ?? 0 })),
    credited: totalOf([...notes, ...paid]),
  });
  const changed = settled.bills.filter(({ due, left }) => due !== left);
  const [ids, dues] = [changed.map((bill) => bill.id), changed.map(({ left }) => left)];
  if (changed.length > 0)
    await db
      .update(purchaseBills)
      .set({ due: sql`changed.due` })
      .from(sql`unnest(${sql.param(ids)}::uuid[], ${sql.param(dues)}::bigint[]) as changed (id, due)`)
      .where(eq(purchaseBills.id, sql`changed.id`));
  return found(
    await db
      .update(suppliers)
      .set({ balance, openingLeft, archived: archived && balance === 0 })
      .where(eq(suppliers.id, id))
      .returning(),
  );
}

/** Settles a supplier whose opening dues have just changed from `before`, and audits the change. */
export async function settleOpening(scope: Scope, saved: SupplierRow, before: number): Promise<SupplierRow> {
  if (saved.openingDues === before) return saved;
  await audit(scope, {
    action: 'supplier_opening_changed',
    recordId: saved.id,
    subject: saved.name,
    before,
    after: saved.openingDues,
  });
  return settleSupplier(scope, saved);
}

export async function duesOf({ db, today }: Scope, supplierId?: string): Promise<SupplierDues> {
  const [totals, unpaid] = await Promise.all([
    db
      .select({
        owed: sql<number>`coalesce(sum(greatest(balance, 0)), 0)`,
        owedTo: sql<number>`count(*) filter (where balance > 0)`,
        advances: sql<number>`coalesce(sum(greatest(-balance, 0)), 0)`,
        undated: sql<number>`coalesce(sum(opening_left), 0)`,
      })
      .from(suppliers)
      .where(supplierId ? eq(suppliers.id, supplierId) : undefined),
    db
      .select({ dueOn: purchaseBills.dueOn, amount: sql<number>`sum(due)` })
      .from(purchaseBills)
      .where(and(sql`due > 0`, supplierId ? eq(purchaseBills.supplierId, supplierId) : undefined))
      .groupBy(purchaseBills.dueOn),
  ]);
  const { undated, ...sums } = found(totals);
  return { ...sums, ageing: ageDues(unpaid, undated, today) };
}
