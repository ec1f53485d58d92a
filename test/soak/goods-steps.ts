// What people do with goods. A step takes records from the piles that earlier steps left, and leaves its own.
import { invoiceApi } from '@pedhi/core/api/billing/invoices';
import { godownApi } from '@pedhi/core/api/catalogue/godowns';
import { deliveryApi } from '@pedhi/core/api/field/deliveries';
import { orderApi } from '@pedhi/core/api/selling/orders';
import { paymentApi } from '@pedhi/core/api/billing/payments';
import { returnApi } from '@pedhi/core/api/store/returns';
import { shipmentApi } from '@pedhi/core/api/store/shipments';
import { stockApi } from '@pedhi/core/api/catalogue/stock';
import { syncApi } from '@pedhi/core/api/field/sync';
import { hiddenFields, newShopper } from '../../dev/demo/shopper.ts';
import { today } from '../support/deliveries.ts';
import { newPhone } from '../support/store.ts';
import { mark } from './traffic.ts';

const ADDRESS = { address: '7 Hill Road', city: 'Mumbai', pinCode: '400050', stateCode: '27' };

const someLines = ({ chance, firm }) =>
  Array.from({ length: chance.between(1, 4) }, () => {
    const { id, unit } = chance.pick(firm.products);
    return { productId: id, qty: chance.between(2, 5) + (unit === 'kg' ? 0.5 : 0) };
  });

function pileOrder({ put }, order) {
  if (order?.status === 'draft') return put('drafts', order.id);
  put('confirmed', order?.id);
  put('unbilled', order?.id);
}

const assignment = ({ driver }) => ({ assignedTo: driver.user.id, scheduledFor: today() });

async function shop(turn) {
  const { chance, firm, traffic, send, put } = turn;
  const first = chance.between(0, 1);
  const lines = someLines(turn);
  const details = { name: mark(), phone: newPhone(), payBy: chance.pick(['cod', 'upi', 'card']) };
  const { shopper, form } = await traffic.insist(first, 'fillCart', async (url) => {
    // The servers trust this process as their proxy, and a store limits the unpaid orders of each network.
    const visitor = newShopper(url + firm.storePath, {
      'x-forwarded-for': `198.51.100.${chance.between(1, 250)}`,
    });
    for (const { productId, qty } of lines) {
      const page = await visitor.add({ id: productId }, qty);
      if (page.status >= 500) return page;
    }
    const page = await visitor.open('/checkout');
    return { ...page, shopper: visitor, form: { ...hiddenFields(page), ...ADDRESS, ...details } };
  });
  const page = await traffic.insist(first, 'checkOut', (url) =>
    shopper.open(`${url}${firm.storePath}/checkout`, form),
  );
  traffic.count('checkOut', page.status === 200 ? 'done' : page.status);
  if (page.status !== 200) return;
  traffic.marks.push(details.name);
  const [order] = (await send(orderApi.listOrders, { q: details.phone })).items;
  const [payment] = (await send(paymentApi.listPayments, { customerId: order.customerId })).items;
  put(details.payBy === 'card' ? 'links' : 'pending', payment?.id);
  pileOrder(turn, order);
}

async function deliver({ chance, firm, traffic, send, take, put }) {
  const collected = chance.oneIn(2) ? chance.between(1, 400_00) : 0;
  const refused = chance.oneIn(3) ? [{ position: 0, qty: 1 }] : [];
  const report = { id: take('stops'), collected, refused, proofNote: mark() };
  const stop = await send(deliveryApi.deliver, report, firm.driver);
  if (!stop) return;
  traffic.takenAtDoors += collected;
  for (const { id: reportId } of stop.lateReports) {
    const decision = chance.oneIn(4) ? 'dismissed' : 'accepted';
    await send(deliveryApi.decideLateReport, { id: stop.id, reportId, decision });
  }
  put('toApprove', stop.id);
  put('delivered', stop.orderId);
}

/** Each is `[weight, step]`. */
export const GOODS_STEPS = {
  takeOrder: [
    8,
    async (turn) => {
      const { chance, customerId, send } = turn;
      const terms = { confirm: !chance.oneIn(3), billDiscount: chance.pick([0, 0, 7_77]), note: mark() };
      pileOrder(turn, await send(orderApi.createOrder, { customerId, lines: someLines(turn), ...terms }));
    },
  ],
  takeFieldOrder: [
    6,
    async (turn) => {
      const { firm, customerId, send } = turn;
      await send(syncApi.syncProducts, {}, firm.seller);
      pileOrder(
        turn,
        await send(orderApi.createOrder, { customerId, lines: someLines(turn), note: mark() }, firm.seller),
      );
    },
  ],
  shop: [3, shop],
  editDraft: [
    1,
    (turn) => turn.send(orderApi.updateOrder, { id: turn.peek('drafts'), lines: someLines(turn) }),
  ],
  confirm: [
    4,
    async (turn) => pileOrder(turn, await turn.send(orderApi.confirmOrder, { id: turn.take('drafts') })),
  ],
  cancel: [
    2,
    ({ chance, send, take }) =>
      send(orderApi.cancelOrder, { id: take(chance.pick(['drafts', 'confirmed'])), reason: mark() }),
  ],

  schedule: [
    4,
    async ({ chance, firm, send, take, put }) => {
      const orderId = take('confirmed');
      put('stops', (await send(deliveryApi.createDelivery, { orderId, ...assignment(firm) }))?.id);
      // The driver does not hear of this, and delivers all the same.
      if (chance.oneIn(3)) await send(orderApi.cancelOrder, { id: orderId, reason: mark() });
    },
  ],
  scheduleMany: [
    3,
    async ({ chance, firm, send, takeSome, put }) => {
      const { done } = await send(deliveryApi.scheduleMany, {
        orderIds: takeSome('confirmed'),
        ...assignment(firm),
      });
      for (const id of done) put('stops', id);
      if (done.length > 0 && chance.oneIn(2)) await send(deliveryApi.startTrip, { ids: done }, firm.driver);
    },
  ],
  deliver: [10, deliver],
  failDelivery: [
    1,
    async ({ firm, send, take, put }) =>
      put(
        'confirmed',
        (await send(deliveryApi.failDelivery, { id: take('stops'), reason: mark() }, firm.driver))?.orderId,
      ),
  ],
  approve: [2, ({ send, take }) => send(deliveryApi.approveDelivery, { id: take('toApprove') })],
  approveMany: [2, ({ send, takeSome }) => send(deliveryApi.approveMany, { ids: takeSome('toApprove') })],
  ship: [
    2,
    async ({ send, take, put }) => {
      const orderId = take('confirmed');
      // Only whoever packed it ships it: shipping again is a correction, which would replace the first mark.
      if (await send(shipmentApi.packShipment, { orderId }))
        await send(shipmentApi.shipShipment, { orderId, carrier: mark() });
      put('delivered', (await send(shipmentApi.deliverShipment, { orderId }))?.orderId);
    },
  ],

  askToReturn: [
    4,
    async ({ chance, send, take, put }) => {
      const asked = {
        type: chance.pick(['return', 'exchange']),
        lines: [{ position: 0, qty: chance.between(1, 2) }],
      };
      put(
        'returns',
        (await send(returnApi.requestReturn, { orderId: take('delivered'), reason: mark(), ...asked }))?.id,
      );
    },
  ],
  approveReturn: [
    4,
    async (turn) => {
      const damaged = [{ position: 0, qty: turn.chance.between(0, 1) }];
      pileOrder(
        turn,
        (await turn.send(returnApi.approveReturn, { id: turn.take('returns'), damaged }))?.replacement,
      );
    },
  ],

  receiveGoods: [
    3,
    (turn) => {
      const lines = someLines(turn).map((line) => ({ ...line, qty: line.qty * 4 }));
      return turn.send(stockApi.receiveGoods, { lines, note: mark() });
    },
  ],
  moveGoods: [
    2,
    (turn) => {
      const { chance, firm, send } = turn;
      const [fromPlaceId, toPlaceId] = chance.oneIn(3) ? [firm.van.id, firm.id] : [firm.id, firm.van.id];
      return send(godownApi.transferStock, { fromPlaceId, toPlaceId, lines: someLines(turn) });
    },
  ],
  sellOverCounter: [
    2,
    async ({ chance, firm, customerId, send, put }) => {
      const {
        id: productId,
        name: description,
        hsn,
        unit,
        price: unitPrice,
        gstRate,
      } = chance.pick(firm.products);
      const lines = [{ productId, description, hsn, unit, unitPrice, gstRate, qty: 3 }];
      const placeId = chance.oneIn(2) ? firm.van.id : null;
      put(
        'invoices',
        await send(invoiceApi.createInvoice, { customerId, lines, fromStock: true, placeId, note: mark() }),
      );
    },
  ],
  // Everything else moves rice by the half kilo, so a count with grams of its own changes the stock.
  countStock: [
    1,
    ({ firm, send }) => {
      firm.gramsCounted = ((firm.gramsCounted ?? 0) % 499) + 1;
      return send(stockApi.countStock, {
        id: firm.products[0].id,
        stock: (400_000 + firm.gramsCounted) / 1000,
        reason: mark(),
      });
    },
  ],
};
