// What customers owe: in all, by age, and entry by entry.
import { z } from 'zod';
import { AGE_BANDS } from '../../rules/ageing.ts';
import { ANY_APP, DISTRIBUTION } from '../../rules/apps.ts';
import { endpoints } from '../endpoint.ts';
import * as field from '../fields.ts';
import { party } from './invoices.ts';
import { dateRange, tablePageOf, tableQuery } from '../paging.ts';
import { problem } from '../problems.ts';
import { refusals } from '../refusals.ts';
import { BILL_KINDS } from '../../rules/unpaid-bills.ts';
import { seenVersion, versioned } from '../versions.ts';
import type { Wording } from '../../rules/language.ts';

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
  /** Written only beside the bounce of a cheque that had never been credited, so that the two cancel out. */
  'cheque_presented',
  'cheque_bounced',
  'bounce_charge',
  'bounce_charge_waived',
] as const;
export type LedgerKind = (typeof LEDGER_KINDS)[number];

export const LEDGER_KIND_NAMES = {
  'kind.opening': { en: 'Opening dues', hi: 'पुराना बकाया' },
  'kind.invoice': { en: 'Invoice', hi: 'इनवॉइस' },
  'kind.debit_note': { en: 'Debit note', hi: 'डेबिट नोट' },
  'kind.debit_note_cancelled': { en: 'Debit note cancelled', hi: 'डेबिट नोट रद्द' },
  'kind.invoice_cancelled': { en: 'Invoice cancelled', hi: 'इनवॉइस रद्द' },
  'kind.credit_note': { en: 'Credit note', hi: 'क्रेडिट नोट' },
  'kind.payment': { en: 'Payment', hi: 'भुगतान' },
  'kind.payment_reversed': { en: 'Payment reversed', hi: 'भुगतान पलटा' },
  'kind.refund': { en: 'Refund', hi: 'रिफ़ंड' },
  'kind.cheque_presented': { en: 'Cheque', hi: 'चेक' },
  'kind.cheque_bounced': { en: 'Cheque bounced', hi: 'चेक बाउंस' },
  'kind.bounce_charge': { en: 'Bounce charge', hi: 'चेक बाउंस का शुल्क' },
  'kind.bounce_charge_waived': { en: 'Bounce charge waived', hi: 'बाउंस का शुल्क माफ़' },
} satisfies Record<`kind.${LedgerKind}`, Wording>;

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
  /** The earliest due date among the unpaid bills. */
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

export const statementPeriod = dateRange;
export type StatementPeriod = z.infer<typeof statementPeriod>;
export const statementQuery = statementPeriod.safeExtend({ id: field.id });

export const unpaidBills = z.object({
  /** The oldest, up to the most that a payment can choose. */
  bills: z.array(
    z.object({
      id: z.string(),
      kind: z.enum(BILL_KINDS),
      number: z.string().nullable(),
      date: z.string().nullable(),
      dueOn: z.string().nullable(),
      total: z.number(),
      amount: z.number(),
    }),
  ),
  /** Cheques that have been taken and have not cleared, which the bills do not count yet. */
  chequesPending: z.number(),
});
export type UnpaidBills = z.infer<typeof unpaidBills>;

export const MAX_OPENING_BILLS = 500;

export const openingBill = z
  .object({
    /** Keeps what was paid against a bill whose number is being corrected. */
    id: field.id.optional(),
    number: field.text(40),
    date: field.day,
    /** Left out, it follows from the customer's credit days. */
    dueOn: field.day.nullish(),
    /** What was unpaid of it when the business came to Pedhi. */
    amount: field.positivePaise,
  })
  .refine(
    ({ date, dueOn }) => !dueOn || dueOn >= date,
    problem(
      { en: 'A bill cannot be due before its date.', hi: 'बिल अपनी तारीख से पहले देय नहीं हो सकता।' },
      'dueOn',
    ),
  );
export type OpeningBill = z.output<typeof openingBill>;

export const openingBills = versioned(
  z.object({
    id: z.string(),
    bills: z.array(
      z.object({
        id: z.string(),
        number: z.string(),
        date: z.string(),
        dueOn: z.string(),
        amount: z.number(),
      }),
    ),
    undated: z.number(),
  }),
  ({ bills, undated }) => [bills, undated],
);
export type OpeningBills = z.infer<typeof openingBills>;

/** Narrows the ledger to the outlets of a route, or of all of a salesperson's routes. */
export const ledgerPart = z.object({ routeId: field.id.optional(), salespersonId: field.id.optional() });
export type LedgerPart = z.infer<typeof ledgerPart>;

const partDues = z.object({
  id: z.string(),
  name: z.string(),
  /** Null unless the row is a route. */
  salespersonName: z.string().nullable(),
  outlets: z.number(),
  owed: z.number(),
  overdue: z.number(),
});
export type PartDues = z.infer<typeof partDues>;

const READING = { method: 'GET', access: 'reports.read', apps: ANY_APP } as const;

export const ledgerApi = endpoints({
  listLedger: {
    ...READING,
    path: '/ledger',
    summary: 'List customers by what they owe, most first. A search finds those who owe nothing too',
    input: tableQuery('name', 'balance').extend({
      view: z.enum(LEDGER_VIEWS).optional(),
      ...ledgerPart.shape,
    }),
    output: tablePageOf(ledgerRow),
  },
  getLedgerSummary: {
    ...READING,
    path: '/ledger/summary',
    summary: 'Read what all customers owe, and how old it is',
    input: field.nothing,
    output: ledgerSummary,
  },
  getLedgerByRoute: {
    ...READING,
    path: '/ledger/routes',
    summary: 'Read what is owed on each route, and by the outlets of each salesperson',
    apps: DISTRIBUTION,
    input: field.nothing,
    output: z.object({ routes: z.array(partDues), salespeople: z.array(partDues) }),
  },
  getUnpaidBills: {
    ...READING,
    path: '/customers/:id/unpaid-bills',
    summary: "Read a customer's unpaid bills, in the order in which payments meet them",
    access: 'payments.collect',
    input: field.byId,
    output: unpaidBills,
  },
  getOpeningBills: {
    ...READING,
    path: '/customers/:id/opening-bills',
    summary: "Read a customer's opening dues bill by bill",
    input: field.byId,
    output: openingBills,
  },
  setOpeningBills: {
    method: 'PUT',
    path: '/customers/:id/opening-bills',
    summary:
      "Set a customer's opening dues to these bills and an undated amount, which if negative is an advance",
    access: 'payments.manage',
    apps: ANY_APP,
    input: field.byId.extend({
      bills: z.array(openingBill).max(MAX_OPENING_BILLS),
      undated: field.signedPaise.default(0),
      ...seenVersion,
    }),
    output: openingBills,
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
  opening_bill_twice: ({ number }: { number: string }) => ({
    status: 400,
    en: `Bill ${number} is listed twice.`,
    hi: `बिल ${number} दो बार लिखा है।`,
  }),
  opening_bill_in_future: ({ number }: { number: string }) => ({
    status: 400,
    en: `Bill ${number} is dated after today.`,
    hi: `बिल ${number} की तारीख आज के बाद की है।`,
  }),
  statement_too_long: () => ({
    status: 413,
    en: `A statement holds at most ${MAX_STATEMENT_LINES} entries. Choose a shorter period.`,
    hi: `एक स्टेटमेंट में अधिकतम ${MAX_STATEMENT_LINES} एंट्री आती हैं। छोटी अवधि चुनें।`,
  }),
});
