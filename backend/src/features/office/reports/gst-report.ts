// A period's totals per GST rate, with credit notes shown apart.
import type { Download } from '@pedhi/core/api/fields';
import type { GstReport } from '@pedhi/core/api/office/reports';
import type { TaxAmounts } from '@pedhi/core/rules/pricing';
import { stateTaxName } from '@pedhi/core/rules/states';
import type { TaxPeriod } from '@pedhi/core/rules/tax-periods';
import { negated, sumAmounts, summedBy } from '@pedhi/core/rules/tax-sums';
import type { Scope } from '../../../db/scope.ts';
import { type Cell, csvDownload } from '../../../spreadsheets/csv.ts';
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

export async function gstReportFile(scope: Scope, period: TaxPeriod): Promise<Download> {
  const { rows, invoiced, credited } = await gstReport(scope, period);
  const rupees = ({ taxable, cgst, sgst, igst }: TaxAmounts): number[] =>
    [taxable, cgst, sgst, igst, cgst + sgst + igst].map((paise) => paise / 100);
  const section = (name: string, rates: GstReport['rows']): Cell[][] =>
    rates.map((row) => [name, row.gstRate, ...rupees(row)]);
  return csvDownload(`GST-${period.label}.csv`, [
    [
      'Section',
      'GST rate',
      'Taxable value',
      'CGST',
      stateTaxName(scope.business.stateCode),
      'IGST',
      'Total tax',
    ],
    ...section('Invoices', invoiced),
    ...section('Credit notes', credited.map(negated)),
    ...(credited.length > 0 ? section('Net', rows) : []),
    ['Total', null, ...rupees(sumAmounts(rows))],
  ]);
}
