// The endpoints of GSTR-2B.
import { DONE } from '@pedhi/core/api/fields';
import { gstr2bApi } from '@pedhi/core/api/office/gstr2b';
import { refuse } from '@pedhi/core/api/refusals';
import { taxPeriod } from '@pedhi/core/rules/tax-periods';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { requirePosition, toCursor } from '../../../db/cursors.ts';
import { expenses } from '../../../db/schema/expenses.ts';
import { gstr2bDecisions, gstr2bDocuments } from '../../../db/schema/input-credit.ts';
import { purchaseBills, supplierNotes } from '../../../db/schema/purchase-bills.ts';
import { implement } from '../../../http/route.ts';
import { switchOnFeature } from '../../team/businesses/trade-features.ts';
import { matchesOf } from './matches.ts';
import { readGstr2b } from './read-file.ts';
import { storeGstr2b } from './store-file.ts';

export const gstr2bHandlers = implement(gstr2bApi, {
  async importGstr2b(scope, { file }) {
    const statements = await readGstr2b(file);
    for (const statement of statements) await storeGstr2b(scope, statement);
    const [{ month }] = statements;
    const matches = await matchesOf(scope, taxPeriod({ month }));
    await switchOnFeature(scope, 'buying');
    return { month, ...matches };
  },

  getGstr2b: (scope, period) => matchesOf(scope, taxPeriod(period)),

  async listGstr2bRows(scope, { status, q = '', cursor, limit, ...period }) {
    const start = cursor ? requirePosition(cursor, z.int().min(0)) : 0;
    const wanted = (await matchesOf(scope, taxPeriod(period))).rows.filter((row) => {
      const { supplierName, number, booked, reported } = row;
      const words = [supplierName, number, booked?.number, (reported ?? booked)?.gstin].join(' ');
      return (!status || row.status === status) && words.toLowerCase().includes(q.toLowerCase());
    });
    const end = start + limit;
    return { items: wanted.slice(start, end), nextCursor: end < wanted.length ? toCursor(end) : null };
  },

  async decideGstr2bMatch({ db }, decision) {
    const [reported, ...booked] = await Promise.all([
      db.$count(gstr2bDocuments, eq(gstr2bDocuments.key, decision.reportedKey)),
      ...[purchaseBills, supplierNotes, expenses].map((table) =>
        db.$count(table, eq(table.id, decision.recordId)),
      ),
    ]);
    if (!reported || !booked.some(Boolean)) throw refuse.not_found();
    const { businessId, reportedKey, recordId } = gstr2bDecisions;
    await db
      .insert(gstr2bDecisions)
      .values(decision)
      .onConflictDoUpdate({ target: [businessId, reportedKey, recordId], set: { same: decision.same } });
    return DONE;
  },
});
