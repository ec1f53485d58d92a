// What the demo distributor buys: a week's goods from each company, and this morning's loose ends.
import { goodsReceiptApi } from '@pedhi/core/api/buying/goods-receipts';
import type { PurchaseBill } from '@pedhi/core/api/buying/purchase-bills';
import { purchaseOrderApi } from '@pedhi/core/api/buying/purchase-orders';
import { supplierNoteApi } from '@pedhi/core/api/buying/supplier-notes';
import { productApi } from '@pedhi/core/api/catalogue/products';
import { addSupplier, buyGoods, payBill, type Seller } from './buying.ts';
import { RUNNING_OUT } from './distributor-goods.ts';
import { type Distributor, packOf, PACKS_KEPT } from './distributor-setup.ts';
import { nth, OPENING_HOUR } from './stage.ts';

/** Each brings the products whose SKUs begin so, and the last brings the rest. */
const COMPANIES = [
  {
    skus: /^(BIS|SNK|DRK)/,
    name: 'Chotu Foods Depot',
    pan: 'AABCC4172K',
    prefix: 'CFD',
    share: 0.88,
    creditDays: 14,
    address: 'Plot 18, Bommasandra, Bengaluru',
  },
  {
    skus: /^(STP|OIL|SPC|TEA|COF)/,
    name: 'Suggi Agro Mills',
    pan: 'AAJFS6305M',
    prefix: 'SAM',
    share: 0.92,
    creditDays: 7,
    address: 'APMC Yard, Tumakuru',
  },
  {
    skus: /./,
    name: 'Kesari Home Care',
    pan: 'AADCK9218P',
    prefix: 'KHC',
    share: 0.85,
    creditDays: 21,
    address: 'SIPCOT, Hosur',
    stateCode: '33',
  },
];

export interface Buying {
  sellers: Seller[];
  bills: PurchaseBill[];
  unpaid: PurchaseBill[];
}

export async function beginBuying({ accountant }: Distributor): Promise<Buying> {
  const sellers = [];
  for (const { skus, ...terms } of COMPANIES) sellers.push(await addSupplier(accountant, terms));
  return { sellers, bills: [], unpaid: [] };
}

/** Fills the shelves again, and pays the bills that have fallen due. */
export async function restock(
  { accountant, day }: Distributor,
  buying: Buying,
  daysAgo: number,
): Promise<void> {
  const due = buying.unpaid.filter(({ dueOn }) => dueOn < day(daysAgo));
  buying.unpaid = buying.unpaid.filter((bill) => !due.includes(bill));
  for (const bill of due) await payBill(accountant, bill);

  const { items } = await accountant.call(productApi.listProducts, { limit: 50 });
  for (const [index, seller] of buying.sellers.entries()) {
    const goods = items
      .filter(({ sku }) => COMPANIES.findIndex(({ skus }) => skus.test(sku)) === index)
      .map((product) => ({
        productId: product.id,
        qty: packOf(product) * (PACKS_KEPT - Math.ceil(product.stock / packOf(product))),
      }))
      .filter(({ qty }) => qty > 0)
      .map((line) => ({ ...line, freeQty: index === 0 ? Math.floor(line.qty / 48) : 0 }));
    if (goods.length === 0) continue;
    const bill = await buyGoods(accountant, seller, day(daysAgo), goods, {
      freight: index === 2 ? 350_00 : 0,
    });
    buying.bills.push(bill);
    buying.unpaid.push(bill);
  }
}

/** Returns the goods that are to run out, newest bill first, so that they are not written off as a loss. Gives their ids. */
async function sendBackScarce({ accountant }: Distributor, bills: PurchaseBill[]): Promise<string[]> {
  const { items } = await accountant.call(productApi.listProducts, { limit: 50 });
  const spare = new Map(
    Object.entries(RUNNING_OUT).flatMap(([sku, kept]) =>
      items.filter((each) => each.sku === sku).map(({ id, stock }) => [id, stock - kept] as const),
    ),
  );
  for (const bill of [...bills].reverse()) {
    const lines = bill.lines
      .map(({ productId, qty, freeQty }) => ({
        productId,
        qty: Math.min(qty + freeQty, spare.get(productId) ?? 0),
      }))
      .filter(({ qty }) => qty > 0);
    if (lines.length === 0) continue;
    for (const { productId, qty } of lines) spare.set(productId, (spare.get(productId) ?? 0) - qty);
    await accountant.call(supplierNoteApi.createPurchaseReturn, {
      purchaseBillId: bill.id,
      lines,
      note: 'Old batch called back',
    });
  }
  return [...spare.keys()];
}

export async function tieUpBuying(firm: Distributor, { bills }: Buying): Promise<void> {
  const { manager, accountant } = firm;
  firm.moveTo(0, OPENING_HOUR);
  const scarce = await sendBackScarce(firm, bills);
  const [last, before] = [nth(bills, bills.length - 1), nth(bills, bills.length - 2)];
  await accountant.call(supplierNoteApi.createPurchaseReturn, {
    purchaseBillId: last.id,
    lines: [{ productId: nth(last.lines, 0).productId, qty: 4 }],
    note: 'Packs were torn',
  });
  await accountant.call(supplierNoteApi.createSupplierCreditNote, {
    supplierId: before.supplierId,
    number: 'CN/118',
    date: firm.day(0),
    amount: 1250_00,
    note: "Last month's target scheme",
  });
  await manager.call(goodsReceiptApi.createGoodsReceipt, {
    supplierId: before.supplierId,
    reference: 'DC 2291',
    lines: before.lines.filter(({ productId }) => !scarce.includes(productId)).slice(0, 3),
  });
  await manager.call(purchaseOrderApi.createPurchaseOrder, {
    supplierId: last.supplierId,
    lines: last.lines.slice(0, 4),
  });
}
