// The cash book and the book of each bank account, and money moved between them.
import { z } from 'zod';
import { ANY_APP } from '../../rules/apps.ts';
import { BOOK_ENTRY_KINDS, MOVABLE_KINDS } from '../../rules/money-accounts.ts';
import { statementPeriod } from '../billing/ledger.ts';
import { bankAccountId } from '../billing/payments.ts';
import { endpoints } from '../endpoint.ts';
import * as field from '../fields.ts';
import { pageOf, pageQuery } from '../paging.ts';
import { problem } from '../problems.ts';
import { refusals } from '../refusals.ts';
import { fieldsOf, seenVersion, versioned } from '../versions.ts';

const accountFields = z.object({
  name: field.name,
  /** The balance at the start of `openedOn`, negative for an overdraft. Entries before that day are left out. */
  opening: field.signedPaise.optional(),
  openedOn: field.day.nullish(),
});
const accountChanges = accountFields.partial().extend({ archived: z.boolean().optional() });

export const moneyAccount = versioned(
  z.object({
    id: z.string(),
    /** Null for the cash box, and for the main bank account until it is named. */
    name: z.string().nullable(),
    opening: z.number(),
    openedOn: z.string().nullable(),
    archived: z.boolean(),
  }),
  fieldsOf(accountChanges),
);
export type MoneyAccount = z.infer<typeof moneyAccount>;

const bookEntry = z.object({
  id: z.string(),
  kind: z.enum(BOOK_ENTRY_KINDS),
  /** The payment, expense or transfer. For a deposit it is the customer, and for a hand-over the member. */
  recordId: z.string(),
  day: z.string(),
  /** Negative for money that went out. */
  amount: z.number(),
  balance: z.number(),
  party: z.string().nullable(),
  /** An expense's category, or the id of a transfer's other account. */
  detail: z.string().nullable(),
  note: z.string().nullable(),
});
export type BookEntry = z.infer<typeof bookEntry>;

/** A side that is left out is outside the trade: the Owner's own money, a loan, or tax paid. */
export const newTransfer = z
  .object({
    fromId: field.id.nullish(),
    toId: field.id.nullish(),
    amount: field.positivePaise,
    date: field.day.optional(),
    note: field.note,
  })
  .refine(
    ({ fromId, toId }) => (fromId ?? null) !== (toId ?? null),
    problem({ en: 'Choose two different places.', hi: 'दो अलग-अलग जगहें चुनें।' }, 'toId'),
  );

const transfer = z.object({
  id: z.string(),
  fromId: z.string().nullable(),
  toId: z.string().nullable(),
  amount: z.number(),
  date: z.string(),
  note: z.string().nullable(),
  cancelledAt: z.string().nullable(),
});

const READING = { method: 'GET', access: 'costs.read', apps: ANY_APP } as const;
const WRITING = { method: 'POST', access: 'purchases.manage', apps: ANY_APP } as const;
const bookPeriod = statementPeriod.safeExtend({ id: field.id });

export const moneyAccountApi = endpoints({
  listMoneyAccounts: {
    ...READING,
    path: '/money-accounts',
    summary: 'List the cash box, the main bank account, and then any other bank accounts',
    input: field.nothing,
    output: pageOf(moneyAccount),
  },
  getMoneyBalances: {
    ...READING,
    path: '/money-balances',
    summary: 'Read what each account holds now, and the cash that is still with staff',
    input: field.nothing,
    output: z.object({
      accounts: z.array(z.object({ id: z.string(), balance: z.number() })),
      withStaff: z.number(),
    }),
  },
  createBankAccount: {
    ...WRITING,
    path: '/money-accounts',
    summary: 'Add a further bank account',
    input: accountFields,
    output: moneyAccount,
    creates: true,
  },
  updateMoneyAccount: {
    ...WRITING,
    method: 'PATCH',
    path: '/money-accounts/:id',
    summary: "Change an account's name or opening balance, or archive it",
    input: accountChanges.extend({ id: field.id, ...seenVersion }),
    output: moneyAccount,
  },
  getBookTotals: {
    ...READING,
    path: '/money-accounts/:id/totals',
    summary: "Read an account's opening and closing balance for a period, and what came in and went out",
    input: bookPeriod,
    output: z.object({ opening: z.number(), moneyIn: z.number(), moneyOut: z.number(), closing: z.number() }),
  },
  listBookEntries: {
    ...READING,
    path: '/money-accounts/:id/entries',
    summary: "List an account's entries with the balance after each, newest first",
    input: bookPeriod.safeExtend(pageQuery.shape),
    output: pageOf(bookEntry),
  },
  moveBookEntry: {
    ...WRITING,
    path: '/book-entries/:recordId/move',
    summary: 'Put a payment, refund or expense that was not in cash in another bank account',
    input: z.object({ kind: z.enum(MOVABLE_KINDS), recordId: field.id, bankAccountId }),
    output: field.done,
  },
  createTransfer: {
    ...WRITING,
    path: '/money-transfers',
    summary: 'Move money between accounts, or into or out of the business',
    input: newTransfer,
    output: transfer,
    creates: true,
  },
  cancelTransfer: {
    ...WRITING,
    path: '/money-transfers/:id/cancel',
    summary: 'Cancel a mistaken transfer',
    input: field.byId.extend({ reason: field.reason }),
    output: transfer,
  },
});

export const refuseMoney = refusals({
  account_name_taken: () => ({
    status: 409,
    field: 'name',
    en: 'Another account has this name.',
    hi: 'इस नाम का खाता पहले से है।',
  }),
  account_always_open: () => ({
    status: 409,
    en: 'The cash box and the main bank account cannot be archived.',
    hi: 'नकद और मुख्य बैंक खाता आर्काइव नहीं हो सकते।',
  }),
  too_many_accounts: ({ most }: { most: number }) => ({
    status: 409,
    en: `A business can have at most ${most} bank accounts.`,
    hi: `एक व्यापार में अधिकतम ${most} बैंक खाते हो सकते हैं।`,
  }),
  day_to_come: ({ field: name }: { field: string }) => ({
    status: 400,
    field: name,
    en: 'Choose today or an earlier day.',
    hi: 'आज या उससे पहले का दिन चुनें।',
  }),
});
