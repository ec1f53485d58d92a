// The costs that the Owner gives to goods that came with no bill, and the list of goods that still lack one.
import { anyText, id } from '@pedhi/core/api/fields';
import type { CostLine, CostToGive } from '@pedhi/core/api/office/profit';
import type { Page, PageQuery } from '@pedhi/core/api/paging';
import { chargesGst } from '@pedhi/core/rules/pricing';
import { and, eq, inArray, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import { requirePosition, toCursor } from '../../../db/cursors.ts';
import { containing } from '../../../db/paging.ts';
import { costEntries, givenCosts, staleCosts } from '../../../db/schema/costs.ts';
import { products } from '../../../db/schema/products.ts';
import type { Scope } from '../../../db/scope.ts';
import { hasEveryWord } from '../../../db/word-search.ts';
import { lockProducts, productIn } from '../../catalogue/stock/stock.ts';
import { audit } from '../../team/audit/audit.ts';
import { THE_BEGINNING } from './recost.ts';

const LATEST_MOVEMENT = sql<number>`coalesce((select max(seq) from stock_movements where product_id = products.id), 0)`;
const LAST_BOUGHT = sql<number | null>`(
  select round(line.cost / (line.qty + line.free_qty))
  from purchase_bill_lines line join purchase_bills bill on bill.id = line.bill_id and bill.cancelled_at is null
  where line.product_id = products.id and line.cost > 0 order by bill.date desc, bill.seq desc limit 1)`;
const PRICE_BEFORE_GST = sql<number>`case when products.price_includes_tax
  then round(products.price * 100 / (100 + products.gst_rate)) else products.price end`;
const ARRIVED_UNCOSTED = sql`from ${costEntries}
  where product_id = products.id and uncosted <> 0 and kind in ('opening', 'purchase', 'found')`;

const position = z.tuple([z.string().refine((text) => anyText(1000).safeParse(text).success), id, z.int()]);

/** The caller has run `recost`. */
export async function pageOfCosts(
  { db, business }: Scope,
  { given, q, cursor, limit }: PageQuery & { given: boolean },
): Promise<Page<CostToGive>> {
  const [text, productId, through] = cursor ? requirePosition(cursor, position) : [];
  const turn: SQL<number> = sql`coalesce(${givenCosts.through}, 0)`;
  const rows = await db
    .select({
      productId: products.id,
      name: products.name,
      sku: products.sku,
      unit: products.unit,
      price: chargesGst(business) ? PRICE_BEFORE_GST : products.price,
      searchText: products.searchText,
      turn,
      through: given ? turn : LATEST_MOVEMENT,
      qty: sql<number>`(select coalesce(sum(uncosted), 0) ${ARRIVED_UNCOSTED})`,
      lastBought: LAST_BOUGHT,
      cost: givenCosts.cost,
      givenAt: givenCosts.givenAt,
    })
    .from(products)
    .leftJoin(givenCosts, given ? eq(givenCosts.productId, products.id) : sql`false`)
    .where(
      and(
        given ? sql`${givenCosts.cost} is not null` : sql`exists (select ${ARRIVED_UNCOSTED})`,
        q ? hasEveryWord(products.searchText)(sql`${containing(q)}`) : undefined,
        cursor
          ? sql`(${products.searchText}, ${products.id}, ${turn}) > (${text}, ${productId}, ${through})`
          : undefined,
      ),
    )
    .orderBy(products.searchText, products.id, turn)
    .limit(limit + 1);
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor: last ? toCursor([last.searchText, last.productId, last.turn]) : null,
  };
}

/** Without `through`, a cost reaches all the product's goods so far that have none. */
export async function giveCosts(
  scope: Scope,
  lines: readonly CostLine[],
  { auditFirstCosts = true }: { auditFirstCosts?: boolean } = {},
): Promise<void> {
  const { db, actor, now } = scope;
  const ids = [...new Set(lines.map(({ productId }) => productId))];
  const locked = await lockProducts(scope, ids);
  const [moved, earlier] = await Promise.all([
    db.select({ id: products.id, latest: LATEST_MOVEMENT }).from(products).where(inArray(products.id, ids)),
    db.select().from(givenCosts).where(inArray(givenCosts.productId, ids)),
  ]);
  const latest = new Map(moved.map((product) => [product.id, product.latest]));
  const keyOf = (line: { productId: string; through: number }): string => `${line.productId} ${line.through}`;
  const before = new Map(earlier.map((line) => [keyOf(line), line.cost]));
  const reaching = lines.map(({ productId, cost, through = Infinity }) => ({
    productId: productIn(locked, productId).id,
    through: Math.min(through, latest.get(productId) ?? 0),
    cost,
  }));
  // Where a line is given twice, the later stands.
  const given = [...new Map(reaching.map((line) => [keyOf(line), line])).values()];

  const giver = { givenBy: actor?.userId, givenAt: now };
  await db
    .insert(givenCosts)
    .values(given.map((line) => ({ ...line, ...giver })))
    .onConflictDoUpdate({
      target: [givenCosts.businessId, givenCosts.productId, givenCosts.through],
      set: { cost: sql`excluded.cost`, ...giver },
    });
  await db.insert(staleCosts).values(ids.map((productId) => ({ productId, since: THE_BEGINNING })));
  await audit(
    scope,
    ...given
      .filter((line) => auditFirstCosts || before.has(keyOf(line)))
      .map((line) => ({
        action: 'cost_given' as const,
        recordId: line.productId,
        subject: productIn(locked, line.productId).name,
        before: before.get(keyOf(line)),
        after: line.cost,
      })),
  );
}
