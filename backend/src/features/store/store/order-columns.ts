// Columns that the store's reads add to a select from `orders`.
import { type SQL, sql } from 'drizzle-orm';
import { payments } from '../../../db/schema/payments.ts';

/** What the order's customer has paid that nothing is using or waiting for. */
export const creditOfCustomer: SQL<number> = sql`(select coalesce(sum(spare.unallocated), 0) from ${payments} spare
  where spare.customer_id = orders.customer_id and spare.unallocated > 0 and not spare.held)`;

/** The order that paid for these goods. Under row-level security a join on CASE uses an index, and one on COALESCE does not. */
export const saleId: SQL<string> = sql`case when orders.replaces_order_id is null then orders.id else orders.replaces_order_id end`;
