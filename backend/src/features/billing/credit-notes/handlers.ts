// The endpoints of credit notes.
import { creditNoteApi } from '@pedhi/core/api/billing/credit-notes';
import { creditByHand } from '../../../flows/credit-invoice.ts';
import { implement } from '../../../http/route.ts';
import { lockLiveInvoice } from '../invoices/invoices.ts';
import { getCreditNote, pageOfCreditNotes } from './read-credit-notes.ts';

export const creditNoteHandlers = implement(creditNoteApi, {
  listCreditNotes: ({ db }, query) => pageOfCreditNotes(db, query),

  getCreditNote: (scope, { id }) => getCreditNote(scope, id),

  async createCreditNote(scope, { invoiceId, ...credit }) {
    const { id } = await creditByHand(scope, await lockLiveInvoice(scope, invoiceId), credit);
    return getCreditNote(scope, id);
  },
});
