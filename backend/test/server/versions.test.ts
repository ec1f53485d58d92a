import { expect, test } from 'vitest';
import { api, TODAY } from '../support/sample-business.ts';
import { sampleRequests } from '../support/sample-requests.ts';
import { sampleServer } from '../support/sample-server.ts';
import { refused, times } from '../support/server.ts';

const server = sampleServer();
const STALE = refused(409, 'changed_meanwhile');
const guarded = Object.values(api).filter(({ input }) => 'version' in input.shape);

test('every PATCH of one record takes a version', () => {
  const unguarded = Object.values(api).filter((each) => each.method === 'PATCH' && !guarded.includes(each));
  expect(unguarded.map(({ name }) => name)).toEqual(['setListed']);
});

test.each(guarded.map(({ name }) => name))(
  '%s refuses an old version and takes the current one',
  async (name) => {
    const person = server.ours.people[name === 'setDutyLocation' ? 'salesperson' : 'owner'];
    const [sample] = sampleRequests(server.ours, name === 'setDutyLocation' ? 'salesperson' : 'owner')[name];
    const stale = await person.attempt(api[name], { ...sample, version: 1 });
    expect(stale).toMatchObject(STALE);
    const { version } = stale.body.details.current;
    expect((await person.attempt(api[name], { ...sample, version })).status).toBe(200);
  },
);

test.each([
  ['Customer', 'customer', (turn) => ({ name: `Shop ${turn}` })],
  ['Product', 'product', (turn) => ({ price: 10_00 + turn })],
  ['Route', 'route', (turn) => ({ name: `Beat ${turn}` })],
  ['Order', 'draft', (turn) => ({ note: `Note ${turn}` })],
  ['StandingOrder', 'standingOrder', (turn) => ({ startsOn: `2026-09-1${turn}` })],
  ['Business', null, (turn) => ({ legalName: `Firm ${turn}` })],
  ['InvoiceSettings', null, (turn) => ({ dueDays: 20 + turn })],
  ['StoreSettings', null, (turn) => ({ tagline: `Fresh ${turn}` })],
])('of five saves of one %s at once, one wins and gives the next version', async (kind, made, change) => {
  const { owner } = server.ours;
  const key = made ? { id: server.ours[made].id } : {};
  const { version } = await owner.call(api[`get${kind}`], key);
  const replies = await times(5, (turn) =>
    owner.attempt(api[`update${kind}`], { ...key, ...change(turn), version }),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409, 409]);
  const won = replies.find(({ status }) => status === 200).body;
  expect((await owner.call(api[`get${kind}`], key)).version).toBe(won.version);
});

test('a sale, an invoice and a payment leave open forms current', async () => {
  const { owner, product, customer, takeOrder } = server.ours;
  const versions = async () =>
    (
      await Promise.all([
        owner.call(api.getProduct, product),
        owner.call(api.getCustomer, customer),
        owner.call(api.getInvoiceSettings, {}),
      ])
    ).map(({ version }) => version);
  const before = await versions();
  await owner.call(api.createInvoice, { orderId: (await takeOrder()).id });
  await owner.call(api.createPayment, { customerId: customer.id, amount: 100_00, method: 'cash' });
  expect(await versions()).toEqual(before);
});

test('Confirm takes the draft as it was made, but not one changed since it was shown', async () => {
  const { owner, product, takeOrder } = server.ours;
  const [kept, changed] = [await takeOrder(false), await takeOrder(false)];
  await owner.call(api.updateOrder, { id: changed.id, lines: [{ productId: product.id, qty: 9 }] });
  const confirm = ({ id, version }) => owner.attempt(api.confirmOrder, { id, version });
  expect(await confirm(changed)).toMatchObject(STALE);
  expect((await confirm(kept)).body.status).toBe('confirmed');
});

test('a round whose draft was changed is not confirmed as it was shown', async () => {
  const { owner, product, standingOrder } = server.ours;
  const { version } = await owner.call(api.getRound, { day: TODAY });
  const { id } = standingOrder.days.find(({ day }) => day === TODAY).order;
  await owner.call(api.updateOrder, { id, lines: [{ productId: product.id, qty: 9 }] });
  expect(await owner.attempt(api.confirmRound, { day: TODAY, version })).toMatchObject(STALE);
});

test('an outlet that a salesperson adds is not lost to a rename of the route', async () => {
  const { owner, people, route } = server.ours;
  const added = await people.salesperson.call(api.createCustomer, { name: 'Corner Shop', stateCode: '29' });
  const reply = await owner.attempt(api.updateRoute, { ...route, name: 'Renamed' });
  expect(reply).toMatchObject(STALE);
  expect(reply.body.details.current.customerIds).toContain(added.id);
});
