// Suppliers' bills from before Pedhi. They have no goods and no tax, and give dates to a part of the opening dues.
import { billNumberKey, gstYearOf } from '@pedhi/core/rules/bill-numbers';
import { addDays, type Day, monthOf } from '@pedhi/core/rules/calendar';
import { eq } from 'drizzle-orm';
import { found } from '../../../db/prepared.ts';
import { insertRows } from '../../../db/rows.ts';
import { purchaseBills } from '../../../db/schema/purchase-bills.ts';
import { suppliers } from '../../../db/schema/suppliers.ts';
import type { Scope } from '../../../db/scope.ts';
import { settleOpening, settleSupplier } from '../suppliers/dues.ts';
import { madeNow, type SupplierRow, taxModeOf } from '../suppliers/suppliers.ts';

interface OpeningBill {
  /** Of the opening bill that this one corrects. */
  id?: string;
  number: string;
  date: Day;
  dueOn?: Day | null;
  amount: number;
}

const insertBills = insertRows(purchaseBills);
const NO_TAX = { cgst: 0, sgst: 0, igst: 0, taxTotal: 0, roundOff: 0, billDiscount: 0, freight: 0 };

/** Adds or corrects these bills of a locked supplier. `openingDues` is the whole figure, the bills included. */
export async function saveOpeningBills(
  scope: Scope,
  supplier: SupplierRow,
  { bills, openingDues }: { bills: OpeningBill[]; openingDues: number },
): Promise<void> {
  const { db, business, today } = scope;
  const added: (typeof purchaseBills.$inferInsert)[] = [];
  for (const { id, number, date, dueOn, amount } of bills) {
    const figures = {
      number,
      numberKey: billNumberKey(number, date),
      financialYear: gstYearOf(date),
      date,
      receivedOn: date,
      dueOn: dueOn ?? addDays(date, supplier.creditDays),
      subtotal: amount,
      total: amount,
    };
    if (id) await db.update(purchaseBills).set(figures).where(eq(purchaseBills.id, id));
    else
      added.push({
        ...figures,
        ...NO_TAX,
        ...madeNow(scope),
        opening: true,
        supplierId: supplier.id,
        supplierGstin: supplier.gstin,
        taxMode: taxModeOf(scope, supplier),
        placeOfSupply: business.stateCode,
        claimMonth: monthOf(today),
      });
  }
  await insertBills(db, added);
  const saved = found(
    await db.update(suppliers).set({ openingDues }).where(eq(suppliers.id, supplier.id)).returning(),
  );
  // An import's first opening dues are not audited, since they would bury the rest of the trail.
  const isCorrection = supplier.openingDues !== 0 && supplier.openingDues !== openingDues;
  await (isCorrection ? settleOpening(scope, saved, supplier.openingDues) : settleSupplier(scope, saved));
}
