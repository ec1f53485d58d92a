// Sales less the cost of their goods, by company, product, outlet or salesperson.
import type { Download } from '@pedhi/core/api/fields';
import { CHANNEL_NAMES, type Days, type Margin, type MarginGroup } from '@pedhi/core/api/office/profit';
import { and, between, desc, eq, inArray, type SQL, sql } from 'drizzle-orm';
import { costEntries } from '../../../db/schema/costs.ts';
import { customers } from '../../../db/schema/customers.ts';
import { products } from '../../../db/schema/products.ts';
import type { Scope } from '../../../db/scope.ts';
import { csvDownload } from '../../../spreadsheets/csv.ts';
import { companyGroup, companyName } from '../../catalogue/products/products.ts';
import { memberName } from '../../team/members/members.ts';
import { sumOf } from './profit.ts';

type Wanted = Days & { by: MarginGroup };

const KEYS = {
  company: costEntries.productId,
  product: costEntries.productId,
  outlet: costEntries.customerId,
  salesperson: costEntries.sellerId,
};

/** The caller has run `recost`. */
export async function marginsOf({ db }: Scope, { from, to, by }: Wanted): Promise<Margin[]> {
  const channel = by === 'salesperson' ? costEntries.channel : sql`null::text`;
  const sums = db
    .select({
      key: sql`${KEYS[by]}`.as('key'),
      channel: sql<Margin['channel']>`${channel}`.as('sold_by'),
      sales: sumOf(costEntries.amount).as('sales'),
      cost: sql`-sum(${costEntries.value})`.as('cost'),
      lacksCost: sql`bool_or(${costEntries.uncosted} < 0 or ${costEntries.kind} = 'unstocked')`.as(
        'lacks_cost',
      ),
    })
    .from(costEntries)
    .where(
      and(
        between(costEntries.day, from, to),
        inArray(costEntries.kind, ['sale', 'came_back', 'adjustment', 'unstocked']),
      ),
    )
    .groupBy(KEYS[by], channel)
    .as('sums');

  const names: Record<MarginGroup, SQL<string | null>> = {
    company: companyName,
    product: sql`min(${products.name})`,
    outlet: sql`(select ${customers.name} from ${customers} where ${customers.id} = ${sums.key})`,
    salesperson: memberName(sums.key),
  };
  const rows = await db
    .select({
      name: names[by],
      channel: sums.channel,
      sales: sumOf(sums.sales),
      cost: sumOf(sums.cost),
      lacksCost: sql<boolean>`bool_or(${sums.lacksCost})`,
    })
    .from(sums)
    .leftJoin(products, KEYS[by] === costEntries.productId ? eq(products.id, sums.key) : sql`false`)
    .groupBy(by === 'company' ? companyGroup : sums.key, sums.channel)
    .orderBy(({ sales, name }) => [desc(sales), name]);
  return rows.map((row) => ({ ...row, margin: row.sales - row.cost }));
}

const HEADINGS = { company: 'Company', product: 'Product', outlet: 'Outlet', salesperson: 'Salesperson' };

function nameOf({ name, channel }: Margin, by: MarginGroup): string {
  if (name) return name;
  if (by === 'salesperson') return CHANNEL_NAMES[channel ?? 'office'];
  return by === 'company' ? 'No company' : 'Typed lines';
}

export async function marginsFile(scope: Scope, wanted: Wanted): Promise<Download> {
  const { from, to, by } = wanted;
  return csvDownload(`Margin-by-${by}-${from}-to-${to}.csv`, [
    [HEADINGS[by], 'Sales before GST', 'Cost', 'Margin', 'Note'],
    ...(await marginsOf(scope, wanted)).map((row) => [
      nameOf(row, by),
      row.sales / 100,
      row.cost / 100,
      row.margin / 100,
      row.lacksCost ? 'Some sales have no cost' : null,
    ]),
  ]);
}
