// Searching orders, and the lists that hang off them, by number or by customer.
import { type SQL, sql } from 'drizzle-orm';
import type { Db } from '../../db/connection.ts';
import { fewCustomersNamed } from '../../db/customer-search.ts';
import type { Slots } from '../../db/prepared.ts';
import { orders } from '../../db/schema/orders.ts';
import { orderNumber } from './place-order.ts';

export interface OrderSearch {
  number?: string | null;
  namedCustomers?: string[];
}

/**
 * "42", "#42" and "ord-0042" all name ORD-0042, and five digits or more may also be part of a phone number.
 * `q` comes back when it names so many customers that the list should be walked instead.
 */
export async function narrowSearch(db: Db, q: string): Promise<OrderSearch & { q?: string }> {
  if (/^(ord-0*|#)$/i.test(q)) return {};
  const digits = /^(?:ord|#)?[-\s]?(\d{1,9})$/i.exec(q)?.[1];
  const number = digits ? orderNumber(Number(digits)) : null;
  const namedCustomers = number && q.length < 5 ? [] : await fewCustomersNamed(db, q);
  if (namedCustomers) return { number, namedCustomers };
  return number ? { number, namedCustomers: [] } : { q };
}

export function searchedOrders({ namedCustomers, number }: Slots<OrderSearch>): SQL | undefined {
  return (
    namedCustomers &&
    sql`${orders.seq} = any(array(
      select seq from ${orders} named where named.customer_id = any(${namedCustomers})
      union all select seq from ${orders} numbered where numbered.number = ${number}))`
  );
}
