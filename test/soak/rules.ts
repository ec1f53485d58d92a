// What must hold of the data whatever has happened. Each query finds the rows that break its rule.
import { runSql } from '../../dev/server/database.ts';

const sum = (amount, from) => `(select coalesce(sum(${amount}), 0) from ${from})`;

const outOfSequence = (table, series, number) => `select ${series} from ${table} group by ${series}
  having min(${number}) <> 1 or max(${number}) <> count(*) or count(distinct ${number}) <> count(*)`;

const MOVED = 'stock_movements where (business_id, order_id) = (o.business_id, o.id)';
const LINES = 'order_lines where (business_id, order_id) = (o.business_id, o.id)';
const THEIRS = 'supplier_id = s.id and cancelled_at is null';
const ITS_LIVE = 'product_id = p.id and cancelled_at is null';

const RULES = {
  'stock equals its movements': `select id from products p
    where stock < 0 or stock <> ${sum('qty', 'stock_movements where product_id = p.id')}`,
  'each level equals its movements': `select product_id from (
      select product_id, place_id, batch_id, condition, on_hand, reserved from stock_levels
      union all select product_id, place_id, batch_id, condition, -on_hand_change, -reserved_change from stock_movements
    ) lots group by product_id, place_id, batch_id, condition having sum(on_hand) <> 0 or sum(reserved) <> 0`,
  'stock is what is free to sell in godowns': `select id from products p
    where stock <> ${sum('on_hand - reserved', `stock_levels l join places on (places.business_id, places.id) = (l.business_id, place_id) where (l.business_id, product_id) = (p.business_id, p.id) and kind = 'godown' and condition = 'saleable'`)}`,
  'each movement follows from the one before': `select seq from (
      select seq, stock_after, sum(qty) over (partition by product_id order by seq) as running from stock_movements
    ) movements where stock_after <> running`,
  'an order holds its goods until they leave, and what was turned away until that is approved': `select id from orders o
    where ${sum('reserved_change', MOVED)} not between ${sum('qty', `${LINES} and o.status in ('confirmed', 'scheduled')`)}
      and ${sum('qty', `${LINES} and o.status in ('confirmed', 'scheduled')`)}
      + ${sum('refused_qty', `${LINES} and exists (select from deliveries d where (d.business_id, d.order_id) = (o.business_id, o.id) and d.status = 'delivered')`)}`,
  'a typed invoice has taken from stock what it still bills': `select id from invoices i where from_stock
    and ${sum('-on_hand_change', 'stock_movements where (business_id, invoice_id) = (i.business_id, i.id)')}
      not between ${sum('qty', `invoice_lines where invoice_id = i.id and product_id is not null and not cancelled and i.credited = 0`)}
      and ${sum('qty', 'invoice_lines where invoice_id = i.id and product_id is not null and not cancelled')}`,
  'goods leave once, and those that came back are restocked once': `select id from orders o
    where ${sum('-on_hand_change', `${MOVED} and kind <> 'write_off'`)}
      <> ${sum('qty - refused_qty', `${LINES} and o.status in ('out_for_delivery', 'delivered', 'returned')`)}
      - ${sum(`(line ->> 'qty')::numeric`, `return_requests r, jsonb_array_elements(lines) line where order_id = o.id and r.status in ('approved', 'completed')`)}
      + ${sum('-on_hand_change', `${MOVED} and source_id in (select id from outlet_returns)`)}`,
  "an outlet's return is stocked once, as it was accepted": `select id from outlet_returns r
    where ${sum('on_hand_change', 'stock_movements where (business_id, source_id) = (r.business_id, r.id)')}
      <> ${sum('qty', `outlet_return_lines where return_id = r.id and r.status = 'approved'`)}`,

  'invoice and debit note numbers have no gap or repeat': outOfSequence(
    'invoices',
    'business_id, financial_year, debited_invoice_id is null',
    'sequence',
  ),
  'credit note numbers have no gap or repeat': outOfSequence(
    'credit_notes',
    'business_id, financial_year, without_gst',
    'sequence',
  ),
  'order numbers have no gap or repeat': outOfSequence('orders', 'business_id', 'substr(number, 5)::int'),
  'no more is billed than the customer has kept': `with billed as (
      select order_id, order_position as position, sum(qty - coalesce(credited, 0)) as qty from invoice_lines
      left join (select invoice_line_id as id, sum(qty) as credited from credit_note_lines group by 1) notes using (id)
      where not cancelled group by 1, 2
    ) select order_id from billed join order_lines line using (order_id, position)
    where billed.qty > line.qty - returned_qty
      - case when order_id in (select order_id from deliveries where status = 'approved') then refused_qty else 0 end`,

  "a supplier's balance equals their documents, and what is left on them": `select id from suppliers s
    where balance <> opening_dues + ${sum('total', `purchase_bills where ${THEIRS} and not opening`)}
        - ${sum('total', `supplier_notes where ${THEIRS}`)} - ${sum('amount', `supplier_payments where ${THEIRS}`)}
      or greatest(balance, 0) <> opening_left + ${sum('due', 'purchase_bills where supplier_id = s.id')}`,
  'an expense claims its bill once': `select min(id::text) as id from expenses where bill_number is not null and cancelled_at is null
    group by business_id, supplier_gstin, bill_number having count(*) > 1`,
  'goods that were bought are stocked once': `select id from products p
    where ${sum('on_hand_change', `stock_movements where product_id = p.id and source_id in (select id from goods_receipts union all select id from purchase_bills union all select id from supplier_notes)`)}
      <> ${sum('qty + free_qty', `purchase_bill_lines join purchase_bills on id = bill_id where ${ITS_LIVE}`)}
      + ${sum('qty', `goods_receipt_lines join goods_receipts on id = receipt_id where bill_id is null and ${ITS_LIVE}`)}
      - ${sum('qty', `purchase_return_lines join supplier_notes on id = note_id where ${ITS_LIVE}`)}`,

  'a balance equals its ledger': `select id from customers c
    where balance <> ${sum('amount', 'ledger_entries where (business_id, customer_id) = (c.business_id, c.id)')}`,
  'a balance equals what is due less what is unused': `select id from customers c
    where balance <> opening_dues - opening_paid
      + ${sum('total - paid - credited', `invoices where customer_id = c.id and status <> 'cancelled'`)}
      + ${sum('uncovered', 'refunds where customer_id = c.id')}
      + ${sum('unpaid', 'bounce_charges where customer_id = c.id')}
      - ${sum('unallocated', 'payments where customer_id = c.id')}`,
  'an invoice agrees with its allocations and credit notes': `select id from invoices i
    where paid <> ${sum('amount', 'allocations where (business_id, invoice_id) = (i.business_id, i.id)')}
      or credited <> ${sum('total', 'credit_notes where invoice_id = i.id')}
      or case when status = 'cancelled' then paid <> 0 else (status = 'paid') <> (paid + credited = total) end`,
  'a payment is used once': `select id from payments p
    where unallocated + ${sum('amount', 'allocations where (business_id, payment_id) = (p.business_id, p.id)')}
      <> case when status = 'captured' then amount else 0 end`,
  'a refund is covered once': `select id from refunds r
    where amount <> uncovered + ${sum('amount', 'allocations where refund_id = r.id')}`,
  'money is held only for an order that awaits its invoice': `select p.id from payments p join orders o on o.id = p.order_id
    where held and unallocated > 0
      and (o.invoice_id is not null or o.replaces_order_id is not null or o.status in ('cancelled', 'returned'))`,
};

export async function brokenRules(databaseUrl) {
  const broken = {};
  for (const [rule, query] of Object.entries(RULES)) {
    const rows = await runSql(databaseUrl, `${query} limit 5`);
    if (rows.length > 0) broken[rule] = rows;
  }
  return broken;
}

const MARKED = [
  'note from orders',
  `ship_to ->> 'name' from orders where replaces_order_id is null`,
  // A count is found here because it may make no movement of its own, when it only frees goods refused at a door.
  `reason from audit_entries
    where action in ('order_cancelled', 'invoice_cancelled', 'payment_reversed', 'stock_counted')`,
  'coalesce(proof_note, fail_reason) from deliveries',
  `report ->> 'proofNote' from late_reports where decision is distinct from 'accepted'`,
  'carrier from shipments',
  'reason from return_requests',
  // One receipt of goods moves each of its products once.
  `reason from (select distinct reason, row_number() over (partition by reason, product_id) from stock_movements
    where kind = 'received') adjustments`,
  'note from invoices',
  'reason from credit_notes where reason not in (select reason from return_requests)',
  'note from payments',
  'note from refunds',
  'name from memberships',
];

/** The counterparts, in the database, of what the traffic remembers having had acknowledged. */
export async function storedWrites(databaseUrl) {
  const [{ marks, keys, takenAtDoors }] = await runSql(
    databaseUrl,
    `select array(select mark from (select ${MARKED.join(' union all select ')}) marked (mark) where mark like 'Mark %') as marks,
      array(select key from replays) as keys,
      ${sum('amount', `payments where order_id is not null and method = 'cash'`)}::float as "takenAtDoors"`,
  );
  return { marks: marks.sort(), keys: keys.sort(), takenAtDoors };
}
