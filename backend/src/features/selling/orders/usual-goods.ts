// What outlets usually buy, from their last few orders.
import type { UsualGoods } from '@pedhi/core/api/selling/orders';
import { groupsOf } from '@pedhi/core/rules/tax-sums';
import { sql } from 'drizzle-orm';
import { orderLines, orders } from '../../../db/schema/orders.ts';
import type { Scope } from '../../../db/scope.ts';

const ORDERS_RECALLED = 5;
const MOST_PRODUCTS = 40;

/** By customer, the most often bought first, each with the quantity last ordered. */
export async function usualGoodsOf({ db }: Scope, customerIds: string[]): Promise<Map<string, UsualGoods>> {
  const { rows } = await db.execute<{ customerId: string; productId: string; qty: number }>(sql`
    select customer_id as "customerId", product_id as "productId", (array_agg(qty order by seq desc))[1] as qty
    from unnest(${sql.param(customerIds)}::uuid[]) asked (customer_id),
      lateral (select id, seq from ${orders}
        where orders.customer_id = asked.customer_id and status <> 'cancelled' and replaces_order_id is null
        order by seq desc limit ${ORDERS_RECALLED}) recent,
      lateral (select product_id, sum(qty) as qty, min(position) as position from ${orderLines}
        where order_id = recent.id and unit_price > 0 group by product_id) bought
    group by customer_id, product_id
    order by count(*) desc, max(seq) desc, min(position), product_id`);
  return new Map(
    groupsOf(rows, ({ customerId }) => customerId).map((goods) => [
      goods[0].customerId,
      goods.slice(0, MOST_PRODUCTS),
    ]),
  );
}
