import { filedMonthApi } from '@pedhi/core/api/billing/filed-months';
import { invoiceRunApi } from '@pedhi/core/api/billing/invoice-runs';
import { invoiceApi } from '@pedhi/core/api/billing/invoices';
import { invoiceSettingsApi } from '@pedhi/core/api/billing/invoice-settings';
import { ledgerApi } from '@pedhi/core/api/billing/ledger';
import { portalFileApi } from '@pedhi/core/api/office/portal-files';
import { profitApi } from '@pedhi/core/api/office/profit';
import { reportApi } from '@pedhi/core/api/office/reports';
import { tallyApi } from '@pedhi/core/api/office/tally';
import { businessApi } from '@pedhi/core/api/team/businesses';
import { beforeEach, expect, test } from 'vitest';
import { line, openBilling } from '../support/billing.ts';
import { refused, testServer, times } from '../support/server.ts';

const server = testServer();
const on = (day) => server.clock.set(`${day}T06:00:00Z`);
beforeEach(() => on('2026-12-01'));

async function openLedger() {
  const billing = await openBilling(server);
  const { owner, customer } = billing;
  return {
    ...billing,
    cancel: ({ id }) => owner.call(invoiceApi.cancelInvoice, { id, reason: 'Wrong rate' }),
    owedOn: async (to) => (await owner.call(ledgerApi.getStatement, { id: customer.id, to })).closing,
  };
}

async function rangesIn(owner, month) {
  const { doc_issue } = await owner.call(reportApi.getGstr1, { month });
  return doc_issue.doc_det[0].docs.map(({ from, to, totnum }) =>
    [from.slice(-1), to.slice(-1), totnum].join(),
  );
}

test('an invoice dated earlier takes the next number, and counts on its own day everywhere', async () => {
  const { owner, customer, bill, pay, reread } = await openBilling(server);
  await bill();
  await pay(118_00);
  on('2027-01-03');
  const january = await bill();
  const late = await bill([line({ qty: 2 })], { issuedOn: '2026-12-30' });
  await bill();
  expect(late).toMatchObject({ number: 'INV/26-27/0003', issuedOn: '2026-12-30', dueOn: '2027-01-14' });

  expect(await rangesIn(owner, '2026-12')).toEqual(['1,1,1', '3,3,1']);
  expect(await rangesIn(owner, '2027-01')).toEqual(['2,2,1', '4,4,1']);
  const december = { from: '2026-12-01', to: '2026-12-31' };
  expect(await owner.call(profitApi.getProfit, december)).toMatchObject({ sales: 300_00 });
  const statement = (period) => owner.call(ledgerApi.getStatement, { id: customer.id, ...period });
  expect(await statement(december)).toMatchObject({ closing: 236_00 });
  expect((await statement()).lines.map(({ balance }) => balance / 100)).toEqual([118, 0, 236, 354, 472]);

  await pay(236_00);
  expect([(await reread(late)).status, (await reread(january)).status]).toEqual(['paid', 'issued']);
});

test('no past day owes an invoice together with its correction, or one that was dated there by mistake', async () => {
  const { bill, cancel, owedOn } = await openLedger();
  const first = await bill();
  on('2027-01-03');
  await cancel(await bill([line({ qty: 5 })], { issuedOn: '2026-12-15' }));
  expect(await owedOn('2026-12-31')).toBe(118_00);

  await cancel(first);
  await bill([line({ qty: 2 })], { issuedOn: '2026-12-01', replacesInvoiceId: first.id });
  expect([await owedOn('2026-12-31'), await owedOn('2027-01-03')]).toEqual([118_00, 236_00]);
});

test('one billed afresh on a cancelled invoice’s date takes its place, once', async () => {
  const { bill, cancel, owedOn } = await openLedger();
  const owed = async () => [await owedOn('2026-12-31'), await owedOn('2027-01-05')];
  const rebill = (qty) => bill([line({ qty })], { issuedOn: '2026-12-01' });
  const first = await bill();
  on('2027-01-03');
  await cancel(first);
  on('2027-01-04');
  const second = await rebill(2);
  expect(await owed()).toEqual([118_00, 236_00]);
  await cancel(second);
  expect(await owed()).toEqual([118_00, 0]);
  await rebill(1);
  expect(await owed()).toEqual([118_00, 118_00]);
  await rebill(3);
  expect(await owed()).toEqual([472_00, 472_00]);
});

test.each([
  ['2027-01-03', [118_00, 118_00, 118_00]],
  ['2027-01-05', [118_00, 236_00, 118_00]],
])(
  'one billed afresh takes the place of an invoice whose correction was cancelled on %s',
  async (day, owed) => {
    const { bill, cancel, owedOn } = await openLedger();
    const first = await bill();
    on('2027-01-03');
    await cancel(first);
    server.clock.set('2027-01-03T07:00:00Z');
    const correction = await bill([line({ qty: 2 })], { replacesInvoiceId: first.id });
    server.clock.set(`${day}T08:00:00Z`);
    await cancel(correction);
    on('2027-01-06');
    await bill([line()], { issuedOn: '2026-12-01' });
    expect([await owedOn('2026-12-31'), await owedOn('2027-01-04'), await owedOn('2027-01-06')]).toEqual(
      owed,
    );
  },
);

test('a bill for other goods on a cancelled invoice’s date is owed from that date', async () => {
  const { bill, cancel, owedOn } = await openLedger();
  const first = await bill();
  on('2027-01-03');
  await cancel(first);
  on('2027-01-04');
  await bill([line({ description: 'Hair Oil', qty: 5 })], { issuedOn: '2026-12-01' });
  expect(await owedOn('2026-12-01')).toBe(118_00 + 590_00);
  await bill([line({ qty: 2 })], { issuedOn: '2026-12-01' });
  expect([await owedOn('2026-12-01'), await owedOn('2027-01-03')]).toEqual([708_00, 826_00]);
});

test('an invoice that was dated today by mistake is owed from the earlier date that corrects it', async () => {
  const { bill, cancel, owedOn } = await openLedger();
  const correct = ({ id }, issuedOn) => bill([line()], { issuedOn, replacesInvoiceId: id });
  const old = await bill();
  on('2027-01-03');
  await correct(await cancel(await bill()), '2026-12-30');
  expect(await owedOn('2026-12-31')).toBe(236_00);

  await correct(await cancel(await correct(await cancel(old))), '2026-12-01');
  expect([await owedOn('2026-12-31'), await owedOn('2027-01-03')]).toEqual([236_00, 236_00]);
});

test('an order that is invoiced again is owed once on each past day, whatever the new date', async () => {
  const { owner, addProduct, order, cancel, owedOn } = await openLedger();
  const lines = [{ productId: (await addProduct()).id, qty: 1 }];
  const invoice = ({ id }, issuedOn) => owner.call(invoiceApi.createInvoice, { orderId: id, issuedOn });
  const [billed, other] = [await order(lines), await order(lines)];
  const first = await invoice(billed);
  on('2027-01-03');
  await cancel(first);
  await invoice(other, '2026-12-01');
  expect(await owedOn('2026-12-31')).toBe(236_00);
  await invoice(billed, '2026-12-15');
  expect([await owedOn('2026-12-31'), await owedOn('2027-01-03')]).toEqual([236_00, 236_00]);
});

test('an order is owed once on each past day, however often it is invoiced and cancelled in between', async () => {
  const { owner, addProduct, order, cancel, owedOn } = await openLedger();
  const { id: orderId } = await order([{ productId: (await addProduct()).id, qty: 1 }]);
  const invoice = (terms) => owner.call(invoiceApi.createInvoice, { orderId, ...terms });
  const first = await invoice();
  on('2027-01-03');
  await cancel(first);
  await cancel(await invoice());
  await invoice({ issuedOn: '2026-12-15' });
  expect([await owedOn('2026-12-31'), await owedOn('2027-01-03')]).toEqual([118_00, 118_00]);
});

test('an order does not take the place of a typed invoice that has been corrected', async () => {
  const { owner, addProduct, bill, order, cancel, owedOn } = await openLedger();
  const { id: productId } = await addProduct();
  const typed = await bill([line({ productId })]);
  const { id: orderId } = await order([{ productId, qty: 5 }]);
  on('2027-01-03');
  await cancel(typed);
  await bill([line({ productId })], { issuedOn: '2026-12-01', replacesInvoiceId: typed.id });
  await owner.call(invoiceApi.createInvoice, { orderId, issuedOn: '2026-12-01' });
  expect([await owedOn('2026-12-01'), await owedOn('2027-01-03')]).toEqual([708_00, 708_00]);
});

test('it goes to Tally and the portals under its own date, though e-invoicing began later', async () => {
  const place = { town: 'Bengaluru', pincode: '560041' };
  const { owner, bill } = await openBilling(server, {}, { gstin: '29AABCR1718E1ZL', ...place });
  await owner.call(businessApi.updateBusiness, place);
  await owner.call(invoiceSettingsApi.updateInvoiceSettings, { eInvoicing: true });
  const { id } = await bill([line({ qty: 500, hsn: '340111' })], { issuedOn: '2026-11-28' });

  const vouchers = await owner.call(tallyApi.getTallyVouchers, { from: '2026-11-01', to: '2026-11-30' });
  expect(vouchers.content).toContain('<DATE>20261128</DATE>');
  const { content } = await owner.call(portalFileApi.getEInvoiceFile, {});
  expect(JSON.parse(content)).toMatchObject([{ DocDtls: { Dt: '28/11/2026' } }]);
  expect((await owner.call(portalFileApi.listNeedingEWayBill, {})).items).toMatchObject([{ id }]);
});

test('its goods leave stock on its day', async () => {
  const { bill, addProduct } = await openBilling(server);
  const { id: productId } = await addProduct();
  on('2026-12-20');
  const { id } = await bill([line({ productId })], { fromStock: true, issuedOn: '2026-12-18' });
  const moved = await server.sql('select day::text from stock_movements where invoice_id = $1', [id]);
  expect(moved).toEqual([{ day: '2026-12-18' }]);
});

test('the future, another year and a filed month are refused, and use no number', async () => {
  const { owner, customer, bill, tryToBill } = await openBilling(server);
  const dated = (issuedOn, terms) => tryToBill([line()], { issuedOn, ...terms });
  await owner.call(filedMonthApi.markMonthFiled, { month: '2026-10' });
  expect(await dated('2026-12-02')).toMatchObject(refused(400, 'dated_in_future'));
  expect(await dated('2026-03-31')).toMatchObject(refused(400, 'dated_in_another_year'));
  expect(await dated('2026-10-31')).toMatchObject(refused(409, 'dated_in_filed_month'));
  expect(await dated('2026-09-30')).toMatchObject(refused(409, 'dated_in_filed_month'));
  expect(await dated('2026-11-05', { dueOn: '2026-11-04' })).toMatchObject(refused(400, 'due_before_issue'));
  const period = { from: '2026-11-01', to: '2026-11-30', customerIds: [customer.id], issuedOn: '2026-11-29' };
  expect(await owner.attempt(invoiceRunApi.invoiceEachCustomer, period)).toMatchObject(
    refused(400, 'dated_within_period'),
  );
  expect(await bill([line()], { issuedOn: '2026-11-01', dueOn: '2026-11-02' })).toMatchObject({
    number: 'INV/26-27/0001',
  });
});

test('an invoice that waits for its month to be filed is then refused', async () => {
  const { id, tryToBill } = await openBilling(server);
  const filing = server.sql(`do $$ begin
    perform pg_advisory_xact_lock(hashtext('${id}'), hashtext('filing'));
    while not exists (select from pg_locks where locktype = 'advisory' and not granted and classid = hashtext('${id}')::oid)
      loop perform pg_sleep(0.01); end loop;
    insert into filed_months (business_id, month, filed_at) values ('${id}', '2026-11', now());
  end $$`);
  const held = () =>
    server.sql(`select from pg_locks where locktype = 'advisory' and classid = hashtext('${id}')::oid`);
  await expect.poll(held).toHaveLength(1);
  expect(await tryToBill([line()], { issuedOn: '2026-11-30' })).toMatchObject(
    refused(409, 'dated_in_filed_month'),
  );
  await filing;
});

test("neither month's halves drift apart when the two are billed in turn", async () => {
  const { owner, bill } = await openBilling(server);
  const odd = [line({ unitPrice: 10_10, gstRate: 5 })];
  for (let turn = 0; turn < 4; turn++)
    await times(2, (late) => bill(odd, late ? { issuedOn: '2026-11-30' } : {}));
  for (const month of ['2026-11', '2026-12'])
    expect((await owner.call(reportApi.getGstReport, { month })).rows).toMatchObject([
      { cgst: 1_02, sgst: 1_02 },
    ]);
});
