// The endpoints of the Import and export screen.
import { importApi } from '@pedhi/core/api/imports';
import { implement } from '../../http/route.ts';
import { exportEverything } from './export-everything.ts';
import { exportList, templateOf } from './export-lists.ts';
import { importCustomers } from './import-customers.ts';
import { importProducts } from './import-products.ts';

export const importHandlers = implement(importApi, {
  importProducts,
  importCustomers,
  getImportTemplate: (scope, { kind }) => templateOf(scope, kind),
  exportList: (scope, { kind }) => exportList(scope, kind),
  exportEverything: (scope, { cursor }) => exportEverything(scope, cursor),
});
