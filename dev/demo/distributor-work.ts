// The things that the demo distributor's people do every day.
import { deliveryApi } from '@pedhi/core/api/field/deliveries';
import { type Order, orderApi, type WantedLine } from '@pedhi/core/api/selling/orders';
import { trackingApi } from '@pedhi/core/api/field/tracking';
import { weekdayOf } from '@pedhi/core/rules/calendar';
import { hasPin, type Point } from '@pedhi/core/rules/tracking';
import type { Person } from '../server/client.ts';
import { RUNNING_OUT } from './distributor-goods.ts';
import { ONLINE_PURCHASES } from './distributor-people.ts';
import { type Beat, type Distributor, type Outlet, packOf } from './distributor-setup.ts';
import { nth } from './stage.ts';
import { buy, fulfil } from './store.ts';

export type Sale = Order & { outlet: Outlet };
export type Drop = Sale & { deliveryId: string };

const DUTY_HOUR = 9;
const PINGS_A_LEG = 8;

/** When a salesperson reaches the outlet at this place on their beat. */
export const hourAt = (position: number): number => DUTY_HOUR + (position + 1) * 0.99;

export function beatsOn({ beats, day }: Distributor, daysAgo: number): Beat[] {
  return beats.filter(({ weekdays }) => weekdays.includes(weekdayOf(day(daysAgo))));
}

export function basket({ random, products }: Distributor, mostPacks = 3, scarceToo = false): WantedLine[] {
  const onOffer = products.filter(({ sku }) => scarceToo || !(sku in RUNNING_OUT));
  return random
    .some(onOffer, random.between(3, 6))
    .map((product) => ({ productId: product.id, qty: packOf(product) * random.between(1, mostPacks) }));
}

export async function sell(taker: Person, outlet: Outlet, lines: WantedLine[]): Promise<Sale> {
  return {
    ...(await taker.call(orderApi.createOrder, { customerId: outlet.id, lines, confirm: true })),
    outlet,
  };
}

export async function schedule(
  firm: Distributor,
  sales: Sale[],
  driver: Person,
  daysAgo: number,
): Promise<Drop[]> {
  const { done } = await firm.manager.call(deliveryApi.scheduleMany, {
    orderIds: sales.map(({ id }) => id),
    assignedTo: driver.user.id,
    scheduledFor: firm.day(daysAgo),
  });
  return sales.map((sale, index) => ({ ...sale, deliveryId: nth(done, index) }));
}

export const idsOf = (drops: Drop[]): { ids: string[] } => ({
  ids: drops.map(({ deliveryId }) => deliveryId),
});

/** Goes on duty and along the streets to the first outlets of a beat. Gives the duty's id. */
export async function walkBeat(
  { moment, random }: Distributor,
  beat: Beat,
  daysAgo: number,
  outlets: number,
): Promise<string> {
  const { seller } = beat;
  const { id } = await seller.call(trackingApi.startDuty, {
    locationOn: true,
    at: moment(daysAgo, DUTY_HOUR),
  });
  const corners: Point[] = [beat.start, ...beat.outlets.slice(0, outlets).filter(hasPin)];
  const pings = corners.slice(1).flatMap((to, leg) =>
    Array.from({ length: PINGS_A_LEG }, (_, step) => {
      const from = nth(corners, leg);
      const share = (step + 1) / PINGS_A_LEG;
      return {
        lat: from.lat + (to.lat - from.lat) * Math.min(1, share * 2),
        lng: from.lng + (to.lng - from.lng) * Math.max(0, share * 2 - 1),
        accuracyM: random.between(5, 14),
        at: moment(daysAgo, hourAt(leg - 1 + share)),
      };
    }),
  );
  await seller.call(trackingApi.postPings, { pings });
  return id;
}

export async function sellOnline(firm: Distributor, daysAgo: number, fromHour: number): Promise<void> {
  const productIds = new Map(firm.products.map(({ sku, id }) => [sku, id]));
  for (const purchase of ONLINE_PURCHASES.filter((bought) => bought.daysAgo === daysAgo)) {
    let hour = fromHour;
    firm.moveTo(daysAgo, hour);
    await buy(firm.storeUrl, productIds, purchase);
    await fulfil(firm.owner, purchase, () => firm.moveTo(daysAgo, ++hour));
  }
}
