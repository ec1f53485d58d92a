// The endpoints of the Reports screens.
import { reportApi } from '@pedhi/core/api/reports';
import { addDays } from '@pedhi/core/rules/calendar';
import { sumBy } from '@pedhi/core/rules/exact';
import { type Gstr1Table, GSTR1_TABLES, gstr3b } from '@pedhi/core/rules/gst-returns';
import { sumAmounts } from '@pedhi/core/rules/tax-sums';
import { implement } from '../../http/route.ts';
import { flawsOf } from './flaws.ts';
import { gstReport, gstReportFile } from './gst-report.ts';
import { gstr1Csv } from './gstr1-csv.ts';
import { gstr1Json } from './gstr1-json.ts';
import { type Gstr1, gstr1Of, suppliesOf } from './return-figures.ts';
import { salesByDay, salesReport, salesReportFile } from './sales.ts';

const BEST_PRODUCTS = 20;

function valueOf(gstr1: Gstr1, table: Gstr1Table): number | null {
  if (table === 'docs') return null;
  return table === 'nil'
    ? sumBy(gstr1.nil, (row) => row.exempt + row.nil_rated + row.non_gst)
    : sumAmounts(gstr1[table]).taxable;
}

export const reportHandlers = implement(reportApi, {
  getGstReport: (scope, { month }) => gstReport(scope, month),

  getGstReportFile: (scope, { month }) => gstReportFile(scope, month),

  getGstr1: async (scope, { month }) => gstr1Json(await gstr1Of(scope, month)),

  async getGstr1Summary(scope, { month }) {
    const gstr1 = await gstr1Of(scope, month);
    const tables = GSTR1_TABLES.map((table) => ({
      table,
      rows: gstr1[table].length,
      taxable: valueOf(gstr1, table),
    }));
    return { flaws: await flawsOf(scope, month), tables: tables.filter(({ rows }) => rows > 0) };
  },

  async getGstr1File(scope, { month, table }) {
    const gstr1 = await gstr1Of(scope, month);
    if (table) return gstr1Csv(gstr1, table);
    return {
      fileName: `GSTR1-${month}.json`,
      mimeType: 'application/json',
      encoding: 'utf8' as const,
      content: JSON.stringify(await gstr1Json(gstr1)),
    };
  },

  getGstr3b: async (scope, { month }) => gstr3b(await suppliesOf(scope, month)),

  async getSalesReport(scope, { month }) {
    const report = await salesReport(scope, month);
    return { ...report, products: report.products.slice(0, BEST_PRODUCTS) };
  },

  getSalesReportFile: (scope, { month }) => salesReportFile(scope, month),

  getRecentSales: async (scope) => ({
    days: await salesByDay(scope, { first: addDays(scope.today, -13), last: scope.today }),
  }),
});
