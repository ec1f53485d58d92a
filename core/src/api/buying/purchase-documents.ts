// The documents that a business sends to its suppliers, each a whole A4 page in HTML.
import { GOODS_APPS } from '../../rules/apps.ts';
import { endpoints } from '../endpoint.ts';
import * as field from '../fields.ts';

const DOCUMENT = { method: 'GET', apps: GOODS_APPS, input: field.byId, output: field.download } as const;

export const purchaseDocumentApi = endpoints({
  printPurchaseOrder: {
    ...DOCUMENT,
    path: '/purchase-orders/:id/document',
    summary: 'A purchase order to print',
    access: 'goods.receive',
  },
  printClaim: {
    ...DOCUMENT,
    path: '/claims/:id/document',
    summary: 'A claim to print',
    access: 'costs.read',
  },
  printPurchaseReturn: {
    ...DOCUMENT,
    path: '/purchase-returns/:id/document',
    summary: 'The debit note that goes with returned goods',
    access: 'costs.read',
  },
});
