// Gathers, from documents and movements, the events that some products' costs are worked from.
// A new source of events needs a trigger that adds to `stale_costs`, like those in the migrations.
import type { Day } from '@pedhi/core/rules/calendar';
import { type CostEvent, type Goods, goodsCameBack, shareOf } from '@pedhi/core/rules/costing';
import { addQuantities } from '@pedhi/core/rules/quantity';
import { type SQL, sql } from 'drizzle-orm';
import type { Db } from '../../../db/connection.ts';
import { type costEntries, NO_PRODUCT } from '../../../db/schema/costs.ts';

export interface Stale {
  productId: string;
  since: Day;
}

type Sale = Pick<typeof costEntries.$inferInsert, 'saleId' | 'customerId' | 'channel' | 'sellerId'>;
type Dated = Pick<CostEvent, 'day' | 'at' | 'qty'>;
export type ProductEvent = CostEvent & Sale & { productId: string; amount?: number };

/** A table of the products, named `stale`. */
export function staleTable(products: readonly Stale[]): SQL {
  const [ids, days] = [products.map(({ productId }) => productId), products.map(({ since }) => since)];
  return sql`unnest(${sql.param(ids)}::uuid[], ${sql.param(days)}::date[]) stale (product_id, since)`;
}

const momentOf = (column: string): SQL =>
  sql.raw(`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`);

/** A stale product's lines of one table, for a lateral join. `offset 0` keeps it a look-up for each product. */
const linesOfProduct = (table: string, where: SQL): SQL => sql`(
  select * from ${sql.identifier(table)} where product_id = stale.product_id and ${where}
  union all
  select * from ${sql.identifier(table)} where product_id is null and stale.product_id = ${NO_PRODUCT} and ${where}
  offset 0)`;

// These three take an invoice's line as `line`.
const INVOICE_AND_ORDER = sql`
  cross join lateral (
    select customer_id, issued_at, coalesce(debited_invoice_id, id) as sold_by from invoices where id = line.invoice_id offset 0
  ) invoice
  left join lateral (select source, created_by from orders where id = line.order_id offset 0) placed on true`;
const SALE = sql`coalesce(line.order_id, line.invoice_id) as "saleId", coalesce(line.order_id, line.invoice_id) as key,
  invoice.customer_id as "customerId",
  case when placed.source in ('field', 'store', 'link') then placed.source else 'office' end as channel,
  case when placed.source = 'field' then placed.created_by end as "sellerId"`;
const FROM_STOCK = sql`(line.order_id is not null or (
  select true from stock_movements where invoice_id = invoice.sold_by and product_id = line.product_id limit 1
) is not null)`;

/** One product on several lines of a sale counts together. A debit note's lines have no quantity. */
const sales = (stale: SQL): SQL => sql`
  select stale.product_id as "productId", 
    case when not ${FROM_STOCK} then 'unstocked' when line.qty = 0 then 'adjustment' else 'sale' end as kind,
    line.issued_on as day, ${momentOf('invoice.issued_at')} as at, line.qty, line.amount, ${SALE}
  from ${stale}
  cross join lateral (
    select product_id, invoice_id, order_id, issued_on, sum(qty) as qty, sum(taxable) as amount
    from ${linesOfProduct('invoice_lines', sql`issued_on >= stale.since and not cancelled`)} lines
    group by 1, 2, 3, 4
  ) line
  ${INVOICE_AND_ORDER}`;

interface Bought extends Stale, Dated {
  key: string;
  cost: number;
  receipts: Dated[] | null;
}

/** A bill stands for its goods from the day they came, so that a late one recosts what was sold meanwhile. */
const purchases = (stale: SQL): SQL => sql`
  select stale.product_id as "productId", stale.since, bill.received_on as day, bill.id as key,
    ${momentOf('least(bill.created_at, (select min(created_at) from goods_receipts where bill_id = bill.id))')} as at,
    sum(line.qty + line.free_qty) as qty, sum(line.cost) as cost,
    (select json_agg(json_build_object('day', date, 'at', ${momentOf('created_at')}, 'qty', qty) order by seq, position)
      from goods_receipts join goods_receipt_lines on receipt_id = id
      where bill_id = bill.id and product_id = stale.product_id) as receipts
  from ${stale}
  join purchase_bill_lines line on line.product_id = stale.product_id
  join purchase_bills bill on bill.id = line.bill_id and bill.cancelled_at is null
  where bill.received_on >= stale.since or exists (select from goods_receipts where bill_id = bill.id and date >= stale.since)
  group by stale.product_id, stale.since, bill.id, bill.received_on, bill.created_at`;

/** One bill may be for many days' receipts, as a dairy's is. Each takes its share of the cost on its own day. */
function eventsOfBill({ since, receipts, ...bought }: Bought): ProductEvent[] {
  const left = { ...bought };
  const received = (receipts ?? []).map((receipt) => {
    const cost = shareOf(left.cost, receipt.qty, left.qty);
    left.cost -= cost;
    left.qty = addQuantities(left.qty, -receipt.qty);
    return { ...bought, ...receipt, cost };
  });
  return [...received, left]
    .filter(({ day, qty }) => day >= since && qty > 0)
    .map((goods) => ({ ...goods, kind: 'purchase' }));
}

const sentBack = (stale: SQL): SQL => sql`
  select stale.product_id as "productId", 'sent_back' as kind, note.date as day, ${momentOf('note.created_at')} as at,
    concat(note.id, line.position) as key, line.qty, line.cost, line.cost as amount
  from ${stale}
  join purchase_return_lines line on line.product_id = stale.product_id
  join supplier_notes note on note.id = line.note_id and note.cancelled_at is null and note.date >= stale.since`;

/** Opening stock, counts, write-offs and goods with no bill yet. A receipt that was undone nets to nothing. */
const unbilled = (stale: SQL): SQL => sql`
  select stale.product_id as "productId", moved.day, ${momentOf('moved.at')} as at, moved.source_id as key,
    case when moved.source_kind = 'opening' then 'opening' when moved.source_kind = 'goods_receipt' then 'purchase'
      when moved.qty > 0 then 'found' else 'write_off' end as kind,
    abs(moved.qty) as qty,
    round(moved.qty * (
      select cost from given_costs where product_id = stale.product_id and through >= moved.seq order by through limit 1
    )) as cost
  from ${stale}
  cross join lateral (
    select source_kind, source_id, min(day) as day, min(at) as at, min(seq) as seq, sum(on_hand_change) as qty
    from stock_movements
    where product_id = stale.product_id and day >= stale.since
      and kind in ('opening', 'received', 'receipt_undone', 'count', 'write_off')
      and source_kind not in ('purchase_bill', 'purchase_return')
    group by source_kind, source_id
  ) moved
  where case when moved.source_kind <> 'goods_receipt' then moved.qty <> 0
    else moved.qty > 0 and (select bill_id from goods_receipts where id = moved.source_id) is null end`;

interface CreditedSale extends Sale, Stale {
  key: string;
  fromStock: boolean;
  billed: number;
  credits: (Dated & { amount: number })[];
  taken: Dated[] | null;
  sold: Goods | null;
}

/** A sale's movements include those of its replacements, which are never invoiced themselves. */
const creditedSales = (stale: SQL): SQL => sql`
  select stale.product_id as "productId", stale.since, ${FROM_STOCK} as "fromStock", line.credits, ${SALE},
    (select sum(qty) from invoice_lines where invoice_id = line.invoice_id and product_id = line.product_id
      and order_id is not distinct from line.order_id) as billed,
    (select json_agg(json_build_object('day', day, 'at', ${momentOf('at')}, 'qty', reserved_change - on_hand_change))
      from (
        select * from stock_movements where invoice_id = line.invoice_id and line.order_id is null
        union all
        select of_order.* from (select line.order_id as id union all select id from orders where replaces_order_id = line.order_id) family,
          lateral (select * from stock_movements where order_id = family.id offset 0) of_order
        offset 0
      ) moved where product_id = line.product_id) as taken,
    (select json_build_object('qty', qty, 'value', value, 'uncosted', uncosted) from cost_entries
      where product_id = stale.product_id and day = line.issued_on and kind = 'sale'
        and sale_id = coalesce(line.order_id, line.invoice_id) limit 1) as sold
  from ${stale}
  cross join lateral (
    select billed.product_id, billed.invoice_id, billed.order_id, billed.issued_on, max(credit.issued_on) as last_credited,
      json_agg(json_build_object('day', credit.issued_on, 'at', ${momentOf('note.issued_at')},
        'qty', credit.qty, 'amount', credit.taxable)) as credits
    from ${linesOfProduct('credit_note_lines', sql`true`)} credit
    cross join lateral (select * from credit_notes where id = credit.credit_note_id offset 0) note
    cross join lateral (
      select * from invoice_lines where invoice_id = note.invoice_id and id = credit.invoice_line_id offset 0
    ) billed
    group by 1, 2, 3, 4
  ) line
  ${INVOICE_AND_ORDER}
  where line.last_credited >= stale.since or (
    select true from stock_movements
    where product_id = stale.product_id and day >= stale.since and kind in ('returned', 'released') limit 1
  )`;

function eventsOfCredits({
  since,
  fromStock,
  billed,
  credits,
  taken,
  ...sale
}: CreditedSale): ProductEvent[] {
  const kind = fromStock || billed === 0 ? 'adjustment' : 'unstocked';
  const back = fromStock ? goodsCameBack(billed, credits, taken ?? []) : [];
  return [
    ...credits.map((credit): ProductEvent => ({ ...sale, ...credit, kind, amount: -credit.amount })),
    ...back.map((goods): ProductEvent => ({ ...sale, ...goods, kind: 'came_back' })),
  ].filter(({ day }) => day >= since);
}

/** Each product's events from its own day on, in no order. */
export async function readEvents(db: Db, products: readonly Stale[]): Promise<ProductEvent[]> {
  const read = async <Row>(query: (stale: SQL) => SQL): Promise<Row[]> =>
    (await db.execute(query(staleTable(products)))).rows as Row[];
  const [credited, bought, ...others] = await Promise.all([
    read<CreditedSale>(creditedSales),
    read<Bought>(purchases),
    ...[sales, sentBack, unbilled].map(read<ProductEvent>),
  ]);
  return [...others.flat(), ...bought.flatMap(eventsOfBill), ...credited.flatMap(eventsOfCredits)];
}
