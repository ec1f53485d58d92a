// Products and customers as an import reads them: the empty template, and the full list.
import type { Download } from '@pedhi/core/api/fields';
import type { ImportKind } from '@pedhi/core/api/imports';
import { eq } from 'drizzle-orm';
import { customers } from '../../db/schema/customers.ts';
import { products } from '../../db/schema/products.ts';
import type { MemberScope } from '../../db/scope.ts';
import { csvDownload, withRows } from '../spreadsheets/csv.ts';
import type { Column } from './columns.ts';
import { customerColumns } from './customer-columns.ts';
import { productColumns } from './product-columns.ts';

export async function templateOf(scope: MemberScope, kind: ImportKind): Promise<Download> {
  const columns = kind === 'products' ? await productColumns(scope) : customerColumns(scope);
  return csvDownload(`${kind}-template.csv`, [
    columns.flatMap(({ heading, write, notInTemplate }) => (write && !notInTemplate ? heading : [])),
  ]);
}

function listFile<Saved>(
  fileName: string,
  columns: Column<unknown, Saved>[],
  records: Saved[],
): Promise<Download> {
  const written = columns.filter(({ write }) => write);
  const file = csvDownload(fileName, [written.map(({ heading }) => heading)]);
  return withRows(file, records, (record) => written.map(({ write }) => write?.(record)));
}

export async function exportList(scope: MemberScope, kind: ImportKind): Promise<Download> {
  const { db, today } = scope;
  const fileName = `${kind}-${today}.csv`;
  if (kind === 'products')
    return listFile(
      fileName,
      await productColumns(scope),
      await db.select().from(products).orderBy(products.searchText),
    );
  const outlets = await db
    .select()
    .from(customers)
    .where(eq(customers.guest, false))
    .orderBy(customers.searchText);
  return listFile(fileName, customerColumns(scope), outlets);
}
