import { once } from 'node:events';
import { get } from 'node:http';
import { json } from 'node:stream/consumers';
import { sumBy } from '@pedhi/core/rules/exact';
import { expect, test } from 'vitest';
import { gstinOf } from '../../../dev/demo/stage.ts';
import { openStore } from '../../../test/support/store.ts';
import { line, openBilling } from '../support/billing.ts';
import { forAnyHistory, NEXT_DAY } from '../support/histories.ts';
import { importFile } from '../support/imports.ts';
import { api, NOW, openSampleBusiness } from '../support/sample-business.ts';
import { testServer } from '../support/server.ts';

const server = testServer();
const reason = 'Entered by mistake';

const all = (xml, name) =>
  [...xml.matchAll(new RegExp(`<${name}[ >].*?</${name}>`, 'g'))].map(([whole]) => whole);
const textOf = (xml, name) => new RegExp(`<${name}>(.*?)</`).exec(xml)?.[1];
/** A debit is positive, as in Pedhi. */
const debitOf = (xml, name = 'AMOUNT') => 0 - Math.round(Number(textOf(xml, name)) * 100);

async function vouchersOf(owner, period = {}) {
  return all((await owner.call(api.getTallyVouchers, period)).content, 'VOUCHER').map((xml) => ({
    id: textOf(xml, 'GUID'),
    type: textOf(xml, 'VOUCHERTYPENAME'),
    cancelled: textOf(xml, 'ISCANCELLED') === 'Yes',
    entries: all(xml, '(?:ALL)?LEDGERENTRIES.LIST').map((entry) => ({
      name: textOf(entry, 'LEDGERNAME'),
      amount: debitOf(entry),
      bills: all(entry, 'BILLALLOCATIONS.LIST').map((bill) => [
        textOf(bill, 'BILLTYPE'),
        textOf(bill, 'NAME'),
        debitOf(bill),
      ]),
    })),
  }));
}

/** Every voucher balances and has its ledgers, and each party's opening and entries add up to their balance. */
async function expectBooksToAgree(owner, period = {}) {
  const masters = all(
    (await owner.call(api.getTallyMasters, { ...period, withOpening: true })).content,
    'LEDGER',
  );
  const balances = new Map(masters.map((xml) => [textOf(xml, 'NAME'), debitOf(xml, 'OPENINGBALANCE') || 0]));
  const openings = new Map(balances);
  const vouchers = await vouchersOf(owner, period);
  expect(new Set(vouchers.map(({ id }) => id)).size).toBe(vouchers.length);
  for (const { entries } of vouchers) {
    expect(sumBy(entries, ({ amount }) => amount)).toBe(0);
    for (const { name, amount, bills } of entries) {
      expect(balances.has(name)).toBe(true);
      if (bills.length > 0) expect(sumBy(bills, (bill) => bill[2])).toBe(amount);
      balances.set(name, balances.get(name) + amount);
    }
  }
  const listed = async (endpoint, query) => (await owner.call(endpoint, { limit: 100, ...query })).items;
  const shoppers = await listed(api.listCustomers, { guest: true });
  const parties = [
    ...(await listed(api.listCustomers)),
    ...(await listed(api.listSuppliers)).map(({ name, balance, openingDues }) => ({
      name,
      balance: 0 - balance,
      openingDues: 0 - openingDues,
    })),
    { name: 'Online Shoppers', balance: sumBy(shoppers, ({ balance }) => balance), openingDues: 0 },
  ];
  for (const { name, balance, openingDues } of parties) {
    expect([name, balances.get(name) ?? 0]).toEqual([name, balance]);
    // From the very start, nothing but opening dues may be left for the masters to explain.
    if (!period.from) expect([name, openings.get(name) ?? 0]).toEqual([name, openingDues]);
  }
}

test('the books of a business with every kind of record agree', async () => {
  server.clock.set(NOW);
  await expectBooksToAgree((await openSampleBusiness(server)).owner);
});

test('whatever is done, every voucher balances and each party adds up to their balance', async () => {
  await forAnyHistory(server, 2, async ({ owner }) => {
    await expectBooksToAgree(owner);
    await expectBooksToAgree(owner, { from: NEXT_DAY });
  });
});

test('a sale and its receipt go bill by bill, keep their ids, and the sale goes again once cancelled', async () => {
  server.clock.set(NOW);
  const { owner, bill, pay } = await openBilling(server);
  const invoice = await bill([line({ unitPrice: 100_40 })]);
  await pay(150_00);
  const [sale, receipt] = await vouchersOf(owner);
  expect(sale).toMatchObject({ id: invoice.id, type: 'Sales' });
  expect(sale.entries).toEqual([
    { name: 'Lakshmi Stores', amount: 118_00, bills: [['New Ref', invoice.number, 118_00]] },
    { name: 'Sales 18%', amount: -100_40, bills: [] },
    { name: 'Output CGST', amount: -9_04, bills: [] },
    { name: 'Output SGST', amount: -9_03, bills: [] },
    { name: 'Round Off', amount: 47, bills: [] },
  ]);
  expect(receipt.entries[0].bills).toEqual([
    ['Agst Ref', invoice.number, -118_00],
    ['On Account', undefined, -32_00],
  ]);
  expect(await vouchersOf(owner)).toEqual([sale, receipt]);

  server.clock.set('2026-08-14T05:30:00Z');
  await owner.call(api.cancelInvoice, { id: invoice.id, reason });
  expect(await vouchersOf(owner, { from: '2026-08-14' })).toEqual([
    { ...sale, cancelled: true, entries: [] },
  ]);
});

test('a name stays text, outlives a rename in Pedhi, can be changed, and is never shared by two parties', async () => {
  server.clock.set(NOW);
  const name = 'राम & "Sons" </NAME>';
  const { owner, bill, customer, addCustomer } = await openBilling(server, {}, { name });
  const partyNames = async () => (await vouchersOf(owner)).map(({ entries }) => entries[0].name);
  const escaped = '&#2352;&#2366;&#2350; &amp; &quot;Sons&quot; &lt;/NAME&gt;';
  await bill();
  expect(await partyNames()).toEqual([escaped]);
  await bill([line()], { customerId: (await addCustomer({ name })).id });
  await owner.call(api.updateCustomer, { id: customer.id, name: 'Ram Stores' });
  expect(await partyNames()).toEqual([escaped, `${escaped} (2)`]);

  const rename = (to) => owner.attempt(api.nameTallyLedger, { account: `customer:${customer.id}`, name: to });
  expect((await rename('cash')).body.code).toBe('ledger_name_taken');
  await rename('Ram Stores');
  expect((await partyNames())[0]).toBe('Ram Stores');
});

test('a search for a ledger finds it under the name that an export gives it', async () => {
  server.clock.set(NOW);
  const { owner, bill, addCustomer } = await openBilling(server, {}, { name: 'Sita Stores' });
  const ids = [];
  for (const name of ['Ram Stores', 'RAM  stores', 'Ram Stores (2)', 'Ram Stores', 'Shop 2', 'Cash'])
    ids.push((await addCustomer({ name })).id);
  const named = async (q) => (await owner.call(api.listTallyLedgers, { q })).items.map(({ name }) => name);
  const searches = ['ram', 'Stores (2)', 's(3', '2', ')', 'cash', 'p 2'];
  const before = await Promise.all(searches.map(named));

  for (const customerId of ids) await bill([line()], { customerId });
  const exported = (await vouchersOf(owner)).map(({ entries }) => entries[0].name);
  const key = (name) => name.toLowerCase().replaceAll(' ', '');
  for (const [index, q] of searches.entries()) {
    const wanted = exported.filter((name) => key(name).includes(key(q)));
    expect(before[index], q).toEqual(expect.arrayContaining(wanted));
    expect(await named(q), q).toEqual(before[index]);
  }
  const taken = await owner.attempt(api.nameTallyLedger, { account: 'round_off', name: 'ram stores (3)' });
  expect(taken.body.code).toBe('ledger_name_taken');
});

test('opening balances name the bills that later vouchers go against', async () => {
  server.clock.set(NOW);
  const { owner, bill, pay } = await openBilling(server);
  const [settled, open] = [await bill(), await bill()];
  await pay(150_00);
  const old = 'Supplier,Bill number,Bill date,Amount\nNeem Mills,A/1,01/06/2026,500';
  await owner.call(api.createSupplier, { name: 'Neem Mills', stateCode: '29' });
  expect(await importFile(owner, api.importSupplierBills, old)).toMatchObject({ created: 1, errors: [] });
  const [{ id: billId, supplierId }] = (await owner.call(api.listPurchaseBills, {})).items;

  server.clock.set('2026-10-02T05:30:00Z');
  const backDated = await bill([line()], { issuedOn: '2026-08-31' });
  await bill([line()], { issuedOn: '2026-09-01' });
  await pay(86_00, { invoiceId: open.id });
  await owner.call(api.createSupplierPayment, {
    supplierId,
    amount: 200_00,
    method: 'cash',
    billIds: [billId],
  });

  const { content } = await owner.call(api.getTallyMasters, { from: '2026-09-01', withOpening: true });
  const openingOf = (name) => {
    const ledger = all(content, 'LEDGER').find((xml) => textOf(xml, 'NAME') === name);
    const facts = (xml) => [textOf(xml, 'NAME'), textOf(xml, 'BILLDATE'), debitOf(xml, 'OPENINGBALANCE')];
    return [debitOf(ledger, 'OPENINGBALANCE'), ...all(ledger, 'BILLALLOCATIONS.LIST').map(facts)];
  };
  expect(openingOf('Lakshmi Stores')).toEqual([
    204_00,
    [open.number, '20260812', 86_00],
    [backDated.number, '20260831', 118_00],
  ]);
  expect(content).not.toContain(settled.number);
  expect(openingOf('Neem Mills')).toEqual([-500_00, ['A/1', '20260601', -500_00]]);
});

test("a firm's orders in the store share one ledger, apart from the customer who has that GSTIN", async () => {
  server.clock.set(NOW);
  const store = await openStore(server);
  const product = await store.list();
  const gstin = gstinOf('29', 'AAACP1234K');
  await store.addCustomer({ name: 'Real Firm', gstin });
  for (const typed of [{ gstin, businessName: 'Pai Looms' }, { gstin, businessName: 'Pai Looms' }, {}])
    await store.invoice(await store.sell([[product]], typed));
  const sales = (await vouchersOf(store.owner)).filter(({ type }) => type === 'Sales');
  expect(sales.map(({ entries }) => entries[0].name)).toEqual(['Pai Looms', 'Pai Looms', 'Online Shoppers']);
  const { content } = await store.owner.call(api.getTallyMasters, { from: NEXT_DAY, withOpening: true });
  const firm = all(content, 'LEDGER').find((xml) => textOf(xml, 'NAME') === 'Pai Looms');
  expect(debitOf(firm, 'OPENINGBALANCE')).toBe(236_00);
});

test('an exchange for a dearer size is a credit note and a new sale, and the money follows it', async () => {
  server.clock.set(NOW);
  const store = await openStore(server);
  const { owner } = store;
  const { id } = await store.list({ sku: 'K' });
  const { choices } = await owner.call(api.setChoices, {
    ...{ id, name: 'Kurta' },
    choices: [
      { productId: id, size: 'S', sku: 'K', price: 100_00 },
      { size: 'XL', sku: 'K-XL', price: 200_00, openingStock: 5 },
    ],
  });
  const order = await store.sell([[{ id }]]);
  await store.deliver(order);
  await owner.call(api.createPayment, { customerId: order.customerId, amount: order.total, method: 'bank' });
  const lines = [{ position: 0, qty: 1, forProductId: choices[1].productId }];
  const asked = await owner.call(api.requestReturn, { orderId: order.id, type: 'exchange', reason, lines });
  await owner.call(api.approveReturn, asked);
  expect((await vouchersOf(owner)).map(({ type, entries }) => [type, ...entries[0].bills[0]])).toEqual([
    ['Sales', 'New Ref', 'INV/26-27/0001', 118_00],
    ['Sales', 'New Ref', 'INV/26-27/0002', 236_00],
    ['Credit Note', 'Agst Ref', 'INV/26-27/0001', -118_00],
    ['Receipt', 'Agst Ref', 'INV/26-27/0002', -118_00],
  ]);
  await expectBooksToAgree(owner);
});

test('a program that takes no compressed reply gets the same file', async () => {
  server.clock.set(NOW);
  const { id, owner, bill } = await openBilling(server);
  await bill();
  const headers = { authorization: `Bearer ${owner.token}`, 'x-business-id': id };
  const [reply] = await once(get(`${server.url}/api/v1/tally/vouchers`, { headers }), 'response');
  expect(await json(reply)).toEqual(await owner.call(api.getTallyVouchers, {}));
});
