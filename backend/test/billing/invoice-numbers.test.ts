import { invoiceSettingsApi } from '@pedhi/core/api/billing/invoice-settings';
import { expect, test } from 'vitest';
import { line, openBilling } from '../support/billing.ts';
import { refused, testServer, times } from '../support/server.ts';

const server = testServer();

async function openOn(moment, fields) {
  server.clock.set(moment);
  const billing = await openBilling(server, fields);
  return {
    ...billing,
    set: (changes) => billing.owner.attempt(invoiceSettingsApi.updateInvoiceSettings, changes),
  };
}

test('200 invoices issued at once get 200 consecutive numbers, whatever is refused among them', async () => {
  const { tryToBill, addCustomer, numbersIn } = await openOn('2026-06-01T06:00:00Z');
  const customers = await times(10, (index) => addCustomer({ name: `Outlet ${index}` }));
  await times(220, (index) =>
    tryToBill([line({ gstRate: index % 11 === 0 ? 7 : 18 })], { customerId: customers[index % 10].id }),
  );
  const expected = Array.from(
    { length: 200 },
    (_, index) => `INV/26-27/${String(200 - index).padStart(4, '0')}`,
  );
  expect(await numbersIn({ limit: 500 })).toEqual(expected);
  expect(await numbersIn({ limit: 500, q: 'inv/' })).toEqual(expected);
});

test('a number never outgrows 16 characters', async () => {
  const { bill, set, numbersIn } = await openOn('2026-06-01T06:00:00Z');
  for (const prefix of ['SALES', '0AB', 'A/B', '', 'CN'])
    expect(await set({ prefix })).toMatchObject(refused(400, 'bad_input'));
  expect(await set({ firstNumber: 1_000_000 })).toMatchObject(refused(400, 'number_too_long'));

  await set({ firstNumber: 9999 });
  await bill();
  await bill();
  expect(await numbersIn({})).toEqual(['INV/26-27/10000', 'INV/26-27/9999']);
});

test('a series that is used up refuses plainly', async () => {
  const { bill, tryToBill, set } = await openOn('2026-06-01T06:00:00Z');
  await set({ prefix: 'asha', firstNumber: 99_999 });
  expect((await bill()).number).toBe('ASHA/26-27/99999');
  expect(await tryToBill([line()])).toMatchObject(refused(409, 'numbers_used_up'));
});

test('the series restarts at midnight in India on the first of April', async () => {
  const { bill, set } = await openOn('2027-03-31T10:00:00Z');
  await set({ firstNumber: 41 });
  await bill();
  server.clock.set('2027-03-31T18:29:59Z');
  expect(await bill()).toMatchObject({ number: 'INV/26-27/0042', issuedOn: '2027-03-31' });
  server.clock.set('2027-03-31T18:30:00Z');
  expect(await bill()).toMatchObject({ number: 'INV/27-28/0001', issuedOn: '2027-04-01' });
});

test("prefix and first number are fixed by a year's first invoice, and free again the next year", async () => {
  const { bill, set } = await openOn('2026-12-31T06:00:00Z', { fyStartMonth: 1 });
  expect((await bill()).number).toBe('INV/2026/0001');
  expect(await set({ prefix: 'AT' })).toMatchObject(refused(409, 'numbering_fixed'));
  expect(await set({ firstNumber: 50 })).toMatchObject(refused(409, 'numbering_fixed'));
  expect((await set({ prefix: 'INV', dueDays: 7 })).status).toBe(200);

  server.clock.set('2027-01-01T06:00:00Z');
  await set({ prefix: 'AT', firstNumber: 50 });
  await set({ firstNumber: 20 });
  expect(await bill()).toMatchObject({ number: 'AT/2027/0020', dueOn: '2027-01-08' });
});
