import { ledgerApi } from '@pedhi/core/api/billing/ledger';
import { reminderApi } from '@pedhi/core/api/billing/reminders';
import { daySummaryApi } from '@pedhi/core/api/office/day-summary';
import { addDays, addMinutes, dayOf, startOfDay } from '@pedhi/core/rules/calendar';
import { expect, test } from 'vitest';
import { messagesTo } from '../../../dev/server/client.ts';
import { openBooks } from '../../../test/support/books.ts';
import { mailDaySummaries } from '../../src/features/office/day-summary/jobs.ts';
import { refused, testServer } from '../support/server.ts';

const server = testServer();
const TODAY = dayOf(new Date());
const at = (daysAhead, hour) =>
  server.clock.set(addMinutes(startOfDay(addDays(TODAY, daysAhead)), hour * 60));
const textsTo = async (to) => (await messagesTo(server.url, to)).map(({ text }) => text);

test('the queue holds what is overdue less cheques, sends once a day, and takes a customer back after a week', async () => {
  const books = await openBooks(server, {}, { phone: '9000000077', email: 'Shop@Example.test' });
  const { owner, customerId: id } = books;
  const bills = [{ number: 'A-1', date: addDays(TODAY, -40), amount: 500_00 }];
  await owner.call(ledgerApi.setOpeningBills, { id, bills });
  await books.bill(900_00);
  await books.pay(100_00, { method: 'bank', cheque: true });
  const silent = await books.addCustomer({ name: 'No Phone', phone: null, openingDues: 10_00 });
  const settled = await books.addCustomer({ name: 'Settled' });
  const queue = async (reminded) => (await owner.call(reminderApi.listOverdue, { reminded })).items;
  expect(await queue(false)).toMatchObject([{ id, overdue: 400_00, lastReminder: null }, { id: silent.id }]);

  const send = (channel) =>
    owner.call(reminderApi.sendReminders, { customerIds: [id, silent.id, settled.id], channel });
  const results = await Promise.all([send('sms'), send('sms'), send('mail')]);
  expect(results.flatMap(({ done }) => done)).toEqual([id, id]);
  const { url } = await owner.call(reminderApi.getCustomerLink, { id });
  await expect
    .poll(() => textsTo('+919000000077'))
    .toEqual([expect.stringMatching(`Rs 400 is overdue.*${url}`)]);
  await expect.poll(() => textsTo('shop@example.test')).toEqual([expect.stringContaining(url)]);
  expect(
    await server.sql(`select from pgboss.job where data::text like $1`, [`%${url.slice(-16)}%`]),
  ).toEqual([]);
  expect(await queue(true)).toMatchObject([
    { id, lastReminder: { amount: 400_00, sentByName: expect.any(String) } },
  ]);
  expect(await owner.attempt(reminderApi.shareReminder, settled)).toMatchObject(
    refused(409, 'nothing_overdue'),
  );

  at(7, 9);
  expect(await queue(true)).toEqual([]);
});

test("a link opens its own customer's records alone, until it is withdrawn", async () => {
  const books = await openBooks(server, {}, { name: 'Asha <b>Stores</b>' });
  const { owner, customerId: id } = books;
  const other = await books.addCustomer({ name: 'Rival Mart' });
  const [own, theirs] = [await books.bill(118_00), await books.bill(777_00, { customerId: other.id })];
  const { url } = await owner.call(reminderApi.makeCustomerLink, { id });
  expect(await owner.call(reminderApi.makeCustomerLink, { id })).toEqual({ url });

  const page = await (await fetch(`${url}?to=nonsense`)).text();
  expect(page).toContain(own.number);
  expect(page).toContain('Asha &lt;b>');
  expect(page).not.toMatch(/Rival|₹777|<script/);
  const statusOf = async (address) => (await fetch(address)).status;
  const forged = url.slice(0, -1) + (url.endsWith('A') ? 'B' : 'A');
  const addresses = [`${url}/invoice/${own.id}`, `${url}/invoice/${theirs.id}`, `${url}/invoice/1`, forged];
  expect(await Promise.all(addresses.map(statusOf))).toEqual([200, 404, 404, 404]);

  await owner.call(reminderApi.withdrawCustomerLink, { id });
  const fresh = await owner.call(reminderApi.makeCustomerLink, { id });
  expect(await Promise.all([url, addresses[0], fresh.url].map(statusOf))).toEqual([404, 404, 200]);
});

test("the day's summary is mailed once from 10 at night, and only while it is wanted", async () => {
  at(0, 9);
  const books = await openBooks(server);
  const { owner } = books;
  await owner.call(daySummaryApi.setDaySummary, { on: true });
  await books.bill(500_00);
  await books.pay(200_00);
  const run = () => mailDaySummaries.run(server.services, {});
  const queued = () =>
    server.sql(
      `select data->>'text' as text from pgboss.job where data->>'to' = $1 and data->>'subject' like '%summary%'`,
      [owner.user.email],
    );
  await run();
  expect(await queued()).toEqual([]);

  at(0, 22.1);
  await Promise.all([run(), run()]);
  await owner.call(daySummaryApi.setDaySummary, { on: false });
  at(1, 22.1);
  await run();
  expect(await queued()).toEqual([
    { text: expect.stringMatching(/Billed: ₹500 \(1\).*in cash: ₹200 \(1\).*Customers owe: ₹300/s) },
  ]);
});
