// The endpoints of the Import and export screen.
import { importApi } from '@pedhi/core/api/office/imports';
import { implement } from '../../../http/route.ts';
import { audit } from '../../team/audit/audit.ts';
import { exportEverything } from './export-everything.ts';
import { exportList, templateOf } from './export-lists.ts';
import { importCustomers } from './import-customers.ts';
import { importProducts } from './import-products.ts';

export const importHandlers = implement(importApi, {
  importProducts,
  importCustomers,
  getImportTemplate: (scope, { kind }) => templateOf(scope, kind),

  async exportList(scope, { kind }) {
    await audit(scope, { action: 'records_exported', subject: kind });
    return exportList(scope, kind);
  },

  async exportEverything(scope, { cursor }) {
    const part = await exportEverything(scope, cursor);
    await audit(scope, { action: 'records_exported', subject: part.nextCursor ? 'part' : 'everything' });
    return part;
  },
});
