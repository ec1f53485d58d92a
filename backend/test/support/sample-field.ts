// A valid request for each endpoint of routes, duty, sync, deliveries and cash.
import { TODAY, TOMORROW } from './sample-business.ts';
import { sampleParts } from './sample-collecting.ts';
import { at, each, idOf, NEW_ID, note, page, pin, reason } from './sample-values.ts';

export function ofFieldWork(made, role) {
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
