// The endpoints of reports as tables.
import { reportTableApi } from '@pedhi/core/api/office/report-tables';
import { implement } from '../../../http/route.ts';
import { reportDocument, reportWorkbook } from './files.ts';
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
