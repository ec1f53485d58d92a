import { cardLinkApi } from '@pedhi/core/api/billing/card-links';
import { creditNoteApi } from '@pedhi/core/api/billing/credit-notes';
import { customerApi } from '@pedhi/core/api/catalogue/customers';
import { deliveryApi } from '@pedhi/core/api/field/deliveries';
import { productApi } from '@pedhi/core/api/catalogue/products';
import { invoiceApi } from '@pedhi/core/api/billing/invoices';
import { orderApi } from '@pedhi/core/api/selling/orders';
import { paymentApi } from '@pedhi/core/api/billing/payments';
import { addMinutes } from '@pedhi/core/rules/calendar';
import { afterEach, expect, test, vi } from 'vitest';
import { apiClient, messagesTo } from '../../../dev/server/client.ts';
import { openBooks } from '../../../test/support/books.ts';
import { openDepot } from '../../../test/support/deliveries.ts';
import { asBusiness } from '../../src/features/team/businesses/businesses.ts';
import { requestCardLink } from '../../src/features/billing/card-links/card-links.ts';
import { pollCardLinks } from '../../src/features/billing/card-links/jobs.ts';
import { noticeSecret, signReport } from '../../src/features/billing/card-links/secrets.ts';
import { refused, testServer, times } from '../support/server.ts';

const server = testServer();
afterEach(() => void vi.restoreAllMocks());

/** A ₹500 invoice and an open link for it. */
async function sendLink(customerFields) {
  const books = await openBooks(server, {}, customerFields);
  const issued = await books.bill(500_00);
  const asked = await books.pay(500_00, { method: 'card_link', invoiceId: issued.id });
  return { ...books, issued, sent: await books.payment(asked) };
}

const usePayPage = async ({ link }, form) =>
  (await fetch(link.url, { method: 'POST', body: new URLSearchParams(form) })).text();
const poll = () => pollCardLinks.run(server.services, {});
const change = (object, name, value) => vi.spyOn(object, name, 'get').mockReturnValue(value);

/** `said` is signed as the gateway would sign it, and `altered` is changed afterwards. */
function notify(businessId, payment, said = {}, altered = {}) {
  const report = { id: payment.gatewayRef, status: 'paid', amount: payment.amount, ...said };
  const signature = signReport(noticeSecret(server.services, businessId, payment.id), report);
  return apiClient(server.url).attempt(cardLinkApi.takeCardNotice, {
    businessId,
    paymentId: payment.id,
    ...report,
    signature,
    ...altered,
  });
}

test('a link is texted to the customer, and paying it pays the invoice', async () => {
  const { sent, issued, payment, invoice, balance } = await sendLink({ phone: '9000011111' });
  expect(sent).toMatchObject({ status: 'pending', link: { sentTo: '9000011111' } });
  expect(await balance()).toBe(500_00);
  await expect
    .poll(() => messagesTo(server.url, '+919000011111'))
    .toMatchObject([
      { text: `Asha Traders requests Rs 500 for ${issued.number}. Pay by card: ${sent.link.url}` },
    ]);
  await usePayPage(sent, { outcome: 'paid' });
  expect(await payment(sent)).toMatchObject({ status: 'captured' });
  expect(await invoice(issued)).toMatchObject({ status: 'paid' });
});

test('a declined card fails the payment, and nobody can settle a link by hand', async () => {
  const { owner, sent, payment, balance } = await sendLink();
  expect(await owner.attempt(paymentApi.settlePayment, { id: sent.id })).toMatchObject(
    refused(409, 'wrong_payment_state'),
  );
  await usePayPage(sent, { outcome: 'declined' });
  expect(await payment(sent)).toMatchObject({ status: 'failed', failure: 'declined' });
  expect(await balance()).toBe(500_00);
});

test('a forged, altered, borrowed or wrong-amount notice changes nothing', async () => {
  const { id, sent, bill, pay, payment, balance } = await sendLink();
  await bill(100_00);
  const other = await pay(100_00, { method: 'card_link' });
  for (const altered of [
    { signature: '0'.repeat(64) },
    { signature: 'é' },
    { status: 'paid' },
    { paymentId: other.id },
  ])
    expect(await notify(id, sent, { status: 'declined' }, altered)).toMatchObject(
      refused(401, 'bad_signature'),
    );
  for (const said of [{ amount: 5_00 }, { id: 'another' }])
    expect(await notify(id, sent, said)).toMatchObject(refused(409, 'notice_differs'));
  expect(await payment(sent)).toMatchObject({ status: 'pending' });
  expect(await balance()).toBe(600_00);
});

test('repeated and out-of-order notices capture once, and never undo a reversal', async () => {
  const { id, owner, sent, balance } = await sendLink();
  expect(await times(8, async () => (await notify(id, sent)).status)).toEqual(Array(8).fill(200));
  await notify(id, sent, { status: 'declined' });
  expect(await balance()).toBe(0);
  await owner.call(paymentApi.reversePayment, { id: sent.id, reason: 'Charged back' });
  await notify(id, sent);
  expect(await balance()).toBe(500_00);
});

test('a lost notice is found by polling', async () => {
  const { sent, issued, invoice } = await sendLink();
  await usePayPage(sent, { outcome: 'paid', loseNotice: 'on' });
  await poll();
  expect(await invoice(issued)).toMatchObject({ status: 'paid' });
});

test('a link paid after its order timed out, with the notice doubled, is one advance flagged for refund', async () => {
  const { id, owner, customerId, order, payment, balance } = await openBooks(server);
  const orderId = (await order('store')).id;
  const asked = await asBusiness(server.services, id, (scope) =>
    requestCardLink(scope, { customerId, orderId, amount: 236_00 }),
  );
  await owner.call(orderApi.cancelOrder, { id: orderId });
  const sent = await payment(asked);
  expect(sent).toMatchObject({ status: 'failed' });
  await times(2, () => notify(id, sent));
  expect(await payment(sent)).toMatchObject({ status: 'captured', unallocated: 236_00, refundDue: true });
  expect(await balance()).toBe(-236_00);
});

test('cancelling an invoice voids its link at the gateway too', async () => {
  const { owner, sent, issued, payment } = await sendLink();
  await owner.call(invoiceApi.cancelInvoice, { id: issued.id, reason: 'Mistake' });
  expect(await payment(sent)).toMatchObject({ status: 'failed', failure: 'cancelled' });
  await expect.poll(async () => (await fetch(sent.link.url)).text()).toContain('was cancelled');
});

test.each([
  ['cash for it', ({ pay, issued }) => pay(500_00, { invoiceId: issued.id })],
  ['cash on account', ({ pay }) => pay(500_00)],
  [
    'a cheque that clears',
    async ({ pay, owner }) =>
      owner.call(paymentApi.settlePayment, { id: (await pay(500_00, { method: 'bank', cheque: true })).id }),
  ],
  [
    'another link',
    async ({ pay, payment, issued }) =>
      usePayPage(await payment(await pay(500_00, { method: 'card_link', invoiceId: issued.id })), {
        outcome: 'paid',
      }),
  ],
  [
    'a credit note',
    ({ owner, issued }) =>
      owner.call(creditNoteApi.createCreditNote, {
        invoiceId: issued.id,
        reason: 'Returned',
        lines: [{ invoiceLineId: issued.lines[0].id, qty: 1 }],
      }),
  ],
])(
  'an invoice settled by %s voids its link, and money that still comes is an advance',
  async (_way, settle) => {
    const books = await sendLink();
    const { id, sent, payment, balance } = books;
    await settle(books);
    expect(await payment(sent)).toMatchObject({ status: 'failed', failure: 'cancelled' });
    await expect.poll(async () => (await fetch(sent.link.url)).text()).toContain('was cancelled');
    await notify(id, sent);
    expect(await payment(sent)).toMatchObject({ status: 'captured', unallocated: 500_00 });
    expect(await balance()).toBe(-500_00);
  },
);

test('a part payment voids a link that now asks for too much, and no other', async () => {
  const { sent, issued, bill, pay, payment } = await sendLink();
  const other = await bill(200_00);
  const smaller = await pay(100_00, { method: 'card_link', invoiceId: other.id });
  await pay(100_00, { invoiceId: other.id });
  for (const link of [sent, smaller]) expect(await payment(link)).toMatchObject({ status: 'pending' });
  await pay(300_00, { invoiceId: issued.id });
  expect([await payment(sent), await payment(smaller)]).toMatchObject([
    { status: 'failed' },
    { status: 'pending' },
  ]);
});

test('a new link replaces the open one for its invoice, and one above what is due is refused and replaces nothing', async () => {
  const { owner, customerId, sent, issued, pay, payment } = await sendLink();
  const ask = (amount, invoiceId) =>
    owner.attempt(paymentApi.createPayment, { customerId, invoiceId, amount, method: 'card_link' });
  expect(await ask(500_01, issued.id)).toMatchObject(refused(409, 'link_above_due'));
  expect(await ask(1_00)).toMatchObject(refused(409, 'link_above_due'));
  expect(await payment(sent)).toMatchObject({ status: 'pending' });
  const next = await pay(300_00, { method: 'card_link', invoiceId: issued.id });
  expect([await payment(sent), await payment(next)]).toMatchObject([
    { status: 'failed' },
    { status: 'pending' },
  ]);
});

test.each([
  ['cash', ({ pay }) => pay(1_00)],
  [
    'a cancelled invoice',
    ({ owner }, { id }) => owner.call(invoiceApi.cancelInvoice, { id, reason: 'Mistake' }),
  ],
  [
    'lower opening dues',
    ({ owner, customerId }) => owner.call(customerApi.updateCustomer, { id: customerId, openingDues: 0 }),
  ],
])('a link on account is voided once %s leaves less due', async (_way, lower) => {
  const books = await openBooks(server, {}, { openingDues: 100_00 });
  const issued = await books.bill(400_00);
  const sent = await books.pay(500_00, { method: 'card_link' });
  await lower(books, issued);
  expect(await books.payment(sent)).toMatchObject({ status: 'failed', failure: 'cancelled' });
});

test("a shopper's link is voided once the order's later invoice is paid another way", async () => {
  const { id, owner, customerId, order, pay, payment } = await openBooks(server);
  const orderId = (await order('store')).id;
  const asked = await asBusiness(server.services, id, (scope) =>
    requestCardLink(scope, { customerId, orderId, amount: 236_00 }),
  );
  await pay(236_00, { invoiceId: (await owner.call(invoiceApi.createInvoice, { orderId })).id });
  expect(await payment(asked)).toMatchObject({ status: 'failed', failure: 'cancelled' });
});

test('a link that turns out paid as it is cancelled is captured', async () => {
  const { owner, sent, balance } = await sendLink();
  await usePayPage(sent, { outcome: 'paid', loseNotice: 'on' });
  await owner.attempt(cardLinkApi.cancelCardLink, { id: sent.id });
  await expect.poll(balance).toBe(0);
});

test('another amount found by polling is not credited, and stays in view', async () => {
  const { sent, pay, payment, balance } = await sendLink();
  const report = { id: sent.gatewayRef, url: sent.link.url, status: 'paid', amount: 5_00 };
  vi.spyOn(server.services.gateway, 'readLink').mockResolvedValue(report);
  await poll();
  expect(await balance()).toBe(500_00);
  await pay(500_00);
  expect(await payment(sent)).toMatchObject({ status: 'pending', link: { reportedAmount: 5_00 } });
});

test('a link asked for while the gateway is down is made and texted once when it is back', async () => {
  const outage = vi.spyOn(server.services.gateway, 'createLink').mockRejectedValue(new Error('down'));
  const { sent, payment } = await sendLink({ phone: '9000022222' });
  expect(sent).toMatchObject({ status: 'pending', link: { url: null } });
  outage.mockRestore();
  await times(3, poll);
  expect((await payment(sent)).link.url).toContain('/pay/');
  expect(await server.sql("select from pgboss.job where data->>'to' = '9000022222'")).toHaveLength(1);
});

test('a link that the gateway never reports on is given up, and can still be captured', async () => {
  const { id, sent, payment, balance } = await sendLink();
  vi.spyOn(server.services.gateway, 'readLink').mockRejectedValue(new Error('down'));
  server.clock.set(addMinutes(sent.link.expiresAt, 4 * 24 * 60));
  await poll();
  expect(await payment(sent)).toMatchObject({ status: 'failed', failure: 'expired' });
  await notify(id, sent);
  expect(await balance()).toBe(0);
});

test('the gateway is called only after the payment has committed, with no lock held', async () => {
  const { customerId, pay } = await openBooks(server, {}, { openingDues: 100 });
  const seen = [];
  vi.spyOn(server.services.gateway, 'createLink').mockImplementationOnce(async () => {
    const query =
      'select status from customers c join payments on customer_id = c.id where c.id = $1 for update';
    seen.push(...(await server.sql(query, [customerId])));
    throw new Error('down');
  });
  await pay(100, { method: 'card_link' });
  await expect.poll(() => seen).toEqual([{ status: 'pending' }]);
});

test('a merchant key is stored sealed, used at the gateway and never sent back', async () => {
  const { id, owner, pay, payment } = await openBooks(server, {}, { openingDues: 100 });
  const createLink = vi.spyOn(server.services.gateway, 'createLink');
  const saved = await owner.call(cardLinkApi.saveMerchantKey, { merchantKey: 'mk_live_4242' });
  await pay(100, { method: 'card_link' });
  expect(createLink).toHaveBeenCalledWith('mk_live_4242', expect.objectContaining({ amount: 100 }));
  const [{ sealed_key }] = await server.sql('select sealed_key from gateway_keys where business_id = $1', [
    id,
  ]);
  expect(sealed_key.toString('latin1') + JSON.stringify(saved)).not.toContain('mk_live');

  await owner.call(cardLinkApi.saveMerchantKey, { merchantKey: 'refused' });
  expect(await payment(await pay(100, { method: 'card_link' }))).toMatchObject({
    failure: 'gateway_refused',
  });
  change(server.services.settings, 'APP_SECRET', 'another secret altogether');
  expect(await owner.call(cardLinkApi.getCardSettings, {})).toMatchObject({ ready: false });
});

test.each([
  ['key', () => change(server.services.settings, 'GATEWAY_KEY', undefined)],
  ['gateway', () => change(server.services, 'gateway', null)],
])('with no %s a link is refused and nothing is recorded', async (_missing, takeAway) => {
  const { owner, customerId } = await openBooks(server);
  takeAway();
  expect(
    await owner.attempt(paymentApi.createPayment, { customerId, amount: 100, method: 'card_link' }),
  ).toMatchObject(refused(409, 'no_card_gateway'));
  expect((await owner.call(paymentApi.listPayments, {})).items).toEqual([]);
});

test('a link for unbilled goods is voided when their GST rate is corrected downward', async () => {
  const { owner, driver, customer, product, schedule } = await openDepot(server);
  await driver.call(deliveryApi.deliver, { id: (await schedule()).id, collected: 0 });
  const { id } = await owner.call(paymentApi.createPayment, {
    customerId: customer.id,
    amount: 236_00,
    method: 'card_link',
  });
  await owner.call(productApi.updateProduct, { id: product.id, gstRate: 5 });
  await expect
    .poll(() => owner.call(paymentApi.getPayment, { id }), { timeout: 10_000 })
    .toMatchObject({ failure: 'cancelled' });
});
