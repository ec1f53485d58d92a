// Columns that the store's reads add to a select from `orders`.
import { type SQL, sql } from 'drizzle-orm';
import { customers } from '../../db/schema/customers.ts';
import { invoices } from '../../db/schema/invoices.ts';
import { payments } from '../../db/schema/payments.ts';

/** A guest has one order, so their money counts even if it does not name it. */
export const unpaidOnOrder: SQL<number> = sql`greatest(0, least(orders.total, coalesce(
  (select bill.total - bill.paid - bill.credited from ${invoices} bill where bill.id = orders.invoice_id),
  (select orders.total + buyer.balance from ${customers} buyer where buyer.id = orders.customer_id and buyer.guest),
  (select orders.total - sum(held.unallocated) from ${payments} held where held.order_id = orders.id))))`;

/** What the order's customer has paid that nothing is using or waiting for. */
export const creditOfCustomer: SQL<number> = sql`(select coalesce(sum(spare.unallocated), 0) from ${payments} spare
  where spare.customer_id = orders.customer_id and spare.unallocated > 0 and not spare.held)`;

/** The order that paid for these goods. Under row-level security a join on CASE uses an index, and one on COALESCE does not. */
export const saleId: SQL<string> = sql`case when orders.replaces_order_id is null then orders.id else orders.replaces_order_id end`;
