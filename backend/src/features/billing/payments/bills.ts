// What customers owe, bill by bill: invoices, opening dues, charges, and refunds that a reversal left uncovered.
import type { UnpaidBills } from '@pedhi/core/api/billing/ledger';
import { MAX_BILLS_CHOSEN, refusePayment } from '@pedhi/core/api/billing/payments';
import { refuse } from '@pedhi/core/api/refusals';
import type { Day } from '@pedhi/core/rules/calendar';
import { BILL_KINDS, chosenFirst, type UnpaidBill } from '@pedhi/core/rules/unpaid-bills';
import { getTableColumns, type SQL, sql } from 'drizzle-orm';
import { found } from '../../../db/prepared.ts';
import { isAmong } from '../../../db/rows.ts';
import { customers } from '../../../db/schema/customers.ts';
import { invoices } from '../../../db/schema/invoices.ts';
import { openingBills } from '../../../db/schema/opening-bills.ts';
import { bounceCharges, payments, refunds } from '../../../db/schema/payments.ts';
import type { Scope } from '../../../db/scope.ts';
import { dueOnInvoice, invoiceIsUnpaid, placeByAge } from '../invoices/settlement.ts';
import type { Due } from './dues.ts';

export const isPendingCheque = sql`payments.cheque and payments.status = 'pending'`;

export const bankableOn = sql`coalesce(payments.cheque_date, (payments.at at time zone 'Asia/Kolkata')::date)`;

/** The opposite of the rule `isStale`. */
export const isInDate = (today: Day | SQL): SQL => sql`${bankableOn} > ${today}::date - interval '3 months'`;

/**
 * The opening bills with what is unpaid of each. Money that chose no bill has met the undated part and then the oldest,
 * so what is still owed of the opening dues lies on the newest.
 */
function openingLeft(whose: SQL): SQL {
  const open = sql`greatest(0, old.amount - old.paid)`;
  const newer = sql`sum(${open}) over (partition by customer_id order by old.date desc, old.number desc) - ${open}`;
  return sql`(select customer_id, old.id, old.number, old.date, old.due_on, old.amount as total,
      greatest(0, least(${open}, debtor.opening_dues - debtor.opening_paid - (${newer})))::bigint as amount
    from ${openingBills} old join ${customers} debtor on debtor.id = old.customer_id
    where ${whose} and not old.removed)`;
}

/**
 * A subquery of customer_id, kind, id, number, date, due_on, total, amount and place: each unpaid bill that has a due
 * date. `whose` is a condition on `customer_id`.
 */
export function datedBills(whose: SQL): SQL {
  return sql`(
    select customer_id, 'invoice' as kind, id, number, issued_on as date, due_on, total, ${dueOnInvoice} as amount, ${placeByAge} as place
      from ${invoices} where ${whose} and ${invoiceIsUnpaid}
    union all select customer_id, 'opening', id, number, date, due_on, total, amount, date - date '2000-01-01'
      from ${openingLeft(whose)} left_over where amount > 0
    union all select customer_id, 'charge', id, null, date, date, amount, unpaid, seq
      from ${bounceCharges} where ${whose} and unpaid > 0)`;
}

/** For a select from `customers`. */
export const theirDatedBills: SQL = datedBills(sql`customer_id = customers.id`);

/** A column for a select from `customers`: their oldest bills, in the order in which money meets them. */
function billsColumn(most: number | null): SQL<UnpaidBill[]> {
  const undated = sql`customers.opening_dues - customers.opening_paid
    - (select coalesce(sum(amount), 0) from ${openingLeft(sql`customer_id = customers.id`)} left_over)`;
  return sql`to_json(array(select json_build_object('id', id, 'kind', kind, 'number', number, 'date', date,
      'dueOn', due_on, 'total', total, 'amount', amount)
    from (select kind, id, number, date, due_on, total, amount, place from ${theirDatedBills} dated
      union all select 'refund', id, null, null, null, amount, uncovered, seq
        from ${refunds} where customer_id = customers.id and uncovered > 0
      union all select 'undated', customers.id, null, null, null, ${undated}, ${undated}, 0) bills
    where amount > 0 order by array_position(${sql.param(BILL_KINDS)}::text[], kind), place, number limit ${most}))`;
}

const theirCheques = (
  which: SQL,
): SQL<number> => sql`(select coalesce(sum(amount), 0)::bigint from ${payments}
  where payments.customer_id = customers.id and ${which})`;

/** A column for a select from `customers`: their pending cheques, less those that went out of date in hand. */
export const chequesThatCanClear = (today: Day | SQL): SQL<number> =>
  theirCheques(sql`${isPendingCheque} and (payments.deposit_slip_id is not null or ${isInDate(today)})`);

/** A column for a select from `customers`: those of `chequesThatCanClear` that may yet go out of date. */
export const chequesInHand = (today: Day): SQL<{ date: Day; amount: number }[]> =>
  sql`to_json(array(select json_build_object('date', ${bankableOn}, 'amount', amount) from ${payments}
    where payments.customer_id = customers.id and ${isPendingCheque} and payments.deposit_slip_id is null
      and ${isInDate(today)}))`;

/** Columns for a select from `customers`. */
export const unpaidBillColumns = { bills: billsColumn(MAX_BILLS_CHOSEN) };

/** Every unpaid bill of these customers, who are in order of name. */
export function allUnpaidBills(
  { db, today }: Scope,
  customerIds: string[],
): Promise<(UnpaidBills & typeof customers.$inferSelect)[]> {
  return db
    .select({
      ...getTableColumns(customers),
      bills: billsColumn(null),
      chequesPending: chequesThatCanClear(today),
    })
    .from(customers)
    .where(isAmong(customers.id, customerIds))
    .orderBy(customers.searchText);
}

/** A bill may have been paid, cancelled or removed since it was chosen, but it must be this customer's. */
export async function requireOwnBills({ db }: Scope, customerId: string, billIds: string[]): Promise<void> {
  const ids = [...new Set(billIds)].filter((id) => id !== customerId);
  const owners = [invoices, openingBills, bounceCharges, refunds].map(
    (table) => sql`select customer_id from ${table} where ${isAmong(table.id, ids)}`,
  );
  const { rows } = await db.execute<{ customer_id: string }>(sql.join(owners, sql` union all `));
  if (rows.length < ids.length) throw refuse.not_found();
  if (rows.some((row) => row.customer_id !== customerId)) throw refusePayment.bill_of_another_customer();
}

function asDue({ id, kind, amount }: UnpaidBill, isChosen: boolean): Due {
  if (kind === 'invoice') return { invoiceId: id, amount };
  if (kind === 'refund') return { refundId: id, amount };
  if (kind === 'charge') return { chargeId: id, amount };
  return kind === 'opening' && isChosen ? { openingBillId: id, amount } : { amount };
}

/** A locked customer's dues, with the chosen bills first. */
export async function chosenDues(scope: Scope, customerId: string, billIds: string[]): Promise<Due[]> {
  const { bills } = found(await allUnpaidBills(scope, [customerId]));
  return chosenFirst(bills, billIds).map((bill) => asDue(bill, billIds.includes(bill.id)));
}
