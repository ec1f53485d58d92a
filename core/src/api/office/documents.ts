// Printable documents. Each is a whole A4 page in HTML, which the phone turns into a PDF.
import { z } from 'zod';
import { ANY_APP, DISTRIBUTION, GOODS_APPS } from '../../rules/apps.ts';
import { endpoints } from '../endpoint.ts';
import * as field from '../fields.ts';
import { statementQuery } from '../billing/ledger.ts';

const DOCUMENT = { method: 'GET', apps: ANY_APP, input: field.byId, output: field.download } as const;

export const documentApi = endpoints({
  printInvoice: {
    ...DOCUMENT,
    path: '/invoices/:id/document',
    summary: "An invoice's original, or all three copies",
    access: 'invoices.manage',
    input: field.byId.extend({ allCopies: field.flag.optional() }),
  },
  printCreditNote: {
    ...DOCUMENT,
    path: '/credit-notes/:id/document',
    summary: 'A credit note to print',
    access: 'invoices.manage',
  },
  printReceipt: {
    ...DOCUMENT,
    path: '/payments/:id/receipt',
    summary: "A payment's receipt; a salesperson gets only their own",
    access: 'payments.collect',
  },
  printDeposit: {
    ...DOCUMENT,
    path: '/holdings/:id/deposits/receipt',
    summary: "The receipt for one of a customer's deposits, taken or returned",
    access: 'customers.manage',
    apps: DISTRIBUTION,
    input: field.byId.extend({ seq: z.coerce.number().pipe(z.int().positive()) }),
  },
  printStatement: {
    ...DOCUMENT,
    path: '/customers/:id/statement/document',
    summary: "A customer's statement to print",
    access: 'reports.read',
    input: statementQuery,
  },
  printPackingSlip: {
    ...DOCUMENT,
    path: '/orders/:id/packing-slip',
    summary: "An order's packing slip",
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
