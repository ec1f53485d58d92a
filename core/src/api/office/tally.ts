// The books as files for Tally to import.
import { z } from 'zod';
import { ANY_APP } from '../../rules/apps.ts';
import { groupDigits } from '../../rules/money.ts';
import { statementPeriod } from '../billing/ledger.ts';
import { endpoints } from '../endpoint.ts';
import * as field from '../fields.ts';
import { pageOf, pageQuery } from '../paging.ts';
import { refusals } from '../refusals.ts';

export const MOST_VOUCHERS = 100_000;

const ledger = z.object({ account: z.string(), name: z.string(), group: z.string() });
export type TallyLedger = z.infer<typeof ledger>;

const BOOKS = { access: 'costs.read', apps: ANY_APP } as const;
const FILE = { ...BOOKS, method: 'GET', output: field.download, heavy: true } as const;

export const tallyApi = endpoints({
  getTallyMasters: {
    ...FILE,
    path: '/tally/masters',
    summary: "Download the ledgers that a range's vouchers use, as Tally XML",
    input: statementPeriod.safeExtend({
      /** Adds what each party owed, or was owed, before `from`. */
      withOpening: field.flag.default(false),
    }),
  },
  getTallyVouchers: {
    ...FILE,
    path: '/tally/vouchers',
    summary: "Download a range's vouchers as Tally XML. Each has the same id in every file",
    input: statementPeriod,
  },
  listTallyLedgers: {
    ...BOOKS,
    method: 'GET',
    path: '/tally/ledgers',
    summary: "List the ledgers' names in Tally. Customers and suppliers are listed only when searched for",
    input: pageQuery,
    output: pageOf(ledger),
  },
  nameTallyLedger: {
    ...BOOKS,
    access: 'purchases.manage',
    method: 'PUT',
    path: '/tally/ledgers',
    summary: 'Give a ledger the name that it has in Tally',
    input: z.object({ account: field.text(60), name: field.name }),
    output: ledger,
  },
});

export const refuseTally = refusals({
  too_many_vouchers: () => ({
    status: 413,
    en: `These days have over ${groupDigits(MOST_VOUCHERS)} vouchers. Choose fewer days.`,
    hi: `इन दिनों में ${groupDigits(MOST_VOUCHERS)} से ज़्यादा वाउचर हैं। कम दिन चुनें।`,
  }),
  ledger_name_taken: () => ({
    status: 409,
    field: 'name',
    en: 'A ledger of another kind, or of another party, has that name.',
    hi: 'यह नाम किसी और तरह के लेजर या किसी और पार्टी का है।',
  }),
});
