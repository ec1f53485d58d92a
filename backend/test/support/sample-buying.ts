// The sample business's suppliers, and a valid request for every endpoint of buying.

/** Spelled so that it can be looked for in a reply. */
export const SECRET_COST = 61_37;

export async function addBuying(api, { owner, product }, date) {
  const supplier = await owner.call(api.createSupplier, {
    name: 'Mysore Soap Works',
    gstin: '29AABCR1718E1ZL',
    stateCode: '29',
    openingDues: SECRET_COST,
  });
  const supplierId = supplier.id;
  const goods = { supplierId, lines: [{ productId: product.id, qty: 5 }] };
  const lines = [{ productId: product.id, qty: 10, unitPrice: SECRET_COST, gstRate: 18 }];
  const bill = (number) => owner.call(api.createPurchaseBill, { supplierId, number, date, lines });
  const [purchaseBill, returnedBill] = [await bill('S-1'), await bill('S-2')];
  const lender = await owner.call(api.createSupplier, { name: 'Nandi Traders', stateCode: '29' });
  const { id: spoiltId } = await owner.call(api.createProduct, {
    ...{ name: 'Neem Paste', sku: 'NEEM', hsn: '3306', unit: 'pcs', price: 40_00, gstRate: 18 },
    ...{ company: 'Neem', openingStock: 9 },
  });
  const spoil = () => owner.call(api.setAsideStock, { id: spoiltId, qty: 2, to: 'damaged', reason: 'Torn' });
  const claimed = { supplierId, company: 'Neem', from: date, to: date };
  const rates = [{ productId: spoiltId, rate: SECRET_COST }];
  await spoil();
  const claim = await owner.call(api.createClaim, { ...claimed, rates });
  await spoil();
  return {
    claim,
    supplierCreditNote: await owner.call(api.createSupplierCreditNote, {
      supplierId,
      number: 'CN 1',
      date,
      amount: 5_00,
    }),
    supplier,
    purchaseBill,
    purchaseReturn: await owner.call(api.createPurchaseReturn, { ...goods, purchaseBillId: returnedBill.id }),
    supplierPayment: await owner.call(api.createSupplierPayment, {
      supplierId: lender.id,
      amount: 100_00,
      method: 'bank',
    }),
    goodsReceipt: await owner.call(api.createGoodsReceipt, goods),
    purchaseOrder: await owner.call(api.createPurchaseOrder, goods),
  };
}

export function ofBuying(made) {
  const {
    id: placeId,
    supplier,
    purchaseBill,
    purchaseReturn,
    supplierPayment,
    goodsReceipt,
    purchaseOrder,
    product,
  } = made;
  const [supplierId, productId, purchaseBillId, { date }] = [
    supplier.id,
    product.id,
    purchaseBill.id,
    purchaseBill,
  ];
  const [reason, note] = ['Entered by mistake', 'Came by lorry'];
  const page = { q: '', limit: 100, cursor: '' };
  const theirs = { ...page, supplierId };
  const party = {
    ...{ name: 'Kaveri Foods', gstin: '29AABCR1718E1ZL', stateCode: '29', composition: false },
    ...{ phone: '9845098450', address: '7 Mill Road', creditDays: 15, openingDues: 0 },
  };
  const batch = { number: 'B7', mrp: 150_00, expiresOn: '2028-01-31', price: 110_00 };
  const receipt = { reference: 'DC 41', note, lines: [{ productId, qty: 6, batch }] };
  const printed = { cgst: null, sgst: null, igst: null, total: null };
  const bill = {
    ...{ number: 'S-3', date, receivedOn: date, dueOn: date, receiptIds: [goodsReceipt.id] },
    ...{ billDiscount: 5_00, freight: 20_00, printed, note },
    lines: [
      {
        ...{ productId, qty: 20, freeQty: 2, unitPrice: 60_00, pricedPer: 1, priceIncludesTax: false },
        ...{ discountPercent: 2, discount: 1_00, gstRate: 18, batch, creditBlocked: false },
      },
    ],
  };
  const {
    id: claimId,
    company,
    lines: [{ productId: spoiltId }],
  } = made.claim;
  const claimed = { supplierId, company, from: date, to: date };
  return {
    listSuppliers: { ...page, archived: false, owed: false },
    createSupplier: party,
    getSupplier: { id: supplierId },
    updateSupplier: { id: supplierId, ...party, archived: false, version: supplier.version },
    getSupplierDues: { supplierId },
    getSupplierStatement: { id: supplierId, from: date, to: date },
    getSupplierEmpties: { id: supplierId },
    recordSupplierEmpties: { id: supplierId, containerId: made.container.id, kind: 'sent', count: 3 },
    listPurchaseBills: { ...theirs, show: 'unpaid' },
    createPurchaseBill: { ...bill, supplierId, placeId },
    getPurchaseBill: { id: purchaseBillId },
    correctPurchaseBill: { ...bill, id: purchaseBillId, version: purchaseBill.version },
    cancelPurchaseBill: { id: purchaseBillId, reason },
    listLastCosts: { id: supplierId },
    readPurchaseLines: { file: Buffer.from(`SKU,Quantity,Rate\n${product.sku},4,60\n`), choices: '{}' },
    listGoodsReceipts: { ...theirs, unbilled: true },
    createGoodsReceipt: { ...receipt, supplierId, placeId },
    getGoodsReceipt: { id: goodsReceipt.id },
    correctGoodsReceipt: { ...receipt, id: goodsReceipt.id, version: goodsReceipt.version },
    cancelGoodsReceipt: { id: goodsReceipt.id, reason },
    listSupplierNotes: { ...theirs, billId: purchaseReturn.billId, awaitingNote: true },
    createPurchaseReturn: {
      purchaseBillId,
      lines: [{ productId, qty: 1, position: 0 }],
      condition: 'saleable',
      note,
    },
    createSupplierCreditNote: {
      supplierId,
      number: 'CN 4',
      date,
      amount: 50_00,
      gstRate: 18,
      printed,
      purchaseBillId,
      claimId,
      note,
    },
    listClaims: { ...theirs, awaited: true },
    previewClaim: claimed,
    createClaim: { ...claimed, kinds: ['damaged'], rates: [{ productId: spoiltId, rate: 30_00 }], note },
    getClaim: { id: claimId },
    printClaim: { id: claimId },
    linkClaimNote: { id: claimId, noteId: made.supplierCreditNote.id, settles: true },
    closeClaim: { id: claimId, reason },
    cancelClaim: { id: claimId, reason },
    getSupplierNote: { id: purchaseReturn.id },
    numberPurchaseReturn: { id: purchaseReturn.id, number: 'CN 5' },
    cancelSupplierNote: { id: purchaseReturn.id, reason },
    listSupplierPayments: theirs,
    createSupplierPayment: {
      ...{ supplierId, amount: 300_00, method: 'bank', date, reference: 'UTR 77', note },
      ...{ billIds: [purchaseBillId], refund: false, bankAccountId: made.bankAccount.id },
    },
    getSupplierPayment: { id: supplierPayment.id },
    reverseSupplierPayment: { id: supplierPayment.id, reason },
    getWhatToOrder: { id: supplierId, days: 7 },
    listPurchaseOrders: theirs,
    createPurchaseOrder: { supplierId, lines: [{ productId, qty: 12 }], note },
    getPurchaseOrder: { id: purchaseOrder.id },
    printPurchaseOrder: { id: purchaseOrder.id },
    printPurchaseReturn: { id: purchaseReturn.id },
    cancelPurchaseOrder: { id: purchaseOrder.id, reason },
  };
}
