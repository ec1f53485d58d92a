// The demo distributor's second godown, and the batches that have lately come in.
import { godownApi } from '@pedhi/core/api/catalogue/godowns';
import { stockApi } from '@pedhi/core/api/catalogue/stock';
import { type Distributor, packOf } from './distributor-setup.ts';
import { nth, OPENING_HOUR } from './stage.ts';

type Arrival = [sku: string, number: string, daysLeft: number, mrp: number, packs: number, rupees?: number];

/** The older Marie biscuits bear the earlier MRP, and so have a price of their own. */
const ARRIVALS: Arrival[] = [
  ['BIS-MAR', 'M2611', 55, 35, 3, 29],
  ['BIS-MAR', 'M2704', 210, 40, 20],
  ['DRK-MAN', 'RM118', 12, 40, 12],
  ['DRK-MAN', 'RM131', 120, 40, 15],
  ['SNK-BAN', 'BC0907', -3, 60, 1],
  ['SNK-BHU', 'AB4471', 26, 110, 10],
  ['OIL-SUN', 'HS7702', 270, 175, 25],
];

export async function keepGodowns(firm: Distributor): Promise<void> {
  const { manager, products } = firm;
  const packs = (wanted: string, count: number): { productId: string; qty: number } => {
    const product = nth(
      products.filter(({ sku }) => sku === wanted),
      0,
    );
    return { productId: product.id, qty: packOf(product) * count };
  };
  firm.moveTo(0, OPENING_HOUR);
  const main = nth((await manager.call(godownApi.listPlaces, {})).items, 0);
  const peenya = await manager.call(godownApi.createPlace, { name: 'Peenya godown', kind: 'godown' });
  await manager.call(stockApi.receiveGoods, {
    placeId: peenya.id,
    note: 'Depot delivery',
    lines: ARRIVALS.map(([sku, number, daysLeft, mrp, count, rupees]) => ({
      ...packs(sku, count),
      batch: { number, expiresOn: firm.day(-daysLeft), mrp: mrp * 100, price: rupees && rupees * 100 },
    })),
  });
  await manager.call(godownApi.setAsideStock, {
    id: packs('OIL-SUN', 0).productId,
    placeId: main.id,
    qty: 3,
    to: 'damaged',
    reason: 'Pouches leaking',
  });
}
