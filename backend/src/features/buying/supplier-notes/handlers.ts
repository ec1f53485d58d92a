// The endpoints of purchase returns and suppliers' credit notes.
import { supplierNoteApi } from '@pedhi/core/api/buying/supplier-notes';
import { refuse } from '@pedhi/core/api/refusals';
import { eq } from 'drizzle-orm';
import { supplierNotes } from '../../../db/schema/purchase-bills.ts';
import { implement } from '../../../http/route.ts';
import { receive } from '../../catalogue/stock/godown.ts';
import { audit } from '../../team/audit/audit.ts';
import { lockGoods, movedBy } from '../goods-receipts/stocking.ts';
import { settleSupplier } from '../suppliers/dues.ts';
import { lockSupplierOf, requireLive, requireUnfiled } from '../suppliers/suppliers.ts';
import { enterCreditNote } from './credit-notes.ts';
import { pageOfNotes, readNote, requireNewNoteNumber } from './notes.ts';
import { returnGoods } from './returns.ts';

export const supplierNoteHandlers = implement(supplierNoteApi, {
  listSupplierNotes: ({ db }, { awaitingNote, ...query }) =>
    pageOfNotes(db, { ...query, awaitingNote: awaitingNote || undefined }),
  getSupplierNote: (scope, { id }) => readNote(scope, id),
  createPurchaseReturn: async (scope, fields) => readNote(scope, await returnGoods(scope, fields)),
  createSupplierCreditNote: async (scope, fields) => readNote(scope, await enterCreditNote(scope, fields)),

  async numberPurchaseReturn(scope, { id, number }) {
    await lockSupplierOf(scope, supplierNotes, id);
    const note = await readNote(scope, id);
    if (note.kind !== 'return') throw refuse.not_found();
    requireLive(note);
    await requireNewNoteNumber(scope, { ...note, number }, ['credit_note']);
    await scope.db.update(supplierNotes).set({ supplierNumber: number }).where(eq(supplierNotes.id, id));
    return { ...note, supplierNumber: number };
  },

  async cancelSupplierNote(scope, { id, reason }) {
    const supplier = await lockSupplierOf(scope, supplierNotes, id);
    const note = await readNote(scope, id);
    requireLive(note);
    await requireUnfiled(scope, note);
    const sent = await movedBy(scope, id);
    await receive(
      await lockGoods(scope, sent),
      { sourceKind: 'purchase_return', sourceId: id, sourceNumber: note.number, day: note.date },
      sent.map((lot) => ({ ...lot, qty: -lot.qty })),
    );
    const cancelled = { cancelledAt: scope.now, cancelReason: reason };
    await scope.db.update(supplierNotes).set(cancelled).where(eq(supplierNotes.id, id));
    await settleSupplier(scope, supplier);
    const subject = `${note.number ?? note.supplierNumber} · ${supplier.name}`;
    await audit(scope, {
      action: 'supplier_note_cancelled',
      recordId: id,
      subject,
      before: note.total,
      reason,
    });
    return { ...note, ...cancelled };
  },
});
