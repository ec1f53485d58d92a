// A month's totals per GST rate, with credit notes shown apart.
import type { Download } from '@pedhi/core/api/fields';
import type { GstReport } from '@pedhi/core/api/reports';
import type { Month } from '@pedhi/core/rules/calendar';
import type { TaxAmounts } from '@pedhi/core/rules/pricing';
import { stateTaxName } from '@pedhi/core/rules/states';
import { negated, sumAmounts, summedBy } from '@pedhi/core/rules/tax-sums';
import type { Scope } from '../../db/scope.ts';
import { type Cell, csvDownload } from '../spreadsheets/csv.ts';
import { CREDITED, INVOICED, linesOfMonth, type Source, summedAmounts } from './lines.ts';

function byRate({ db }: Scope, source: Source, month: Month): Promise<GstReport['rows']> {
  const { gstRate } = source.lines;
  return db
    .select({ gstRate, ...summedAmounts(source) })
    .from(source.lines)
    .where(linesOfMonth(source, month))
    .groupBy(gstRate)
    .orderBy(gstRate);
}

export async function gstReport(scope: Scope, month: Month): Promise<GstReport> {
  const invoiced = await byRate(scope, INVOICED, month);
  const credited = await byRate(scope, CREDITED, month);
  const rows = summedBy([...invoiced, ...credited.map(negated)], (row) => row.gstRate).sort(
    (a, b) => a.gstRate - b.gstRate,
  );
  return { rows, invoiced, credited };
}

export async function gstReportFile(scope: Scope, month: Month): Promise<Download> {
  const { rows, invoiced, credited } = await gstReport(scope, month);
  const rupees = ({ taxable, cgst, sgst, igst }: TaxAmounts): number[] =>
    [taxable, cgst, sgst, igst, cgst + sgst + igst].map((paise) => paise / 100);
  const section = (name: string, rates: GstReport['rows']): Cell[][] =>
    rates.map((row) => [name, row.gstRate, ...rupees(row)]);
  return csvDownload(`GST-${month}.csv`, [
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
