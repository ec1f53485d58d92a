// Whose return it is, and which documents belong in it.
import { refuseReport } from '@pedhi/core/api/office/reports';
import type { Moment, Month } from '@pedhi/core/rules/calendar';
import type { TaxPeriod } from '@pedhi/core/rules/tax-periods';
import { and, inArray, type SQL, sql } from 'drizzle-orm';
import { filedMonths } from '../../../db/schema/filed-months.ts';
import type { Scope } from '../../../db/scope.ts';
import { type Source, within } from './lines.ts';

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

export const documentsOfReturn = (scope: Scope, source: Source, period: TaxPeriod): SQL | undefined =>
  and(within(source.documents.issuedOn, period), underThisGstin(scope, source));

export const buyerGstinOf = ({ documents }: Source): SQL<string | null> =>
  sql`${documents.buyer} ->> 'gstin'`;

export function filedMonthsOf(
  { db }: Scope,
  { months }: TaxPeriod,
): Promise<{ month: Month; filedAt: Moment }[]> {
  return db.select().from(filedMonths).where(inArray(filedMonths.month, months)).orderBy(filedMonths.month);
}

/** Null until every month of the period is marked as filed. */
export async function filedAt(scope: Scope, period: TaxPeriod): Promise<Moment | null> {
  const filed = await filedMonthsOf(scope, period);
  return filed[period.months.length - 1]?.filedAt ?? null;
}
