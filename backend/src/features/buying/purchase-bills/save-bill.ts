// Saves a supplier's bill, new or corrected: its figures, its receipts, its goods and what is owed.
import { type BillFields, refusePurchase } from '@pedhi/core/api/buying/purchase-bills';
import { refuse } from '@pedhi/core/api/refusals';
import { billNumberKey, gstYearOf, isSameBill } from '@pedhi/core/rules/bill-numbers';
import { addDays, monthOf } from '@pedhi/core/rules/calendar';
import { MAX_PAISE } from '@pedhi/core/rules/money';
import { chargesGst } from '@pedhi/core/rules/pricing';
import { beyondReceived } from '@pedhi/core/rules/purchase-goods';
import {
  type BoughtLine,
  type InputCredit,
  landedCost,
  type PricedPurchase,
  pricePurchase,
  type Purchase,
} from '@pedhi/core/rules/purchases';
import { addQuantities, fitsUnit } from '@pedhi/core/rules/quantity';
import { isTooLateForCredit } from '@pedhi/core/rules/tax-periods';
import { and, eq, isNull, ne, or } from 'drizzle-orm';
import { insertRows } from '../../../db/rows.ts';
import { purchaseBillLines, purchaseBills } from '../../../db/schema/purchase-bills.ts';
import type { Scope } from '../../../db/scope.ts';
import { readLots, type Source, type StockBook } from '../../catalogue/stock/book.ts';
import { lockProducts, productIn } from '../../catalogue/stock/stock.ts';
import { giveBilledBatches, lockGoods, restock } from '../goods-receipts/stocking.ts';
import { markArrived } from '../purchase-orders/purchase-orders.ts';
import { settleSupplier } from '../suppliers/dues.ts';
import {
  firstOpenDay,
  madeNow,
  requireNotFuture,
  type SupplierRow,
  taxModeOf,
} from '../suppliers/suppliers.ts';
import { correctBatches } from './bill-batches.ts';
import type { Bill, BillRow } from './read-bills.ts';
import { readReceived, requireNoneWaiting, tieReceipts } from './receipts.ts';

const insertLines = insertRows(purchaseBillLines);

export function requirePriced<Line extends BoughtLine>(purchase: Purchase<Line>): PricedPurchase<Line> {
  const priced = pricePurchase(purchase);
  if (priced.overDiscounted) throw refuse.discount_too_large();
  if (priced.total > MAX_PAISE) throw refuse.total_too_large();
  if (priced.misprint) throw refusePurchase.printed_figure_differs(priced.misprint);
  return priced;
}

export function inputCreditOf({ business }: Scope, blocked: boolean): InputCredit {
  if (!chargesGst(business)) return 'none';
  return blocked ? 'blocked' : 'eligible';
}

export function billAsSource({
  id,
  number,
  receivedOn,
  placeId,
}: Pick<BillRow, 'id' | 'number' | 'receivedOn' | 'placeId'>): Source & { placeId: string | null } {
  return { sourceKind: 'purchase_bill', sourceId: id, sourceNumber: number, day: receivedOn, placeId };
}

async function requireNewNumber(
  { db }: Scope,
  bill: Pick<BillRow, 'id' | 'supplierId' | 'number' | 'numberKey' | 'date' | 'total'>,
): Promise<void> {
  const { id, number, date, total } = purchaseBills;
  const others = await db
    .select({ id, number, date, total })
    .from(purchaseBills)
    .where(
      and(
        eq(purchaseBills.supplierId, bill.supplierId),
        isNull(purchaseBills.cancelledAt),
        ne(id, bill.id),
        or(eq(purchaseBills.numberKey, bill.numberKey), eq(date, bill.date)),
      ),
    );
  const twin = others.find((other) => isSameBill(other, bill));
  if (twin) throw refusePurchase.duplicate_number({ id: twin.id, number: twin.number, date: twin.date });
}

function linesToStore(
  book: StockBook,
  bill: Pick<BillRow, 'id' | 'date' | 'claimMonth'>,
  lines: PricedPurchase<BillFields['lines'][number]>['lines'],
): (typeof purchaseBillLines.$inferInsert)[] {
  return lines.map((line, position) => {
    const { name, hsn, unit, untaxedKind } = productIn(book.products, line.productId);
    if (!fitsUnit(line.qty, unit) || !fitsUnit(line.freeQty, unit))
      throw refuse.whole_quantity_needed({ name });
    const inputCredit = inputCreditOf(book.scope, line.creditBlocked || isTooLateForCredit(bill));
    return {
      ...line,
      billId: bill.id,
      position,
      description: name,
      hsn,
      unit,
      untaxedKind,
      inputCredit,
      cost: landedCost(line, inputCredit),
    };
  });
}

/** The supplier must be locked. A correction takes the supplier's GSTIN and state as they are now, so that it can mend them. */
export async function saveBill(
  scope: Scope,
  supplier: SupplierRow,
  { id, placeId, ...fields }: BillFields & Pick<BillRow, 'id' | 'placeId'>,
  before?: Bill,
): Promise<void> {
  const { number, date, billDiscount, freight } = fields;
  const supplierId = supplier.id;
  requireNotFuture(scope, date, fields.receivedOn);
  const taxMode = taxModeOf(scope, supplier);
  const { lines, overDiscounted, misprint, ...totals } = requirePriced({ ...fields, taxMode });
  const identity = {
    id,
    supplierId,
    number,
    date,
    numberKey: billNumberKey(number, date),
    financialYear: gstYearOf(date),
  };
  await requireNewNumber(scope, { ...identity, ...totals });

  if (!fields.receiptIds && !before)
    await requireNoneWaiting(
      scope,
      supplierId,
      lines.map(({ productId }) => productId),
    );
  const receiptIds = fields.receiptIds ?? before?.receipts.map((receipt) => receipt.id) ?? [];
  const received = await readReceived(scope, identity, receiptIds);
  const concerned = [...lines, ...received.lines, ...(before?.lines ?? [])];
  let billed = lines.map(({ productId, batch, qty, freeQty }) => ({
    productId,
    batch,
    qty: addQuantities(qty, freeQty),
  }));
  if (before) {
    await lockProducts(
      scope,
      concerned.map(({ productId }) => productId),
    );
    billed = await correctBatches(scope, before, billed);
  }
  const book = await lockGoods(scope, concerned);
  await readLots(book, before ? [] : lines.slice(0, 1).map(({ productId }) => ({ productId, placeId })));
  const { extra, unbilled } = beyondReceived(billed, received.lines);
  for (const { productId, qty } of unbilled)
    throw refusePurchase.received_not_billed({ name: productIn(book.products, productId).name, qty });

  const [firstReceipt] = received.receipts;
  const receivedOn = firstReceipt?.date ?? (await firstOpenDay(scope, fields.receivedOn ?? date));
  // Credit needs both the bill and the last of its goods.
  const allCameOn = received.receipts.at(-1)?.date ?? receivedOn;
  const claimMonth = monthOf(await firstOpenDay(scope, allCameOn > date ? allCameOn : date));
  const bill = {
    ...identity,
    ...totals,
    ...{ taxMode, billDiscount, freight, receivedOn, claimMonth },
    supplierGstin: supplier.gstin,
    placeOfSupply: scope.business.stateCode,
    placeId: firstReceipt?.placeId ?? placeId,
    dueOn: fields.dueOn ?? addDays(date, supplier.creditDays),
    note: fields.note ?? null,
  };
  if (before) {
    await scope.db.update(purchaseBills).set(bill).where(eq(purchaseBills.id, id));
    await scope.db.delete(purchaseBillLines).where(eq(purchaseBillLines.billId, id));
  } else await scope.db.insert(purchaseBills).values({ ...bill, ...madeNow(scope) });
  await insertLines(scope.db, linesToStore(book, bill, lines));
  await tieReceipts(scope, id, receiptIds);
  await restock(book, billAsSource(bill), extra);
  await giveBilledBatches(book, id, billed, received.receipts);
  if (!before && !firstReceipt) await markArrived(scope, { supplierId, day: receivedOn, goods: lines });
  await settleSupplier(scope, supplier);
}
