// Reads what a period's GST returns are made from.
import type { Day } from '@pedhi/core/rules/calendar';
import {
  type BothWays,
  type HsnRow,
  hsnRows,
  type Supply,
  type SupplyTables,
  supplyTables,
} from '@pedhi/core/rules/gst-returns';
import type { TaxPeriod } from '@pedhi/core/rules/tax-periods';
import { and, count, eq, sql } from 'drizzle-orm';
import type { Scope } from '../../../db/scope.ts';
import { buyerGstinOf, documentsOfReturn, filingGstin, underThisGstin } from './filer.ts';
import { readHsnSales } from './hsn.ts';
import { CREDITED, INVOICED, isDebit, ofFirstInvoice, type Source, taxLines, within } from './lines.ts';

export interface Series {
  debit: boolean;
  first: string;
  last: string;
  issued: number;
  cancelled: number;
}

export interface Gstr1 extends SupplyTables {
  gstin: string;
  period: TaxPeriod;
  hsn_b2b: HsnRow[];
  hsn_b2c: HsnRow[];
  docs: (Series & { kind: 'invoiced' | 'debited' | 'credited' })[];
}

/** Plain SQL, because Drizzle takes longer to map a month's rows than PostgreSQL does to find them. */
async function suppliesOn(scope: Scope, source: Source, period: TaxPeriod, day: Day): Promise<Supply[]> {
  const { documents, lines, documentId } = source;
  const { rows } = await scope.db.execute<Supply & Record<string, unknown>>(sql`
    select id, number, issued_on as "issuedOn", place_of_supply as "placeOfSupply", tax_mode as "taxMode", total,
      ${isDebit(source)} as debit, ${ofFirstInvoice(source, 'total')} as "invoiceTotal",
      ${buyerGstinOf(source)} as "buyerGstin", buyer ->> 'name' as "buyerName",
      "gstRate", "untaxedKind", taxable, rates.cgst, rates.sgst, rates.igst
    from ${documents} join (
      select ${documentId} as id, gst_rate as "gstRate", case when gst_rate = 0 then untaxed_kind end as "untaxedKind",
        sum(taxable) as taxable, sum(cgst) as cgst, sum(sgst) as sgst, sum(igst) as igst
      from ${lines} where ${and(eq(lines.issuedOn, day), taxLines(source, period))} group by 1, 2, 3
    ) rates using (id)
    where issued_on = ${day} and ${underThisGstin(scope, source)}
    order by seq, "gstRate"`);
  return rows;
}

/** A day at a time, so that other requests are answered in between. */
async function readSupplies(scope: Scope, source: Source, period: TaxPeriod): Promise<Supply[]> {
  const { issuedOn } = source.documents;
  const days = await scope.db
    .selectDistinct({ issuedOn })
    .from(source.documents)
    .where(within(issuedOn, period))
    .orderBy(issuedOn);
  const supplies = await Promise.all(days.map((day) => suppliesOn(scope, source, period, day.issuedOn)));
  return supplies.flat();
}

/** Each unbroken run of numbers. An invoice that was dated earlier breaks the run of the month that it was issued in. */
function readSeries(scope: Scope, source: Source, period: TaxPeriod): Promise<Series[]> {
  const { number, sequence } = source.documents;
  const series = sql`rtrim(${number}, '0123456789')`;
  const numbered = scope.db
    .select({
      number,
      sequence,
      series: sql`${series}`.as('series'),
      run: sql`${sequence} - row_number() over (partition by ${series} order by ${sequence})`.as('run'),
      debit: sql`${isDebit(source)}`.as('debit'),
      live: sql`${source.liveDocument ?? sql`true`}`.as('live'),
    })
    .from(source.documents)
    .where(documentsOfReturn(scope, source, period))
    .as('numbered');
  return scope.db
    .select({
      debit: sql<boolean>`bool_or(debit)`,
      first: sql<string>`(array_agg(number order by sequence))[1]`,
      last: sql<string>`(array_agg(number order by sequence desc))[1]`,
      issued: count(),
      cancelled: sql<number>`count(*) filter (where not live)`,
    })
    .from(numbered)
    .groupBy(sql`series, run`)
    .orderBy(sql`series, run`);
}

async function bothWays<Row>(
  read: (scope: Scope, source: Source, period: TaxPeriod) => Promise<Row[]>,
  scope: Scope,
  period: TaxPeriod,
): Promise<BothWays<Row>> {
  return { invoiced: await read(scope, INVOICED, period), credited: await read(scope, CREDITED, period) };
}

export function suppliesOf(scope: Scope, period: TaxPeriod): Promise<BothWays<Supply>> {
  return bothWays(readSupplies, scope, period);
}

export async function gstr1Of(scope: Scope, period: TaxPeriod): Promise<Gstr1> {
  const tables = supplyTables(await suppliesOf(scope, period));
  const hsn = hsnRows(await bothWays(readHsnSales, scope, period));
  const series = await bothWays(readSeries, scope, period);
  return {
    ...tables,
    gstin: filingGstin(scope),
    period,
    hsn_b2b: hsn.filter(({ registered }) => registered),
    hsn_b2c: hsn.filter(({ registered }) => !registered),
    docs: [
      ...series.invoiced
        .filter(({ debit }) => !debit)
        .map((each) => ({ ...each, kind: 'invoiced' as const })),
      ...series.invoiced.filter(({ debit }) => debit).map((each) => ({ ...each, kind: 'debited' as const })),
      ...series.credited.map((each) => ({ ...each, kind: 'credited' as const })),
    ],
  };
}
