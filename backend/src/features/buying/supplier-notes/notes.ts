// What purchase returns and suppliers' credit notes share.
import { refusePurchase } from '@pedhi/core/api/buying/purchase-bills';
import type { SupplierNote } from '@pedhi/core/api/buying/supplier-notes';
import { billNumberKey, gstYearOf } from '@pedhi/core/rules/bill-numbers';
import type { Day } from '@pedhi/core/rules/calendar';
import { sumBy } from '@pedhi/core/rules/exact';
import { type TaxAmounts, totalsOf } from '@pedhi/core/rules/pricing';
import { type InputCredit, landedCost } from '@pedhi/core/rules/purchases';
import { and, eq, getTableColumns, isNotNull, isNull } from 'drizzle-orm';
import { newestFirst, pagedList } from '../../../db/paging.ts';
import { found } from '../../../db/prepared.ts';
import { purchaseBills, purchaseReturnLines, supplierNotes } from '../../../db/schema/purchase-bills.ts';
import { suppliers } from '../../../db/schema/suppliers.ts';
import type { Scope } from '../../../db/scope.ts';
import { bySupplierOr, supplierName } from '../suppliers/document-lists.ts';
import { isFiled } from '../suppliers/suppliers.ts';

type NoteRow = typeof supplierNotes.$inferSelect;

const columns = { ...getTableColumns(supplierNotes), supplierName, billNumber: purchaseBills.number };
const itsSupplier = eq(suppliers.id, supplierNotes.supplierId);
const itsBill = eq(purchaseBills.id, supplierNotes.billId);

export const pageOfNotes = pagedList<{ supplierId?: string; billId?: string; awaitingNote?: true }>()({
  select: (db, sortColumns) =>
    db
      .select({ ...columns, ...sortColumns })
      .from(supplierNotes)
      .innerJoin(suppliers, itsSupplier)
      .leftJoin(purchaseBills, itsBill)
      .$dynamic(),
  where: ({ supplierId, billId, awaitingNote }) =>
    and(
      supplierId && eq(supplierNotes.supplierId, supplierId),
      billId && eq(supplierNotes.billId, billId),
      awaitingNote && and(isNull(supplierNotes.supplierNumber), isNull(supplierNotes.cancelledAt)),
    ),
  search: bySupplierOr(supplierNotes.number, supplierNotes.supplierNumber),
  sort: newestFirst(supplierNotes.seq),
});

export async function readNote(scope: Scope, id: string): Promise<SupplierNote> {
  const { db } = scope;
  const [notes, lines] = await Promise.all([
    db
      .select(columns)
      .from(supplierNotes)
      .innerJoin(suppliers, itsSupplier)
      .leftJoin(purchaseBills, itsBill)
      .where(eq(supplierNotes.id, id)),
    db
      .select()
      .from(purchaseReturnLines)
      .where(eq(purchaseReturnLines.noteId, id))
      .orderBy(purchaseReturnLines.position),
  ]);
  const note = found(notes);
  return { ...note, lines, filed: await isFiled(scope, note.claimMonth) };
}

/** How a note's amounts divide between input credit and costs. */
export function creditAndCost(
  lines: readonly (TaxAmounts & { inputCredit: InputCredit })[],
): Pick<NoteRow, 'creditCgst' | 'creditSgst' | 'creditIgst' | 'cost'> {
  const { cgst, sgst, igst } = totalsOf(lines.filter(({ inputCredit }) => inputCredit === 'eligible'));
  return {
    creditCgst: cgst,
    creditSgst: sgst,
    creditIgst: igst,
    cost: sumBy(lines, (line) => landedCost(line, line.inputCredit)),
  };
}

/** One credit note may cover several returns, so a return's number is compared only with the notes of `kinds`. */
export async function requireNewNoteNumber(
  { db }: Scope,
  note: { supplierId: string; number: string; date: Day },
  kinds: NoteRow['kind'][],
): Promise<void> {
  const keyOf = (number: string, date: Day): string => `${gstYearOf(date)} ${billNumberKey(number, date)}`;
  const { id, kind, date, supplierNumber } = supplierNotes;
  const others = await db
    .select({ id, kind, date, supplierNumber })
    .from(supplierNotes)
    .where(
      and(
        eq(supplierNotes.supplierId, note.supplierId),
        isNull(supplierNotes.cancelledAt),
        isNotNull(supplierNumber),
      ),
    );
  const key = keyOf(note.number, note.date);
  for (const other of others)
    if (other.supplierNumber && kinds.includes(other.kind) && keyOf(other.supplierNumber, other.date) === key)
      throw refusePurchase.duplicate_number({ id: other.id, number: other.supplierNumber, date: other.date });
}
