// Keeps an uploaded GSTR-2B, or one part of it.
import { randomUUID } from 'node:crypto';
import { refuseGstr2b } from '@pedhi/core/api/office/gstr2b';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { inBatches } from '../../../batches.ts';
import { found } from '../../../db/prepared.ts';
import { insertRows } from '../../../db/rows.ts';
import { gstr2bDocuments, gstr2bMonths } from '../../../db/schema/input-credit.ts';
import type { Scope } from '../../../db/scope.ts';
import { filingGstin } from '../reports/filer.ts';
import type { Gstr2bFile } from './read-file.ts';

const insertDocuments = insertRows(gstr2bDocuments);
const ROWS_AT_ONCE = 2000;

/**
 * A statement generated on another day replaces the whole month. One of the same day is a further part, and replaces
 * only an earlier upload with which it has a document in common.
 */
export async function storeGstr2b(scope: Scope, file: Gstr2bFile): Promise<void> {
  const { db } = scope;
  const { gstin, month, generatedOn } = file;
  if (gstin !== filingGstin(scope)) throw refuseGstr2b.gstr2b_of_another({ gstin });
  const thisMonth = eq(gstr2bMonths.month, month);
  await db.insert(gstr2bMonths).values({ month, generatedOn }).onConflictDoNothing();
  const stored = found(await db.select().from(gstr2bMonths).where(thisMonth).for('update'));
  if (generatedOn && stored.generatedOn && generatedOn < stored.generatedOn)
    throw refuseGstr2b.gstr2b_outdated();
  await db.update(gstr2bMonths).set({ generatedOn }).where(thisMonth);

  const documents = new Map(file.documents.map((document) => [document.key, document]));
  const ofMonth = eq(gstr2bDocuments.month, month);
  const overlapping = db
    .select({ part: gstr2bDocuments.part })
    .from(gstr2bDocuments)
    .where(and(ofMonth, sql`${gstr2bDocuments.key} = any(${sql.param([...documents.keys()])})`));
  await db
    .delete(gstr2bDocuments)
    .where(
      and(
        ofMonth,
        generatedOn === stored.generatedOn ? inArray(gstr2bDocuments.part, overlapping) : undefined,
      ),
    );
  const part = randomUUID();
  for await (const batch of inBatches([...documents.values()], ROWS_AT_ONCE))
    await insertDocuments(
      db,
      batch.map((document) => ({ ...document, month, part })),
    );
}
