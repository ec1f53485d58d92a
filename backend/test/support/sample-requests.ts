// A valid request for every endpoint, with every field filled in. One that has two forms has a list of them.
import { TRADE_FEATURES } from '@pedhi/core/api/team/businesses';
import { quarterOf } from '@pedhi/core/rules/tax-periods';
import { booksRequests as ofBooks } from './sample-books.ts';
import { EVERY_DAY, NEXT_WEEK, NOW, PICTURE, TODAY, TOMORROW } from './sample-business.ts';
import { ofFiles } from './sample-files.ts';
import { ofBuying } from './sample-buying.ts';
import { ofVans } from './sample-vans.ts';
import { ofCollecting, sampleParts } from './sample-collecting.ts';

/** The id that a phone has made up for a new record. */
export const NEW_ID = '0b6f1c1e-52d4-4f0a-9d57-3a8e7c94b210';

const page = { q: '', limit: 100, cursor: '' };
const [reason, note, at] = ['Entered by mistake', 'Ring before coming', NOW];
const pin = { lat: 12.925, lng: 77.5938 };
const party = {
  gstin: '29AABCR1718E1ZL',
  stateCode: '29',
  address: '7 Temple Street',
  town: 'Bengaluru',
  pincode: '560041',
  phone: '9845098450',
};
const period = { from: '2026-08-01', to: TODAY };
const month = { month: '2026-08' };

const idOf = ({ id }) => ({ id });
const each = (names, input) => Object.fromEntries(names.split(/\s+/).map((name) => [name, input]));

function ofAccounts({ accounts, invitation }, role) {
  const { email, code, phone, phoneCode, device, passkey, newPasskey, passkeyAnswer } = accounts[role];
  const deviceName = 'Redmi Note 13';
  const business = { legalName: 'Asha Agencies', ...party, fyStartMonth: 4 };
  return {
    ...each('getHealth getOpenApi signOut getAccount removePhone beginPasskey beginPasskeySignIn', {}),
    ...each('getBusiness getHome getProgress', {}),
    ...each('listDevices listPasskeys listMemberships listMembers', page),
    requestCode: { email, alsoBySms: false },
    signIn: { email, code, deviceName },
    updateAccount: { name: 'Asha R', language: 'hi' },
    requestPhoneCode: { phone },
    verifyPhone: { phone, code: phoneCode },
    requestEmailCode: { email: `new.${email}` },
    changeEmail: { email: `new.${email}`, code },
    signOutEverywhere: {},
    closeBusiness: { legalName: 'Asha Traders' },
    signOutDevice: idOf(device),
    deleteAccount: { email },
    signInWithPasskey: { ...passkeyAnswer, deviceName },
    addPasskey: { ...newPasskey, deviceName },
    removePasskey: idOf(passkey),
    createBusiness: business,
    updateBusiness: {
      ...business,
      fssai: '11223344556677',
      composition: false,
      equalHalves: true,
      gstRates: [5, 18],
      tradeFeatures: [...TRADE_FEATURES],
    },
    ...each('installApp uninstallApp', { appKey: 'ecommerce' }),
    ...each('getMember removeMember', idOf(invitation)),
    inviteMember: { email: 'uma@example.test', name: 'Uma Rao', role: 'accountant' },
    changeRole: { id: invitation.id, role: 'salesperson' },
    listStaff: { ...page, work: 'deliveries.work' },
    listAuditEntries: { ...page, topic: 'team' },
  };
}

function ofCatalogue(
  { id: placeId, van, batch, product, customer, container, deposit, outletGroup, priceList },
  role,
) {
  const containerId = container.id;
  const goods = {
    ...{ name: 'Neem Soap', sku: 'NEEM-1', hsn: '3401', unit: 'pcs', category: 'Soaps', description: note },
    ...{ price: 40_00, priceIncludesTax: true, gstRate: 18, untaxedKind: 'exempt' },
    ...{ lowStockAt: 5, listedInStore: true, packSize: 12, containerId },
    ...{ company: 'Neem Works', mrp: 5000_00, barcode: '8901719100017' },
  };
  const outlet = {
    ...{ name: 'Balaji Mart', email: 'balaji@example.test', ...party, ...pin },
    ...(role !== 'salesperson' && {
      creditLimit: 5000_00,
      creditDays: 30,
      groupId: outletGroup.id,
      priceListId: priceList.id,
    }),
    ...(['owner', 'accountant'].includes(role) && { openingDues: 250_00 }),
  };
  const lot = { qty: 1, batchId: batch.id, condition: 'saleable' };
  const label = { number: 'B2', mrp: 150_00, expiresOn: '2027-08-31', price: 100_00 };
  const holding = { id: customer.id, containerId, note };
  const upload = (text) => ({ file: Buffer.from(text), dryRun: false });
  return {
    listProducts: [page, { ...page, archived: false, stock: 'low', company: 'Parle' }],
    giveCosts: { lines: [{ productId: product.id, cost: 61_37, through: 1 }] },
    listCompanies: [{}],
    ...each('getProduct getReservedStock', idOf(product)),
    createProduct: { ...goods, openingStock: 10 },
    updateProduct: { ...goods, id: product.id, sku: 'NEEM-2', archived: false },
    receiveGoods: { placeId, lines: [{ productId: product.id, qty: 24, batch: label }], note },
    listPlaces: {},
    createPlace: { name: 'Back godown', kind: 'godown' },
    updatePlace: { id: van.id, name: 'Tempo', archived: false },
    listStock: { ...page, placeId, show: 'all' },
    getProductStock: idOf(product),
    saveCount: [
      { batchId: batch.id, condition: 'saleable', counted: 3, expected: 50 },
      { batch: label, counted: 2 },
    ].map((counted) => ({ placeId: van.id, reason, lines: [{ productId: product.id, ...counted }] })),
    transferStock: {
      fromPlaceId: van.id,
      toPlaceId: placeId,
      note,
      lines: [{ productId: product.id, ...lot }],
    },
    setAsideStock: { id: product.id, placeId: van.id, ...lot, to: 'damaged', reason },
    listBatches: { ...page, expiring: true },
    getBatch: idOf(batch),
    updateBatch: { id: batch.id, ...label },
    countStock: { id: product.id, stock: 500, reason },
    writeOffStock: { id: product.id, placeId: van.id, ...lot, reason },
    listStockEntries: { ...page, kind: 'count' },
    listMovements: { ...page, id: product.id },
    listCustomers: { ...page, guest: false, archived: false, owing: false },
    createCustomer: { ...outlet, id: NEW_ID },
    ...each('getCustomer getHolder getOrderTerms', idOf(customer)),
    updateCustomer: { ...outlet, id: customer.id, archived: false },
    setCustomerPin: { id: customer.id, ...pin },
    ...each('listCustomerPrices listContainerEntries listDeposits', { ...page, id: customer.id }),
    setCustomerPrice: { id: customer.id, productId: product.id, price: 90_00, priceIncludesTax: true },
    removeCustomerPrice: { id: customer.id, productId: product.id },
    listContainers: page,
    createContainer: { name: 'Can', deposit: 200_00 },
    updateContainer: { id: containerId, name: 'Blue crate', deposit: 175_00 },
    listHolders: { ...page, containerId },
    exportHoldings: {},
    ...each('setHolding takeEmpties', { ...holding, count: 2 }),
    printDeposit: { id: customer.id, seq: deposit.seq, paper: 'a5' },
    recordDeposit: { ...holding, direction: 'taken', amount: 300_00, method: 'cash' },
    importProducts: upload(
      'Name,SKU,HSN,Unit,Price,GST %,Opening stock\nRose Soap,ROSE-1,3401,pcs,42.50,18,12',
    ),
    importCustomers: upload('Name,Phone,State,Address,Credit limit\nSri Medicals,9811122233,29,MG Road,5000'),
    ...each('getImportTemplate exportList', { kind: 'customers' }),
    exportEverything: { cursor: '' },
  };
}

function ofSchemes({ product, scheme, outletGroup, priceList, people }) {
  const about = { name: 'Diwali', groupId: outletGroup.id, inStore: false, from: TODAY, to: NEXT_WEEK };
  const schemes = [
    { kind: 'free_goods', productId: product.id, buy: 10, free: 1, freeProductId: product.id },
    { kind: 'bill_value', productId: null, company: 'Neem Works', slabs: [{ from: 900_00, percent: 2 }] },
    { kind: 'bill_value', slabs: [{ from: 900_00, amount: 20_00 }] },
  ].map((terms) => ({ ...about, ...terms }));
  const list = { name: 'Retail', percentOff: 2.5 };
  const priced = { id: priceList.id, productId: product.id };
  return {
    listSchemes: { ...page, when: 'live' },
    listLiveSchemes: { on: TODAY },
    ...each('getScheme removeScheme', idOf(scheme)),
    createScheme: schemes,
    updateScheme: schemes.map((terms) => ({ ...terms, id: scheme.id })),
    ...each('listOutletGroups listPriceLists', {}),
    createOutletGroup: { name: 'Grocers' },
    updateOutletGroup: { id: outletGroup.id, name: 'Medicals' },
    removeOutletGroup: idOf(outletGroup),
    createPriceList: list,
    updatePriceList: { ...list, id: priceList.id },
    removePriceList: idOf(priceList),
    listListPrices: { ...page, id: priceList.id },
    setListPrice: { ...priced, price: 91_00, priceIncludesTax: false },
    removeListPrice: priced,
    listTargets: { ...month, everyone: true },
    setTarget: { ...month, userId: people.salesperson.user.id, sales: 9000_00, collections: 8000_00 },
  };
}

function ofOrders({ batch, product, customer, order, draft, confirmed, standingOrder, people }, role) {
  const customerId = customer.id;
  const wanted = { productId: product.id, qty: 3 };
  const priced =
    role === 'salesperson'
      ? wanted
      : {
          ...wanted,
          batchId: batch.id,
          unitPrice: 90_00,
          priceIncludesTax: false,
          discount: 5_00,
          schemeDiscount: 1_00,
          discountPercent: 2,
          noScheme: false,
        };
  const terms = role === 'salesperson' ? { note } : { note, billDiscount: 10_00, billDiscountPercent: 1 };
  const assignedTo = people.delivery.user.id;
  const plan = { lines: [{ ...wanted, weekdays: EVERY_DAY }], assignedTo, startsOn: TOMORROW };
  const { id } = standingOrder;
  return {
    listOrders: [page, { ...page, status: 'open', source: 'field', customerId, uninvoiced: true }],
    ...each('getOrder listOrderProducts listGoodsToPick printChallan', idOf(order)),
    printPackingSlip: { id: order.id, paper: 'a5' },
    printPackingSlips: { orderIds: [confirmed.id], paper: 'a5' },
    createOrder: {
      id: NEW_ID,
      customerId,
      lines: [{ ...priced, quotedPrice: 95_00 }],
      quotedSchemes: [{ productId: product.id, discount: 1_00, free: { ...wanted, forQty: 3 } }],
      ...terms,
      confirm: true,
      at,
    },
    updateOrder: { id: draft.id, lines: [priced], ...terms },
    confirmOrder: { id: draft.id, atQuotedPrices: true },
    cancelOrder: { id: confirmed.id, reason },
    listStandingOrders: { ...page, ended: false, customerId },
    getStandingOrder: { id },
    createStandingOrder: { ...plan, customerId },
    updateStandingOrder: { ...plan, id, ended: false },
    pauseStandingOrder: { id, from: TOMORROW, until: NEXT_WEEK },
    changeStandingDay: { id, day: TOMORROW, lines: [wanted] },
    removeStandingChange: { id, changeId: standingOrder.changes[0].id },
    ...each('getRound makeRound', { day: TOMORROW }),
    confirmRound: { day: TODAY, assignedTo, keepPrices: false },
    setCutOff: { cutOff: '21:30' },
  };
}

function ofFieldWork(made, role) {
  const { people, customer, route, delivery, delivered, withdrawn, reportedLate, confirmed } = made;
  const customerIds = [customer.id];
  const seller = idOf(people.salesperson.user);
  const holder = role === 'delivery' ? idOf(people.delivery.user) : seller;
  const duty = idOf(role === 'owner' ? made.ownersDuty : made.duty);
  const plan = { name: 'Market beat', customerIds, assignedTo: seller.id, date: TOMORROW, weekdays: [1] };
  const assignedTo = people.delivery.user.id;
  const assignment = { assignedTo, scheduledFor: TOMORROW };
  const doorReport = {
    ...{ collected: 100_00, method: 'upi', proofNote: note, at, refused: [{ position: 0, qty: 1 }] },
    seen: { total: 100_00, accepted: [{ productId: made.product.id, unitPrice: 100_00, qty: 1 }] },
    swaps: [{ containerId: made.container.id, fulls: 4, empties: 2 }],
    parts: [...sampleParts(TODAY), { method: 'upi', amount: 40_00 }],
  };
  return {
    ...each('listRoutes listWhereabouts', { ...page, date: TODAY }),
    getRoute: idOf(route),
    createRoute: plan,
    updateRoute: { ...plan, id: route.id },
    deleteRoute: { id: route.id, later: true },
    listLeftWork: {},
    handOnWork: { id: made.colleagues.delivery.user.id, routesTo: seller.id, deliveriesTo: assignedTo },
    recordNoOrder: { id: NEW_ID, customerId: customer.id, reason, at },
    startDuty: { id: NEW_ID, locationOn: true, at },
    setDutyLocation: { ...duty, locationOn: false },
    endDuty: { ...duty, at },
    postPings: { pings: [{ ...pin, accuracyM: 12.5, at }] },
    getTrail: { ...seller, date: TODAY },
    syncWork: {
      cursor: '',
      routes: ['0dXk3Qzp'],
      visits: ['0dXk3Qzp'],
      deliveries: ['0dXk3Qzp'],
      schemes: ['0dXk3Qzp'],
      priceLists: ['0dXk3Qzp'],
      vans: ['0dXk3Qzp'],
      vanSales: ['0dXk3Qzp'],
    },
    syncOutlets: { customerIds },
    syncProducts: { cursor: '' },
    listDeliveries: [page, { ...page, date: TODAY, assignedTo, status: 'scheduled' }],
    ...each('getLoadSheet printLoadSheet', { date: TODAY, assignedTo }),
    getDelivery: idOf(delivery),
    createDelivery: { ...assignment, orderId: confirmed.id },
    scheduleMany: { ...assignment, orderIds: [confirmed.id] },
    moveDelivery: { ...assignment, id: delivery.id },
    startDelivery: { id: delivery.id, at },
    startTrip: { ids: [delivery.id], at },
    deliver: [delivery, withdrawn].map(({ id }) => ({ id, ...doorReport })),
    failDelivery: { id: delivery.id, reason, at },
    approveDelivery: idOf(delivered),
    approveMany: { ids: [delivered.id] },
    decideLateReport: { id: reportedLate.id, reportId: reportedLate.lateReports[0].id, decision: 'accepted' },
    getOfficeCash: {},
    listCashHolders: page,
    getCashHolder: holder,
    ...each('listCollections listHandovers', { ...page, ...holder }),
    receiveCash: { ...seller, expected: 50_00, counted: 40_00, carry: true, note },
  };
}

function ofBilling({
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
  const terms = { replacesInvoiceId: cancelledInvoice.id, placeOfSupply, dueOn: NEXT_WEEK, note };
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
  const quarter = { quarter: quarterOf(month.month) };
  const { hsn, description } = invoice.lines[0];
  return {
    listInvoices: { ...page, status: 'unpaid', customerId },
    getInvoice: idOf(invoice),
    getCorrection: idOf(cancelledInvoice),
    printInvoice: { id: invoice.id, allCopies: true, paper: 'roll58' },
    printInvoices: {
      orderIds: [billedDelivery.orderId],
      issuedOn: TODAY,
      loadedOn: TODAY,
      assignedTo: billedDelivery.assignedTo,
      paper: 'a5',
    },
    getLetterhead: {},
    setLetterheadPicture: { kind: 'logo', file: PICTURE },
    removeLetterheadPicture: { kind: 'logo' },
    previewInvoice: { orderId: confirmed.id, placeOfSupply },
    createInvoice: [
      { ...terms, customerId, lines: [typed], billDiscount: 5_00, shipping: 20_00 },
      { customerId, fromStock: true, placeId: van.id, lines: [{ ...typed, batchId: batch.id }] },
      { ...terms, orderId: confirmed.id },
    ],
    cancelInvoice: { id: invoice.id, reason },
    ...each('listBilledItems listCreditNotes', page),
    invoiceEachOrder: { orderIds: [confirmed.id] },
    listUnbilledCustomers: { ...page, ...period },
    previewPeriodInvoice: { ...period, customerId, placeOfSupply },
    createPeriodInvoice: { ...period, ...terms, customerId },
    invoiceEachCustomer: { ...period, customerIds: [customerId] },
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
    ...each('getGstReport getGstReportFile getGstr1 getGstr1Summary', [month, quarter]),
    ...each('getGstr3b getGstr3bFile printGstr3b', [month, quarter]),
    listSoldItems: [
      { ...page, ...month },
      { ...page, ...quarter },
    ],
    correctHsn: [month, quarter].map((when) => ({ ...when, hsn, description, reportedAs: '340111' })),
    ...each('getSalesReport getSalesReportFile', month),
    getProfit: period,
    getProfitSoFar: {},
    ...each('getMargins getMarginsFile', { ...period, by: 'company' }),
    ...each('getStockValue getStockValueFile', { on: TODAY }),
    listCosts: { ...page, given: false },
    getGstr1File: [{ ...month, table: 'docs', part: 1 }, quarter],
  };
}

function ofPayments({ id: businessId, customer, customerInAdvance, invoice, payment, handedIn, ...made }) {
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

function ofStore({ product, photo, confirmed, packed, shipped, received, returnRequest, exchange }) {
  const lines = [{ position: 0, qty: 1 }];
  const tracking = {
    carrier: 'India Post',
    trackingNo: 'EK123IN',
    trackingUrl: 'https://post.example.com/EK123IN',
  };
  return {
    ...each('getStoreSettings removeStoreLogo', {}),
    updateStoreSettings: {
      ...{
        slug: 'asha-online',
        open: true,
        storeName: 'Asha Online',
        tagline: note,
        bannerColour: '#0a7d55',
      },
      ...{ shippingCharge: 40_00, freeShippingAbove: 999_00, cashOnDelivery: true, maxQtyPerItem: 20 },
      ...{
        returnWindowDays: 10,
        returnPolicy: note,
        contactPhone: party.phone,
        contactEmail: 'a@example.test',
      },
    },
    setStoreLogo: { file: PICTURE },
    listListings: { ...page, listed: true },
    setListed: { listed: true, productIds: [product.id] },
    getListing: idOf(product),
    addPhoto: { id: product.id, file: PICTURE },
    ...each('makeCoverPhoto removePhoto', idOf(photo)),
    listShipments: { ...page, status: 'packed' },
    ...each('getShipment unpackShipment', { orderId: packed.orderId }),
    packShipment: { orderId: confirmed.id },
    shipShipment: { orderId: packed.orderId, ...tracking },
    deliverShipment: { orderId: shipped.orderId },
    takeBackShipment: { orderId: shipped.orderId, reason },
    listReturns: { ...page, status: 'requested' },
    getReturn: idOf(returnRequest),
    getReturnable: idOf(received),
    requestReturn: { orderId: received.id, type: 'return', reason, lines },
    acceptReturn: { id: returnRequest.id, instructions: note },
    approveReturn: { id: returnRequest.id, damaged: lines },
    rejectReturn: { id: returnRequest.id, reason },
    creditExchange: idOf(exchange),
  };
}

/** By endpoint name, the requests as the sample business's member in `role` would send them. */
export function sampleRequests(made, role = 'owner') {
  const groups = [
    ofAccounts,
    ofCatalogue,
    ofOrders,
    ofSchemes,
    ofFieldWork,
    ofBilling,
    ofBuying,
    ofCollecting,
    ofPayments,
    ofBooks,
    ofFiles,
    ofStore,
    (all, who) => ofVans(all, who, { id: NEW_ID, at }),
  ];
  const samples = groups.flatMap((group) => Object.entries(group(made, role)));
  return Object.fromEntries(samples.map(([name, inputs]) => [name, [inputs].flat()]));
}
