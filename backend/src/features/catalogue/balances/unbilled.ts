// Goods that a customer has and that no invoice bills yet. They are owed, though the balance does not count them.
import { eq, type SQL, sql } from 'drizzle-orm';
import { found } from '../../../db/prepared.ts';
import { customers } from '../../../db/schema/customers.ts';
import { deliveries } from '../../../db/schema/deliveries.ts';
import { awaitsInvoice, deliveredUnbilled, orderLines, orders } from '../../../db/schema/orders.ts';
import type { Scope } from '../../../db/scope.ts';

const refused = sql`coalesce((select sum(stop.refused_value) from ${deliveries} stop
  where stop.order_id = orders.id and stop.status <> 'failed' and stop.withdrawn_at is null), 0)`;

const returned = sql`coalesce((select round(sum((line.taxable + line.cgst + line.sgst + line.igst) * line.returned_qty / line.qty))
  from ${orderLines} line where line.order_id = orders.id and line.returned_qty > 0), 0)`;

const valueOf = (which: SQL): SQL<number> => sql`(
  select coalesce(sum(greatest(0, orders.total - ${refused} - ${returned})), 0)::bigint
  from ${orders} where orders.customer_id = customers.id and ${which})`;

/** A column for a select from `customers`, in paise. */
export const deliveredUnbilledValue: SQL<number> = valueOf(deliveredUnbilled);

/** The same with confirmed orders that are still to be delivered, as the credit limit counts them. */
export const unbilledValue: SQL<number> = valueOf(awaitsInvoice);

/** A condition on `customers`. Few have such goods, so it finds them from the orders. */
export const hasUnbilledGoods: SQL = sql`customers.id = any(array(
  select distinct customer_id from ${orders} where ${deliveredUnbilled}))`;

/** `deliveredUnbilledValue` for adding up over thousands of customers, of whom it looks up only the few. */
export const unbilledOfMany: SQL = sql`case when (customers.id in (select customer_id from ${orders} where ${deliveredUnbilled}))
  then ${deliveredUnbilledValue} else 0 end`;

/** A condition on `customers`: they owe something now, or will once their delivered goods are billed. */
export const owesWithUnbilled: SQL = sql`(customers.balance > 0
  or (${hasUnbilledGoods} and customers.balance + ${deliveredUnbilledValue} > 0))`;

export async function withUnbilled<Customer extends { id: string }>(
  { db }: Scope,
  customer: Customer,
): Promise<Customer & { deliveredUnbilled: number; unbilled: number }> {
  const values = await db
    .select({ deliveredUnbilled: deliveredUnbilledValue, unbilled: unbilledValue })
    .from(customers)
    .where(eq(customers.id, customer.id));
  return { ...customer, ...found(values) };
}
