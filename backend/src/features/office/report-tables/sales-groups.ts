// Sales and their cost by day, month, company, product, outlet, route or salesperson. The caller has run `recost`.
import type { Days, SALES_CHANNELS } from '@pedhi/core/api/office/profit';
import { NONE } from '@pedhi/core/api/office/report-tables';
import { daysOfMonth, formatMonth, monthOf } from '@pedhi/core/rules/calendar';
import { sumBy } from '@pedhi/core/rules/exact';
import type { RouteSpan } from '@pedhi/core/rules/sales-routes';
import { groupsOf } from '@pedhi/core/rules/tax-sums';
import { type SQL, sql } from 'drizzle-orm';
import { costEntries } from '../../../db/schema/costs.ts';
import { customers } from '../../../db/schema/customers.ts';
import { memberships } from '../../../db/schema/members.ts';
import { products } from '../../../db/schema/products.ts';
import type { Scope } from '../../../db/scope.ts';
import { companyGroup, companyName } from '../../catalogue/products/products.ts';
import { CREDITED, INVOICED, linesWithin, type Source } from '../reports/lines.ts';
import type { Cells } from './report.ts';
import { ROUTE_OF_SALE, routesDuring, withRoutes } from './routes.ts';
import { say } from './words.ts';

export interface Sums {
  sales: number;
  cost: number;
  lacksCost: boolean;
}

/** `filters` narrow the sales register to the group, and tell it from the others. */
export interface Group extends Sums {
  cells: Cells;
  /** Its name is a stand-in, such as "No company" or "Office". */
  unnamed?: boolean;
  filters: Record<string, string>;
}
export type Grouping = (scope: Scope, days: Days) => Promise<Group[]>;

/** The sums of the cost entries for each value of `keys`, as a table named `sums`. */
const sumsBy = (keys: SQL, { from, to }: Days, grouped = keys): SQL => sql`(
  select ${keys}, sum(amount) as sales, -sum(value) as cost, bool_or(uncosted < 0 or kind = 'unstocked') as "lacksCost"
  from ${costEntries} where day between ${from} and ${to} and kind in ('sale', 'came_back', 'adjustment', 'unstocked')
  group by ${grouped}) sums`;
const SUMMED_AGAIN = sql`sum(sales) as sales, sum(cost) as cost, bool_or("lacksCost") as "lacksCost"`;

async function read<Keys>({ db }: Scope, query: SQL): Promise<(Keys & Sums)[]> {
  return (await db.execute(query)).rows as (Keys & Sums)[];
}

export const addedUp = (parts: Sums[]): Sums => ({
  sales: sumBy(parts, ({ sales }) => sales),
  cost: sumBy(parts, ({ cost }) => cost),
  lacksCost: parts.some(({ lacksCost }) => lacksCost),
});

async function staffNames({ db }: Scope): Promise<Map<string | null, string>> {
  const staff = await db.select({ userId: memberships.userId, name: memberships.name }).from(memberships);
  return new Map(staff.flatMap(({ userId, name }) => (userId ? [[userId, name]] : [])));
}

const dailySums = (scope: Scope, days: Days): Promise<(Sums & { day: string })[]> =>
  read(scope, sql`select * from ${sumsBy(sql`day`, days)}`);

export const byDay: Grouping = async (scope, days) =>
  (await dailySums(scope, days)).map(({ day, ...sums }) => ({
    ...sums,
    cells: { date: day },
    filters: { from: day, to: day },
  }));

export const byMonth: Grouping = async (scope, days) =>
  groupsOf(await dailySums(scope, days), ({ day }) => monthOf(day)).map((ofMonth) => {
    const month = monthOf(ofMonth[0].day);
    const { first, last } = daysOfMonth(month);
    return {
      ...addedUp(ofMonth),
      cells: { name: formatMonth(month, scope.language), date: first },
      filters: { from: first > days.from ? first : days.from, to: last < days.to ? last : days.to },
    };
  });

export const byCompany: Grouping = async (scope, days) => {
  const rows = await read<{ company: string | null }>(
    scope,
    sql`select ${companyName} as company, ${SUMMED_AGAIN} from ${sumsBy(sql`product_id`, days)}
      left join ${products} on products.id = sums.product_id group by ${companyGroup}`,
  );
  return rows.map(({ company, ...sums }) => ({
    ...sums,
    cells: { name: company ?? say(scope, 'noCompany') },
    unnamed: !company,
    filters: { company: company ?? NONE },
  }));
};

/** A cost entry's quantity is what left stock, so other sales and credit notes give theirs from their lines. */
export const byProduct: Grouping = async (scope, days) => {
  const linesOf = (source: Source): SQL =>
    sql`${source.lines} where ${linesWithin(source, { first: days.from, last: days.to })}`;
  const ofProduct = sql`product_id, -sum(qty) filter (where kind = 'sale') as taken, bool_or(kind = 'unstocked') as unstocked`;
  const [stocked, typed] = await Promise.all([
    read<{ id: string } & Cells>(
      scope,
      sql`select id, name, sku, company, unit, sales, cost, "lacksCost",
          coalesce(case when unstocked then (select sum(qty) from ${linesOf(INVOICED)} and product_id = sums.product_id)
            else taken end, 0) - coalesce(credited, 0) as qty
        from ${sumsBy(ofProduct, days, sql`product_id`)} join ${products} on id = product_id
        left join (select product_id, sum(qty) as credited from ${linesOf(CREDITED)} group by 1) notes using (product_id)`,
    ),
    read<{ name: string; unit: string } & Cells>(
      scope,
      sql`select min(description) as name, sum(taxable) as sales, 0 as cost, true as "lacksCost", unit, sum(qty) as qty
        from (
          select description, unit, qty, taxable from ${linesOf(INVOICED)} and product_id is null
          union all select description, unit, -qty, -taxable from ${linesOf(CREDITED)} and product_id is null
        ) lines group by lower(description), unit`,
    ),
  ]);
  return [
    ...stocked.map((row) => ({ ...row, cells: row, filters: { productId: row.id } })),
    ...typed.map((row) => ({ ...row, cells: row, filters: { item: row.name, unit: row.unit } })),
  ];
};

/** Every order in the store makes a new shopper, so shoppers share one row unless they are wanted apart. */
export async function byOutlet(scope: Scope, days: Days, shoppersApart = false): Promise<Group[]> {
  const rows = await read<{ id: string | null; name: string }>(
    scope,
    sql`select case when ${shoppersApart} or not guest then id end as id, min(name) as name, ${SUMMED_AGAIN}
      from ${sumsBy(sql`customer_id`, days)} join ${customers} on id = customer_id group by 1`,
  );
  return rows.map(({ id, name, ...sums }): Group => ({
    ...sums,
    cells: { name: id ? name : say(scope, 'shoppers') },
    filters: id ? { customerId: id } : { shoppers: 'true' },
  }));
}

export const byRoute: Grouping = async (scope, days) => {
  const { routes, spans } = await routesDuring(scope, days);
  const names = await staffNames(scope);
  // Sales are added up before they meet the spans: by day and by seller only for the outlets where these matter.
  const at = (these: RouteSpan[]): SQL =>
    sql`customer_id = any(${sql.param(these.map(({ customerId }) => customerId))}::uuid[])`;
  const changing = at(spans.filter(({ since, until }) => since > days.from || until <= days.to));
  const shared = at(spans.filter(({ sellerId }) => sellerId));
  const keys = sql`customer_id, case when ${changing} then day end as day, case when ${shared} then seller_id end as seller_id`;
  const rows = await read<{ route: number | null }>(
    scope,
    sql`select ${ROUTE_OF_SALE} as route, ${SUMMED_AGAIN} from ${sumsBy(keys, days, sql`1, 2, 3`)}
      ${withRoutes(spans, sql`coalesce(day, ${days.from})`, sql`seller_id`)} group by 1`,
  );
  return rows.map(({ route, ...sums }) => {
    const { name, assignedTo = null } = routes[route ?? -1] ?? {};
    return {
      ...sums,
      cells: { name: name ?? say(scope, 'noRoute'), salesperson: names.get(assignedTo) },
      filters: { route: name ?? NONE, ...(assignedTo && { sellerId: assignedTo }) },
    };
  });
};

export const bySalesperson: Grouping = async (scope, days) => {
  const names = await staffNames(scope);
  const rows = await read<{ channel: (typeof SALES_CHANNELS)[number]; seller_id: string | null }>(
    scope,
    sql`select * from ${sumsBy(sql`channel, seller_id`, days)}`,
  );
  return rows.map(({ channel, seller_id: sellerId, ...sums }) => ({
    ...sums,
    cells: { name: names.get(sellerId) ?? say(scope, `channel.${channel}`) },
    unnamed: !names.has(sellerId),
    filters: { channel, ...(sellerId && { sellerId }) },
  }));
};
