// A salesperson with a van, and short ways to load it, sell from it and take goods back.
import { customerApi } from '@pedhi/core/api/catalogue/customers';
import { godownApi } from '@pedhi/core/api/catalogue/godowns';
import { outletReturnApi } from '@pedhi/core/api/field/outlet-returns';
import { vanApi } from '@pedhi/core/api/field/van-sales';
import { invoiceApi } from '@pedhi/core/api/billing/invoices';
import { deliveryApi } from '@pedhi/core/api/field/deliveries';
import { orderApi } from '@pedhi/core/api/selling/orders';
import { today } from '../../../test/support/deliveries.ts';
import { openBeat } from '../../../test/support/field.ts';

export const codeOf = (promise) =>
  promise.then(
    () => 'accepted',
    (fault) => /answered \d+ (\w+)/.exec(fault.message)[1],
  );

/** A beat with a van. Its product is ₹100 plus 18%, with 100 in stock. */
export async function openVan(server) {
  const beat = await openBeat(server);
  const { owner, seller, product, outlet } = beat;
  const van = await owner.call(godownApi.createPlace, { name: 'Tempo', kind: 'van' });
  const [productId, customerId] = [product.id, outlet.id];
  const firm = {
    ...beat,
    van,
    productId,
    customerId,
    async load(qty, more) {
      const lines = qty ? [{ productId, qty }] : [];
      const load = await owner.call(vanApi.loadVan, {
        vanId: van.id,
        salespersonId: seller.user.id,
        lines,
        ...more,
      });
      firm.tripId = load.tripId;
      return load;
    },
    sell: (qty, more) =>
      seller.call(vanApi.sellFromVan, {
        ...{ tripId: firm.tripId, customerId, noteNumber: 'N-1', collected: qty * 118_00 },
        lines: [{ productId, qty, unitPrice: 100_00 }],
        ...more,
      }),
    trip: (id = firm.tripId) => owner.call(vanApi.getVanTrip, { id }),
    async settle(counted, more) {
      const goods = (await firm.trip()).goods.map((row, index) => ({
        ...row,
        counted: (index === 0 ? counted : undefined) ?? row.expected,
      }));
      return owner.call(vanApi.settleVan, { id: firm.tripId, goods, ...more });
    },
    async levels(id = productId) {
      const { levels } = await owner.call(godownApi.getProductStock, { id });
      return levels.map(({ placeName, condition, onHand }) => `${placeName} ${condition} ${onHand}`).sort();
    },
    balance: async () => (await owner.call(customerApi.getCustomer, outlet)).balance,
    takeBack: (lines, who = seller) =>
      who.call(outletReturnApi.recordOutletReturn, {
        customerId,
        lines: lines.map(([qty, condition]) => ({ productId, qty, condition })),
      }),
    approve: ({ id }, more) => owner.call(outletReturnApi.approveOutletReturn, { id, ...more }),
  };
  return firm;
}

/** A delivered order at this price, invoiced unless told otherwise. */
export async function deliver(
  { owner, customerId, productId },
  qty,
  unitPrice,
  { invoiced = true, driver = owner } = {},
) {
  const lines = [{ productId, qty, unitPrice }];
  const order = await owner.call(orderApi.createOrder, { customerId, lines, confirm: true });
  const booking = { orderId: order.id, assignedTo: driver.user.id, scheduledFor: today() };
  const { id } = await owner.call(deliveryApi.createDelivery, booking);
  await driver.call(deliveryApi.deliver, { id, collected: 0 });
  return {
    order,
    invoice: invoiced && (await owner.call(invoiceApi.createInvoice, { orderId: order.id })),
  };
}
