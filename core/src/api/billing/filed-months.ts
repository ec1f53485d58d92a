// Months whose GST return has been filed. Their invoices are credited, never cancelled.
import { z } from 'zod';
import { endpoints } from '../endpoint.ts';
import * as field from '../fields.ts';
import { BILLING } from './invoices.ts';
import { refusals } from '../refusals.ts';

const filing = z.object({ month: z.string(), filedAt: z.string().nullable() });
export type Filing = z.infer<typeof filing>;

const ONE_MONTH = {
  ...BILLING,
  path: '/filed-months/:month',
  input: z.object({ month: field.month }),
  output: filing,
};

export const filedMonthApi = endpoints({
  getFiledMonth: { ...ONE_MONTH, method: 'GET', summary: 'See whether a month is marked as filed' },
  markMonthFiled: { ...ONE_MONTH, method: 'PUT', summary: 'Mark a month that has ended as filed' },
  reopenMonth: { ...ONE_MONTH, method: 'DELETE', summary: 'Take back a mistaken mark' },
});

export const refuseFiling = refusals({
  month_not_over: () => ({
    status: 409,
    en: 'A month can be marked as filed only after it has ended.',
    hi: 'महीना खत्म होने के बाद ही उसे “रिटर्न भरा” किया जा सकता है।',
  }),
});
