// The endpoints of printable documents.
import { purchaseDocumentApi } from '@pedhi/core/api/buying/purchase-documents';
import { vanDocumentApi } from '@pedhi/core/api/field/van-sales';
import { documentApi } from '@pedhi/core/api/office/documents';
import type { Download } from '@pedhi/core/api/fields';
import { letterheadApi, printRunApi } from '@pedhi/core/api/office/printing';
import type { Paper } from '@pedhi/core/rules/paper';
import { creditNoteLines } from '../../../db/schema/credit-notes.ts';
import { invoiceLines } from '../../../db/schema/invoices.ts';
import type { MemberScope } from '../../../db/scope.ts';
import { implement, type Route } from '../../../http/route.ts';
import { collectionSheetDocument, depositSlipDocument } from './collection-documents.ts';
import { claimDocument } from './claim-document.ts';
import { creditNoteDocument } from './credit-note-document.tsx';
import { invoiceDocument } from './invoice-document.tsx';
import { getLetterhead, removeLetterheadPicture, setLetterheadPicture } from './letterhead.ts';
import { loadSheetDocument } from './load-sheet-document.ts';
import { queueIfLong } from './long-documents.ts';
import { challanDocument, packingSlipDocument } from './order-documents.ts';
import { invoiceRun, packingSlipRun } from './print-runs.ts';
import { purchaseOrderDocument, purchaseReturnDocument } from './purchase-documents.ts';
import { depositDocument, receiptDocument } from './receipt-document.ts';
import { onStationery } from './stationery.ts';
import { statementDocument } from './statement-document.ts';
import { vanChallanDocument } from './van-challan.ts';

const salesHandlers = implement(documentApi, {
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

const purchaseHandlers = implement(purchaseDocumentApi, {
  printPurchaseOrder: (scope, { id }) => purchaseOrderDocument(scope, id),
  printClaim: (scope, { id }) => claimDocument(scope, id),
  printPurchaseReturn: (scope, { id }) => purchaseReturnDocument(scope, id),
});

const vanHandlers = implement(vanDocumentApi, {
  printVanChallan: (scope, { id }) => vanChallanDocument(scope, id),
});

const runHandlers = implement(printRunApi, {
  printInvoices: invoiceRun,
  printPackingSlips: (scope, { orderIds }) => packingSlipRun(scope, orderIds),
  printLoadSheet: loadSheetDocument,
});

/** Puts a route's document on the paper that was asked for, with the business's logo and signature. */
function withStationery({ endpoint, handle }: Route): Route {
  return {
    endpoint,
    handle: async (scope: MemberScope, input) =>
      onStationery(scope, (await handle(scope, input)) as Download, input.paper as Paper | undefined),
  };
}

export const documentHandlers = [
  ...[...salesHandlers, ...purchaseHandlers, ...vanHandlers, ...runHandlers].map(withStationery),
  ...implement(letterheadApi, { getLetterhead, setLetterheadPicture, removeLetterheadPicture }),
];
