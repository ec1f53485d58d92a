// The demo distributor's last three months: each day's orders go out the next morning and are paid in time.
import { deliveryApi } from '@pedhi/core/api/field/deliveries';
import { paymentApi } from '@pedhi/core/api/billing/payments';
import { trackingApi } from '@pedhi/core/api/field/tracking';
import { weekdayOf } from '@pedhi/core/rules/calendar';
import { planRoutes } from '../../backend/src/features/field/routes/jobs.ts';
import { type Buying, restock } from './distributor-buying.ts';
import { DISTRIBUTOR, type Distributor } from './distributor-setup.ts';
import {
  basket,
  beatsOn,
  hourAt,
  idsOf,
  type Sale,
  schedule,
  sell,
  sellOnline,
  walkBeat,
} from './distributor-work.ts';
import { nth, OPENING_HOUR, takeCash } from './stage.ts';

/** Before these last days, orders are fewer and larger, which keeps the first start short. */
const BUSY_DAYS = 16;

async function takeOrders(firm: Distributor, daysAgo: number): Promise<Sale[]> {
  const { random } = firm;
  const busy = daysAgo <= BUSY_DAYS;
  const calls = beatsOn(firm, daysAgo)
    .flatMap(({ seller, outlets }) => outlets.map((outlet, position) => ({ seller, outlet, position })))
    .sort((a, b) => a.position - b.position);
  const usual = busy ? random.between(4, 6) : 2;
  const count = daysAgo === 1 ? 8 : weekdayOf(firm.day(daysAgo)) === 0 ? Math.floor(usual / 2) : usual;
  const sales: Sale[] = [];
  for (const { seller, outlet, position } of random.some(calls, count)) {
    firm.moveTo(daysAgo, hourAt(position));
    const mostPacks = (outlet.gstin ? 4 : 2) * (busy ? 1 : 2);
    sales.push(await sell(seller, outlet, basket(firm, mostPacks, true)));
  }
  if (daysAgo % 6 === 2)
    sales.push(await sell(firm.manager, nth(firm.wholesalers, Math.floor(daysAgo / 6)), basket(firm, 7)));
  return sales.filter(({ status }) => status === 'confirmed');
}

async function deliver(firm: Distributor, sales: Sale[], daysAgo: number): Promise<void> {
  const driver = daysAgo % 3 === 0 ? firm.secondDriver : firm.driver;
  const drops = await schedule(firm, sales, driver, daysAgo);
  await driver.call(deliveryApi.startTrip, idsOf(drops));
  firm.moveTo(daysAgo, 18);
  await Promise.all(
    drops.map(({ deliveryId, outlet, total }, index) =>
      driver.call(deliveryApi.deliver, {
        id: deliveryId,
        collected: outlet.creditDays === 0 ? total : 0,
        method: firm.random.chance(0.6) ? 'cash' : 'upi',
        at: firm.moment(daysAgo, 9.7 + index * 0.8),
      }),
    ),
  );
  await firm.manager.call(deliveryApi.approveMany, idsOf(drops));
}

async function collect({ accountant, random }: Distributor, { outlet, total }: Sale): Promise<void> {
  await accountant.call(paymentApi.createPayment, {
    customerId: outlet.id,
    amount: total,
    method: outlet.gstin ? 'bank' : 'upi',
    reference: `${outlet.gstin ? 'NEFT' : '6021'}${random.between(10_000_000, 99_999_999)}`,
  });
}

/** Gives yesterday's orders, which are still to be delivered. */
export async function liveThroughHistory(firm: Distributor, buying: Buying): Promise<Sale[]> {
  const bills: { sale: Sale; paidDaysAgo: number }[] = [];
  let waiting: Sale[] = [];
  for (let daysAgo = DISTRIBUTOR.age - 1; daysAgo > 0; daysAgo--) {
    firm.moveTo(daysAgo, OPENING_HOUR);
    if (daysAgo % 7 === 2) {
      await planRoutes.run(firm.server.services, {});
      await restock(firm, buying, daysAgo);
    }
    if (waiting.length > 0) await deliver(firm, waiting, daysAgo);
    for (const sale of waiting.filter(({ outlet }) => outlet.creditDays > 0))
      bills.push({ sale, paidDaysAgo: daysAgo - sale.outlet.creditDays });
    waiting = await takeOrders(firm, daysAgo);

    firm.moveTo(daysAgo, 18.2);
    for (const { sale } of bills.filter(({ paidDaysAgo }) => paidDaysAgo === daysAgo))
      await collect(firm, sale);
    if (daysAgo % 5 === 1)
      for (const driver of [firm.driver, firm.secondDriver]) await takeCash(firm.accountant, driver);
    for (const beat of daysAgo <= 3 ? beatsOn(firm, daysAgo) : [])
      await beat.seller.call(trackingApi.endDuty, {
        id: await walkBeat(firm, beat, daysAgo, beat.outlets.length),
      });
    await sellOnline(firm, daysAgo, 18.5);
  }
  return waiting;
}
