// Says in words what a register has been narrowed to.
import { NONE } from '@pedhi/core/api/office/report-tables';
import { stateName } from '@pedhi/core/rules/states';
import { eq, sql } from 'drizzle-orm';
import { found } from '../../../db/prepared.ts';
import { customers } from '../../../db/schema/customers.ts';
import { memberships } from '../../../db/schema/members.ts';
import { orders } from '../../../db/schema/orders.ts';
import { products } from '../../../db/schema/products.ts';
import type { Scope } from '../../../db/scope.ts';
import { present } from '../documents/parts.tsx';
import type { Asked } from './report.ts';
import { say } from './words.ts';

/** Null for someone who took orders and has since closed their account. */
async function sellerName({ db }: Scope, userId: string): Promise<string | null> {
  const { rows } = await db.execute<{ name: string | null }>(sql`
    select name from ${memberships} where user_id = ${userId}
    union all select null from ${orders} where created_by = ${userId} limit 1`);
  return found(rows).name;
}

export async function namesOfFilters(scope: Scope, filters: Partial<Asked>): Promise<string[]> {
  const { only, customerId, shoppers, productId, item, company, route, channel, sellerId } = filters;
  const { gstRate, category, claimed, part, placeOfSupply } = filters;
  const { db } = scope;
  const nameOf = async (table: typeof customers | typeof products, id: string): Promise<string> =>
    found(await db.select({ name: table.name }).from(table).where(eq(table.id, id))).name;
  return present([
    only && say(scope, `only.${only}`),
    customerId && (await nameOf(customers, customerId)),
    shoppers && say(scope, 'shoppers'),
    productId ? await nameOf(products, productId) : item,
    company === NONE ? say(scope, 'noCompany') : company,
    route === NONE ? say(scope, 'noRoute') : route,
    (sellerId && (await sellerName(scope, sellerId))) ?? (channel && say(scope, `channel.${channel}`)),
    gstRate !== undefined && `GST ${gstRate}%`,
    category && say(scope, `category.${category}`),
    claimed && say(scope, 'claimed'),
    part && say(scope, `table.${part}`),
    placeOfSupply && stateName(placeOfSupply),
  ]);
}
