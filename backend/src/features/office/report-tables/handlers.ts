// The endpoints of reports as tables, and of the summaries of sales.
import { MOST_ROWS } from '@pedhi/core/api/office/profit';
import { reportTableApi } from '@pedhi/core/api/office/report-tables';
import { BEST_PRODUCTS, salesSummaryApi } from '@pedhi/core/api/office/sales-summaries';
import { periodAsked } from '@pedhi/core/rules/tax-periods';
import { implement } from '../../../http/route.ts';
import { reportDocument, reportWorkbook } from './files.ts';
import { marginsFile, marginsOf, salesOverview, salesOverviewFile } from './sales-summaries.ts';
import { openTable } from './tables.ts';

export const reportTableHandlers = implement(reportTableApi, {
  async getReport(scope, { limit, cursor, ...query }) {
    const table = await openTable(scope, query);
    const page = await table.page(limit, cursor);
    return cursor ? page : { ...page, summary: await table.summary() };
  },

  getReportFile: reportWorkbook,

  printReport: reportDocument,
});

export const salesSummaryHandlers = implement(salesSummaryApi, {
  getSalesReport: (scope, asked) => salesOverview(scope, periodAsked(asked), BEST_PRODUCTS),

  getSalesReportFile: (scope, asked) => salesOverviewFile(scope, periodAsked(asked)),

  async getMargins(scope, wanted) {
    const rows = await marginsOf(scope, wanted);
    return { count: rows.length, rows: rows.slice(0, MOST_ROWS) };
  },

  getMarginsFile: marginsFile,
});
