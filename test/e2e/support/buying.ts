// Buying in the tours: outsized records, and the screens and dialogs that show them.
import { claimApi } from '@pedhi/core/api/buying/claims';
import { godownApi } from '@pedhi/core/api/catalogue/godowns';
import { productApi } from '@pedhi/core/api/catalogue/products';
import { goodsReceiptApi } from '@pedhi/core/api/buying/goods-receipts';
import { purchaseBillApi } from '@pedhi/core/api/buying/purchase-bills';
import { purchaseOrderApi } from '@pedhi/core/api/buying/purchase-orders';
import { supplierNoteApi } from '@pedhi/core/api/buying/supplier-notes';
import { supplierPaymentApi } from '@pedhi/core/api/buying/supplier-payments';
import { supplierApi } from '@pedhi/core/api/buying/suppliers';

export async function buyOutsized({ owner, dear }, longest, date) {
  const { id: supplierId } = await owner.call(supplierApi.createSupplier, {
    ...{ name: longest('Mysore'), gstin: '29AABCR1718E1ZL', stateCode: '29', address: longest('Plot', 500) },
    openingDues: 12_34_56_789_00,
  });
  const goods = { supplierId, lines: [{ productId: dear.id, qty: 20 }], note: longest('Note', 500) };
  const lines = [
    { ...goods.lines[0], freeQty: 1, unitPrice: 98_76_543_21, discountPercent: 2.5, gstRate: 18 },
  ];
  const bill = (number) => owner.call(purchaseBillApi.createPurchaseBill, { ...goods, number, date, lines });
  const { id: purchaseBillId } = await bill('MSW/1');
  await owner.call(supplierNoteApi.createPurchaseReturn, { ...goods, purchaseBillId });
  await bill('MSW/'.padEnd(40, '48'));
  await owner.call(supplierPaymentApi.createSupplierPayment, {
    supplierId,
    amount: 1_23_45_678_00,
    method: 'bank',
  });
  await owner.call(goodsReceiptApi.createGoodsReceipt, goods);
  await owner.call(purchaseOrderApi.createPurchaseOrder, goods);
  const company = longest('Sandal', 40);
  await owner.call(productApi.updateProduct, { id: dear.id, company });
  await owner.call(godownApi.setAsideStock, { id: dear.id, qty: 2, to: 'damaged', reason: 'Torn' });
  await owner.call(claimApi.createClaim, { supplierId, company, from: date, to: date, note: goods.note });
}

async function newest(owner) {
  const of = async (endpoint, query = {}) => (await owner.call(endpoint, query)).items[0];
  const { id: bill, supplierId: supplier } = await of(purchaseBillApi.listPurchaseBills);
  return {
    bill,
    supplier,
    receipt: (await of(goodsReceiptApi.listGoodsReceipts)).id,
    note: (await of(supplierNoteApi.listSupplierNotes, { awaitingNote: true })).id,
    payment: (await of(supplierPaymentApi.listSupplierPayments)).id,
    claim: (await of(claimApi.listClaims)).id,
    order: (await of(purchaseOrderApi.listPurchaseOrders)).id,
  };
}

export async function buyingPaths(owner) {
  const { bill, supplier, receipt, note, payment, order, claim } = await newest(owner);
  const theirs = `supplierId=${supplier}`;
  return `/purchases /purchase-bill/${bill} /purchase-bill/${bill}/edit /purchase-bill/new?receiptId=${receipt}
    /suppliers /supplier/new /supplier/${supplier} /supplier/${supplier}/edit /supplier/${supplier}/statement
    /goods-receipts /goods-receipt/new /goods-receipt/${receipt} /goods-receipt/${receipt}/edit
    /supplier-notes /supplier-note/${note} /supplier-note/new?${theirs} /purchase-return/new?billId=${bill}
    /claims /claim/${claim} /claim/new?${theirs}
    /supplier-payments /supplier-payment/${payment} /supplier-payment/new?${theirs}
    /purchase-orders /purchase-order/${order} /purchase-order/new?${theirs}`.split(/\s+/);
}

export async function buyingDialogs(owner) {
  const { bill, note, claim } = await newest(owner);
  return {
    '/purchase-bill/new': ['Supplier', 'Supplier > New supplier > Add supplier', 'From a spreadsheet'],
    [`/purchase-bill/${bill}`]: ['Cancel bill'],
    [`/supplier-note/${note}`]: ['Their credit note'],
    [`/claim/${claim}`]: ['Give up the rest'],
  };
}
