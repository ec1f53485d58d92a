// A period's totals per GST rate, with credit notes shown apart.
import type { GstReport } from '@pedhi/core/api/office/reports';
import type { TaxPeriod } from '@pedhi/core/rules/tax-periods';
import { negated, summedBy } from '@pedhi/core/rules/tax-sums';
import type { Scope } from '../../../db/scope.ts';
import { CREDITED, INVOICED, taxLines, type Source, summedAmounts } from './lines.ts';

function byRate({ db }: Scope, source: Source, period: TaxPeriod): Promise<GstReport['rows']> {
  const { gstRate } = source.lines;
  return db
    .select({ gstRate, ...summedAmounts(source) })
    .from(source.lines)
    .where(taxLines(source, period))
    .groupBy(gstRate)
    .orderBy(gstRate);
}

export async function gstReport(scope: Scope, period: TaxPeriod): Promise<GstReport> {
  const invoiced = await byRate(scope, INVOICED, period);
  const credited = await byRate(scope, CREDITED, period);
  const rows = summedBy([...invoiced, ...credited.map(negated)], (row) => row.gstRate).sort(
    (a, b) => a.gstRate - b.gstRate,
  );
  return { rows, invoiced, credited };
}
