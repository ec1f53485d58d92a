import { sumBy } from '@pedhi/core/rules/exact';
import { expect, test } from 'vitest';
import { line, openBilling } from '../support/billing.ts';
import { forAnyHistory, NEXT_DAY } from '../support/histories.ts';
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
  await forAnyHistory(server, 4, async ({ owner }) => {
    await expectBooksToAgree(owner);
    await expectBooksToAgree(owner, { from: NEXT_DAY });
  });
}, 120_000);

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
