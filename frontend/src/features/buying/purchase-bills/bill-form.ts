// A supplier's bill as its form holds it: where its lines start from, and what it comes to while half typed.
import { type LastCost, type PurchaseBill, purchaseBillApi } from '@pedhi/core/api/buying/purchase-bills';
import type { InputOf } from '@pedhi/core/api/endpoint';
import type { TaxMode } from '@pedhi/core/rules/pricing';
import {
  type BoughtLine,
  type PricedPurchase,
  pricePurchase,
  type Printed,
  TAXES,
} from '@pedhi/core/rules/purchases';
import type { TypedGoods } from '@/src/features/buying/goods-receipts/goods-editor';

export type NewBill = InputOf<typeof purchaseBillApi.createPurchaseBill>;
export type TypedBillLine = TypedGoods & Partial<NewBill['lines'][number]>;
export type TypedBill = Partial<Omit<NewBill, 'lines'>> & { lines: TypedBillLine[] };

const NO_EXTRAS = {
  freeQty: 0,
  pricedPer: 1,
  priceIncludesTax: false,
  discountPercent: 0,
  discount: 0,
  creditBlocked: false,
};

/** At last time's price, and at the product's GST rate of today. */
export function atLastCost(
  goods: TypedGoods & { gstRate: number },
  lastCosts: LastCost[] = [],
): TypedBillLine {
  const last = lastCosts.find(({ productId }) => productId === goods.productId);
  const { unitPrice, pricedPer = 1, priceIncludesTax = false } = last ?? {};
  return { ...goods, ...NO_EXTRAS, unitPrice, pricedPer, priceIncludesTax };
}

const figure = (typed: number | null | undefined): number =>
  typed && typed > 0 && Number.isFinite(typed) ? typed : 0;

/** What is blank or unreadable counts as nothing. */
export function readableBought(line: TypedBillLine): BoughtLine {
  return {
    ...line,
    qty: figure(line.qty),
    unitPrice: figure(line.unitPrice),
    discountPercent: figure(line.discountPercent),
    discount: figure(line.discount),
    gstRate: figure(line.gstRate),
  };
}

export function priceTyped(
  { lines, billDiscount, freight }: TypedBill,
  taxMode: TaxMode,
  printed: Printed = {},
): PricedPurchase<BoughtLine> {
  return pricePurchase({
    taxMode,
    lines: lines.map(readableBought),
    billDiscount: figure(billDiscount),
    freight: figure(freight),
    printed: Object.fromEntries(Object.entries(printed).filter(([, amount]) => Number.isInteger(amount))),
  });
}

/** Only the printed figures that differed from Pedhi's own are filled in again. */
export function typedFrom(bill: PurchaseBill): TypedBill {
  const { supplierId, number, date, dueOn, billDiscount, freight, note, taxMode } = bill;
  const lines = bill.lines.map((line) => ({
    ...line,
    discountPercent: 0,
    creditBlocked: line.inputCredit === 'blocked',
  }));
  const worked = priceTyped({ lines, billDiscount, freight }, taxMode);
  const differing = [...TAXES, 'total' as const].filter((name) => bill[name] !== worked[name]);
  return {
    ...{ supplierId, number, date, dueOn, billDiscount, freight, note, lines },
    receivedOn: bill.receivedOn === date ? null : bill.receivedOn,
    receiptIds: bill.receipts.map(({ id }) => id),
    printed: Object.fromEntries(differing.map((name) => [name, bill[name]])),
  };
}
