// Sales, with their cost and margin, by day, month, company, product, outlet, route or salesperson.
import type { Days, SALES_CHANNELS } from '@pedhi/core/api/office/profit';
import { NONE, type SalesGroup } from '@pedhi/core/api/office/report-tables';
import { daysOfMonth, formatMonth, monthOf } from '@pedhi/core/rules/calendar';
import { sumBy } from '@pedhi/core/rules/exact';
import { routeOfSale } from '@pedhi/core/rules/sales-routes';
import { groupsOf } from '@pedhi/core/rules/tax-sums';
import { type SQL, sql } from 'drizzle-orm';
import { costEntries } from '../../../db/schema/costs.ts';
import { customers } from '../../../db/schema/customers.ts';
import { memberships } from '../../../db/schema/members.ts';
import { products } from '../../../db/schema/products.ts';
import type { Scope } from '../../../db/scope.ts';
import { companyGroup, companyName } from '../../catalogue/products/products.ts';
import { recost } from '../profit/recost.ts';
import { CREDITED, INVOICED, linesWithin, type Source } from '../reports/lines.ts';
import { type Cells, hasCosts, type ReportReader, type Row, toReport } from './report.ts';
import { outletRoutes } from './routes.ts';
import { rowsInHand } from './rows-in-hand.ts';
import { type ColumnKey, say } from './words.ts';

interface Sums {
  sales: number;
  cost: number;
  lacksCost: boolean;
}

/** `filters` narrow the sales register to the group, and tell it from the others. */
interface Group extends Sums {
  cells: Cells;
  filters: Record<string, string>;
}
type Grouping = (scope: Scope, days: Days) => Promise<Group[]>;

/** The sums of the cost entries for each value of `keys`, as a table named `sums`. */
const sumsBy = (keys: SQL, { from, to }: Days, grouped = keys): SQL => sql`(
  select ${keys}, sum(amount) as sales, -sum(value) as cost, bool_or(uncosted < 0 or kind = 'unstocked') as "lacksCost"
  from ${costEntries} where day between ${from} and ${to} and kind in ('sale', 'came_back', 'adjustment', 'unstocked')
  group by ${grouped}) sums`;
const SUMMED_AGAIN = sql`sum(sales) as sales, sum(cost) as cost, bool_or("lacksCost") as "lacksCost"`;

async function read<Keys>({ db }: Scope, query: SQL): Promise<(Keys & Sums)[]> {
  return (await db.execute(query)).rows as (Keys & Sums)[];
}

const addedUp = (parts: Sums[]): Sums => ({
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

const byDay: Grouping = async (scope, days) =>
  (await dailySums(scope, days)).map(({ day, ...sums }) => ({
    ...sums,
    cells: { date: day },
    filters: { from: day, to: day },
  }));

const byMonth: Grouping = async (scope, days) =>
  groupsOf(await dailySums(scope, days), ({ day }) => monthOf(day)).map((ofMonth) => {
    const month = monthOf(ofMonth[0].day);
    const { first, last } = daysOfMonth(month);
    return {
      ...addedUp(ofMonth),
      cells: { name: formatMonth(month, scope.language), date: first },
      filters: { from: first > days.from ? first : days.from, to: last < days.to ? last : days.to },
    };
  });

const byCompany: Grouping = async (scope, days) => {
  const rows = await read<{ company: string | null }>(
    scope,
    sql`select ${companyName} as company, ${SUMMED_AGAIN} from ${sumsBy(sql`product_id`, days)}
      left join ${products} on products.id = sums.product_id group by ${companyGroup}`,
  );
  return rows.map(({ company, ...sums }) => ({
    ...sums,
    cells: { name: company ?? say(scope, 'noCompany') },
    filters: { company: company ?? NONE },
  }));
};

/** A cost entry's quantity is what left stock, so other sales and credit notes give theirs from their lines. */
const byProduct: Grouping = async (scope, days) => {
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
    read<{ name: string } & Cells>(
      scope,
      sql`select min(description) as name, sum(taxable) as sales, 0 as cost, true as "lacksCost",
          case when min(unit) = max(unit) then min(unit) end as unit, case when min(unit) = max(unit) then sum(qty) end as qty
        from (
          select description, unit, qty, taxable from ${linesOf(INVOICED)} and product_id is null
          union all select description, unit, -qty, -taxable from ${linesOf(CREDITED)} and product_id is null
        ) lines group by lower(description)`,
    ),
  ]);
  return [
    ...stocked.map((row) => ({ ...row, cells: row, filters: { productId: row.id } })),
    ...typed.map((row) => ({ ...row, cells: row, filters: { item: row.name } })),
  ];
};

/** Every order in the store makes a new shopper, so shoppers share one row. */
const byOutlet: Grouping = async (scope, days) => {
  const rows = await read<{ id: string | null; name: string }>(
    scope,
    sql`select case when not guest then id end as id, min(name) as name, ${SUMMED_AGAIN}
      from ${sumsBy(sql`customer_id`, days)} join ${customers} on id = customer_id group by 1`,
  );
  return rows.map(({ id, name, ...sums }): Group => ({
    ...sums,
    cells: { name: id ? name : say(scope, 'shoppers') },
    filters: id ? { customerId: id } : { shoppers: 'true' },
  }));
};

const byRoute: Grouping = async (scope, days) => {
  const [routes, names] = await Promise.all([outletRoutes(scope, days), staffNames(scope)]);
  const onAnyRoute = sql`case when customer_id = any(${sql.param([...routes.keys()])}::uuid[]) then customer_id end`;
  const rows = await read<{ customerId: string | null; sellerId: string | null }>(
    scope,
    sql`select * from ${sumsBy(sql`${onAnyRoute} as "customerId", seller_id as "sellerId"`, days, sql`1, 2`)}`,
  );
  const sales = rows.map((row) => ({
    ...row,
    stop: routeOfSale(routes.get(row.customerId ?? ''), row.sellerId),
  }));
  return groupsOf(sales, ({ stop }) => stop?.route ?? NONE).map((ofRoute) => {
    const { name, assignedTo = null } = ofRoute[0].stop ?? {};
    return {
      ...addedUp(ofRoute),
      cells: { name: name ?? say(scope, 'noRoute'), salesperson: names.get(assignedTo) },
      filters: { route: name ?? NONE, ...(assignedTo && { sellerId: assignedTo }) },
    };
  });
};

const bySalesperson: Grouping = async (scope, days) => {
  const names = await staffNames(scope);
  const rows = await read<{ channel: (typeof SALES_CHANNELS)[number]; seller_id: string | null }>(
    scope,
    sql`select * from ${sumsBy(sql`channel, seller_id`, days)}`,
  );
  return rows.map(({ channel, seller_id: sellerId, ...sums }) => ({
    ...sums,
    cells: { name: names.get(sellerId) ?? say(scope, `channel.${channel}`) },
    filters: { channel, ...(sellerId && { sellerId }) },
  }));
};

const GROUPINGS: Record<SalesGroup, [Grouping, ...ColumnKey[]]> = {
  day: [byDay, 'date'],
  month: [byMonth, 'name'],
  company: [byCompany, 'name'],
  product: [byProduct, 'name', 'sku', 'company', 'qty', 'unit'],
  outlet: [byOutlet, 'name'],
  route: [byRoute, 'name', 'salesperson'],
  salesperson: [bySalesperson, 'name'],
};

export const salesReport: ReportReader = async (scope, asked) => {
  const { by = 'day' } = asked;
  const [grouping, ...naming] = GROUPINGS[by];
  await recost(scope);
  const groups = await grouping(scope, asked);
  const rows = groups.map(({ cells, filters, sales, cost, lacksCost }): Row => {
    const margin = sales - cost;
    const marginPercent = sales > 0 && !lacksCost ? Math.round((margin / sales) * 1000) / 10 : null;
    return {
      key: Object.values(filters).join(' '),
      cells: { ...cells, sales, cost, margin, marginPercent },
      opens: toReport('sales-register', asked, filters),
    };
  });
  const costs: ColumnKey[] = hasCosts(scope) ? ['cost', 'margin', 'marginPercent'] : [];
  const columns: ColumnKey[] = [...naming, 'sales', ...costs];
  // Months go in the order of time, not of their names.
  const order = by === 'month' && asked.sort === 'name' ? { ...asked, sort: 'date' } : asked;
  const warns = hasCosts(scope) && groups.some(({ lacksCost }) => lacksCost);
  return {
    columns,
    inFileOnly: ['sku', 'company'],
    named: by === 'day' ? undefined : by,
    main: 'sales',
    notes: warns ? [{ text: say(scope, 'marginLacksCost') }] : [],
    rows: rowsInHand(rows, [...columns, 'date'], order, by === 'day' || by === 'month' ? 'date' : 'sales'),
  };
};
