// What can be sent back of an order, when goods have also come back in other ways.
import { creditNoteApi } from '@pedhi/core/api/billing/credit-notes';
import { deliveryApi } from '@pedhi/core/api/field/deliveries';
import { schemeApi } from '@pedhi/core/api/selling/schemes';
import { orderApi } from '@pedhi/core/api/selling/orders';
import { returnApi } from '@pedhi/core/api/store/returns';
import { afterEach, expect, test } from 'vitest';
import { brokenRules } from '../../../test/soak/rules.ts';
import { today } from '../../../test/support/deliveries.ts';
import { testServer } from '../support/server.ts';
import { codeOf, deliver, openVan } from '../support/vans.ts';

const server = testServer();

afterEach(async () => expect(await brokenRules(server.databaseUrl)).toEqual({}));

/** An outlet with one delivered and invoiced order of a product at ₹100 plus 18%. */
async function openSale(qty, scheme) {
  const firm = await openVan(server);
  const { owner, productId } = firm;
  const days = { from: today(), to: today() };
  if (scheme) await owner.call(schemeApi.createScheme, { name: 'Offer', productId, ...days, ...scheme });
  const sale = await deliver(firm, qty);
  const ask = (type, qty, { id } = sale.order) =>
    owner.call(returnApi.requestReturn, { orderId: id, type, reason: 'Torn', lines: [{ position: 0, qty }] });
  const approve = ({ id }, more) => owner.call(returnApi.approveReturn, { id, ...more });
  return {
    ...sale,
    owner,
    ask,
    approve,
    balance: firm.balance,
    outletReturns: async (qty) => firm.approve(await firm.takeBack([[qty, 'saleable']])),
    async offered({ id } = sale.order) {
      const { body } = await owner.attempt(returnApi.getReturnable, { id });
      return body.code ?? body.lines.map(({ qty }) => qty);
    },
    /** Exchanges one and delivers its replacement, which it gives. */
    async replaceOne() {
      const { replacement } = await approve(await ask('exchange', 1));
      const booking = { orderId: replacement.id, assignedTo: owner.user.id, scheduledFor: today() };
      const { id } = await owner.call(deliveryApi.createDelivery, booking);
      await owner.call(deliveryApi.deliver, { id, collected: 0 });
      return replacement;
    },
  };
}

test.each([
  ['exchange', 0],
  ['exchange', 1],
  ['return', 1],
])(
  "a waiting %s is refused once its goods came back in an outlet's return, after %i were exchanged",
  async (type, exchanged) => {
    const { ask, approve, outletReturns } = await openSale(2);
    if (exchanged) await approve(await ask('exchange', exchanged));
    const waiting = await ask(type, 2 - exchanged);
    await outletReturns(1);
    expect(await codeOf(approve(waiting))).toBe('more_than_returnable');
  },
);

test("the form leaves out what came back in an outlet's return", async () => {
  const { ask, approve, offered, outletReturns } = await openSale(3);
  await outletReturns(1);
  expect(await offered()).toEqual([2]);
  expect(await codeOf(ask('return', 3))).toBe('more_than_returnable');
  const request = await ask('return', 1);
  expect(await offered()).toEqual([1]);
  await approve(request);
  expect(await offered()).toEqual([1]);
});

test('a replacement that is returned leaves the rest of the first order to be returned', async () => {
  const { ask, approve, offered, replaceOne, balance } = await openSale(2);
  await approve(await ask('return', 1, await replaceOne()));
  expect(await offered()).toEqual([1]);
  await approve(await ask('return', 1));
  expect([await offered(), await balance()]).toEqual(['nothing_left_to_return', 0]);
});

test("a replacement that came back in an outlet's return cannot be sent back again", async () => {
  const { ask, approve, offered, replaceOne, outletReturns } = await openSale(2);
  const replacement = await replaceOne();
  await outletReturns(1);
  expect([await offered(), await offered(replacement)]).toEqual(['nothing_left_to_return', [1]]);
  const waiting = await ask('exchange', 1, replacement);
  await outletReturns(1);
  expect(await codeOf(approve(waiting))).toBe('more_than_returnable');
});

test.each([
  [10, 1, 1],
  [5, 6, 0],
])(
  "after an outlet's return of %i and a return of %i, %i of a scheme's two free goods stay",
  async (taken, returned, free) => {
    const { owner, order, ask, approve, outletReturns } = await openSale(20, { buy: 10, free: 1 });
    await outletReturns(taken);
    await approve(await ask('return', returned));
    const [given] = (await owner.call(orderApi.getOrder, order)).freeLines;
    expect(given.qty - given.returnedQty).toBe(free);
  },
);

test('goods that were credited by hand get no free replacement, and can come back as a return', async () => {
  const { owner, invoice, ask, approve, balance } = await openSale(2);
  const lines = [{ invoiceLineId: invoice.lines[0].id, qty: 1 }];
  await owner.call(creditNoteApi.createCreditNote, { invoiceId: invoice.id, reason: 'Torn', lines });
  const request = await ask('exchange', 2);
  expect(await codeOf(approve(request))).toBe('already_credited');
  await approve(request, { asReturn: true });
  expect(await balance()).toBe(0);
});
