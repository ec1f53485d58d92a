// Finds the credit that must be held back at a month's end, on bills that were then unpaid after 180 days.
import { type Day, daysOfMonth, type Month } from '@pedhi/core/rules/calendar';
import { type HeldBack, overdueBefore, shareOf } from '@pedhi/core/rules/input-credit';
import { settleDues } from '@pedhi/core/rules/supplier-dues';
import { groupsOf } from '@pedhi/core/rules/tax-sums';
import { and, eq, isNull, lt, sql } from 'drizzle-orm';
import {
  purchaseBillLines,
  purchaseBills,
  supplierNotes,
  supplierPaymentBills,
} from '../../../db/schema/purchase-bills.ts';
import { supplierPayments, suppliers } from '../../../db/schema/suppliers.ts';
import type { Scope } from '../../../db/scope.ts';
import { total } from './lines.ts';

interface BillOnDay extends Record<string, unknown> {
  id: string;
  supplierId: string;
  date: Day;
  claimMonth: Month;
  total: number;
  named: number;
  openingDues: number;
  credited: number;
}

/** Each bill with what had been set against it by `day`, and against its supplier in all. */
async function billsOn({ db }: Scope, day: Day): Promise<BillOnDay[]> {
  const byThen = sql`cancelled_at is null and date <= ${day}`;
  const { rows } = await db.execute<BillOnDay>(sql`
    with notes as (select supplier_id, bill_id, total as amount from ${supplierNotes} where ${byThen}),
      paid as (select id, supplier_id, amount from ${supplierPayments} where ${byThen}),
      to_bills as (select bill_id, sum(amount) as named from (
        select bill_id, amount from notes
        union all select bill_id, part.amount from ${supplierPaymentBills} part join paid on paid.id = payment_id
      ) parts group by 1),
      to_suppliers as (select supplier_id, sum(amount) as credited from (
        select supplier_id, amount from notes union all select supplier_id, amount from paid
      ) parts group by 1)
    select bill.id, supplier_id as "supplierId", date, claim_month as "claimMonth", total, coalesce(named, 0) as named,
      opening_dues - sum(case when opening then total else 0 end) over (partition by supplier_id) as "openingDues",
      coalesce(credited, 0) as credited
    from ${purchaseBills} bill left join to_suppliers using (supplier_id) left join to_bills on bill_id = bill.id
      join ${suppliers} on suppliers.id = supplier_id
    where ${byThen} order by date, seq`);
  return rows;
}

export async function heldBackAtEndOf(scope: Scope, month: Month): Promise<HeldBack> {
  const { db, today } = scope;
  const { last } = daysOfMonth(month);
  const day = last < today ? last : today;
  const tooOld = overdueBefore(day);
  const anyOld = await db
    .select({ id: purchaseBills.id })
    .from(purchaseBills)
    .where(and(lt(purchaseBills.date, tooOld), isNull(purchaseBills.cancelledAt)))
    .limit(1);
  if (anyOld.length === 0) return {};

  const overdue = groupsOf(await billsOn(scope, day), (bill) => bill.supplierId)
    .flatMap((bills) => settleDues({ ...bills[0], bills }).bills)
    .filter(({ left, date, claimMonth }) => left > 0 && date < tooOld && claimMonth <= month);
  const { billId, igst, cgst, sgst, inputCredit } = purchaseBillLines;
  const claimed = await db
    .select({ billId, igst: total(igst), cgst: total(cgst), sgst: total(sgst) })
    .from(purchaseBillLines)
    .where(and(sql`${billId} = any(${sql.param(overdue.map(({ id }) => id))})`, eq(inputCredit, 'eligible')))
    .groupBy(billId);
  const taxOf = new Map(claimed.map((tax) => [tax.billId, tax]));
  return Object.fromEntries(
    overdue.flatMap((bill) => {
      const tax = taxOf.get(bill.id);
      return tax ? [[bill.id, shareOf(tax, bill.left, bill.total)]] : [];
    }),
  );
}
