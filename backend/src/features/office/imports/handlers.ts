// The endpoints of the Import and export screen.
import { purchaseFileApi } from '@pedhi/core/api/buying/purchase-files';
import { importApi } from '@pedhi/core/api/office/imports';
import type { MemberScope } from '../../../db/scope.ts';
import { carryTaxToOrders } from '../../../flows/retax-orders.ts';
import { implement } from '../../../http/route.ts';
import { audit } from '../../team/audit/audit.ts';
import { CUSTOMER_BILLS, SUPPLIER_BILLS } from './bill-books.ts';
import { exportEverything } from './export-everything.ts';
import { exportList, templateOf } from './export-lists.ts';
import { importBills } from './import-bills.ts';
import { importCustomers } from './import-customers.ts';
import { importProducts } from './import-products.ts';
import { importSuppliers } from './import-suppliers.ts';
import type { Upload } from './plan.ts';
import { readPurchaseLines } from './read-purchase-lines.ts';

/** A file may correct a customer's state or a product's rate. */
function reachingOrders<Result extends { updated: number }>(
  run: (scope: MemberScope, upload: Upload) => Promise<Result>,
): typeof run {
  return async (scope, upload) => {
    const result = await run(scope, upload);
    if (!upload.dryRun && result.updated > 0) await carryTaxToOrders(scope);
    return result;
  };
}

export const purchaseFileHandlers = implement(purchaseFileApi, { readPurchaseLines });

export const importHandlers = implement(importApi, {
  importProducts: reachingOrders(importProducts),
  importCustomers: reachingOrders(importCustomers),
  importSuppliers,
  importCustomerBills: (scope, upload) => importBills(scope, upload, CUSTOMER_BILLS),
  importSupplierBills: (scope, upload) => importBills(scope, upload, SUPPLIER_BILLS),
  getImportTemplate: (scope, { kind, format }) => templateOf(scope, kind, format),

  async exportList(scope, { kind, format }) {
    await audit(scope, { action: 'records_exported', subject: kind });
    return exportList(scope, kind, format);
  },

  async exportEverything(scope, { cursor }) {
    const part = await exportEverything(scope, cursor);
    await audit(scope, { action: 'records_exported', subject: part.nextCursor ? 'part' : 'everything' });
    return part;
  },
});
