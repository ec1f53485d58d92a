// What the imports of customers, suppliers and their bills share.
import type { DuesImportResult, Upload } from '@pedhi/core/api/office/imports';
import { sumBy } from '@pedhi/core/rules/exact';
import { isAmong } from '../../../db/rows.ts';
import { suppliers } from '../../../db/schema/suppliers.ts';
import type { Scope } from '../../../db/scope.ts';
import type { SupplierRow } from '../../buying/suppliers/suppliers.ts';

/** Suppliers are few and no sale waits for one, so an import that saves locks them as it reads them. */
export function readSuppliers(
  { db }: Scope,
  { dryRun }: Pick<Upload, 'dryRun'>,
  ids?: string[],
): Promise<SupplierRow[]> {
  const read = db
    .select()
    .from(suppliers)
    .where(ids && isAmong(suppliers.id, ids))
    .orderBy(suppliers.id);
  return dryRun ? read : read.for('no key update');
}

export function duesTotals(amounts: number[]): Pick<DuesImportResult, 'openingDues' | 'openingAdvances'> {
  return {
    openingDues: sumBy(amounts, (amount) => Math.max(amount, 0)),
    openingAdvances: sumBy(amounts, (amount) => Math.max(-amount, 0)),
  };
}
