import { randomUUID } from 'node:crypto';
import { cashApi } from '@pedhi/core/api/billing/cash';
import { trackingApi } from '@pedhi/core/api/field/tracking';
import { addMinutes } from '@pedhi/core/rules/calendar';
import { afterEach, expect, test, vi } from 'vitest';
import { endOpenDuties } from '@/src/sync/open-duties';
import { testServer } from '../backend/test/support/server.ts';
import { FAULTS, openPhone } from './support/field-phone.ts';
import { JAYANAGAR, openBeat } from './support/field.ts';

const server = testServer();
const DAY = '2027-02-01';
const at = (time, day = DAY) => new Date(`${day}T${time}+05:30`).toISOString();

afterEach(() => vi.useRealTimers());

function setClocks(moment) {
  server.clock.set(moment);
  vi.useFakeTimers({ toFake: ['Date'], now: new Date(moment) });
}

/** On duty since 10:00, with no signal. */
async function sellerOnDuty() {
  setClocks(at('10:00'));
  const beat = await openBeat(server, { date: DAY });
  const phone = await openPhone(server, beat.seller);
  const id = randomUUID();
  phone.offline = true;
  await phone.sync.queue.add(
    trackingApi.startDuty,
    { id, locationOn: true, at: at('10:00') },
    { title: 'Start', creates: id },
  );
  await phone.sync.run();
  return {
    ...beat,
    phone,
    location: phone.device.location,
    trail: () => beat.owner.call(trackingApi.getTrail, { id: beat.seller.user.id, date: DAY }),
    fixAt(moment) {
      setClocks(moment);
      return phone.device.location.deliver([{ ...JAYANAGAR, accuracyM: 10, at: moment }]);
    },
    async endDuty() {
      await phone.sync.queue.add(
        trackingApi.endDuty,
        { id, at: new Date().toISOString() },
        { title: 'End', dependsOn: [id] },
      );
      await phone.sync.run();
    },
  };
}

test('pings taken with no signal survive a restart, wait for their duty, and follow the orders', async () => {
  const { phone, outlet, product, fixAt, trail } = await sellerOnDuty();
  for (let minute = 0; minute < 120; minute++) await fixAt(addMinutes(at('10:00'), minute));
  await phone.order(outlet.id, product.id);
  await phone.restart();

  phone.faultFor = () => FAULTS.lostRequest;
  await phone.reconnect();
  await fixAt(at('12:00'));
  phone.faultFor = () => undefined;
  await phone.sync.run();

  expect(phone.calls.map(({ path }) => path).filter((path) => !path.startsWith('/sync'))).toEqual([
    '/duties',
    '/orders',
    '/pings',
  ]);
  expect((await trail()).points).toHaveLength(25);
  expect(await trail()).toMatchObject({ onDuty: true, stale: false, lastPoint: { at: at('12:00') } });
});

test('ending duty with two payments queued stops tracking, and they arrive later as cash still held', async () => {
  const { phone, seller, outlet, otherOutlet, location, fixAt, endDuty, trail } = await sellerOnDuty();
  await phone.collect(outlet.id, 500_00);
  await phone.collect(otherOutlet.id, 700_00);
  await fixAt(at('17:00'));
  expect(location.updating).toBe(true);
  await endDuty();
  expect(location.updating).toBe(false);

  await fixAt(at('19:00'));
  await phone.reconnect();
  expect(await trail()).toMatchObject({
    onDuty: false,
    duty: { endedAt: at('17:00') },
    points: [{ at: at('17:00') }],
  });
  expect(await seller.call(cashApi.getCashHolder, { id: seller.user.id })).toMatchObject({ held: 1200_00 });
});

test('tracking stops by itself at midnight', async () => {
  const { phone, location, fixAt, trail } = await sellerOnDuty();
  await phone.reconnect();
  await fixAt(at('23:55'));
  await fixAt(at('00:01', '2027-02-02'));
  expect(location.updating).toBe(false);
  await phone.sync.run();
  expect(location.updating).toBe(false);
  expect(await trail()).toMatchObject({
    duty: { endedAt: at('00:00', '2027-02-02') },
    points: [{ at: at('23:55') }],
  });
});

test('the manager learns when location is switched off and on again, and signing out stops tracking', async () => {
  const { phone, location, trail } = await sellerOnDuty();
  location.state = 'switched_off';
  await phone.reconnect();
  expect(await trail()).toMatchObject({ onDuty: true, duty: { locationOn: false } });

  location.state = 'granted';
  await phone.sync.run();
  expect(await trail()).toMatchObject({ duty: { locationOn: true } });

  await phone.session.getState().signOut();
  await expect.poll(() => location.updating).toBe(false);
});

test('signing out with no signal ends the duty, which lands with its pings and money at the next sign-in', async () => {
  const { phone, outlet, location, fixAt, trail } = await sellerOnDuty();
  await fixAt(at('11:00'));
  await phone.collect(outlet.id, 500_00);
  const { device, api, session } = phone;
  expect(await endOpenDuties({ ...device, api, session, newId: randomUUID, title: 'End' })).toEqual([
    'waiting',
  ]);
  await session.getState().signOut();

  setClocks(at('15:00'));
  await phone.restart();
  await phone.signIn();
  await phone.reconnect();
  expect(location.updating).toBe(false);
  expect(await trail()).toMatchObject({
    duty: { endedAt: at('11:00') },
    points: [{ at: at('11:00') }],
    visits: [{ amount: 500_00 }],
  });
});

test('updates are started again at each return to the front', async () => {
  const { phone, location } = await sellerOnDuty();
  const startUpdates = vi.spyOn(location, 'startUpdates');
  await phone.sync.run();
  expect(startUpdates).not.toHaveBeenCalled();
  phone.sync.resume();
  await phone.sync.run();
  expect(startUpdates).toHaveBeenCalledOnce();
});
