// The demo distributor's van sales, and the goods that its outlets hand back.
import { godownApi } from '@pedhi/core/api/catalogue/godowns';
import { outletReturnApi } from '@pedhi/core/api/field/outlet-returns';
import { routeApi } from '@pedhi/core/api/field/routes';
import { vanApi } from '@pedhi/core/api/field/van-sales';
import { orderApi } from '@pedhi/core/api/selling/orders';
import { priceSale } from '@pedhi/core/rules/pricing';
import type { Condition } from '@pedhi/core/rules/stock-lots';
import { type Distributor, packOf } from './distributor-setup.ts';
import { beatsOn } from './distributor-work.ts';
import { hire, nth, OPENING_HOUR } from './stage.ts';

export const VAN_SELLER = { email: 'van@pedhi.test', name: 'Ravi Naik', role: 'salesperson' } as const;

const FAST_MOVERS = ['DRK-MAN', 'SNK-BHU', 'OIL-SUN'];

/** One van, whose first run has been settled and whose second is under way. */
export async function sellFromVans(firm: Distributor): Promise<void> {
  const { owner, manager } = firm;
  const goods = firm.products.filter(({ sku }) => FAST_MOVERS.includes(sku));
  const working = beatsOn(firm, 0);
  const { outlets } = nth(
    firm.beats.filter((beat) => !working.includes(beat)),
    0,
  );
  const seller = await hire(firm, owner, VAN_SELLER);
  const salespersonId = seller.user.id;
  const van = await manager.call(godownApi.createPlace, { name: 'Tempo KA-02 4471', kind: 'van' });
  await manager.call(routeApi.createRoute, {
    name: 'Van round',
    customerIds: outlets.map(({ id }) => id),
    assignedTo: salespersonId,
    date: firm.day(0),
  });
  const godown = nth(
    (await manager.call(godownApi.listPlaces, {})).items.filter(
      ({ kind, main }) => kind === 'godown' && !main,
    ),
    0,
  );

  async function run(hour: number, stops: number[]): Promise<string> {
    firm.moveTo(0, hour);
    const { tripId, number } = await manager.call(vanApi.loadVan, {
      vanId: van.id,
      salespersonId,
      fromPlaceId: godown.id,
      vehicleNumber: 'KA-02 AF 4471',
      lines: goods.map((product) => ({ productId: product.id, qty: packOf(product) * 4 })),
    });
    for (const [index, stop] of stops.entries()) {
      firm.moveTo(0, hour + 0.5 * (index + 1));
      const lines = goods.map(({ id, price, priceIncludesTax, gstRate }, at) => ({
        productId: id,
        qty: 2 + stop + at,
        unitPrice: price,
        priceIncludesTax,
        gstRate,
      }));
      await seller.call(vanApi.sellFromVan, {
        tripId,
        customerId: nth(outlets, stop).id,
        noteNumber: `${number}-${index + 1}`,
        lines,
        collected: stop === 1 ? 0 : priceSale({ lines, taxMode: 'intra' }).total,
      });
    }
    return tripId;
  }

  const first = await manager.call(vanApi.getVanTrip, { id: await run(OPENING_HOUR, [0, 1]) });
  const held = first.cash?.expected ?? 0;
  await manager.call(vanApi.settleVan, {
    id: first.id,
    goods: first.goods.map((row, index) => ({ ...row, counted: row.expected - Number(index === 0) })),
    cash: { expected: held, counted: held },
    toPlaceId: godown.id,
  });
  await run(10, [2, 3]);
}

/** One return has been credited, and another waits for the manager. */
export async function takeGoodsBack(firm: Distributor): Promise<void> {
  const { manager } = firm;
  const { seller, outlets } = nth(beatsOn(firm, 0), 0);
  async function record(stop: number, conditions: Condition[]): Promise<{ id: string }> {
    const customerId = nth(outlets, stop).id;
    const { items } = await manager.call(orderApi.listOrders, { customerId, status: 'delivered' });
    const { lines } = await manager.call(orderApi.getOrder, { id: nth(items, 0).id });
    return seller.call(outletReturnApi.recordOutletReturn, {
      customerId,
      lines: conditions.map((condition, index) => ({
        productId: nth(lines, index).productId,
        qty: 2,
        condition,
      })),
    });
  }
  await manager.call(outletReturnApi.approveOutletReturn, await record(0, ['expired', 'damaged']));
  await record(2, ['damaged', 'saleable']);
}
