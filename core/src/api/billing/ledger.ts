// What customers owe: in all, by age, and entry by entry.
import { z } from 'zod';
import { AGE_BANDS } from '../../rules/ageing.ts';
import { ANY_APP } from '../../rules/apps.ts';
import { endpoints } from '../endpoint.ts';
import * as field from '../fields.ts';
import { party } from './invoices.ts';
import { pageOf, pageQuery } from '../paging.ts';
import { problem } from '../problems.ts';
import { refusals } from '../refusals.ts';

export const LEDGER_KINDS = [
  'opening',
  'invoice',
  'invoice_cancelled',
  'credit_note',
  'debit_note',
  'debit_note_cancelled',
  'payment',
  'payment_reversed',
  'refund',
] as const;
export type LedgerKind = (typeof LEDGER_KINDS)[number];

export const LEDGER_VIEWS = ['overdue', 'over30', 'over60', 'over90', 'advance'] as const;
export type LedgerView = (typeof LEDGER_VIEWS)[number];

export const MAX_STATEMENT_LINES = 5000;

const ageing = z.record(z.enum(AGE_BANDS), z.number());

const ledgerRow = z.object({
  id: z.string(),
  name: z.string(),
  phone: z.string().nullable(),
  balance: z.number(),
  deliveredUnbilled: z.number(),
  /** The earliest due date among the unpaid invoices. */
  firstDueOn: z.string().nullable(),
});
export type LedgerRow = z.infer<typeof ledgerRow>;

const ledgerSummary = z.object({
  owed: z.number(),
  owedBy: z.number(),
  advances: z.number(),
  advancesOf: z.number(),
  ageing,
});
export type LedgerSummary = z.infer<typeof ledgerSummary>;

const standing = z.object({
  balance: z.number(),
  /** Goods delivered and not yet on an invoice, which the balance leaves out. */
  deliveredUnbilled: z.number(),
  ageing,
  /** Paid, and free to be set against dues. */
  advance: z.number(),
  /** Paid for orders that have no invoice yet. */
  held: z.number(),
  /** The advance that would be left once every due was met and delivered goods were billed. */
  refundable: z.number(),
});
export type Standing = z.infer<typeof standing>;

const statementLine = z.object({
  kind: z.enum(LEDGER_KINDS),
  recordId: z.string().nullable(),
  /** A document's number, or a payment's or refund's method. */
  reference: z.string().nullable(),
  /** The bank payment was a cheque. */
  cheque: z.boolean(),
  at: z.string(),
  /** Positive when the customer came to owe more. */
  amount: z.number(),
  balance: z.number(),
});
export type StatementLine = z.infer<typeof statementLine>;

const statement = z.object({
  customer: party.extend({ id: z.string(), balance: z.number() }),
  from: z.string(),
  to: z.string(),
  opening: z.number(),
  debits: z.number(),
  credits: z.number(),
  closing: z.number(),
  lines: z.array(statementLine),
});
export type Statement = z.infer<typeof statement>;

export const statementPeriod = z
  .object({ from: field.day.optional(), to: field.day.optional() })
  .refine(
    ({ from, to }) => !from || !to || from <= to,
    problem(
      { en: 'The last day cannot be before the first.', hi: 'आखिरी दिन पहले दिन से पहले नहीं हो सकता।' },
      'to',
    ),
  );
export type StatementPeriod = z.infer<typeof statementPeriod>;
export const statementQuery = statementPeriod.safeExtend({ id: field.id });

const READING = { method: 'GET', access: 'reports.read', apps: ANY_APP } as const;

export const ledgerApi = endpoints({
  listLedger: {
    ...READING,
    path: '/ledger',
    summary: 'List customers by what they owe, most first. A search finds those who owe nothing too',
    input: pageQuery.extend({ view: z.enum(LEDGER_VIEWS).optional() }),
    output: pageOf(ledgerRow),
  },
  getLedgerSummary: {
    ...READING,
    path: '/ledger/summary',
    summary: 'Read what all customers owe, and how old it is',
    input: field.nothing,
    output: ledgerSummary,
  },
  getStanding: {
    ...READING,
    path: '/customers/:id/standing',
    summary: "Read the age of a customer's dues, and their unused money",
    input: field.byId,
    output: standing,
  },
  getStatement: {
    ...READING,
    path: '/customers/:id/statement',
    summary: "Read a customer's entries with a running balance, oldest first",
    input: statementQuery,
    output: statement,
  },
  applyAdvance: {
    method: 'POST',
    path: '/customers/:id/apply-advance',
    summary: "Set a customer's advance against their dues, oldest first",
    access: 'payments.manage',
    apps: ANY_APP,
    input: field.byId,
    output: standing,
  },
});

export const refuseLedger = refusals({
  statement_too_long: () => ({
    status: 413,
    en: `A statement holds at most ${MAX_STATEMENT_LINES} entries. Choose a shorter period.`,
    hi: `एक स्टेटमेंट में अधिकतम ${MAX_STATEMENT_LINES} एंट्री आती हैं। छोटी अवधि चुनें।`,
  }),
});
