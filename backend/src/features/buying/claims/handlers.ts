// The endpoints of claims on companies.
import { type Claim, claimApi, refuseClaim } from '@pedhi/core/api/buying/claims';
import { and, eq } from 'drizzle-orm';
import { found } from '../../../db/prepared.ts';
import { claims } from '../../../db/schema/claims.ts';
import { supplierNotes } from '../../../db/schema/purchase-bills.ts';
import type { Scope } from '../../../db/scope.ts';
import { implement } from '../../../http/route.ts';
import { audit } from '../../team/audit/audit.ts';
import { lockSupplierOf, requireLive, requireSupplier } from '../suppliers/suppliers.ts';
import { claimableLines, claimsSomething } from './claimable.ts';
import { makeClaim, pageOfClaims, readClaim, requireUnsettledClaim, withStatus } from './claims.ts';

async function lockLiveClaim(scope: Scope, id: string): Promise<Claim> {
  await lockSupplierOf(scope, claims, id);
  const claim = await readClaim(scope, id);
  requireLive(claim);
  return claim;
}

export const claimHandlers = implement(claimApi, {
  async listClaims({ db }, { awaited, ...query }) {
    const page = await pageOfClaims(db, { ...query, awaited: awaited || undefined });
    return { ...page, items: page.items.map(withStatus) };
  },

  async previewClaim(scope, claimed) {
    await requireSupplier(scope, claimed.supplierId);
    return { lines: (await claimableLines(scope, claimed)).filter(claimsSomething) };
  },

  createClaim: async (scope, fields) => readClaim(scope, await makeClaim(scope, fields)),

  getClaim: (scope, { id }) => readClaim(scope, id),

  async linkClaimNote(scope, { id, noteId, settles }) {
    const claim = await lockLiveClaim(scope, id);
    const theNote = and(
      eq(supplierNotes.id, noteId),
      eq(supplierNotes.supplierId, claim.supplierId),
      eq(supplierNotes.kind, 'credit_note'),
    );
    const note = found(await scope.db.select().from(supplierNotes).where(theNote));
    requireLive(note);
    if (settles === (note.claimId === id)) return claim;
    if (settles && note.claimId) throw refuseClaim.note_settles_another();
    if (settles) await requireUnsettledClaim(scope, id, note.supplierId);
    await scope.db
      .update(supplierNotes)
      .set({ claimId: settles ? id : null })
      .where(theNote);
    return readClaim(scope, id);
  },

  async closeClaim(scope, { id, reason }) {
    const claim = await lockLiveClaim(scope, id);
    const { number, company, total, settled, status } = claim;
    if (status === 'closed') return claim;
    if (status === 'settled') throw refuseClaim.claim_already_settled({ number });
    await scope.db.update(claims).set({ accepted: settled }).where(eq(claims.id, id));
    const subject = `${number} · ${company}`;
    await audit(scope, {
      action: 'claim_closed',
      recordId: id,
      subject,
      before: total,
      after: settled,
      reason,
    });
    return readClaim(scope, id);
  },

  async cancelClaim(scope, { id, reason }) {
    const { number, company, total, creditNotes } = await lockLiveClaim(scope, id);
    if (creditNotes.length > 0) throw refuseClaim.claim_has_credit_note();
    await scope.db
      .update(claims)
      .set({ cancelledAt: scope.now, cancelReason: reason })
      .where(eq(claims.id, id));
    const subject = `${number} · ${company}`;
    await audit(scope, { action: 'claim_cancelled', recordId: id, subject, before: total, reason });
    return readClaim(scope, id);
  },
});
