// The endpoints of the Reports screens.
import { DONE } from '@pedhi/core/api/fields';
import { reportApi } from '@pedhi/core/api/office/reports';
import { addDays } from '@pedhi/core/rules/calendar';
import { sumBy } from '@pedhi/core/rules/exact';
import { type Gstr1Table, GSTR1_TABLES } from '@pedhi/core/rules/gst-returns';
import { periodAsked, taxPeriod } from '@pedhi/core/rules/tax-periods';
import { sumAmounts } from '@pedhi/core/rules/tax-sums';
import { implement } from '../../../http/route.ts';
import { setOpeningCredit } from './credit-ledger.ts';
import { filedAt } from './filer.ts';
import { flawsOf } from './flaws.ts';
import { gstReport, gstReportFile } from './gst-report.ts';
import { gstr1File, partsOf } from './gstr1-files.ts';
import { gstr1Json } from './gstr1-json.ts';
import { gstr3bDocument } from './gstr3b-document.ts';
import { gstr3bOf } from './gstr3b-figures.ts';
import { gstr3bFile } from './gstr3b-json.ts';
import { correctHsn, pageOfSoldItems } from './hsn.ts';
import { type Gstr1, gstr1Of } from './return-figures.ts';
import { salesByDay } from './sales.ts';

function valueOf(gstr1: Gstr1, table: Gstr1Table): number | null {
  if (table === 'docs') return null;
  // The notes' tables show what they credit, so debit notes count against that.
  if (table === 'cdnr' || table === 'cdnur')
    return sumBy(gstr1[table], ({ debit, taxable }) => (debit ? -taxable : taxable));
  return table === 'nil'
    ? sumBy(gstr1.nil, (row) => row.exempt + row.nil_rated + row.non_gst)
    : sumAmounts(gstr1[table]).taxable;
}

export const reportHandlers = implement(reportApi, {
  getGstReport: (scope, period) => gstReport(scope, taxPeriod(period)),

  getGstReportFile: (scope, asked) => gstReportFile(scope, periodAsked(asked)),

  getGstr1: async (scope, period) => gstr1Json(await gstr1Of(scope, taxPeriod(period))),

  async getGstr1Summary(scope, period) {
    const gstr1 = await gstr1Of(scope, taxPeriod(period));
    return {
      flaws: await flawsOf(scope, gstr1),
      tables: GSTR1_TABLES.filter((table) => gstr1[table].length > 0).map((table) => ({
        table,
        rows: gstr1[table].length,
        taxable: valueOf(gstr1, table),
        parts: partsOf(gstr1, table).length,
      })),
      parts: partsOf(gstr1).length,
      filedAt: await filedAt(scope, gstr1.period),
    };
  },

  getGstr1File: async (scope, wanted) => gstr1File(await gstr1Of(scope, taxPeriod(wanted)), wanted),

  listSoldItems: (scope, query) => pageOfSoldItems(scope, taxPeriod(query), query),

  correctHsn: (scope, { month, quarter, ...item }) => correctHsn(scope, taxPeriod({ month, quarter }), item),

  getGstr3b: (scope, period) => gstr3bOf(scope, taxPeriod(period)),

  async setOpeningCredit(scope, { month, credit }) {
    await setOpeningCredit(scope, month, credit);
    return DONE;
  },

  getGstr3bFile: async (scope, period) => gstr3bFile(await gstr3bOf(scope, taxPeriod(period))),

  printGstr3b: async (scope, period) => gstr3bDocument(scope, await gstr3bOf(scope, taxPeriod(period))),

  getRecentSales: async (scope) => ({
    days: await salesByDay(scope, { first: addDays(scope.today, -13), last: scope.today }),
  }),
});
