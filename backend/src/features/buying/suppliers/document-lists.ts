// What the lists of bills, receipts, notes, payments and orders have in common.
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { suppliers } from '../../../db/schema/suppliers.ts';
import { hasEveryWord } from '../../../db/word-search.ts';

export const supplierName = suppliers.name;

/** Looks in the supplier's name and in the document's numbers. The select must join `suppliers`. */
export function bySupplierOr(...numbers: PgColumn[]): (pattern: SQL) => SQL {
  return hasEveryWord(
    sql`lower(concat_ws(' ', ${sql.join([suppliers.name, ...numbers] as SQLWrapper[], sql`, `)}))`,
  );
}
