// A valid request for each endpoint of invoices, their reports and payments.
import { quarterOf } from '@pedhi/core/rules/tax-periods';
import { NEXT_WEEK, PICTURE, TODAY } from './sample-business.ts';
import { sampleParts } from './sample-collecting.ts';
import { at, each, idOf, month, NEW_ID, note, page, period, reason } from './sample-values.ts';

export function ofBilling({
  people,
  billedDelivery,
  van,
  batch,
  product,
  customer,
  invoice,
  cancelledInvoice,
  creditNote,
  confirmed,
}) {
  const customerId = customer.id;
  const placeOfSupply = '27';
  const terms = {
    replacesInvoiceId: cancelledInvoice.id,
    placeOfSupply,
    issuedOn: TODAY,
    dueOn: NEXT_WEEK,
    note,
  };
  const overCounter = {
    ...{ customerId, placeId: van.id, placeOfSupply, issuedOn: TODAY, dueOn: NEXT_WEEK, note },
    ...{ billDiscount: 0, shipping: 0 },
    fromStock: true,
    lines: [
      {
        ...{ productId: product.id, batchId: null, qty: 1, unitPrice: 0, priceIncludesTax: false },
        ...{ discount: 0, discountPercent: 5, noScheme: false },
      },
    ],
    otherLines: [
      {
        ...{ description: 'Crate', hsn: '4415', unit: 'pcs', qty: 1, unitPrice: 50_00, gstRate: 0 },
        ...{ untaxedKind: 'exempt', discount: 0, priceIncludesTax: false },
      },
    ],
  };
  const quarter = { quarter: quarterOf(month.month) };
  const reports = [
    { name: 'sales', ...period, by: 'product', q: 'soap', sort: 'sales', direction: 'desc' },
    { name: 'sales-register', customerId, productId: product.id, gstRate: 18, only: 'invoices' },
    { name: 'sales-register', route: 'North', sellerId: people.salesperson.user.id, company: 'Mysore' },
    { name: 'sales-register', channel: 'store', shoppers: true, item: 'Soap', unit: 'pcs' },
    { name: 'expense-register', category: 'fuel', claimed: true },
    { name: 'gst-documents', part: 'b2b', placeOfSupply, ...month, ...quarter },
    { name: 'day-book', ...period },
  ];
  const typed = {
    ...{
      productId: product.id,
      description: 'Neem Soap',
      hsn: '3401',
      unit: 'pcs',
      qty: 2,
      unitPrice: 40_00,
    },
    ...{ gstRate: 18, untaxedKind: 'exempt', discount: 2_00, priceIncludesTax: true },
  };
  const { hsn, description } = invoice.lines[0];
  return {
    listInvoices: { ...page, status: 'unpaid', customerId },
    getInvoice: idOf(invoice),
    getCorrection: idOf(cancelledInvoice),
    printInvoice: { id: invoice.id, allCopies: true, paper: 'roll58' },
    printInvoices: [
      { ids: [invoice.id] },
      {
        orderIds: [billedDelivery.orderId],
        issuedOn: TODAY,
        loadedOn: TODAY,
        assignedTo: billedDelivery.assignedTo,
        paper: 'a5',
      },
    ],
    getLetterhead: {},
    setLetterheadPicture: { kind: 'logo', file: PICTURE },
    removeLetterheadPicture: { kind: 'logo' },
    previewInvoice: { orderId: confirmed.id, placeOfSupply },
    createInvoice: [
      { ...terms, customerId, lines: [typed], billDiscount: 5_00, shipping: 20_00 },
      { customerId, fromStock: true, placeId: van.id, lines: [{ ...typed, batchId: batch.id }] },
      { ...terms, orderId: confirmed.id },
    ],
    quoteCounterSale: overCounter,
    createCounterSale: { ...overCounter, quotedTotal: 50_00 },
    ...each('searchEverything listProductMatches', { q: '1' }),
    cancelInvoice: { id: invoice.id, reason },
    ...each('listBilledItems listCreditNotes', page),
    invoiceEachOrder: { orderIds: [confirmed.id] },
    listUnbilledCustomers: { ...page, ...period },
    previewPeriodInvoice: { ...period, customerId, placeOfSupply },
    createPeriodInvoice: { ...period, ...terms, customerId },
    invoiceEachCustomer: { ...period, issuedOn: TODAY, customerIds: [customerId] },
    getCreditNote: idOf(creditNote),
    printCreditNote: { id: creditNote.id, paper: 'a5' },
    createCreditNote: [{ qty: 1 }, { amount: 1_00 }].map((credited) => ({
      invoiceId: invoice.id,
      reason,
      restock: 'saleable',
      withoutGst: false,
      lines: [{ invoiceLineId: invoice.lines[0].id, ...credited }],
    })),
    createDebitNote: {
      invoiceId: invoice.id,
      reason,
      lines: [{ invoiceLineId: invoice.lines[0].id, amount: 2_00 }],
    },
    ...each('getFiledMonth markMonthFiled reopenMonth', { month: '2026-07' }),
    ...each('getInvoiceSettings getLedgerSummary getRecentSales', {}),
    updateInvoiceSettings: {
      ...{
        prefix: 'INV',
        firstNumber: 5,
        dueDays: 30,
        invoiceOnDispatch: true,
        eInvoicing: true,
        terms: note,
        upiId: 'asha@upi',
      },
      ...{
        bankName: 'Canara Bank',
        accountName: 'Asha',
        accountNumber: '0412101012345',
        ifsc: 'CNRB0000412',
      },
    },
    ...each('getStanding applyAdvance', idOf(customer)),
    ...each('getStatement printStatement', { ...period, id: customerId }),
    ...each('getGstReport getGstr1 getGstr1Summary', [month, quarter]),
    ...each('getGstr3b getGstr3bFile printGstr3b', [month, quarter]),
    listSoldItems: [
      { ...page, ...month },
      { ...page, ...quarter },
    ],
    correctHsn: [month, quarter].map((when) => ({ ...when, hsn, description, reportedAs: '340111' })),
    getReport: reports.map((report) => ({ ...page, ...report })),
    ...each('getReportFile printReport', reports),
    getProfit: period,
    getProfitSoFar: {},
    ...each('getGstReportFile getSalesReport getSalesReportFile', [month, quarter, period]),
    ...each('getMargins getMarginsFile', { ...period, by: 'company' }),
    ...each('getStockValue getStockValueFile', { on: TODAY }),
    listCosts: { ...page, given: false },
    getGstr1File: [{ ...month, table: 'docs', part: 1 }, quarter],
  };
}

export function ofPayments({
  id: businessId,
  customer,
  customerInAdvance,
  invoice,
  payment,
  handedIn,
  ...made
}) {
  const money = {
    customerId: customer.id,
    amount: 60_00,
    method: 'bank',
    reference: 'CHQ 104',
    note,
    bankAccountId: made.bankAccount.id,
  };
  const taken = { ...money, id: NEW_ID, cheque: false, chequeBank: 'Canara Bank', chequeDate: TODAY, at };
  const parts = sampleParts(TODAY);
  return {
    listPayments: [
      page,
      { ...page, status: 'captured', customerId: customer.id, invoiceId: made.creditNote.invoiceId },
    ],
    getPayment: idOf(payment),
    printReceipt: { id: payment.id, paper: 'roll80' },
    createPayment: [
      { ...taken, invoiceId: invoice.id, reentryOf: payment.id },
      { ...money, billIds: [invoice.id], parts },
    ],
    handInPayment: [taken, { ...money, parts }],
    settlePayment: { id: handedIn.id, customerId: customer.id },
    failPayment: { id: handedIn.id, reason },
    reversePayment: { id: payment.id, reason },
    listRefunds: { ...page, customerId: customer.id },
    createRefund: { ...money, customerId: customerInAdvance.id },
    ...each('getCardSettings removeMerchantKey', {}),
    saveMerchantKey: { merchantKey: 'another-key' },
    cancelCardLink: idOf(made.cardLink),
    takeCardNotice: { ...made.cardNotice, businessId, paymentId: made.cardLink.id },
  };
}
