// Enters a supplier's credit note that moves no goods: a discount, a scheme, or the settling of a claim.
import { refuseSupplierNote, type supplierNoteApi } from '@pedhi/core/api/buying/supplier-notes';
import type { CheckedInputOf } from '@pedhi/core/api/endpoint';
import { refuse } from '@pedhi/core/api/refusals';
import { monthOf } from '@pedhi/core/rules/calendar';
import { found } from '../../../db/prepared.ts';
import { supplierNotes } from '../../../db/schema/purchase-bills.ts';
import type { Scope } from '../../../db/scope.ts';
import { requireUnsettledClaim } from '../claims/claims.ts';
import { readBill } from '../purchase-bills/read-bills.ts';
import { inputCreditOf, requirePriced } from '../purchase-bills/save-bill.ts';
import { settleSupplier } from '../suppliers/dues.ts';
import {
  firstOpenDay,
  lockSupplier,
  madeNow,
  requireInUse,
  requireLive,
  requireNotFuture,
  taxModeOf,
} from '../suppliers/suppliers.ts';
import { creditAndCost, requireNewNoteNumber } from './notes.ts';

type NewCreditNote = CheckedInputOf<typeof supplierNoteApi.createSupplierCreditNote>;

/** Gives the note's id. */
export async function enterCreditNote(scope: Scope, fields: NewCreditNote): Promise<string> {
  const {
    supplierId,
    number,
    date,
    amount,
    gstRate,
    printed,
    purchaseBillId: billId,
    claimId,
    note,
  } = fields;
  const supplier = await lockSupplier(scope, supplierId);
  requireInUse(supplier);
  requireNotFuture(scope, date);
  const bill = billId ? await readBill(scope, billId) : undefined;
  if (bill && bill.supplierId !== supplierId) throw refuse.not_found();
  if (bill) requireLive(bill);
  if (claimId) await requireUnsettledClaim(scope, claimId, supplierId);
  await requireNewNoteNumber(scope, fields, ['credit_note', 'return']);

  const taxMode = bill?.taxMode ?? taxModeOf(scope, supplier);
  if (taxMode === 'none' && gstRate > 0)
    throw refuseSupplierNote.supplier_charges_no_gst({ name: supplier.name });
  const { lines, subtotal, cgst, sgst, igst, taxTotal } = requirePriced({
    taxMode,
    printed,
    lines: [{ qty: 1, unitPrice: amount, gstRate }],
  });
  // Unlike a bill, it is rounded only where its printed total says so.
  const total = printed?.total ?? subtotal + taxTotal;
  const isBlocked = !!bill && !bill.opening && bill.lines.every((line) => line.inputCredit !== 'eligible');
  const inputCredit = inputCreditOf(scope, isBlocked);
  const saved = await scope.db
    .insert(supplierNotes)
    .values({
      ...{ kind: 'credit_note', supplierId, billId, claimId, date, note, gstRate, taxMode },
      ...{ subtotal, cgst, sgst, igst, taxTotal, total, roundOff: total - subtotal - taxTotal },
      supplierNumber: number,
      supplierGstin: supplier.gstin,
      claimMonth: monthOf(await firstOpenDay(scope, date)),
      ...creditAndCost(lines.map((line) => ({ ...line, inputCredit }))),
      ...madeNow(scope),
    })
    .returning();
  await settleSupplier(scope, supplier);
  return found(saved).id;
}
