// Invoices, debit notes and credit notes: whole, or only the lines that are behind a figure of another report.
import type { Days } from '@pedhi/core/api/office/profit';
import { NONE } from '@pedhi/core/api/office/report-tables';
import { routeKey, routeOfSale } from '@pedhi/core/rules/sales-routes';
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
import { outletRoutes } from './routes.ts';
import { type ColumnKey, say } from './words.ts';

/** A condition on a source's documents or lines, in those days. */
type Filter = (source: Source, days: Days) => SQL | undefined;

const signOf = (source: Source): SQL => sql.raw(source === INVOICED ? '1' : '-1');
const linkOf = (source: Source): SQL => sql.raw(source === INVOICED ? `'invoice'` : `'credit_note'`);
const typeOf = (source: Source): SQL =>
  source === INVOICED
    ? sql`case when status = 'cancelled' then 'cancelled' when debited_invoice_id is null then 'invoice' else 'debit_note' end`
    : sql`'credit_note'`;
const issuedIn = ({ from, to }: Days): SQL => sql`issued_on between ${from} and ${to}`;

function ofBuyers({ customerId, shoppers }: Asked): SQL | undefined {
  if (customerId) return sql`customer_id = ${customerId}`;
  return shoppers ? sql`customer_id in (select id from ${customers} where guest)` : undefined;
}

/** A cancelled invoice is listed with no amounts, so that no number is missing. */
function wholeDocuments(source: Source, asked: Asked): RecordsIn {
  const sign = source.liveDocument ? sql`(case when ${source.liveDocument} then 1 end)` : signOf(source);
  return (days) => sql`
    select issued_on as date, seq as place, id, ${linkOf(source)} as opens, ${typeOf(source)} as type, number,
      buyer ->> 'name' as name, buyer ->> 'gstin' as gstin, place_of_supply as "placeOfSupply", ${amountColumns(sign)}
    from ${source.documents} where ${and(issuedIn(days), ofBuyers(asked))}`;
}

function matchingLines(source: Source, filters: Filter[]): RecordsIn {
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

const inDocuments =
  (condition: SQL): Filter =>
  (source, days) =>
    sql`${source.documentId} in (select id from ${source.documents} where ${issuedIn(days)} and ${condition})`;

function soldBy({ channel, sellerId }: Asked): Filter {
  const placed = (source: Source, how: SQL): SQL =>
    sql`exists (select from ${orders} where id = ${orderOf(source)} and ${how})`;
  if (channel === 'office') return (source) => sql`not ${placed(source, sql`source in ('field', 'store', 'link')`)}`;
  if (channel && channel !== 'field') return (source) => placed(source, sql`source = ${channel}`);
  const who = sellerId ? sql`created_by = ${sellerId}` : sql`created_by is null`;
  return (source) => placed(source, sql`source = 'field' and ${who}`);
}

async function onRoute(scope: Scope, asked: Asked, name: string): Promise<Filter[]> {
  const routes = await outletRoutes(scope, asked);
  const outlets = (ids: string[]): SQL => sql`${sql.param(ids)}::uuid[]`;
  if (name === NONE) return [inDocuments(sql`customer_id <> all(${outlets([...routes.keys()])})`)];

  const key = routeKey(name, asked.sellerId);
  const stops = [...routes].filter(([, own]) => own.some(({ route }) => route === key));
  // For each outlet, whether a sale counts here: by the salespeople who have it on a route, and by anyone else.
  const counts = stops.map(([customerId, own]) => {
    const sellers = [null, ...own.map(({ assignedTo }) => assignedTo)];
    const answers = sellers.map((seller) => [seller ?? 'others', routeOfSale(own, seller)?.route === key]);
    return [customerId, Object.fromEntries(answers) as object] as const;
  });
  const bySeller: Filter = (source) => sql`(
    select coalesce(answers -> (select created_by::text from ${orders} where id = ${orderOf(source)} and source = 'field'), answers -> 'others')::boolean
    from (select ${JSON.stringify(Object.fromEntries(counts))}::jsonb -> customer_id::text as answers
      from ${source.documents} where id = ${source.documentId}) outlet)`;
  const ofOutlets = sql`customer_id = any(${outlets(stops.map(([customerId]) => customerId))})`;
  // As an array, so that these few documents are found first, and no other line is asked about.
  const ofDocuments: Filter = (source, days) =>
    sql`${source.documentId} = any(array(select id from ${source.documents} where ${issuedIn(days)} and ${ofOutlets}))`;
  return [ofDocuments, bySeller];
}

function ofGoods({ productId, item, company }: Asked): SQL | undefined {
  const among = (condition: SQL): SQL => sql`product_id in (select id from ${products} where ${condition})`;
  if (productId) return sql`product_id = ${productId}`;
  if (item) return sql`product_id is null and lower(description) = lower(${item})`;
  if (company === NONE)
    return sql`(product_id is null or ${among(sql`company is null or company = ${NONE}`)})`;
  return company ? among(isOfCompany(company)) : undefined;
}

async function lineFilters(scope: Scope, asked: Asked): Promise<Filter[]> {
  const { route, channel, sellerId, gstRate } = asked;
  const [goods, buyers] = [ofGoods(asked), ofBuyers(asked)];
  const filters = route ? await onRoute(scope, asked, route) : [];
  if (!route && (channel ?? sellerId)) filters.push(soldBy(asked));
  if (goods) filters.push(() => goods);
  if (gstRate !== undefined)
    filters.push((source, days) => and(sql`gst_rate = ${gstRate}`, taxLines(source, periodOfDays(days))));
  return buyers && filters.length > 0 ? [...filters, inDocuments(buyers)] : filters;
}

const DOCUMENT: ColumnKey[] = ['date', 'type', 'number', 'name', 'gstin'];
export const HEADS: ColumnKey[] = ['cgst', 'sgst', 'igst'];

export const salesRegister: ReportReader = async (scope, asked) => {
  const { only, productId, item, gstRate } = asked;
  const sources =
    only === 'invoices' ? [INVOICED] : only === 'credit_notes' ? [CREDITED] : [INVOICED, CREDITED];
  const filters = await lineFilters(scope, asked);
  const byLine = filters.length > 0;
  const columns: ColumnKey[] = byLine
    ? [...DOCUMENT, ...((productId ?? item) ? (['qty'] as const) : []), 'taxable', ...HEADS, 'tax']
    : [...DOCUMENT, 'placeOfSupply', 'taxable', ...HEADS, 'tax', 'roundOff', 'total'];
  const kinds = sources.map((source) =>
    byLine ? matchingLines(source, filters) : wholeDocuments(source, asked),
  );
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
