// Works out what can be claimed on a company's products, from invoices, stock movements and earlier claims.
import type { Claimed, ClaimLine } from '@pedhi/core/api/buying/claims';
import type { Day } from '@pedhi/core/rules/calendar';
import {
  type Arisen,
  CLAIM_KINDS,
  claimableGoods,
  type ClaimKind,
  type ClaimPeriod,
  leftToClaim,
  type SpoiltChange,
} from '@pedhi/core/rules/claims';
import { lineAmount } from '@pedhi/core/rules/pricing';
import { groupsByKey, groupsOf } from '@pedhi/core/rules/tax-sums';
import { and, eq, isNull, ne, sql } from 'drizzle-orm';
import { found } from '../../../db/prepared.ts';
import { isAmong } from '../../../db/rows.ts';
import { claimLines, claims } from '../../../db/schema/claims.ts';
import { products } from '../../../db/schema/products.ts';
import { stockMovements } from '../../../db/schema/stock.ts';
import type { Scope } from '../../../db/scope.ts';
import { isOfCompany } from '../../catalogue/products/products.ts';

interface Subject {
  kind: ClaimKind;
  productId: string;
  forProductId: string;
}
export type DraftLine = ClaimLine & Subject;

const keyOf = ({ kind, productId, forProductId }: Subject): string => `${kind} ${productId} ${forProductId}`;

/**
 * What schemes gave on live invoices, less what has been credited since. Discounts are paise before tax.
 * A line whose `scheme_discount` is null may still have had one, so only its order can tell.
 */
async function givenBySchemes(
  { db }: Scope,
  productIds: string[],
  { from, to }: ClaimPeriod,
): Promise<(Subject & Arisen)[]> {
  const ids = sql`${sql.param(productIds)}::uuid[]`;
  const live = sql`line.issued_on between ${from} and ${to} and not line.cancelled`;
  const kept = sql`(line.qty - coalesce((
    select sum(credit.qty) from credit_notes note join credit_note_lines credit on credit.credit_note_id = note.id
    where note.invoice_id = line.invoice_id and credit.invoice_line_id = line.id), 0))`;
  const { rows } = await db.execute<Subject & Arisen & Record<string, unknown>>(sql`
    select 'free_goods' as kind, line.product_id as "productId", (line.earned_by ->> 'productId')::uuid as "forProductId",
      line.issued_on as day, sum(${kept}) as qty
    from invoice_lines line
    where ${live} and line.earned_by is not null and (line.earned_by ->> 'productId')::uuid = any(${ids})
    group by 2, 3, 4
    union all
    select 'scheme_discount', line.product_id, line.product_id, line.issued_on,
      round(sum(coalesce(ordered.scheme_discount, line.scheme_discount) * ${kept} / coalesce(ordered.qty, line.qty)
        / case when coalesce(ordered.price_includes_tax, line.price_includes_tax) then 1 + line.gst_rate / 100 else 1 end))
    from invoice_lines line
    left join order_lines ordered on ordered.order_id = line.order_id and ordered.position = line.order_position
    where ${live} and line.product_id = any(${ids}) and line.scheme_discount is distinct from 0
      and coalesce(ordered.scheme_discount, line.scheme_discount) > 0 and coalesce(ordered.qty, line.qty) > 0
    group by 2, 4`);
  return rows;
}

async function spoiltGoods({ db }: Scope, productIds: string[]): Promise<(Subject & Arisen)[]> {
  const { productId, condition, kind, onHandChange, day, seq } = stockMovements;
  const changes = await db
    .select({
      productId,
      day,
      condition: sql<'damaged' | 'expired'>`${condition}`,
      qty: sql<number>`abs(${onHandChange})`,
      kind: sql<SpoiltChange['kind']>`case when ${onHandChange} > 0 then 'spoilt'
        when ${kind} in ('write_off', 'count') then 'discarded'
        when ${kind} = 'sent_back' then 'sent_back' else 'restored' end`,
    })
    .from(stockMovements)
    .where(and(isAmong(productId, productIds), sql`${condition} <> 'saleable'`, ne(kind, 'transfer')))
    .orderBy(seq);
  return groupsOf(changes, (change) => `${change.productId} ${change.condition}`).flatMap((same) => {
    const [{ productId: id, condition: spoiltAs }] = same;
    return claimableGoods(same).map((goods) => ({
      ...goods,
      kind: spoiltAs,
      productId: id,
      forProductId: id,
    }));
  });
}

function claimedBefore(
  { db }: Scope,
  productIds: string[],
): Promise<(Subject & ClaimPeriod & { qty: number })[]> {
  const { kind, productId, forProductId, qty, amount } = claimLines;
  return db
    .select({
      ...{ kind, productId, forProductId, from: claims.firstDay, to: claims.lastDay },
      qty: sql<number>`case when ${kind} = 'scheme_discount' then ${amount} else ${qty} end`,
    })
    .from(claimLines)
    .innerJoin(claims, eq(claims.id, claimLines.claimId))
    .where(and(isAmong(forProductId, productIds), isNull(claims.cancelledAt)));
}

/** The rate is that of the latest bill, this supplier's if there is one, or else the cost that the Owner gave. */
function withRates(
  { db }: Scope,
  productIds: string[],
  supplierId: string,
): Promise<Pick<ClaimLine, 'productId' | 'description' | 'unit' | 'rate'>[]> {
  const rate = sql<number | null>`coalesce(
    (select round(line.taxable / line.qty) from purchase_bill_lines line join purchase_bills bill on bill.id = line.bill_id
      where line.product_id = products.id and line.qty > 0 and line.taxable > 0 and bill.cancelled_at is null
      order by bill.supplier_id = ${supplierId} desc, bill.date desc, bill.seq desc limit 1),
    (select nullif(cost, 0) from given_costs where product_id = products.id order by through desc limit 1))`;
  return db
    .select({ productId: products.id, description: products.name, unit: products.unit, rate })
    .from(products)
    .where(isAmong(products.id, productIds));
}

/** `rates` take the place of purchase rates. Lines of nothing are included, since a claim stores them. */
export async function claimableLines(
  scope: Scope,
  { supplierId, company, ...period }: Claimed,
  rates: ReadonlyMap<string, number> = new Map(),
): Promise<DraftLine[]> {
  const theirs = await scope.db.select({ id: products.id }).from(products).where(isOfCompany(company));
  const productIds = theirs.map(({ id }) => id);
  const earlier = await claimedBefore(scope, productIds);
  const days: Day[] = [period, ...earlier].flatMap(({ from, to }) => [from, to]).sort();
  const span = { from: found(days), to: days.at(-1) ?? period.to };
  const arisen = [
    ...(await givenBySchemes(scope, productIds, span)),
    ...(await spoiltGoods(scope, productIds)),
  ];

  const subjects = groupsOf(arisen, keyOf).filter((rows) => leftToClaim(rows, period, []) > 0);
  const claimed = groupsByKey(earlier, keyOf);
  const named = await withRates(
    scope,
    subjects.map(([{ productId }]) => productId),
    supplierId,
  );
  const goods = new Map(named.map((product) => [product.productId, product]));
  return subjects
    .map((rows): DraftLine => {
      const [{ kind, productId, forProductId }] = rows;
      const line = { ...found([goods.get(productId)]), kind, forProductId };
      const left = leftToClaim(rows, period, claimed.get(keyOf(line)) ?? []);
      if (kind === 'scheme_discount') return { ...line, qty: 0, rate: null, amount: left };
      const rate = rates.get(productId) ?? line.rate;
      return { ...line, qty: left, rate, amount: lineAmount({ qty: left, unitPrice: rate ?? 0 }) };
    })
    .sort(
      (a, b) =>
        CLAIM_KINDS.indexOf(a.kind) - CLAIM_KINDS.indexOf(b.kind) ||
        a.description.localeCompare(b.description),
    );
}

export const claimsSomething = ({ qty, amount }: ClaimLine): boolean => qty > 0 || amount > 0;
