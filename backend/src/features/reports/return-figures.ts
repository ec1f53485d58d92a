// Reads what a month's GST returns are made from.
import { refuseReport } from '@pedhi/core/api/reports';
import type { Day, Month } from '@pedhi/core/rules/calendar';
import {
  type BothWays,
  type HsnRow,
  hsnRows,
  type HsnSale,
  type Supply,
  type SupplyTables,
  supplyTables,
} from '@pedhi/core/rules/gst-returns';
import { and, count, eq, type SQL, sql } from 'drizzle-orm';
import { creditNotes } from '../../db/schema/credit-notes.ts';
import { invoices } from '../../db/schema/invoices.ts';
import type { Scope } from '../../db/scope.ts';
import { CREDITED, inMonth, INVOICED, linesOfMonth, type Source, summedAmounts, total } from './lines.ts';

export interface Series {
  first: string;
  last: string;
  issued: number;
  cancelled: number;
}

export interface Gstr1 extends SupplyTables {
  gstin: string;
  month: Month;
  hsn_b2b: HsnRow[];
  hsn_b2c: HsnRow[];
  docs: (Series & { kind: keyof BothWays<Series> })[];
}

export function filingGstin({ business }: Scope): string {
  if (!business.gstin || business.composition) throw refuseReport.files_no_returns();
  return business.gstin;
}

/** What was issued under another GSTIN, or while the business charged no GST, is no part of this one's return. */
export function underThisGstin(scope: Scope, { documents }: Source): SQL {
  const sameGstin = sql`${documents.seller} ->> 'gstin' = ${filingGstin(scope)}`;
  // A CASE, because the planner takes a bare equality on JSON to match almost nothing, and joins row by row.
  return sql`case when ${documents.taxMode} = 'none' then false else ${sameGstin} end`;
}

const documentsOfReturn = (scope: Scope, source: Source, month: Month): SQL | undefined =>
  and(inMonth(source.documents.issuedOn, month), underThisGstin(scope, source));

export const buyerGstinOf = ({ documents }: Source): SQL<string | null> =>
  sql`${documents.buyer} ->> 'gstin'`;

/** Plain SQL, because Drizzle takes longer to map a month's rows than PostgreSQL does to find them. */
async function suppliesOn(scope: Scope, source: Source, day: Day): Promise<Supply[]> {
  const { documents, lines, documentId, liveLine } = source;
  const invoiceTotal =
    source === INVOICED
      ? documents.total
      : sql`(select ${invoices.total} from ${invoices} where ${invoices.id} = ${creditNotes.invoiceId})`;
  const { rows } = await scope.db.execute<Supply & Record<string, unknown>>(sql`
    select number, issued_on as "issuedOn", place_of_supply as "placeOfSupply", tax_mode as "taxMode", total,
      ${invoiceTotal} as "invoiceTotal", ${buyerGstinOf(source)} as "buyerGstin", buyer ->> 'name' as "buyerName",
      "gstRate", "untaxedKind", taxable, rates.cgst, rates.sgst, rates.igst
    from ${documents} join (
      select ${documentId} as id, gst_rate as "gstRate", case when gst_rate = 0 then untaxed_kind end as "untaxedKind",
        sum(taxable) as taxable, sum(cgst) as cgst, sum(sgst) as sgst, sum(igst) as igst
      from ${lines} where ${and(eq(lines.issuedOn, day), liveLine)} group by 1, 2, 3
    ) rates using (id)
    where issued_on = ${day} and ${underThisGstin(scope, source)}
    order by seq, "gstRate"`);
  return rows;
}

/** A day at a time, so that other requests are answered in between. */
async function readSupplies(scope: Scope, source: Source, month: Month): Promise<Supply[]> {
  const { issuedOn } = source.documents;
  const days = await scope.db
    .selectDistinct({ issuedOn })
    .from(source.documents)
    .where(inMonth(issuedOn, month))
    .orderBy(issuedOn);
  const supplies = await Promise.all(days.map((day) => suppliesOn(scope, source, day.issuedOn)));
  return supplies.flat();
}

function readHsnSales(scope: Scope, source: Source, month: Month): Promise<HsnSale[]> {
  const { documents, lines, documentId } = source;
  const keys = {
    registered: sql<boolean>`${buyerGstinOf(source)} is not null`,
    hsn: lines.hsn,
    unit: lines.unit,
    gstRate: lines.gstRate,
  };
  return scope.db
    .select({
      ...keys,
      description: sql<string>`min(${lines.description})`,
      qty: total(lines.qty),
      ...summedAmounts(source),
    })
    .from(documents)
    .innerJoin(lines, eq(documentId, documents.id))
    .where(and(documentsOfReturn(scope, source, month), linesOfMonth(source, month)))
    .groupBy(...Object.values(keys));
}

function readSeries(scope: Scope, source: Source, month: Month): Promise<Series[]> {
  const { number, sequence } = source.documents;
  const series = sql`rtrim(${number}, '0123456789')`;
  return scope.db
    .select({
      first: sql<string>`(array_agg(${number} order by ${sequence}))[1]`,
      last: sql<string>`(array_agg(${number} order by ${sequence} desc))[1]`,
      issued: count(),
      cancelled: sql<number>`count(*) filter (where not (${source.liveDocument ?? sql`true`}))`,
    })
    .from(source.documents)
    .where(documentsOfReturn(scope, source, month))
    .groupBy(series)
    .orderBy(series);
}

async function bothWays<Row>(
  read: (scope: Scope, source: Source, month: Month) => Promise<Row[]>,
  scope: Scope,
  month: Month,
): Promise<BothWays<Row>> {
  return { invoiced: await read(scope, INVOICED, month), credited: await read(scope, CREDITED, month) };
}

export function suppliesOf(scope: Scope, month: Month): Promise<BothWays<Supply>> {
  return bothWays(readSupplies, scope, month);
}

export async function gstr1Of(scope: Scope, month: Month): Promise<Gstr1> {
  const tables = supplyTables(await suppliesOf(scope, month));
  const hsn = hsnRows(await bothWays(readHsnSales, scope, month));
  const series = await bothWays(readSeries, scope, month);
  return {
    ...tables,
    gstin: filingGstin(scope),
    month,
    hsn_b2b: hsn.filter(({ registered }) => registered),
    hsn_b2c: hsn.filter(({ registered }) => !registered),
    docs: (['invoiced', 'credited'] as const).flatMap((kind) =>
      series[kind].map((numbers) => ({ ...numbers, kind })),
    ),
  };
}
