// Gathers the facts about an order's money, as one column that reads as what is owed on it.
import { type Owed, owedOn } from '@pedhi/core/rules/owed';
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { creditNotes } from '../../../db/schema/credit-notes.ts';
import { customers } from '../../../db/schema/customers.ts';
import { deliveries } from '../../../db/schema/deliveries.ts';
import { invoices } from '../../../db/schema/invoices.ts';
import { awaitsInvoice, orderLines, orders } from '../../../db/schema/orders.ts';
import { allocations, payments } from '../../../db/schema/payments.ts';
import { shipments } from '../../../db/schema/shipments.ts';
import { storeOrders } from '../../../db/schema/store.ts';

const goodsBack = sql`case when orders.status = 'delivered' then (select json_build_object(
    'lines', json_agg(json_build_object('qty', line.qty, 'unitPrice', line.unit_price, 'gstRate', line.gst_rate,
      'discount', line.discount, 'priceIncludesTax', line.price_includes_tax,
      'refusedQty', line.refused_qty, 'returnedQty', line.returned_qty) order by line.position),
    'billDiscount', orders.bill_discount, 'shipping', orders.shipping,
    'taxMode', case when orders.tax_total = 0 then 'none' when orders.igst > 0 then 'inter' else 'intra' end,
    'awaitsApproval', exists (select from ${deliveries} stop
      where stop.order_id = orders.id and stop.status = 'delivered' and stop.refused_value > 0))
  from ${orderLines} line where line.order_id = orders.id
  having bool_or(line.refused_qty + line.returned_qty > 0)) end`;

const invoice = sql`(select json_build_object('net', bill.total - bill.credited, 'paid', bill.paid,
    'shared', bill.order_id is null)
  from ${invoices} bill where bill.id = orders.invoice_id)`;

/**
 * The payments made for the order. A store guest checks out only once, so a payment of theirs with no `orderId` counts
 * for that order, and not for an exchange that followed it.
 */
const ownPayments = sql`(select json_build_object(
    'total', coalesce(sum(own.amount), 0),
    'held', coalesce(sum(own.unallocated) filter (where own.held), 0),
    'free', coalesce(sum(own.unallocated) filter (where not own.held), 0),
    'refunded', coalesce(sum((select sum(back.amount) from ${allocations} back
      where back.payment_id = own.id and back.refund_id is not null)), 0))
  from (select * from ${payments} where order_id = orders.id
    union all select * from ${payments} where buyer.guest and orders.source = 'store'
      and orders.replaces_order_id is null and customer_id = buyer.id and order_id is null
      and not exists (select from ${storeOrders} checkout
        where checkout.order_id = orders.id and checkout.exchanged_from_id is not null)) own
  where own.status = 'captured')`;

const balance = sql`buyer.balance + (select coalesce(sum(waiting.unallocated), 0) from ${payments} waiting
  where waiting.customer_id = buyer.id and waiting.unallocated > 0 and waiting.held)`;

const isLive = (stop: SQL): SQL => sql`${stop}.status <> 'failed' and ${stop}.withdrawn_at is null`;
const turnOf = (stop: SQL): SQL =>
  sql`(coalesce(${stop}.finished_at, 'infinity'), ${stop}.scheduled_for, ${stop}.seq)`;

/**
 * What the customer's earlier unbilled deliveries will take of their advance. It is worked out only when there is an
 * advance.
 */
const claimsAhead = sql`case when orders.invoice_id is null and ${balance} < 0 then (
  select coalesce(sum(greatest(0, unbilled.total - other.refused_value -
    (select coalesce(sum(unallocated), 0) from ${payments} where order_id = unbilled.id and held))), 0)
  from (select id, total from ${orders} where customer_id = buyer.id and ${awaitsInvoice}) unbilled
  join ${deliveries} other on other.order_id = unbilled.id and ${isLive(sql`other`)}
  where not exists (select from ${deliveries} own where own.order_id = orders.id and ${isLive(sql`own`)}
    and ${turnOf(sql`own`)} <= ${turnOf(sql`other`)})) else 0 end`;

/** The cash on delivery that the carrier took: the order's total, less credit notes issued before the parcel left. */
const paidAtHandover = sql`coalesce(case when orders.source = 'store' then (
  select orders.total - (select coalesce(sum(note.total), 0) from ${creditNotes} note
    where note.invoice_id = orders.invoice_id and note.issued_at < parcel.shipped_at)
  from ${shipments} parcel join ${storeOrders} checkout on checkout.order_id = parcel.order_id
  where parcel.order_id = orders.id and parcel.status = 'delivered' and checkout.pay_by = 'cod') end, 0)`;

/** What an exchange's invoice has had from payments not made for it, even if a credit note has freed that since. */
const carriedOver = sql`case when orders.source = 'store' then (
  select greatest(checkout.carried_over, (select sum(part.amount) from ${allocations} part
    join ${payments} other on other.id = part.payment_id
    where part.invoice_id = orders.invoice_id and part.amount > 0
      and other.status = 'captured' and other.order_id is distinct from orders.id))
  from ${storeOrders} checkout where checkout.order_id = orders.id and checkout.exchanged_from_id is not null) end`;

const facts = sql`(select json_build_object('status', orders.status, 'total', orders.total, 'goodsBack', ${goodsBack},
    'invoice', ${invoice}, 'payments', ${ownPayments}, 'balance', ${balance}, 'claimsAhead', ${claimsAhead},
    'paidAtHandover', ${paidAtHandover}, 'carriedOver', ${carriedOver})
  from ${customers} buyer where buyer.id = orders.customer_id)`;

/** For a select from `orders`. */
export const owedOnOrder: SQL<Owed> = sql`${facts}`.mapWith(owedOn);

/** For a select from another table, which names the order. */
export function owedOnOrderOf(orderId: SQLWrapper): SQL<Owed> {
  return sql`(select ${facts} from ${orders} where orders.id = ${orderId})`.mapWith(owedOn);
}

/** Spreads a row's `owed` among its other fields. */
export function withOwed<Row extends { owed: Owed }>({ owed, ...row }: Row): Omit<Row, 'owed'> & Owed {
  return { ...row, ...owed };
}
