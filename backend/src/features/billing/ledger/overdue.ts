// How late a customer is, mostly as columns for a select from `customers`.
import type { Day } from '@pedhi/core/rules/calendar';
import { type SQL, sql } from 'drizzle-orm';
import { payments } from '../../../db/schema/payments.ts';
import { datedBills, theirDatedBills } from '../payments/bills.ts';

/** The earliest due date among their unpaid bills. */
export const firstDueOn: SQL<Day | null> = sql`(select min(due_on)::text from ${theirDatedBills} bills)`;

/** What they owe, less what is not due yet. Dues that have no date are from before Pedhi, and count as overdue. */
const overdue = (heldForOrders: SQL, notYetDue: SQL): SQL<number> =>
  sql`greatest(0, least(customers.balance, customers.balance + ${heldForOrders} - ${notYetDue}))::bigint`;

export function overdueOn(today: Day | SQL): SQL<number> {
  const heldForOrders = sql`(select coalesce(sum(unallocated), 0) from ${payments}
    where payments.customer_id = customers.id and unallocated > 0 and held)`;
  const notYetDue = sql`(select coalesce(sum(amount), 0) from ${theirDatedBills} bills where due_on >= ${today})`;
  return overdue(heldForOrders, notYetDue);
}

/** Rows of id, owed and overdue. For thousands of customers, one pass over the bills is quicker than `overdueOn` for each. */
export function everyDebtor(today: Day): SQL {
  return sql`select id, balance as owed, ${overdue(sql`coalesce(held, 0)`, sql`coalesce(not_due, 0)`)} as overdue
    from customers
    left join (select customer_id as id, sum(unallocated) as held from ${payments}
      where unallocated > 0 and held group by 1) for_orders using (id)
    left join (select customer_id as id, sum(amount) as not_due from ${datedBills(sql`true`)} bills
      where due_on >= ${today} group by 1) coming using (id)
    where balance > 0`;
}
