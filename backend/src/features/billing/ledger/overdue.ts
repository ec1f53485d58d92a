// How late a customer is, as columns for a select from `customers`.
import type { Day } from '@pedhi/core/rules/calendar';
import { type SQL, sql } from 'drizzle-orm';
import { payments } from '../../../db/schema/payments.ts';
import { theirDatedBills } from '../payments/bills.ts';

/** The earliest due date among their unpaid bills. */
export const firstDueOn: SQL<Day | null> = sql`(select min(due_on)::text from ${theirDatedBills} bills)`;

/** What they owe, less what is not due yet. Dues that have no date are from before Pedhi, and count as overdue. */
export function overdueOn(today: Day | SQL): SQL<number> {
  const heldForOrders = sql`(select coalesce(sum(unallocated), 0) from ${payments}
    where payments.customer_id = customers.id and unallocated > 0 and held)`;
  const notYetDue = sql`(select coalesce(sum(amount), 0) from ${theirDatedBills} bills where due_on >= ${today})`;
  return sql`greatest(0, least(customers.balance, customers.balance + ${heldForOrders} - ${notYetDue}))::bigint`;
}
