// Reports. Each adds up the amounts that invoices and credit notes stored, and never works tax out again.
import { z } from 'zod';
import { ANY_APP } from '../rules/apps.ts';
import { endpoints } from './endpoint.ts';
import * as field from './fields.ts';

const report = { method: 'GET', access: 'reports.read', apps: ANY_APP } as const;
const ofMonth = z.object({ month: field.month });

const taxAmounts = z.object({ taxable: z.number(), cgst: z.number(), sgst: z.number(), igst: z.number() });
const rateRows = z.array(z.object({ gstRate: z.number(), ...taxAmounts.shape }));

/** `rows` is `invoiced` less `credited`. */
const gstReport = z.object({ rows: rateRows, invoiced: rateRows, credited: rateRows });
export type GstReport = z.infer<typeof gstReport>;

export const reportApi = endpoints({
  getGstReport: {
    ...report,
    path: '/reports/gst',
    summary: "Read a month's totals per GST rate",
    input: ofMonth,
    output: gstReport,
  },
  getGstReportFile: {
    ...report,
    path: '/reports/gst/file',
    summary: "Get a month's totals per GST rate as CSV",
    input: ofMonth,
    output: field.download,
  },
});
