// Buying in the tours: outsized records, and the screens and dialogs that show them.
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
    order: (await of(purchaseOrderApi.listPurchaseOrders)).id,
  };
}

export async function buyingPaths(owner) {
  const { bill, supplier, receipt, note, payment, order } = await newest(owner);
  const theirs = `supplierId=${supplier}`;
  return `/purchases /purchase-bill/${bill} /purchase-bill/${bill}/edit /purchase-bill/new?receiptId=${receipt}
    /suppliers /supplier/new /supplier/${supplier} /supplier/${supplier}/edit /supplier/${supplier}/statement
    /goods-receipts /goods-receipt/new /goods-receipt/${receipt} /goods-receipt/${receipt}/edit
    /supplier-notes /supplier-note/${note} /supplier-note/new?${theirs} /purchase-return/new?billId=${bill}
    /supplier-payments /supplier-payment/${payment} /supplier-payment/new?${theirs}
    /purchase-orders /purchase-order/${order} /purchase-order/new?${theirs}`.split(/\s+/);
}

export async function buyingDialogs(owner) {
  const { bill, note } = await newest(owner);
  return {
    '/purchase-bill/new': ['Supplier', 'Supplier > New supplier > Add supplier', 'From a spreadsheet'],
    [`/purchase-bill/${bill}`]: ['Cancel bill'],
    [`/supplier-note/${note}`]: ['Their credit note'],
  };
}
