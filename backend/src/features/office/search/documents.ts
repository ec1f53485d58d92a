// The search box's documents. Each kind says how its rows are looked up, and one statement asks them all.
import { creditNoteApi } from '@pedhi/core/api/billing/credit-notes';
import { invoiceApi } from '@pedhi/core/api/billing/invoices';
import { paymentApi } from '@pedhi/core/api/billing/payments';
import { claimApi } from '@pedhi/core/api/buying/claims';
import { expenseApi } from '@pedhi/core/api/buying/expenses';
import { goodsReceiptApi } from '@pedhi/core/api/buying/goods-receipts';
import { purchaseBillApi } from '@pedhi/core/api/buying/purchase-bills';
import { purchaseOrderApi } from '@pedhi/core/api/buying/purchase-orders';
import { supplierNoteApi } from '@pedhi/core/api/buying/supplier-notes';
import type { Endpoint } from '@pedhi/core/api/endpoint';
import { outletReturnApi } from '@pedhi/core/api/field/outlet-returns';
import type { FoundKind, FoundRecord } from '@pedhi/core/api/office/search';
import { orderApi } from '@pedhi/core/api/selling/orders';
import { shipmentApi } from '@pedhi/core/api/store/shipments';
import { billNumberKey } from '@pedhi/core/rules/bill-numbers';
import { may, type Permission } from '@pedhi/core/rules/roles';
import { isNumberMeant, readNumber } from '@pedhi/core/rules/searched-number';
import { and, or, type SQL, sql } from 'drizzle-orm';
import type { MemberScope } from '../../../db/scope.ts';
import { orderNumber } from '../../selling/orders/place-order.ts';
import { mayOpen, MOST_OF_A_KIND } from './names.ts';

interface Source {
  opener: Endpoint;
  table: string;
  /** The SQL of a `FoundRecord`'s fields. */
  columns: Record<keyof FoundRecord, string>;
  /** Rows whose number ends in the typed sequence. `isNumberMeant` then reads the rest. */
  bySequence?: SQL;
  /** Rows that the whole text names, such as by a cheque's number. */
  byText?: SQL;
  /** Narrows the rows to the member's own. */
  own?: SQL;
}

const NAMES: Partial<Record<FoundKind, string[]>> = {
  invoice: ['invoice', 'inv', 'bill', 'इनवॉइस', 'बिल'],
  order: ['order', 'ऑर्डर'],
  credit_note: ['credit note', 'क्रेडिट नोट'],
  debit_note: ['debit note', 'डेबिट नोट'],
  purchase_bill: ['purchase bill', 'purchase', 'bill', 'खरीद', 'बिल'],
  purchase_order: ['purchase order'],
  goods_receipt: ['goods receipt', 'grn'],
  claim: ['claim', 'क्लेम'],
  outlet_return: ['return', 'वापसी'],
};

/** Enough for one sequence in every year, or from many suppliers. */
const MOST_CANDIDATES = 50;

const dayAt = (column: string): string => `(${column} at time zone interval '05:30')::date`;
const CUSTOMER = '(select name from customers where customers.id = customer_id)';
const OF_SALE = { id: 'id', title: 'number', detail: `buyer ->> 'name'`, day: 'issued_on', amount: 'total' };
const OF_CUSTOMER = { id: 'id', title: 'number', detail: CUSTOMER, amount: 'null' };
const OF_SUPPLIER = {
  id: 'id',
  title: 'number',
  detail: '(select name from suppliers where suppliers.id = supplier_id)',
  day: 'date',
  amount: 'total',
  closed: 'cancelled_at is not null',
};

/** A receipt's number is the start of its payment's id. */
function isReceipt(q: string): SQL | undefined {
  const start = /^(?:rct|receipt)?[-\s]*([\da-f]{8})$/i.exec(q)?.[1];
  if (!start) return undefined;
  return sql`id between ${start.padEnd(32, '0')}::uuid and ${start.padEnd(32, 'f')}::uuid`;
}

function sourcesFor({ actor, today }: MemberScope, q: string, sequence: number | undefined): Source[] {
  const numbered = (condition: (sequence: number) => SQL): SQL | undefined =>
    sequence === undefined ? undefined : condition(sequence);
  const inSeries = (prefix: string): SQL | undefined => numbered((it) => sql`number = ${`${prefix}-${it}`}`);
  const isTyped = (column: string): SQL =>
    sql`lower(${sql.identifier(column)} collate "C") = lower(${q} collate "C")`;
  const ownUnless = (permission: Permission, column: string): SQL | undefined =>
    may(actor.role, permission) ? undefined : sql`${sql.identifier(column)} = ${actor.userId}`;
  return [
    {
      opener: invoiceApi.getInvoice,
      table: 'invoices',
      columns: {
        ...OF_SALE,
        kind: `case when debited_invoice_id is null then 'invoice' else 'debit_note' end`,
        closed: `status = 'cancelled'`,
      },
      bySequence: numbered((it) => sql`sequence = ${it}`),
    },
    {
      opener: orderApi.getOrder,
      table: 'orders',
      columns: {
        ...OF_CUSTOMER,
        kind: `'order'`,
        day: dayAt('created_at'),
        amount: 'total',
        closed: `status = 'cancelled'`,
      },
      bySequence: numbered((it) => sql`number = ${orderNumber(it)}`),
      own: actor.role === 'salesperson' ? sql`created_by = ${actor.userId}` : undefined,
    },
    {
      opener: creditNoteApi.getCreditNote,
      table: 'credit_notes',
      columns: { ...OF_SALE, kind: `'credit_note'`, closed: 'false' },
      bySequence: numbered((it) => sql`sequence = ${it}`),
    },
    {
      opener: paymentApi.getPayment,
      table: 'payments',
      columns: {
        ...OF_CUSTOMER,
        kind: `'payment'`,
        title: `concat_ws(' · ', 'RCT-' || upper(left(id::text, 8)), reference)`,
        day: dayAt('at'),
        amount: 'amount',
        closed: `status = 'failed'`,
      },
      byText: or(isReceipt(q), sql`reference in (${q}, ${q.toUpperCase()})`),
      own: ownUnless('payments.manage', 'collected_by'),
    },
    {
      opener: purchaseBillApi.getPurchaseBill,
      table: 'purchase_bills',
      columns: { ...OF_SUPPLIER, kind: `'purchase_bill'` },
      bySequence: numbered((it) => sql`number_key like ${`%${it}`} and number_key ~ ${`(^|\\D)${it}$`}`),
      byText: or(sql`number_key = ${billNumberKey(q, today)}`, isTyped('number')),
    },
    {
      opener: purchaseOrderApi.getPurchaseOrder,
      table: 'purchase_orders',
      columns: { ...OF_SUPPLIER, kind: `'purchase_order'`, amount: 'null' },
      bySequence: inSeries('PO'),
    },
    {
      opener: goodsReceiptApi.getGoodsReceipt,
      table: 'goods_receipts',
      columns: { ...OF_SUPPLIER, kind: `'goods_receipt'`, amount: 'null' },
      bySequence: inSeries('GR'),
      byText: isTyped('reference'),
    },
    {
      opener: supplierNoteApi.getSupplierNote,
      table: 'supplier_notes',
      columns: { ...OF_SUPPLIER, kind: `'supplier_note'`, title: 'coalesce(number, supplier_number)' },
      bySequence: inSeries('PR'),
      byText: isTyped('supplier_number'),
    },
    {
      opener: claimApi.getClaim,
      table: 'claims',
      columns: { ...OF_SUPPLIER, kind: `'claim'` },
      bySequence: inSeries('CL'),
    },
    {
      opener: expenseApi.getExpense,
      table: 'expenses',
      columns: {
        ...OF_SUPPLIER,
        kind: `'expense'`,
        title: 'bill_number',
        detail: 'paid_to',
        amount: 'amount',
      },
      byText: isTyped('bill_number'),
    },
    {
      opener: outletReturnApi.getOutletReturn,
      table: 'outlet_returns',
      columns: { ...OF_CUSTOMER, kind: `'outlet_return'`, day: dayAt('at'), closed: 'false' },
      bySequence: numbered((it) => sql`number = ${`RET-${String(it).padStart(4, '0')}`}`),
      own: ownUnless('orders.manage', 'created_by'),
    },
    {
      opener: shipmentApi.getShipment,
      table: 'shipments',
      columns: {
        ...OF_CUSTOMER,
        kind: `'shipment'`,
        id: 'order_id',
        title: 'tracking_no',
        day: dayAt('packed_at'),
        closed: 'withdrawn_at is not null',
      },
      byText: sql`tracking_key = ${q.toLowerCase().replace(/[ -]/g, '')}`,
    },
  ];
}

function selectFrom({ table, columns, bySequence, byText, own }: Source, place: number): SQL {
  const { kind, id, title, detail, day, amount, closed } = columns;
  const fields =
    sql.raw(`${kind} as kind, ${id} as id, ${title} as title, ${detail} as detail, (${day})::text as day,
    ${amount}::bigint as amount, ${closed} as closed, ${place} as place`);
  // `offset 0` makes PostgreSQL find the few rows first, and not walk the table from its newest.
  return sql`(select ${fields}, ${byText ?? sql`false`} as whole
    from (select * from ${sql.identifier(table)} where ${and(or(bySequence, byText), own)} offset 0) matching
    order by seq desc limit ${MOST_CANDIDATES})`;
}

/** Kind by kind, the newest first. Every number has a digit, so a text with none looks at no document. */
export async function documentsNumbered(scope: MemberScope, q: string): Promise<FoundRecord[]> {
  if (!/\p{Nd}/u.test(q) && !isReceipt(q)) return [];
  const typed = readNumber(q);
  const sources = sourcesFor(scope, q, typed?.sequence).filter(
    ({ opener, bySequence, byText }) => (bySequence ?? byText) && mayOpen(scope, opener),
  );
  if (sources.length === 0) return [];
  const { rows } = await scope.db.execute<FoundRecord & { whole: boolean | null; place: number }>(
    sql`select * from (${sql.join(sources.map(selectFrom), sql` union all `)}) found order by place, day desc`,
  );
  const meant = rows.filter(
    ({ whole, title, kind }) => whole || (typed && isNumberMeant(typed, title, NAMES[kind])),
  );
  return sources.flatMap((_, place) => meant.filter((row) => row.place === place).slice(0, MOST_OF_A_KIND));
}
