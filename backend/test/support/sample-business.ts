// A business that has a member in every role, and a record in every state that some endpoint needs.
import { TRADE_FEATURES } from '@pedhi/core/api/team/businesses';
import sharp from 'sharp';
import { apiClient, newestCode } from '../../../dev/server/client.ts';
import { newEmail } from '../../../test/support/business.ts';
import { newPhone, openStore } from '../../../test/support/store.ts';
import { noticeSecret, signReport } from '../../src/features/billing/card-links/secrets.ts';
import { allRoutes } from '../../src/http/all-routes.ts';
import { softPasskey } from './authenticator.ts';
import { line } from './billing.ts';
import { addVanWork } from './sample-vans.ts';
import { addCollecting } from './sample-collecting.ts';
import { addBuying } from './sample-buying.ts';
import { addMoneyRecords } from './sample-books.ts';

/** Every endpoint, by name. */
export const api = Object.fromEntries(allRoutes.map(({ endpoint }) => [endpoint.name, endpoint]));

export const NOW = '2026-08-12T05:30:00.000Z';
export const [TODAY, TOMORROW, NEXT_WEEK] = ['2026-08-12', '2026-08-13', '2026-08-18'];
export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
export const PICTURE = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } })
  .png()
  .toBuffer();

/** What only some roles may see, spelled so that it can be looked for in a reply. */
export const SECRETS = {
  merchantKey: 'merchant-key-7f3a',
  accountNumber: '50100234567891',
  pingLat: 12.918273,
  cost: 61_379_137,
};

/** Unused codes and passkey answers, for the endpoints of one's own account. */
async function accountOf(server, person) {
  const visitor = apiClient(server.url);
  const { email } = person.user;
  const phone = newPhone();
  const [held, spare] = [softPasskey(server.url), softPasskey(server.url)];
  await visitor.call(api.requestCode, { email });
  await person.call(api.requestPhoneCode, { phone });
  return {
    email,
    phone,
    code: await newestCode(server.url, email),
    phoneCode: await newestCode(server.url, `+91${phone}`),
    device: (await person.call(api.listDevices, {})).items[0],
    passkey: await person.call(api.addPasskey, held.create(await person.call(api.beginPasskey, {}))),
    newPasskey: spare.create(await person.call(api.beginPasskey, {})),
    passkeyAnswer: held.get(await visitor.call(api.beginPasskeySignIn, {})),
  };
}

async function addTeam(server, store) {
  const people = { owner: store.owner };
  for (const role of ['store_manager', 'accountant', 'salesperson', 'delivery'])
    people[role] = await store.join(role);
  await store.join('owner', 'Kiran Shah');
  const accounts = await Promise.all(
    Object.entries(people).map(async ([role, person]) => [role, await accountOf(server, person)]),
  );
  return {
    people,
    accounts: Object.fromEntries(accounts),
    colleagues: {
      salesperson: await store.join('salesperson', 'Farid Khan'),
      delivery: await store.join('delivery', 'Gopal Naik'),
    },
    invitation: await store.owner.call(api.inviteMember, {
      email: newEmail(),
      name: 'Ravi',
      role: 'delivery',
    }),
  };
}

async function addCatalogue({ owner, list, addCustomer }) {
  const { merchantKey, accountNumber } = SECRETS;
  await owner.call(api.updateBusiness, { tradeFeatures: TRADE_FEATURES });
  await owner.call(api.updateInvoiceSettings, { upiId: 'asha@okbank', accountNumber });
  await owner.call(api.saveMerchantKey, { merchantKey });
  const container = await owner.call(api.createContainer, { name: 'Crate', deposit: 150_00 });
  const product = await list({ openingStock: 1000, containerId: container.id, category: 'Soaps' });
  await owner.call(api.giveCosts, { lines: [{ productId: product.id, cost: SECRETS.cost }] });
  const customer = await addCustomer({ openingDues: 1000_00 });
  await owner.call(api.setCustomerPrice, { id: customer.id, productId: product.id, price: 95_00 });
  await owner.call(api.setHolding, { id: customer.id, containerId: container.id, count: 4 });
  const deposit = { containerId: container.id, direction: 'taken', amount: 150_00, method: 'cash' };
  await owner.call(api.recordDeposit, { id: customer.id, ...deposit });
  const van = await owner.call(api.createPlace, { name: 'Van 1', kind: 'van' });
  await owner.call(api.saveCount, {
    placeId: van.id,
    reason: 'Routine count',
    lines: [{ productId: product.id, batch: { number: 'B1' }, counted: 50 }],
  });
  const [batch] = (await owner.call(api.listBatches, {})).items;
  const offer = { name: 'Bulk', productId: product.id, buy: 900, free: 1, from: TODAY, to: NEXT_WEEK };
  const priceList = await owner.call(api.createPriceList, { name: 'Wholesale' });
  await owner.call(api.setListPrice, { id: priceList.id, productId: product.id, price: 92_00 });
  return {
    scheme: await owner.call(api.createScheme, offer),
    outletGroup: await owner.call(api.createOutletGroup, { name: 'Chemists' }),
    priceList,
    batch,
    van,
    deposit: (await owner.call(api.listDeposits, { id: customer.id })).items[0],
    container,
    product,
    customer,
    photo: (await owner.call(api.addPhoto, { id: product.id, file: PICTURE })).photos[0],
    customerInAdvance: await addCustomer({ name: 'Ganesh Bakery', openingDues: -900_00 }),
  };
}

/** A route, a duty, an order, a payment and a delivery, all of one salesperson and one driver. */
async function addFieldWork({ owner, product }, { salesperson, delivery: driver }, customer) {
  const customerId = customer.id;
  const plan = { name: 'Beat', customerIds: [customerId], assignedTo: salesperson.user.id, date: TODAY };
  const route = await owner.call(api.createRoute, plan);
  const order = await salesperson.call(api.createOrder, {
    customerId,
    lines: [{ productId: product.id, qty: 5 }],
  });
  const booking = { orderId: order.id, assignedTo: driver.user.id, scheduledFor: TODAY };
  const delivery = await owner.call(api.createDelivery, booking);
  return {
    ...(await addVanWork(api, { owner, product, salesperson, driver, customerId })),
    customer,
    route,
    order,
    duty: await salesperson.call(api.startDuty, { locationOn: true }),
    payment: await salesperson.call(api.createPayment, { customerId, amount: 50_00, method: 'cash' }),
    cardLink: await salesperson.call(api.createPayment, { customerId, amount: 70_00, method: 'card_link' }),
    delivery,
  };
}

async function addDeliveries({ owner, people, takeOrder }) {
  const driver = people.delivery;
  const schedule = async () =>
    owner.call(api.createDelivery, {
      orderId: (await takeOrder()).id,
      assignedTo: driver.user.id,
      scheduledFor: TODAY,
    });
  /** It has been with everyone who delivers, so any of them may report it late. */
  async function withdraw() {
    const { id, orderId } = await schedule();
    for (const { user } of [people.store_manager, owner])
      await owner.call(api.moveDelivery, { id, assignedTo: user.id });
    await owner.call(api.cancelOrder, { id: orderId });
    return { id };
  }
  const billedDelivery = await schedule();
  await owner.call(api.createInvoice, { orderId: billedDelivery.orderId });
  return {
    billedDelivery,
    delivered: await driver.call(api.deliver, { id: (await schedule()).id, collected: 0 }),
    reportedLate: await driver.call(api.deliver, { id: (await withdraw()).id, collected: 0 }),
    withdrawn: await withdraw(),
  };
}

async function addStoreWork({ owner, takeOrder, deliver }) {
  const pack = async () => owner.call(api.packShipment, { orderId: (await takeOrder()).id });
  const received = await takeOrder();
  await deliver(received);
  const ask = (type) =>
    owner.call(api.requestReturn, {
      orderId: received.id,
      type,
      reason: 'Torn',
      lines: [{ position: 0, qty: 1 }],
    });
  const exchange = await owner.call(api.approveReturn, await ask('exchange'));
  await owner.call(api.cancelOrder, { id: exchange.replacement.id });
  return {
    coupon: await owner.call(api.createCoupon, {
      code: 'WELCOME',
      amount: 50_00,
      from: TODAY,
      to: NEXT_WEEK,
    }),
    received,
    exchange,
    returnRequest: await ask('return'),
    packed: await pack(),
    shipped: await owner.call(api.shipShipment, { orderId: (await pack()).orderId, carrier: 'India Post' }),
  };
}

async function addBooks({ services }, { id: businessId, owner, customer, cardLink }) {
  const customerId = customer.id;
  const place = { town: 'Bengaluru', pincode: '560041' };
  await owner.call(api.updateBusiness, place);
  await owner.call(api.updateCustomer, { id: customerId, ...place });
  const bill = () => owner.call(api.createInvoice, { customerId, lines: [line({ qty: 5 })] });
  const credited = await bill();
  const lines = [{ invoiceLineId: credited.lines[0].id, qty: 1 }];
  const { gatewayRef, amount } = await owner.call(api.getPayment, { id: cardLink.id });
  const report = { id: gatewayRef, status: 'paid', amount };
  return {
    cancelledInvoice: await owner.call(api.cancelInvoice, { id: (await bill()).id, reason: 'Wrong price' }),
    invoice: await bill(),
    creditNote: await owner.call(api.createCreditNote, { invoiceId: credited.id, reason: 'Torn', lines }),
    handedIn: await owner.call(api.handInPayment, { amount: 30_00, method: 'upi' }),
    cardNotice: { ...report, signature: signReport(noticeSecret(services, businessId, cardLink.id), report) },
  };
}

/** The server's clock must stand at `NOW`. */
export async function openSampleBusiness(server) {
  const store = await openStore(server);
  const made = { ...store, ...(await addTeam(server, store)), ...(await addCatalogue(store)) };
  const { owner, people, colleagues, customer, product } = made;
  const wanted = { customerId: customer.id, lines: [{ productId: product.id, qty: 5, weekdays: EVERY_DAY }] };
  made.takeOrder = (confirm = true) => owner.call(api.createOrder, { ...wanted, confirm });
  Object.assign(made, await addFieldWork(made, people, customer));

  // Closing asks for it.
  await owner.call(api.exportEverything, {});
  const farOutlet = await store.addCustomer({
    name: 'Zaveri Provisions',
    phone: '9123409876',
    openingDues: 1000_00,
  });
  const ofColleagues = await addFieldWork(made, colleagues, farOutlet);
  await colleagues.salesperson.call(api.postPings, {
    pings: [{ lat: SECRETS.pingLat, lng: 77.6, accuracyM: 9, at: NOW }],
  });
  const { id } = await owner.call(api.createStandingOrder, { ...wanted, startsOn: TODAY });
  await owner.call(api.makeRound, { day: TODAY });
  return {
    ...made,
    ...(await addDeliveries(made)),
    ...(await addStoreWork(made)),
    ...(await addBooks(server, made)),
    ...(await addBuying(api, made, TODAY)),
    ...(await addMoneyRecords(owner)),
    ...(await addCollecting(api, made, TODAY)),
    ofColleagues,
    draft: await made.takeOrder(false),
    confirmed: await made.takeOrder(),
    ownersDuty: await owner.call(api.startDuty, { locationOn: true }),
    standingOrder: await owner.call(api.pauseStandingOrder, { id, from: NEXT_WEEK }),
  };
}
