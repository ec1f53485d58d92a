import { describe, expect, test } from 'vitest';
import { z } from 'zod';
import { apiClient } from '../../../dev/server/client.ts';
import { EXPECTATIONS, OWN_RECORDS_ONLY } from '../support/role-matrix.ts';
import { api, SECRETS, TODAY } from '../support/sample-business.ts';
import { SECRET_COST } from '../support/sample-buying.ts';
import { sampleRequests } from '../support/sample-requests.ts';
import { partsOf, sampleServer } from '../support/sample-server.ts';
import { refused } from '../support/server.ts';

const server = sampleServer();

const IN_A_BUSINESS = EXPECTATIONS.filter(({ needs }) => needs === 'membership');
const allows = ({ roles }, role) => !roles || roles.includes(role);

/** Sends each endpoint's samples, expects "done" or a refusal such as "403 role_forbids", and gives the replies. */
async function walk(person, expectations, outcomeOf, { role, send = server.tryOut } = {}) {
  const samples = sampleRequests(server.ours, role);
  const replies = [];
  for (const expected of expectations) {
    const { name } = expected;
    for (const input of samples[name]) {
      const { status, body } = await send(person, api[name], input);
      const outcome = status < 300 ? 'done' : `${status} ${body.code}`;
      expect.soft(outcome, `${name}: ${body.message}`).toBe(outcomeOf(expected));
      replies.push({ name, body });
    }
  }
  return replies;
}

const leavingChanges = { send: (person, endpoint, input) => person.attempt(endpoint, input) };

function fieldsOf({ properties = {}, items, anyOf = [] }, above = '') {
  return [
    ...Object.entries(properties).flatMap(([key, inner]) => [
      above + key,
      ...fieldsOf(inner, `${above}${key}.`),
    ]),
    ...(items ? fieldsOf(items, `${above}0.`) : []),
    ...anyOf.flatMap((choice) => fieldsOf(choice, above)),
  ];
}

test('every endpoint has one expectation', () => {
  expect(EXPECTATIONS.map(({ name }) => name).sort()).toEqual(Object.keys(api).sort());
});

test('every endpoint has samples, which fill in each of its fields', () => {
  const samples = sampleRequests(server.ours);
  expect(Object.keys(samples).sort()).toEqual(Object.keys(api).sort());
  for (const { name, input } of Object.values(api)) {
    const filled = samples[name].flatMap((sample) => partsOf(sample).map(({ path }) => path.join('.')));
    const declared = fieldsOf(z.toJSONSchema(input, { io: 'input', unrepresentable: 'any' }));
    // A version or a preview's fingerprint must be the server's own, and other tests send each.
    expect
      .soft(
        declared.filter((field) => !['version', 'previewed'].includes(field) && !filled.includes(field)),
        name,
      )
      .toEqual([]);
  }
});

/** Text that must be in no reply to the role. A quoted word is the name of a field. */
function hiddenFrom(role) {
  const { people, invitation, ofColleagues: other, route, shipped, returnRequest, ...made } = server.ours;
  const team = Object.values(people).filter((person) => person !== people[role]);
  const ownersOnly = [...team.map(({ user }) => user.email), invitation.inviteEmail, SECRETS.merchantKey];
  const books = [
    made.creditNote.id,
    made.handedIn.id,
    SECRETS.accountNumber,
    ...[String(SECRETS.cost), '"cost"', '"costOfGoods"', '"margin"', '"profit"'],
    '"toCollect"',
    '"toPay"',
    `:${SECRET_COST}`,
    '"billedToday"',
    '"unpaidInvoices"',
  ];
  const tracking = [other.route.id, other.duty.id, String(SECRETS.pingLat)];
  const deliveries = [made.delivery.id, made.delivered.id, '"deliveriesDue"'];
  const store = [returnRequest.id, '"trackingNo"', '"returnRequests"'];
  const othersWork = [
    ...[other.customer, other.order, other.payment, other.cardLink, made.draft].map(({ id }) => id),
    ...[other.customer.name, other.customer.phone, other.order.number, shipped.orderId],
  ];
  const notTheirs = [...ownersOnly, ...tracking, ...store, other.delivery.id];
  return {
    owner: [SECRETS.merchantKey],
    store_manager: [...ownersOnly, ...books, made.invoice.id, '"collectedToday"'],
    accountant: [...notTheirs, ...deliveries, route.id],
    salesperson: [...notTheirs, ...books, ...othersWork, ...deliveries],
    delivery: [
      ...notTheirs,
      ...books,
      ...othersWork,
      route.id,
      made.payment.id,
      '"balance"',
      '"stock"',
      '"creditLimit"',
    ],
  }[role];
}

describe('every endpoint', () => {
  test.each(['owner', 'store_manager', 'accountant', 'salesperson', 'delivery'])(
    'serves or refuses the %s as the table of roles says, and shows no more than it allows',
    async (role) => {
      const outcomeOf = (expected) => (allows(expected, role) ? 'done' : '403 role_forbids');
      const replies = await walk(server.ours.people[role], EXPECTATIONS, outcomeOf, { role });
      const hidden = [...hiddenFrom(role), 'Hash"', '"sealedKey"', '"publicKey"'];
      // The ledger names routes to the accountant, with their dues and nothing of their day's work.
      const routeIds = [server.ours.route.id, server.ours.ofColleagues.route.id];
      const isMeant = (name, text) => name === 'getLedgerByRoute' && routeIds.includes(text);
      for (const { name, body } of replies.filter((reply) => reply.name !== 'getOpenApi'))
        expect
          .soft(
            hidden.filter((text) => !isMeant(name, text) && JSON.stringify(body).includes(text)),
            name,
          )
          .toEqual([]);
    },
  );

  test.each([
    ['no token', {}],
    ['a token that was never given out', { authorization: `Bearer ${'a'.repeat(43)}` }],
  ])('that is not public refuses %s', async (_, headers) => {
    const visitor = apiClient(server.url, { 'x-business-id': server.ours.id, ...headers });
    await walk(visitor, EXPECTATIONS, ({ needs }) => (needs === 'nothing' ? 'done' : '401 not_signed_in'));
  });

  test("of a business refuses another business's Owner", async () => {
    const { owner } = await server.openBusiness();
    await walk(owner.in(server.ours.id), IN_A_BUSINESS, () => '403 not_a_member');
  });

  test('of a business refuses an Owner who has been removed', async () => {
    const { owner, join } = server.ours;
    const leaver = await join('owner', 'Zubin Leaver');
    const [member] = (await owner.call(api.listMembers, { q: 'Zubin' })).items;
    await owner.call(api.removeMember, { id: member.id });
    await walk(leaver, IN_A_BUSINESS, () => '403 not_a_member');
  });

  test('of a business asks which business', async () => {
    await walk(server.ours.owner.in('not an id'), IN_A_BUSINESS, () => '400 business_needed');
  });

  test.each(['no app', 'distribution', 'ecommerce', 'gst_invoicing'])(
    'is open or closed as it should be with %s installed',
    async (kept) => {
      const { owner } = server.ours;
      async function uninstallOthers() {
        for (const appKey of ['distribution', 'ecommerce', 'gst_invoicing'])
          if (appKey !== kept) await owner.call(api.uninstallApp, { appKey });
      }
      const isOpen = ({ apps }) => !apps || apps.includes(kept);
      await uninstallOthers();
      await walk(
        owner,
        IN_A_BUSINESS.filter((each) => !isOpen(each)),
        () => '403 app_not_installed',
        leavingChanges,
      );
      expect((await fetch(server.ours.url)).status).toBe(kept === 'ecommerce' ? 200 : 403);

      // Writes are left to pile up, so one may be refused for the state that an earlier one left, but not for its app.
      const samples = sampleRequests(server.ours);
      const isOpenedBy = ({ apps }) => (apps ?? ['no app']).includes(kept);
      for (const { name } of IN_A_BUSINESS.filter(
        (each) => isOpenedBy(each) && !/installApp|closeBusiness/.test(each.name),
      )) {
        const { status } = await owner.attempt(api[name], samples[name][0]);
        expect.soft([200, 201, 404, 409], name).toContain(status);
      }
    },
  );
});

describe('own records only', () => {
  test.each(['salesperson', 'delivery'])("a %s cannot read or change a colleague's", async (role) => {
    const expectations = OWN_RECORDS_ONLY[role].map((name) => ({ name }));
    await walk(server.ours.colleagues[role], expectations, () => '404 not_found', {
      role,
      ...leavingChanges,
    });
    expect(await server.state.changes()).toEqual([]);
  });

  test("a driver who asks for a colleague's schedule gets nothing", async () => {
    const { people, colleagues } = server.ours;
    const asked = { date: TODAY, assignedTo: people.delivery.user.id };
    expect((await colleagues.delivery.call(api.listDeliveries, asked)).items).toEqual([]);
    expect(await colleagues.delivery.call(api.getLoadSheet, asked)).toEqual({
      stops: 0,
      lines: [],
      lots: [],
      back: { notAccepted: [], undelivered: [], empties: [] },
    });
  });

  test("a search or a filter does not reach a colleague's", async () => {
    const { people, colleagues, ofColleagues } = server.ours;
    const { customer, order } = ofColleagues;
    for (const [role, name, query] of [
      ['salesperson', 'listCustomers', { q: customer.phone }],
      ['salesperson', 'listOrders', { q: order.number }],
      ['salesperson', 'listOrders', { customerId: customer.id }],
      ['salesperson', 'listPayments', { q: customer.name }],
      ['salesperson', 'listPayments', { customerId: customer.id }],
      ['salesperson', 'listRoutes', { q: 'Farid' }],
      ['delivery', 'listDeliveries', { q: customer.name }],
    ]) {
      expect.soft((await colleagues[role].call(api[name], query)).items, name).not.toEqual([]);
      expect.soft((await people[role].call(api[name], query)).items, name).toEqual([]);
    }
  });

  test.each([
    ['2026-08-04', refused(404, 'not_found')],
    ['2026-08-05', { status: 200 }],
    ['2026-08-19', { status: 200 }],
    ['2026-08-20', refused(404, 'not_found')],
  ])('a salesperson reaches an outlet for seven days either side of its route: %s', async (day, reply) => {
    const { people, customer } = server.ours;
    server.clock.set(`${day}T12:00:00+05:30`);
    expect(await people.salesperson.attempt(api.getCustomer, { id: customer.id })).toMatchObject(reply);
  });
});

test("a role cannot use its own endpoints to set what is another role's", async () => {
  const { people, customer, product } = server.ours;
  const outlet = { name: 'Balaji Mart', stateCode: '29' };
  const orderWith = (line, terms) => ({
    customerId: customer.id,
    lines: [{ productId: product.id, qty: 1, ...line }],
    ...terms,
  });
  for (const [role, name, input] of [
    ['salesperson', 'createOrder', orderWith({ unitPrice: 0 })],
    ['salesperson', 'createOrder', orderWith({ discount: 1 })],
    ['salesperson', 'createOrder', orderWith({}, { billDiscount: 1 })],
    ['salesperson', 'createCustomer', { ...outlet, creditLimit: 1 }],
    ['salesperson', 'createCustomer', { ...outlet, openingDues: -1 }],
    ['store_manager', 'createCustomer', { ...outlet, openingDues: -1 }],
    ['store_manager', 'updateCustomer', { id: customer.id, openingDues: -1 }],
  ])
    expect.soft((await people[role].attempt(api[name], input)).status, `${role} ${name}`).toBe(403);
  await people.store_manager.attempt(api.importCustomers, {
    file: Buffer.from('Name,State,Opening dues\nBalaji Mart,29,500'),
  });
  expect(await server.state.changes()).toEqual([]);
});
