// A business with a record of every kind, in which each text is as long as it may be and amounts run to crores.
import { accountApi } from '@pedhi/core/api/team/accounts';
import { businessApi, TRADE_FEATURES } from '@pedhi/core/api/team/businesses';
import { cashApi } from '@pedhi/core/api/billing/cash';
import { chequeApi } from '@pedhi/core/api/billing/cheques';
import { containerApi } from '@pedhi/core/api/field/containers';
import { creditNoteApi } from '@pedhi/core/api/billing/credit-notes';
import { customerPriceApi } from '@pedhi/core/api/selling/customer-prices';
import { deliveryApi } from '@pedhi/core/api/field/deliveries';
import { invoiceSettingsApi } from '@pedhi/core/api/billing/invoice-settings';
import { memberApi } from '@pedhi/core/api/team/members';
import { orderApi } from '@pedhi/core/api/selling/orders';
import { paymentApi } from '@pedhi/core/api/billing/payments';
import { refundApi } from '@pedhi/core/api/billing/refunds';
import { couponApi } from '@pedhi/core/api/store/coupons';
import { returnApi } from '@pedhi/core/api/store/returns';
import { routeApi } from '@pedhi/core/api/field/routes';
import { shipmentApi } from '@pedhi/core/api/store/shipments';
import { priceListApi } from '@pedhi/core/api/selling/price-lists';
import { schemeApi } from '@pedhi/core/api/selling/schemes';
import { standingOrderApi } from '@pedhi/core/api/field/standing-orders';
import { stockApi } from '@pedhi/core/api/catalogue/stock';
import { trackingApi } from '@pedhi/core/api/field/tracking';
import { godownApi } from '@pedhi/core/api/catalogue/godowns';
import { outletReturnApi } from '@pedhi/core/api/field/outlet-returns';
import { vanApi } from '@pedhi/core/api/field/van-sales';
import { addDays, addMinutes, dayOf } from '@pedhi/core/rules/calendar';
import { JAYANAGAR } from '../../support/field.ts';
import { openStore } from '../../support/store.ts';
import { expenseApi } from '@pedhi/core/api/buying/expenses';
import { moneyAccountApi } from '@pedhi/core/api/buying/money-accounts';
import { gstr2bApi } from '@pedhi/core/api/office/gstr2b';
import { CASH_BOX } from '@pedhi/core/rules/money-accounts';
import { gstr2bFile, reportedBill, SUPPLIER_GSTIN } from '../../support/gstr2b.ts';
import { buyOutsized } from './buying.ts';

const PADDING = ' Sri Venkateshwara Wholesale and Retail Provision Merchants'.repeat(40);
const longest = (start, most = 200) => (start + PADDING).slice(0, most).trim();
const reason = longest('Because', 500);
const address = longest('12 Market Road', 500);

async function named(person, name) {
  return { ...person, user: await person.call(accountApi.updateAccount, { name }) };
}

async function setUp(server) {
  const store = await openStore(
    server,
    { storeName: longest('Online'), tagline: longest('Fresh', 140), returnPolicy: longest('Sealed', 2000) },
    { legalName: longest('Asha'), address },
  );
  const owner = await named(store.owner, longest('Meera'));
  await owner.call(businessApi.updateBusiness, { tradeFeatures: TRADE_FEATURES });
  await owner.call(invoiceSettingsApi.updateInvoiceSettings, {
    prefix: 'WWMM',
    dueDays: 1,
    upiId: 'srivenkateshwarawholesaleandretail@example',
    bankName: longest('Bank', 100),
    terms: longest('Terms', 1500),
  });
  await owner.call(memberApi.inviteMember, {
    email: `${'venkateshwara.'.repeat(4)}rao@wholesale-and-retail-provision-merchants.example.test`,
    name: longest('Anita'),
    role: 'store_manager',
  });
  const container = await owner.call(containerApi.createContainer, {
    name: longest('Drum'),
    deposit: 1_23_45_678_90,
  });
  const goods = { listedInStore: true, category: longest('Oils', 60), description: longest('Pure', 2000) };
  const dear = await store.addProduct({
    ...goods,
    name: longest('Sunflower'),
    sku: 'SUN-'.padEnd(64, '0123456789'),
    unit: 'cylinder',
    price: 1_23_45_678_90,
    packSize: 12,
    openingStock: 98_76_54_321,
    containerId: container.id,
  });
  const plenty = await store.addProduct({
    ...goods,
    name: longest('Basmati'),
    sku: 'BAS-1',
    unit: 'kg',
    price: 98_765_43,
    openingStock: 98_76_54_321.125,
  });
  const outlets = [];
  for (const [index, start] of ['Co-operative', 'Gokul', 'Lakshmi', 'Ganesh', 'Udupi'].entries())
    outlets.push(
      await store.addCustomer({
        name: longest(start),
        address,
        lat: JAYANAGAR.lat + index / 500,
        lng: JAYANAGAR.lng + (index % 2) / 300,
        gstin: '29AABCR1718E1ZL',
        creditLimit: 987_65_43_210_00,
        openingDues: 12_34_56_789_05,
      }),
    );
  const lines = [
    { productId: dear.id, qty: 26 },
    { productId: plenty.id, qty: 1250.125 },
  ];
  const hire = async (role, name) => named(await store.join(role, name), name);
  const seller = await hire('salesperson', longest('Suresh'));
  const driver = await hire('delivery', longest('Dinesh'));
  const sell = (taker, { id }, more) =>
    taker.call(orderApi.createOrder, { customerId: id, lines, note: reason, confirm: true, ...more });
  return { store, owner, seller, driver, container, dear, outlets, lines, sell };
}

async function keepBooks(server, { store: { invoice }, owner, dear, outlets, sell }) {
  const customerId = outlets[0].id;
  const now = new Date().toISOString();
  await server.setClock(addMinutes(now, -3 * 24 * 60));
  await invoice(await sell(owner, outlets[0], { billDiscount: 1_11_11_111_00 }));
  await server.setClock(null);
  const bill = await invoice(await sell(owner, outlets[0]));
  await owner.call(creditNoteApi.createCreditNote, {
    invoiceId: bill.id,
    reason,
    lines: [{ invoiceLineId: bill.lines[0].id, qty: 13 }],
  });
  const payment = { customerId, amount: 12_34_56_789_05, method: 'bank', reference: 'UTR'.padEnd(60, '48') };
  await owner.call(paymentApi.createPayment, { ...payment, invoiceId: bill.id });
  await owner.call(paymentApi.createPayment, { ...payment, cheque: true, reference: '004512' });
  const banked = { ...payment, customerId: outlets[1].id, cheque: true, reference: '004513' };
  const cheque = await owner.call(paymentApi.createPayment, banked);
  await owner.call(chequeApi.createDepositSlip, { ids: [cheque.id] });
  const advance = { customerId: outlets[3].id, method: 'upi' };
  await owner.call(paymentApi.createPayment, { ...advance, amount: 98_76_54_321_05 });
  await owner.call(refundApi.createRefund, { ...advance, amount: 12_34_56_789_05, note: reason });
  const name = 'Festival season offer for supermarkets and large chemists';
  const slabs = [{ from: 1_00_00_000_00, amount: 1_00_000_00 }];
  const day = dayOf(new Date());
  await owner.call(schemeApi.createScheme, {
    name,
    kind: 'bill_value',
    slabs,
    from: day,
    to: day,
    groupId: (await owner.call(schemeApi.createOutletGroup, { name })).id,
  });
  await owner.call(couponApi.createCoupon, {
    ...{ code: 'DIWALIDHAMAKAWEEKEND2500', from: day, to: day },
    ...{ amount: 25_000_00, minimum: 1_00_000_00, maxUses: 1_00_000 },
  });
  await owner.call(priceListApi.createPriceList, { name, percentOff: 12.25 });
  await owner.call(customerPriceApi.setCustomerPrice, {
    id: customerId,
    productId: dear.id,
    price: 1_11_11_111_11,
  });
  await owner.call(stockApi.writeOffStock, { id: dear.id, qty: 12_34_567, reason });
  await sell(owner, outlets[0], { confirm: false, billDiscount: 1_11_11_111_00 });
}

async function workBeat({ owner, seller, outlets, sell }, date) {
  const route = await owner.call(routeApi.createRoute, {
    name: longest('Jayanagar'),
    customerIds: outlets.map(({ id }) => id),
    assignedTo: seller.user.id,
    date,
  });
  await seller.call(trackingApi.startDuty, { locationOn: true });
  await seller.call(trackingApi.postPings, {
    pings: [{ ...JAYANAGAR, accuracyM: 8, at: new Date().toISOString() }],
  });
  await sell(seller, outlets[2]);
  await seller.call(paymentApi.createPayment, {
    customerId: outlets[2].id,
    amount: 10_34_56_789_05,
    method: 'cash',
  });
  await seller.call(routeApi.recordNoOrder, { customerId: outlets[3].id, reason });
  return route;
}

async function deliver({ owner, driver, outlets, sell }, scheduledFor) {
  const ids = [];
  for (const outlet of [outlets[4], outlets[1], outlets[1], outlets[4]]) {
    const { id: orderId } = await sell(owner, outlet);
    const trip = { orderId, assignedTo: driver.user.id, scheduledFor };
    ids.push((await owner.call(deliveryApi.createDelivery, trip)).id);
  }
  const collected = 23_45_67_890_05;
  await driver.call(deliveryApi.deliver, {
    id: ids[0],
    collected,
    proofNote: reason,
    refused: [{ position: 1, qty: 125.125 }],
  });
  await driver.call(deliveryApi.failDelivery, { id: ids[1], reason });
  await driver.call(deliveryApi.deliver, { id: ids[3], collected, method: 'upi' });
  await owner.call(cashApi.receiveCash, {
    id: driver.user.id,
    expected: collected,
    counted: 11_11_11_111_00,
    note: reason,
  });
}

async function supplyDaily({ owner, driver, container, outlets, lines }, day) {
  const holding = { id: outlets[1].id, containerId: container.id };
  await owner.call(standingOrderApi.createStandingOrder, {
    customerId: holding.id,
    assignedTo: driver.user.id,
    lines: lines.map((line) => ({ ...line, weekdays: [0, 1, 2, 3, 4, 5, 6] })),
  });
  await owner.call(standingOrderApi.makeRound, { day });
  await owner.call(containerApi.setHolding, { ...holding, count: 9_87_654 });
  await owner.call(containerApi.recordDeposit, {
    ...holding,
    direction: 'taken',
    amount: 12_34_56_789_05,
    method: 'bank',
  });
}

async function runStore({ store, owner, dear }) {
  const shopper = { name: longest('Priya'), address: longest('Lake View', 300), city: longest('Mysuru', 80) };
  const sell = async () => ({ orderId: (await store.sell([[dear, 9]], shopper)).id });
  const [delivered, shipped, packed] = [await sell(), await sell(), await sell()];
  await store.deliver({ id: delivered.orderId });
  await owner.call(returnApi.requestReturn, {
    ...delivered,
    type: 'return',
    reason,
    lines: [{ position: 0, qty: 8 }],
  });
  for (const parcel of [shipped, packed]) await owner.call(shipmentApi.packShipment, parcel);
  await owner.call(shipmentApi.shipShipment, {
    ...shipped,
    carrier: longest('Express', 60),
    trackingNo: 'EK'.padEnd(60, '48'),
  });
  await sell();
}

async function spend({ owner }, date) {
  const { id } = await owner.call(moneyAccountApi.createBankAccount, {
    name: longest('Canara'),
    opening: 98_76_54_321_05,
  });
  const bill = { gstRate: 18, supplierGstin: SUPPLIER_GSTIN, billNumber: 'RENT/'.padEnd(40, '48') };
  await owner.call(expenseApi.createExpense, {
    ...{
      category: 'rent',
      amount: 11_80_00_000_00,
      method: 'cash',
      paidTo: longest('Shetty'),
      note: reason,
      ...bill,
    },
  });
  await owner.call(moneyAccountApi.createTransfer, {
    fromId: id,
    toId: CASH_BOX,
    amount: 12_34_56_789_05,
    note: reason,
  });
  const [year, month, day] = date.split('-');
  const b2b = [reportedBill('RENT-48', `${day}-${month}-${year}`, 10_00_00_000)];
  await owner.call(gstr2bApi.importGstr2b, { file: gstr2bFile(month + year, { b2b }) });
}

async function sellFromVan({ store, owner, outlets, lines: [, line] }, date) {
  const vanSeller = await store.join('salesperson', longest('Imran'));
  const [salespersonId, customerId] = [vanSeller.user.id, outlets[3].id];
  await owner.call(routeApi.createRoute, {
    name: 'Van',
    date,
    assignedTo: salespersonId,
    customerIds: [customerId],
  });
  const { id: vanId } = await owner.call(godownApi.createPlace, { name: longest('Tempo'), kind: 'van' });
  const load = { vanId, salespersonId, lines: [{ ...line, qty: 12_345.125 }] };
  const { tripId, number } = await owner.call(vanApi.loadVan, load);
  await vanSeller.call(vanApi.sellFromVan, {
    ...{ tripId, customerId, noteNumber: `${number}-1`, collected: 12_34_56_789_05 },
    lines: [{ ...line, unitPrice: 98_765_00 }],
  });
  const goods = [{ ...line, qty: 9876.125, condition: 'expired' }];
  await vanSeller.call(outletReturnApi.recordOutletReturn, { customerId, lines: goods, note: reason });
  return vanSeller;
}

export async function openOutsizedBusiness(server) {
  const today = dayOf(new Date());
  const firm = await setUp(server);
  await keepBooks(server, firm);
  await deliver(firm, today);
  const route = await workBeat(firm, today);
  await supplyDaily(firm, addDays(today, 1));
  await runStore(firm);
  await spend(firm, today);
  await buyOutsized(firm, longest, today);
  return { ...firm, route, vanSeller: await sellFromVan(firm, today) };
}
