// Printable documents. Each is a whole page in HTML, which the app prints or turns into a PDF.
import { z } from 'zod';
import { ANY_APP, DISTRIBUTION, GOODS_APPS } from '../../rules/apps.ts';
import { PAPERS } from '../../rules/paper.ts';
import { endpoints } from '../endpoint.ts';
import * as field from '../fields.ts';
import { ledgerPart, statementQuery } from '../billing/ledger.ts';
import { problem } from '../problems.ts';

/** A4 unless it is given. */
export const onPaper = { paper: z.enum(PAPERS).optional() };
const byIdOnPaper = field.byId.extend(onPaper);

const DOCUMENT = { method: 'GET', apps: ANY_APP, input: field.byId, output: field.download } as const;

export const documentApi = endpoints({
  printInvoice: {
    ...DOCUMENT,
    path: '/invoices/:id/document',
    summary: "An invoice's original, or all three copies",
    access: 'invoices.manage',
    input: byIdOnPaper.extend({ allCopies: field.flag.optional() }),
  },
  printCreditNote: {
    ...DOCUMENT,
    path: '/credit-notes/:id/document',
    summary: 'A credit note to print',
    input: byIdOnPaper,
    access: 'invoices.manage',
  },
  printReceipt: {
    ...DOCUMENT,
    path: '/payments/:id/receipt',
    summary: "A payment's receipt; a salesperson gets only their own",
    input: byIdOnPaper,
    access: 'payments.collect',
  },
  printDeposit: {
    ...DOCUMENT,
    path: '/holdings/:id/deposits/receipt',
    summary: "The receipt for one of a customer's deposits, taken or returned",
    access: 'customers.manage',
    apps: DISTRIBUTION,
    input: byIdOnPaper.extend({ seq: z.coerce.number().pipe(z.int().positive()) }),
  },
  printStatement: {
    ...DOCUMENT,
    path: '/customers/:id/statement/document',
    summary: "A customer's statement to print",
    access: 'reports.read',
    input: statementQuery,
  },
  printCollectionSheet: {
    ...DOCUMENT,
    path: '/ledger/collection-sheet',
    summary: "The unpaid bills of a route's or a salesperson's outlets, with room to write what is collected",
    access: 'reports.read',
    apps: DISTRIBUTION,
    input: ledgerPart.refine(
      ({ routeId, salespersonId }) => !!(routeId ?? salespersonId),
      problem({ en: 'Choose a route or a salesperson.', hi: 'रूट या सेल्समैन चुनें।' }, 'routeId'),
    ),
  },
  printDepositSlip: {
    ...DOCUMENT,
    path: '/deposit-slips/:id/document',
    summary: 'A deposit slip of cheques, to take to the bank',
    access: 'payments.manage',
  },
  printPackingSlip: {
    ...DOCUMENT,
    path: '/orders/:id/packing-slip',
    summary: "An order's packing slip",
    input: byIdOnPaper,
    access: 'orders.manage',
    apps: GOODS_APPS,
  },
  printChallan: {
    ...DOCUMENT,
    path: '/orders/:id/challan',
    summary: "An order's delivery challan, in three copies",
    access: 'orders.manage',
    apps: GOODS_APPS,
  },
});
