// The endpoint of debit notes.
import { debitNoteApi } from '@pedhi/core/api/billing/debit-notes';
import { implement } from '../../../http/route.ts';
import { getInvoice } from '../invoices/read-invoice.ts';
import { issueDebitNote } from './debit-notes.ts';

export const debitNoteHandlers = implement(debitNoteApi, {
  createDebitNote: async (scope, wanted) => getInvoice(scope, (await issueDebitNote(scope, wanted)).id),
});
