// The registers of purchases, receipts and expenses.
import { LEDGER_KINDS } from '@pedhi/core/api/billing/ledger';
import type { Days } from '@pedhi/core/api/office/profit';
import { monthOf } from '@pedhi/core/rules/calendar';
import type { ExpenseCategory } from '@pedhi/core/rules/expenses';
import { and, inArray, type SQL, sql } from 'drizzle-orm';
import { customers } from '../../../db/schema/customers.ts';
import { expenses } from '../../../db/schema/expenses.ts';
import { ledgerEntries } from '../../../db/schema/ledger.ts';
import { payments, refunds } from '../../../db/schema/payments.ts';
import { purchaseBillLines, purchaseBills, supplierNotes } from '../../../db/schema/purchase-bills.ts';
import { suppliers } from '../../../db/schema/suppliers.ts';
import { memberName } from '../../team/members/members.ts';
import { CHARGES, NOT_MONEY } from '../tally/sales-vouchers.ts';
import { during } from '../tally/sources.ts';
import { amountColumns, datedRows, type RecordsIn } from './dated-rows.ts';
import { namesOfFilters } from './filter-names.ts';
import type { Asked, ReportReader } from './report.ts';
import { HEADS } from './sales-register.ts';
import { type ColumnKey, say } from './words.ts';

export const DAY_OF_ENTRY = sql`(at at time zone interval '05:30')::date`;
export const MONEY_KINDS = LEDGER_KINDS.filter((kind) => ![...NOT_MONEY, ...CHARGES].includes(kind));

/** A document that a GSTR-3B takes may be dated long before it. */
const daysToRead = (asked: Asked): Days => (asked.claimed ? { from: '2000-01-01', to: '2099-12-31' } : asked);

function liveIn({ from, to }: Days, asked: Asked): SQL | undefined {
  return and(
    sql`cancelled_at is null and date between ${from} and ${to}`,
    asked.claimed ? sql`claim_month between ${monthOf(asked.from)} and ${monthOf(asked.to)}` : undefined,
  );
}

const OF_SUPPLIER = sql`date, seq as place, id, supplier_gstin as gstin,
  (select name from ${suppliers} where suppliers.id = supplier_id) as name`;

export const purchaseRegister: ReportReader = async (scope, asked) => {
  const { only, claimed } = asked;
  const noteKind = only === 'returns' ? 'return' : only === 'credit_notes' ? 'credit_note' : undefined;
  const bills: RecordsIn = (days) => sql`
    select ${OF_SUPPLIER}, 'purchase_bill' as opens, 'bill' as type, number, ${amountColumns(sql`1`)},
      (select coalesce(sum(line.cgst + line.sgst + line.igst), 0) from ${purchaseBillLines} line
        where bill_id = purchase_bills.id and input_credit = 'eligible') as "inputCredit"
    from ${purchaseBills} where ${liveIn(days, asked)} and not opening`;
  const notes: RecordsIn = (days) => sql`
    select ${OF_SUPPLIER}, 'supplier_note' as opens, kind as type, coalesce(number, supplier_number) as number,
      ${amountColumns(sql`-1`)}, -(credit_cgst + credit_sgst + credit_igst) as "inputCredit"
    from ${supplierNotes} where ${and(liveIn(days, asked), noteKind && sql`kind = ${noteKind}`)}`;
  const amounts: ColumnKey[] = ['taxable', ...HEADS, 'tax', 'inputCredit', 'roundOff', 'total'];
  const columns: ColumnKey[] = ['date', 'type', 'number', 'name', 'gstin', ...amounts];
  return {
    columns,
    inFileOnly: ['gstin', ...HEADS, claimed ? 'roundOff' : 'inputCredit'],
    named: 'supplier',
    main: claimed ? 'inputCredit' : 'total',
    about: await namesOfFilters(scope, { only: noteKind && only, claimed }),
    rows: datedRows(scope, daysToRead(asked), columns, noteKind ? [notes] : [bills, notes]),
  };
};

/** Read from the customers' ledger, so a payment and its reversal each fall on their own day, as on a statement. */
export const receiptRegister: ReportReader = async (scope, asked) => {
  const ofCharges = asked.only === 'bounce_charges';
  const ofRecord = (ofPayment: SQL, ofRefund: SQL): SQL => sql`case when kind = 'refund'
    then (select ${ofRefund} from ${refunds} record where record.id = record_id)
    else (select ${ofPayment} from ${payments} record where record.id = record_id) end`;
  const entries: RecordsIn = (days) => sql`
    select ${DAY_OF_ENTRY} as date, seq as place, kind as type, -amount as received, amount as total,
      case when kind = 'refund' then 'customer_statement' else 'payment' end as opens,
      case when kind = 'refund' then customer_id else record_id end as id,
      (select name from ${customers} where customers.id = customer_id) as name,
      ${ofRecord(sql`case when cheque then 'cheque' else method end`, sql`method`)} as method,
      ${ofRecord(sql`record.reference`, sql`record.reference`)} as number,
      ${ofRecord(memberName(sql`collected_by`), sql`null`)} as "collectedBy"
    from ${ledgerEntries}
    where ${during(ledgerEntries.at, days)} and ${inArray(ledgerEntries.kind, ofCharges ? CHARGES : MONEY_KINDS)}`;
  const main = ofCharges ? 'total' : 'received';
  const columns: ColumnKey[] = ['date', 'type', 'name', 'method', 'number', 'collectedBy', main];
  return {
    columns,
    named: 'outlet',
    main,
    about: ofCharges ? await namesOfFilters(scope, { only: asked.only }) : [],
    rows: datedRows(scope, asked, columns, [entries]),
  };
};

export const expenseRegister: ReportReader = async (scope, asked) => {
  const { category, claimed } = asked;
  const spent: RecordsIn = (days) => sql`
    select date, seq as place, id, 'expense' as opens, category as name, bill_number as number, method,
      nullif(concat_ws(', ', paid_to, note), '') as detail, supplier_gstin as gstin, taxable, cgst, sgst, igst,
      cost, amount - cost as "inputCredit", amount as paid
    from ${expenses} where ${and(liveIn(days, asked), category && sql`category = ${category}`)}`;
  const ofTax: ColumnKey[] = ['number', 'gstin', 'taxable', ...HEADS];
  const columns: ColumnKey[] = ['date', 'name', 'detail', 'method', ...ofTax, 'cost', 'inputCredit', 'paid'];
  const rows = datedRows(scope, daysToRead(asked), columns, [spent]);
  return {
    columns,
    inFileOnly: ofTax,
    named: 'spentOn',
    main: claimed ? 'inputCredit' : category ? 'cost' : 'paid',
    about: await namesOfFilters(scope, { category, claimed }),
    rows: {
      ...rows,
      async page(limit, cursor) {
        const page = await rows.page(limit, cursor);
        for (const { cells } of page.items)
          cells.name = say(scope, `category.${cells.name as ExpenseCategory}`);
        return page;
      },
    },
  };
};
