// The app's dialogs in the outsized business: for each screen, how the names of the controls that open one begin.
import { deliveryApi } from '@pedhi/core/api/field/deliveries';
import { invoiceApi } from '@pedhi/core/api/billing/invoices';
import { memberApi } from '@pedhi/core/api/team/members';
import { orderApi } from '@pedhi/core/api/selling/orders';
import { paymentApi } from '@pedhi/core/api/billing/payments';
import { returnApi } from '@pedhi/core/api/store/returns';
import { routeApi } from '@pedhi/core/api/field/routes';
import { standingOrderApi } from '@pedhi/core/api/field/standing-orders';
import { outletReturnApi } from '@pedhi/core/api/field/outlet-returns';
import { expenseApi } from '@pedhi/core/api/buying/expenses';
import { schemeApi } from '@pedhi/core/api/selling/schemes';
import { couponApi } from '@pedhi/core/api/store/coupons';
import { addDays, dayOf } from '@pedhi/core/rules/calendar';
import { buyingDialogs } from './buying.ts';
import { first } from './screen-tours.ts';

const tour = (person, dialogs) => ({ person, dialogs, paths: Object.keys(dialogs) });

async function leaveWorkBehind({ owner, join }, outlet, date) {
  const name = 'Venkatanarasimha Rajuvaripeta Subrahmanyam';
  const { user } = await join('salesperson', name);
  await owner.call(routeApi.createRoute, {
    name: 'Old beat',
    date: addDays(date, 1),
    assignedTo: user.id,
    customerIds: [outlet.id],
  });
  await owner.call(memberApi.removeMember, await first(owner, memberApi.listMembers, { q: name }));
}

/** "A > B" taps A and then B. */
export async function dialogTours({ store, owner, seller, vanSeller, driver, dear, outlets }) {
  const today = dayOf(new Date());
  await leaveWorkBehind(store, outlets[0], today);
  const idOf = async (endpoint, query) => (await first(owner, endpoint, query)).id;
  const [customer, holder, , , unvisited] = outlets.map(({ id }) => id);
  const draft = await idOf(orderApi.listOrders, { status: 'draft', customerId: customer });
  const invoice = await idOf(invoiceApi.listInvoices, { status: 'overdue' });
  const stop = await idOf(deliveryApi.listDeliveries, { status: 'scheduled' });
  const payment = (status) => idOf(paymentApi.listPayments, { status, customerId: customer });
  const parcel = (status) => idOf(orderApi.listOrders, { status, source: 'store' });

  return [
    tour(owner, {
      '/': ['Switch business', 'Search everything'],
      '/account': [
        'Change your name',
        'Change your email',
        'Add a mobile number',
        'Sign out everywhere',
        'Delete account',
      ],
      ...(await buyingDialogs(owner)),
      '/close-business': ['Close business'],
      '/app-shop': ['Uninstall Ecommerce'],
      '/settings': ['State', 'Add another rate > Add'],
      [`/member/${await idOf(memberApi.listMembers)}`]: ['Withdraw invitation'],
      '/team': ['Hand on'],
      '/order/new': ['Customer', 'Customer > New customer > Add customer'],
      [`/order/${draft}`]: ['Cancel order'],
      [`/order/${draft}/edit`]: ['Price and discount', 'Discount, note'],
      '/deliveries': ['Today', 'To approve > Approve '],
      [`/delivery/${stop}`]: ['Change person or day'],
      '/route/new': ['Salesperson', 'Add outlets'],
      [`/route/${await idOf(routeApi.listRoutes, { date: today })}`]: ['Remove route'],
      [`/product/${dear.id}`]: ['Count', 'Write off', 'Archive'],
      '/godowns': ['New godown or van', 'Main godown'],
      '/customer/new': ['Use where I am standing'],
      [`/customer/${customer}`]: ['Archive'],
      [`/customer/${customer}/prices`]: ['Sunflower', 'Add a price'],
      [`/statement/${customer}`]: ['Other dates'],
      '/targets': ['Set'],
      [`/scheme/${await idOf(schemeApi.listSchemes)}/edit`]: ['Remove scheme'],
      [`/coupon/${await idOf(couponApi.listCoupons)}/edit`]: ['Remove coupon'],
      [`/expense/${await idOf(expenseApi.listExpenses)}`]: ['Cancel expense'],
      '/tally-ledgers': ['Cash'],
      '/e-way-bills': ['Enter number'],
      [`/listing/${dear.id}/choices`]: ['Add sizes and colours'],
      '/outlet-groups': ['New group'],
      '/price-lists': ['New price list'],
      '/invoices': ['More billing'],
      '/cash-and-bank': ['Transfer', 'Add a bank account'],
      '/report/gstr3b': ['Enter the portal'],
      '/report/gstr2b': ['Shetty'],
      '/costs': ['Fill in from prices'],
      '/report/gstr1': ['Correct an HSN code'],
      [`/invoice/${invoice}`]: ['Cancel invoice'],
      [`/payment/${await payment('pending')}`]: [
        'Not received',
        'Mark received',
        'Correct cheque',
        'Cheque bounced',
      ],
      '/cheques': ['Deposit 1', 'Clear 1'],
      '/deposit-slips': ['Cancel slip'],
      '/reminders': ['SMS to'],
      [`/customer/${customer}/opening-bills`]: ['Add a bill'],
      [`/payment/${await payment('captured')}`]: ['Reverse payment'],
      [`/payment/new?customerId=${customer}`]: ['Invoice'],
      [`/cash-holder/${driver.user.id}`]: ['Receive cash'],
      '/listings': ['List all'],
      [`/shipment/${await parcel('scheduled')}`]: ['Ship'],
      [`/shipment/${await parcel('out_for_delivery')}`]: ['Edit tracking', 'Came back', 'Mark delivered'],
      [`/outlet-return/${await idOf(outletReturnApi.listOutletReturns)}`]: ['Approve', 'Reject'],
      '/outlet-return/new': ['Add a product'],
      '/returns': ['New'],
      [`/return/${await idOf(returnApi.listReturns)}`]: ['Accept: send it back', 'Approve', 'Reject'],
      [`/standing-order/${await idOf(standingOrderApi.listStandingOrders)}`]: [
        'Pause',
        'Change one day',
        'End standing order',
      ],
      [`/round/${addDays(today, 1)}`]: ['Cut-off time', 'Confirm and schedule'],
      '/containers': ['New container'],
      [`/holding/${holder}`]: ['Set count', 'Take empties', 'Deposits > Take deposit', 'Return deposit'],
    }),
    tour(seller, {
      '/my-day': ['End duty', 'Turn on'],
      [`/visit/${unvisited}`]: ['No order'],
    }),
    tour(vanSeller, { [`/van-sale/new?customerId=${outlets[3].id}&repeat=1`]: ['Take money'] }),
    tour(driver, {
      '/deliveries': ['Start trip'],
      [`/delivery/${stop}`]: ['Failed', 'Delivered', 'Delivered > Some goods'],
    }),
  ];
}
