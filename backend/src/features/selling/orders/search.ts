// Searching orders, and the lists that hang off them, by number or by customer.
import { eq, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { customerSearch, type Terms } from '../../../db/customer-search.ts';
import type { Search } from '../../../db/paging.ts';
import { orders } from '../../../db/schema/orders.ts';
import { orderNumber } from './place-order.ts';

/** "42", "#42" and "ord-0042" all name ORD-0042, and five digits or more may also be part of a phone number. */
function read(q: string): Terms | undefined {
  if (/^(ord-0*|#)$/i.test(q)) return undefined;
  const digits = /^(?:ord|#)?[-\s]?(\d{1,9})$/i.exec(q)?.[1];
  if (!digits) return {};
  const key = orderNumber(Number(digits));
  return /^\d{5,}$/.test(q) ? { key } : { key, pattern: undefined };
}

/** The order number that `q` could be. */
export function orderNumberIn(q: string): string | undefined {
  return read(q)?.key;
}

export const orderSearch = customerSearch({
  hit: orders.seq,
  customerId: orders.customerId,
  hasKey: (number) => eq(orders.number, number),
  read,
});

export function searchByOrder({ orderId, customerId }: Record<'orderId' | 'customerId', PgColumn>): Search {
  return customerSearch({
    hit: orderId,
    customerId,
    hasKey: (number) => sql`${orderId} = (select id from ${orders} where number = ${number})`,
    read,
  });
}
