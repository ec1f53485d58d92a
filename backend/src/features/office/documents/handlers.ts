// The endpoints of printable documents.
import { purchaseDocumentApi } from '@pedhi/core/api/buying/purchase-documents';
import { vanDocumentApi } from '@pedhi/core/api/field/van-sales';
import { documentApi } from '@pedhi/core/api/office/documents';
import { creditNoteLines } from '../../../db/schema/credit-notes.ts';
import { invoiceLines } from '../../../db/schema/invoices.ts';
import { implement } from '../../../http/route.ts';
import { collectionSheetDocument, depositSlipDocument } from './collection-documents.ts';
import { claimDocument } from './claim-document.ts';
import { creditNoteDocument } from './credit-note-document.tsx';
import { invoiceDocument } from './invoice-document.tsx';
import { queueIfLong } from './long-documents.ts';
import { challanDocument, packingSlipDocument } from './order-documents.ts';
import { purchaseOrderDocument, purchaseReturnDocument } from './purchase-documents.ts';
import { depositDocument, receiptDocument } from './receipt-document.ts';
import { statementDocument } from './statement-document.ts';
import { vanChallanDocument } from './van-challan.ts';

export const documentHandlers = implement(documentApi, {
  async printInvoice(scope, { id, allCopies }) {
    await queueIfLong(scope, invoiceLines.invoiceId, id);
    return invoiceDocument(scope, id, allCopies);
  },
  async printCreditNote(scope, { id }) {
    await queueIfLong(scope, creditNoteLines.creditNoteId, id);
    return creditNoteDocument(scope, id);
  },
  printReceipt: (scope, { id }) => receiptDocument(scope, id),
  printDeposit: (scope, { id, seq }) => depositDocument(scope, id, seq),
  printStatement: (scope, { id, ...period }) => statementDocument(scope, id, period),
  printCollectionSheet: collectionSheetDocument,
  printDepositSlip: (scope, { id }) => depositSlipDocument(scope, id),
  printPackingSlip: (scope, { id }) => packingSlipDocument(scope, id),
  printChallan: (scope, { id }) => challanDocument(scope, id),
});

export const purchaseDocumentHandlers = implement(purchaseDocumentApi, {
  printPurchaseOrder: (scope, { id }) => purchaseOrderDocument(scope, id),
  printClaim: (scope, { id }) => claimDocument(scope, id),
  printPurchaseReturn: (scope, { id }) => purchaseReturnDocument(scope, id),
});

export const vanDocumentHandlers = implement(vanDocumentApi, {
  printVanChallan: (scope, { id }) => vanChallanDocument(scope, id),
});
