// The endpoints of the Reports screens.
import { reportApi } from '@pedhi/core/api/reports';
import { implement } from '../../http/route.ts';
import { gstReport, gstReportFile } from './gst-report.ts';

export const reportHandlers = implement(reportApi, {
  getGstReport: (scope, { month }) => gstReport(scope, month),
  getGstReportFile: (scope, { month }) => gstReportFile(scope, month),
});
