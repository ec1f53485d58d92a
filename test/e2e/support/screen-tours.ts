// Every screen of the app, as an address and the person who opens it.
import { businessApi, TRADE_FEATURES } from '@pedhi/core/api/team/businesses';
import { customerApi } from '@pedhi/core/api/catalogue/customers';
import { creditNoteApi } from '@pedhi/core/api/billing/credit-notes';
import { deliveryApi } from '@pedhi/core/api/field/deliveries';
import { invoiceApi } from '@pedhi/core/api/billing/invoices';
import { memberApi } from '@pedhi/core/api/team/members';
import { orderApi } from '@pedhi/core/api/selling/orders';
import { paymentApi } from '@pedhi/core/api/billing/payments';
import { productApi } from '@pedhi/core/api/catalogue/products';
import { couponApi } from '@pedhi/core/api/store/coupons';
import { returnApi } from '@pedhi/core/api/store/returns';
import { routeApi } from '@pedhi/core/api/field/routes';
import { priceListApi } from '@pedhi/core/api/selling/price-lists';
import { schemeApi } from '@pedhi/core/api/selling/schemes';
import { standingOrderApi } from '@pedhi/core/api/field/standing-orders';
import { outletReturnApi } from '@pedhi/core/api/field/outlet-returns';
import { vanApi } from '@pedhi/core/api/field/van-sales';
import { addDays, dayOf } from '@pedhi/core/rules/calendar';
import { expenseApi } from '@pedhi/core/api/buying/expenses';
import { CASH_BOX } from '@pedhi/core/rules/money-accounts';
import { signIn } from '../../../dev/server/client.ts';
import { buyingPaths } from './buying.ts';

export const first = async (person, endpoint, query = {}) => (await person.call(endpoint, query)).items[0];
const paths = (text) => text.trim().split(/\s+/);

async function member(serverUrl, login, q) {
  const person = await signIn(serverUrl, `${login}@pedhi.test`);
  return person.in((await first(person, memberApi.listMemberships, { q })).businessId);
}

export async function demoTeam(serverUrl) {
  return {
    owner: await member(serverUrl, 'owner', 'Kaveri'),
    milkman: await member(serverUrl, 'owner', 'Milk'),
    seller: await member(serverUrl, 'sales'),
    vanSeller: await member(serverUrl, 'van'),
    driver: await member(serverUrl, 'delivery'),
  };
}

export async function toursOf({ owner, milkman = owner, seller, vanSeller = seller, driver }) {
  const today = dayOf(new Date());
  const idOf = async (endpoint, query) => (await first(owner, endpoint, query)).id;

  const route = await first(seller, routeApi.listRoutes, { date: today });
  const [visited, unvisited] = [route.customerIds[2], route.customerIds[4]];
  const customer = await idOf(customerApi.listCustomers, { q: 'Co-operative' });
  const product = await idOf(productApi.listProducts, { q: 'Sunflower' });
  const draft = await idOf(orderApi.listOrders, { status: 'draft' });
  const confirmed = await idOf(orderApi.listOrders, { status: 'confirmed', source: 'field' });
  const parcel = await idOf(orderApi.listOrders, { status: 'confirmed', source: 'store' });
  const delivered = await idOf(orderApi.listOrders, { status: 'delivered', source: 'store' });
  const invoice = await first(owner, invoiceApi.listInvoices, { status: 'overdue' });
  const bill = `customerId=${invoice.customerId}&invoiceId=${invoice.id}`;
  const stop = await first(driver, deliveryApi.listDeliveries, { status: 'scheduled' });
  const expense = await idOf(expenseApi.listExpenses, { category: 'rent' });
  const plan = await first(milkman, standingOrderApi.listStandingOrders, { q: 'Gokul' });
  const trip = await owner.call(
    vanApi.getVanTrip,
    await first(owner, vanApi.listVanTrips, { status: 'out' }),
  );
  const [vanSale] = trip.sales;

  return [
    { paths: paths('/welcome /sign-in /privacy /no-such-screen') },
    { person: owner, saved: { business: null }, paths: paths('/businesses /business/new /my-account') },
    {
      person: owner,
      paths: paths(`
        / /more /account /app-shop /apps/distribution /settings /audit /import /import-file/products
        /team /member/new /member/${await idOf(memberApi.listMembers)}
        /schemes /scheme/new /scheme/${await idOf(schemeApi.listSchemes)}/edit /outlet-groups /targets
        /price-lists /price-list/${await idOf(priceListApi.listPriceLists)}
        /orders /order/new /order/${draft} /order/${confirmed} /order/${draft}/edit
        /deliveries /delivery/${await idOf(deliveryApi.listDeliveries, { status: 'delivered' })}
        /delivery/new /delivery/new?orderId=${confirmed} /load-sheet
        /vans /van-load /van-trip/${trip.id} /van-trip/${trip.id}/settle
        /outlet-returns /outlet-return/new /outlet-return/${await idOf(outletReturnApi.listOutletReturns)}
        /routes /route/new /route/${route.id} /route/${route.id}/edit /tracking /trail/${seller.user.id}
        /products /product/new /product/${product} /product/${product}/edit /product/${product}/history
        /stock /stock-count /stock-transfer /stock-entries /godowns /batches
        /goods-received /customers /customer/new /customer/${customer} /customer/${customer}/edit
        /customer/${customer}/prices /ledger /statement/${customer}
        /ledger-by-route /ledger?routeId=${route.id} /reminders /reminder/${customer} /cheques /deposit-slips
        /customer/${customer}/opening-bills
        /invoices /invoice/${invoice.id} /invoice/new /invoice/new?orderId=${confirmed} /invoice/many
        /report/tally /tally-ledgers /needs-irn /e-way-bills /invoice-settings /credit-notes /credit-note/${await idOf(creditNoteApi.listCreditNotes)}
        /credit-note/new?invoiceId=${invoice.id} /debit-note/new?invoiceId=${invoice.id}
        /payments /payment/${await idOf(paymentApi.listPayments, { status: 'pending', customerId: customer })}
        /payment/new?${bill} /card-link/new?${bill} /card-settings /close-business /refunds /refund/new
        /cash /cash-holder/${driver.user.id} /reports /report/gst /report/gstr1 /report/gstr3b /report/sales /report/profit /report/stock /costs
        /report/day-book /report/sales-register /report/debtors /report/sales?by=product /report/creditors /report/gst-documents
        /cash-and-bank /book/${CASH_BOX} /expenses /expense/new /expense/${expense} /expense/${expense}/edit /report/gstr2b
        /storefront /store-settings /store-preview /listings /listing/${product} /shipments /shipment/${parcel}
        /listing/${product}/choices /coupons /coupon/new /coupon/${await idOf(couponApi.listCoupons)}/edit
        /returns /return/${await idOf(returnApi.listReturns)} /return/new?orderId=${delivered}`),
    },
    { person: owner, paths: await buyingPaths(owner) },
    {
      person: milkman,
      paths: paths(`
        / /standing-orders /standing-order/new /standing-order/${plan.id} /standing-order/${plan.id}/edit
        /round/${addDays(today, 1)} /invoice/period /containers /holding/${plan.customerId}`),
    },
    {
      person: seller,
      paths: paths(`/ /my-day /visit/${visited} /order/new?customerId=${unvisited}&repeat=1 /sync`),
    },
    {
      person: vanSeller,
      paths: paths(`/my-van /van-sale/${vanSale.id} /van-sale/new?customerId=${vanSale.customerId}&repeat=1`),
    },
    { person: driver, paths: paths(`/ /deliveries /delivery/${stop.id} /cash`) },
  ];
}

/** The screens that need no record, and those of a customer and a product with no past. */
export async function emptyTours(server) {
  const business = await server.openBusiness();
  const { owner } = business;
  await owner.call(businessApi.updateBusiness, { tradeFeatures: TRADE_FEATURES });
  const [seller, driver] = [await business.join('salesperson'), await business.join('delivery')];
  const begun = await server.openBusiness();
  await begun.owner.call(businessApi.updateBusiness, { tradeFeatures: TRADE_FEATURES });
  const { id: customer } = await begun.addCustomer({ phone: undefined, address: undefined });
  const { id: product } = await begun.addProduct({ sku: 'SOAP-1', openingStock: 0 });
  return [
    { person: (await server.openBusiness({ apps: [] })).owner, paths: paths('/ /more /app-shop') },
    {
      person: owner,
      paths: paths(`
        / /orders /order/new /deliveries /delivery/new /load-sheet /routes /route/new /tracking
        /vans /van-load /outlet-returns /trail/${seller.user.id} /products /goods-received /stock /stock-count /batches /customers /ledger /invoices /invoice/many
        /ledger-by-route /reminders /cheques /deposit-slips
        /invoice/period /credit-notes /payments /payment/new /refunds /cash /cash-holder/${driver.user.id}
        /report/gst /report/gstr1 /report/gstr3b /report/sales /report/profit /report/stock /report/day-book /costs /storefront /listings /shipments /returns
        /cash-and-bank /book/${CASH_BOX} /expenses /report/gstr2b
        /schemes /outlet-groups /price-lists /targets
        /purchases /purchase-bill/new /suppliers /goods-receipts /supplier-notes /claims /claim/new /supplier-payments /purchase-orders
        /standing-orders /round/${addDays(dayOf(new Date()), 1)} /containers`),
    },
    {
      person: begun.owner,
      paths: paths(`
        /customer/${customer} /customer/${customer}/prices /statement/${customer} /holding/${customer}
        /product/${product} /product/${product}/history /listing/${product}`),
    },
    { person: seller, paths: paths('/ /my-day /my-van /orders /customers /cash') },
    { person: driver, paths: paths('/ /deliveries /load-sheet') },
  ];
}
