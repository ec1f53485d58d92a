// The endpoints of printable documents.
import { documentApi } from '@pedhi/core/api/documents';
import { implement } from '../../http/route.ts';
import { creditNoteDocument } from './credit-note-document.tsx';
import { invoiceDocument } from './invoice-document.tsx';
import { challanDocument, packingSlipDocument } from './order-documents.ts';
import { depositDocument, receiptDocument } from './receipt-document.ts';
import { statementDocument } from './statement-document.ts';

export const documentHandlers = implement(documentApi, {
  printInvoice: (scope, { id, allCopies }) => invoiceDocument(scope, id, allCopies),
  printCreditNote: (scope, { id }) => creditNoteDocument(scope, id),
  printReceipt: (scope, { id }) => receiptDocument(scope, id),
  printDeposit: (scope, { id, seq }) => depositDocument(scope, id, seq),
  printStatement: (scope, { id, ...period }) => statementDocument(scope, id, period),
  printPackingSlip: (scope, { id }) => packingSlipDocument(scope, id),
  printChallan: (scope, { id }) => challanDocument(scope, id),
});
