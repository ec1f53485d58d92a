// Invoices, debit notes and credit notes: whole, or only the lines that are behind a figure of another report.
import type { Days } from '@pedhi/core/api/office/profit';
import { NONE } from '@pedhi/core/api/office/report-tables';
import { routeKey, type RouteSpan } from '@pedhi/core/rules/sales-routes';
import { periodOfDays } from '@pedhi/core/rules/tax-periods';
import { and, type SQL, sql } from 'drizzle-orm';
import { creditNotes } from '../../../db/schema/credit-notes.ts';
import { customers } from '../../../db/schema/customers.ts';
import { invoiceLines } from '../../../db/schema/invoices.ts';
import { orders } from '../../../db/schema/orders.ts';
import { products } from '../../../db/schema/products.ts';
import type { Scope } from '../../../db/scope.ts';
import { isOfCompany } from '../../catalogue/products/products.ts';
import { CREDITED, INVOICED, linesWithin, type Source, taxLines } from '../reports/lines.ts';
import { amountColumns, datedRows, type RecordsIn } from './dated-rows.ts';
import { namesOfFilters } from './filter-names.ts';
import type { Asked, ReportReader } from './report.ts';
import { ROUTE_OF_SALE, routesDuring, withRoutes } from './routes.ts';
import { type ColumnKey, say } from './words.ts';

/** A condition on a source's lines, in those days. */
type Filter = (source: Source, days: Days) => SQL | undefined;

/** `documents` is a condition on the documents, and on what `joins` adds to them. With no `lines`, they count whole. */
interface Narrowing {
  documents?: SQL;
  joins?: SQL;
  lines: Filter[];
}

const signOf = (source: Source): SQL => sql.raw(source === INVOICED ? '1' : '-1');
const linkOf = (source: Source): SQL => sql.raw(source === INVOICED ? `'invoice'` : `'credit_note'`);
const typeOf = (source: Source): SQL =>
  source === INVOICED
    ? sql`case when status = 'cancelled' then 'cancelled' when debited_invoice_id is null then 'invoice' else 'debit_note' end`
    : sql`'credit_note'`;
const documentsIn = (source: Source, { from, to }: Days, { documents, joins }: Narrowing): SQL =>
  sql`${source.documents} ${joins} where ${and(sql`issued_on between ${from} and ${to}`, documents)}`;

function ofBuyers({ customerId, shoppers }: Asked): SQL | undefined {
  if (customerId) return sql`customer_id = ${customerId}`;
  return shoppers ? sql`customer_id in (select id from ${customers} where guest)` : undefined;
}

/** A cancelled invoice is listed with no amounts, so that no number is missing. */
function wholeDocuments(source: Source, narrowing: Narrowing): RecordsIn {
  const sign = source.liveDocument ? sql`(case when ${source.liveDocument} then 1 end)` : signOf(source);
  return (days) => sql`
    select issued_on as date, seq as place, id, ${linkOf(source)} as opens, ${typeOf(source)} as type, number,
      buyer ->> 'name' as name, buyer ->> 'gstin' as gstin, place_of_supply as "placeOfSupply", ${amountColumns(sign)}
    from ${documentsIn(source, days, narrowing)}`;
}

function matchingLines(source: Source, narrowing: Narrowing): RecordsIn {
  const inDocuments: Filter = (_, days) =>
    narrowing.documents &&
    sql`${source.documentId} in (select id from ${documentsIn(source, days, narrowing)})`;
  const filters = [inDocuments, ...narrowing.lines];
  const sign = signOf(source);
  const ofDocument = (value: SQL): SQL => sql`(select ${value} from ${source.documents} where id = sums.id)`;
  return (days) => sql`
    select sums.*, ${linkOf(source)} as opens, cgst + sgst + igst as tax, ${ofDocument(sql`seq`)} as place,
      ${ofDocument(typeOf(source))} as type, ${ofDocument(sql`number`)} as number,
      ${ofDocument(sql`buyer ->> 'name'`)} as name, ${ofDocument(sql`buyer ->> 'gstin'`)} as gstin
    from (
      select issued_on as date, ${source.documentId} as id, ${sign} * sum(qty) as qty, ${sign} * sum(taxable) as taxable,
        ${sign} * sum(cgst) as cgst, ${sign} * sum(sgst) as sgst, ${sign} * sum(igst) as igst
      from ${source.lines}
      where ${and(linesWithin(source, { first: days.from, last: days.to }), ...filters.map((filter) => filter(source, days)))}
      group by 1, 2
    ) sums`;
}

/** The order that a line bills, or that the line which it credits did. */
const orderOf = (source: Source): SQL =>
  source === INVOICED
    ? sql`invoice_lines.order_id`
    : sql`(select billed.order_id from ${creditNotes} note join ${invoiceLines} billed on billed.invoice_id = note.invoice_id
        where note.id = credit_note_lines.credit_note_id and billed.id = credit_note_lines.invoice_line_id)`;

function soldBy({ channel, sellerId }: Asked): Filter {
  const placed = (source: Source, how: SQL): SQL =>
    sql`exists (select from ${orders} where id = ${orderOf(source)} and ${how})`;
  if (channel === 'office')
    return (source) => sql`not ${placed(source, sql`source in ('field', 'store', 'link')`)}`;
  if (channel && channel !== 'field') return (source) => placed(source, sql`source = ${channel}`);
  const who = sellerId ? sql`created_by = ${sellerId}` : sql`created_by is null`;
  return (source) => placed(source, sql`source = 'field' and ${who}`);
}

async function onRoute(scope: Scope, asked: Asked, name: string): Promise<Narrowing> {
  const { routes, spans } = await routesDuring(scope, asked);
  const joinedTo = (these: RouteSpan[], seller = sql`null`): SQL => withRoutes(these, sql`issued_on`, seller);
  if (name === NONE) return { documents: sql`usual.outlet is null`, joins: joinedTo(spans), lines: [] };

  const key = routeKey(name, asked.sellerId);
  const route = routes.findIndex((each) => routeKey(each.name, each.assignedTo) === key);
  const outlets = new Set(spans.filter((span) => span.route === route).map(({ customerId }) => customerId));
  const theirs = spans.filter(({ customerId }) => outlets.has(customerId));
  const ofOutlets = sql`customer_id = any(${sql.param([...outlets])}::uuid[])`;
  const counts = sql`${ROUTE_OF_SALE} = ${route}`;
  if (!theirs.some(({ sellerId }) => sellerId))
    return { documents: and(ofOutlets, counts), joins: joinedTo(theirs), lines: [] };

  // Where salespeople share an outlet, each line goes by who took its order.
  const bySeller: Filter = (source) => sql`(
    select ${counts} from ${source.documents}
    ${joinedTo(theirs, sql`(select created_by from ${orders} where id = ${orderOf(source)} and source = 'field')`)}
    where id = ${source.documentId})`;
  return { documents: ofOutlets, lines: [bySeller] };
}

function ofGoods({ productId, item, unit, company }: Asked): SQL | undefined {
  const among = (condition: SQL): SQL => sql`product_id in (select id from ${products} where ${condition})`;
  if (productId) return sql`product_id = ${productId}`;
  if (item)
    return and(sql`product_id is null and lower(description) = lower(${item})`, unit && sql`unit = ${unit}`);
  if (company === NONE)
    return sql`(product_id is null or ${among(sql`company is null or company = ${NONE}`)})`;
  return company ? among(isOfCompany(company)) : undefined;
}

async function narrowingOf(scope: Scope, asked: Asked): Promise<Narrowing> {
  const { route, channel, sellerId, gstRate } = asked;
  const goods = ofGoods(asked);
  const { documents, joins, lines }: Narrowing = route ? await onRoute(scope, asked, route) : { lines: [] };
  if (!route && (channel ?? sellerId)) lines.push(soldBy(asked));
  if (goods) lines.push(() => goods);
  if (gstRate !== undefined)
    lines.push((source, days) => and(sql`gst_rate = ${gstRate}`, taxLines(source, periodOfDays(days))));
  return { documents: and(documents, ofBuyers(asked)), joins, lines };
}

const DOCUMENT: ColumnKey[] = ['date', 'type', 'number', 'name', 'gstin'];
export const HEADS: ColumnKey[] = ['cgst', 'sgst', 'igst'];

export const salesRegister: ReportReader = async (scope, asked) => {
  const { only, productId, item, gstRate } = asked;
  const sources =
    only === 'invoices' ? [INVOICED] : only === 'credit_notes' ? [CREDITED] : [INVOICED, CREDITED];
  const narrowing = await narrowingOf(scope, asked);
  const byLine = narrowing.lines.length > 0;
  const columns: ColumnKey[] = byLine
    ? [...DOCUMENT, ...((productId ?? item) ? (['qty'] as const) : []), 'taxable', ...HEADS, 'tax']
    : [...DOCUMENT, 'placeOfSupply', 'taxable', ...HEADS, 'tax', 'roundOff', 'total'];
  const kinds = sources.map((source) => (byLine ? matchingLines : wholeDocuments)(source, narrowing));
  return {
    columns,
    inFileOnly: gstRate === undefined ? ['gstin', 'placeOfSupply', ...HEADS] : ['gstin', 'tax'],
    named: 'outlet',
    main: byLine ? 'taxable' : 'total',
    about: await namesOfFilters(scope, asked),
    notes: byLine ? [{ text: say(scope, 'matchingLines') }] : [],
    rows: datedRows(scope, asked, columns, kinds),
  };
};
