// What a business spends other than on goods.
import { z } from 'zod';
import { ANY_APP } from '../../rules/apps.ts';
import { formatMonth, type Month } from '../../rules/calendar.ts';
import { EXPENSE_CATEGORIES } from '../../rules/expenses.ts';
import { DIRECT_METHODS } from '../../rules/payment-states.ts';
import { statementPeriod } from '../billing/ledger.ts';
import { bankAccountId } from '../billing/payments.ts';
import { endpoints } from '../endpoint.ts';
import * as field from '../fields.ts';
import { datedTableQuery, tablePageOf } from '../paging.ts';
import { problem } from '../problems.ts';
import { refusals } from '../refusals.ts';
import { fieldsOf, seenVersion, versioned } from '../versions.ts';

const category = z.enum(EXPENSE_CATEGORIES);

/** The printed tax may be this far from the rate's own, for a bill that was rounded. */
const ROUNDING = 1_00;

export const expenseFields = z
  .object({
    /** Today, unless given. */
    date: field.day.optional(),
    category,
    /** What was paid, with its tax. */
    amount: field.positivePaise,
    method: z.enum(DIRECT_METHODS),
    bankAccountId,
    paidTo: field.optional(field.name),
    note: field.note,
    gstRate: field.gstRate.default(0),
    /** The GST as printed, where part of the bill has none. */
    tax: field.positivePaise.nullish(),
    supplierGstin: field.optional(field.gstin),
    billNumber: field.optional(field.text(40)),
    /** For what the law gives no credit on, such as a car or personal use. */
    blocked: z.boolean().default(false),
  })
  .refine(
    ({ amount, gstRate, tax }) =>
      !tax || (tax < amount && !!gstRate && tax <= (amount * gstRate) / (100 + gstRate) + ROUNDING),
    problem(
      {
        en: 'That is more GST than this amount can hold at this rate.',
        hi: 'इस दर पर इस रकम में इतना GST नहीं हो सकता।',
      },
      'tax',
    ),
  )
  .refine(
    ({ gstRate, supplierGstin }) => !gstRate || !!supplierGstin,
    problem({ en: 'Enter the GSTIN printed on the bill.', hi: 'बिल पर छपा GSTIN लिखें।' }, 'supplierGstin'),
  )
  .refine(
    ({ gstRate, billNumber }) => !gstRate || !!billNumber,
    problem({ en: "Enter the bill's number.", hi: 'बिल का नंबर लिखें।' }, 'billNumber'),
  );
export type ExpenseFields = z.output<typeof expenseFields>;

export const expense = versioned(
  z.object({
    id: z.string(),
    date: z.string(),
    category,
    amount: z.number(),
    method: z.enum(DIRECT_METHODS),
    bankAccountId: z.string().nullable(),
    paidTo: z.string().nullable(),
    note: z.string().nullable(),
    gstRate: z.number(),
    supplierGstin: z.string().nullable(),
    billNumber: z.string().nullable(),
    taxable: z.number(),
    cgst: z.number(),
    sgst: z.number(),
    igst: z.number(),
    inputCredit: z.enum(['eligible', 'blocked', 'none']),
    /** What it takes off profit. */
    cost: z.number(),
    claimMonth: z.string(),
    cancelledAt: z.string().nullable(),
    cancelReason: z.string().nullable(),
  }),
  fieldsOf(expenseFields, 'taxable', 'inputCredit'),
);
export type Expense = z.infer<typeof expense>;

const READING = { method: 'GET', access: 'costs.read', apps: ANY_APP } as const;
const WRITING = { access: 'purchases.manage', apps: ANY_APP, output: expense } as const;

export const expenseApi = endpoints({
  listExpenses: {
    ...READING,
    path: '/expenses',
    summary: 'List expenses, latest day first',
    input: datedTableQuery('paidTo', 'amount').safeExtend({ category: category.optional() }),
    output: tablePageOf(expense),
  },
  getExpenseTotals: {
    ...READING,
    path: '/expense-totals',
    summary: 'Add up what was paid in each category, largest first',
    input: statementPeriod,
    output: z.object({ rows: z.array(z.object({ category, amount: z.number() })) }),
  },
  getExpense: {
    ...READING,
    path: '/expenses/:id',
    summary: 'Read an expense',
    input: field.byId,
    output: expense,
  },
  createExpense: {
    ...WRITING,
    method: 'POST',
    path: '/expenses',
    summary: 'Record an expense that has been paid',
    input: expenseFields,
    creates: true,
  },
  correctExpense: {
    ...WRITING,
    method: 'PUT',
    path: '/expenses/:id',
    summary: 'Correct an expense, until its month is filed',
    input: expenseFields.safeExtend({ id: field.id, ...seenVersion }),
  },
  cancelExpense: {
    ...WRITING,
    method: 'POST',
    path: '/expenses/:id/cancel',
    summary: 'Cancel an expense, until its month is filed',
    input: field.byId.extend({ reason: field.reason }),
  },
});

export const refuseExpense = refusals({
  expense_filed: ({ month }: { month: Month }) => ({
    status: 409,
    en: `Returns are marked as filed up to ${formatMonth(month)}, so this expense is locked. Reopen that month to change it.`,
    hi: `${formatMonth(month, 'hi')} तक के रिटर्न भरे हुए दर्ज हैं, इसलिए यह खर्च बदल नहीं सकता। इसे बदलने के लिए वह महीना फिर खोलें।`,
  }),
  expense_cancelled: () => ({
    status: 409,
    en: 'This expense has been cancelled.',
    hi: 'यह खर्च रद्द हो चुका है।',
  }),
  expense_entered: () => ({
    status: 409,
    field: 'billNumber',
    en: 'A bill with this number and GSTIN has been entered already this year.',
    hi: 'इस नंबर और GSTIN का बिल इस साल पहले ही दर्ज हो चुका है।',
  }),
});
