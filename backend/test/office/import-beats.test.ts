import { customerApi } from '@pedhi/core/api/catalogue/customers';
import { routeApi } from '@pedhi/core/api/field/routes';
import { importApi } from '@pedhi/core/api/office/imports';
import { addDays, dayOf, weekdayOf } from '@pedhi/core/rules/calendar';
import { expect, test } from 'vitest';
import { importFile, importTwice } from '../support/imports.ts';
import { testServer } from '../support/server.ts';

const server = testServer();
const { importCustomers } = importApi;

const OUTLETS = `Outlet Name,Mobile,Address,City,Pin Code,Email ID,Credit Period,Price Level,Beat Name,Visit Day,Salesman,Under
Om Stores,9000000001,1st Main,Mysuru,570001,OM@example.test,15 Days,Dealers,Hebbal,"Mon, Thu",Suresh,Sundry Debtors
Jai Kirana,9000000002,,Mysuru,,none@,Net 30,,hebbal,,,Sundry Debtors
Devi Bakery,9000000003,,,,,,dealers,Friday market,,Ravi,
Balaji Mart,9000000004,,,,,,,Hebbal; Lake Road,Thu & Mon; Sat,,
Anand Hotel,9000000005,,,,,,,Hill View,,,
Amrit Foods,9000000006,,,,,,,,,,Sundry Creditors
`;

/** The coming week's routes, as `weekday name: outlets`. */
async function weekOf(owner) {
  const names = new Map(
    (await owner.call(customerApi.listCustomers, {})).items.map(({ id, name }) => [id, name.split(' ')[0]]),
  );
  const today = dayOf(new Date());
  const { items } = await owner.call(routeApi.listRoutes, { limit: 100 });
  return items
    .filter(({ date }) => date < addDays(today, 7))
    .map(
      ({ date, name, weekdays, assigneeName, customerIds }) =>
        `${weekdays.length > 0 ? weekdayOf(date) : 'once'} ${name} (${assigneeName}): ${customerIds.map((id) => names.get(id))}`,
    )
    .sort();
}

test('a list puts its outlets on their routes, with their terms, and moves them when it changes', async () => {
  const { owner, join } = await server.openBusiness();
  await join('salesperson');
  const result = await importTwice(owner, importCustomers, OUTLETS);
  expect(result).toMatchObject({ created: 5, leftOut: 1 });
  for (const words of [
    'called "Ravi"',
    '"Hill View" is added for today alone',
    'email is left out',
    'it is a supplier',
  ])
    expect(result.said).toContain(words);
  expect(await weekOf(owner)).toEqual([
    '1 Hebbal (Suresh Patil): Om,Jai,Balaji',
    '4 Hebbal (Suresh Patil): Om,Jai,Balaji',
    '5 Friday market (Ravi) (null): Devi',
    '6 Lake Road (null): Balaji',
    'once Hill View (null): Anand',
  ]);
  const [, , devi, jai, om] = (await owner.call(customerApi.listCustomers, {})).items;
  expect(om).toMatchObject({
    address: '1st Main, Mysuru, 570001',
    town: 'Mysuru',
    pincode: '570001',
    email: 'om@example.test',
    creditDays: 15,
    priceListId: devi.priceListId,
  });
  expect(jai).toMatchObject({ address: 'Mysuru', email: null, creditDays: 30, priceListId: null });

  await join('salesperson', 'Ravi Gowda');
  await importTwice(
    owner,
    importCustomers,
    'Name,Beat,Day,Salesman\nOm Stores,Lake Road,,\nDevi Bakery,Friday market,,Ravi\nJai Kirana,,Wed,',
  );
  expect(await weekOf(owner)).toEqual([
    '1 Hebbal (Suresh Patil): Balaji',
    '3 Hebbal (Suresh Patil): Jai',
    '4 Hebbal (Suresh Patil): Balaji',
    '5 Friday market (Ravi Gowda): Devi',
    '6 Lake Road (null): Balaji,Om',
    'once Hill View (null): Anand',
  ]);
});

test('the exported workbook changes nothing, and carries the beats to another business', async () => {
  const [ours, theirs] = [await server.openBusiness(), await server.openBusiness()];
  for (const { join } of [ours, theirs]) await join('salesperson');
  await importFile(ours.owner, importCustomers, OUTLETS.replace('Hill View', ''));
  await ours.addCustomer({ town: 'Hubli', pincode: '580020' });
  const { content } = await ours.owner.call(importApi.exportList, { kind: 'customers', format: 'xlsx' });
  const file = Buffer.from(content, 'base64');
  expect(await importFile(ours.owner, importCustomers, file)).toMatchObject({
    errors: [],
    notes: [],
    unchanged: 6,
  });
  await importTwice(theirs.owner, importCustomers, file);
  const [here, there] = await Promise.all(
    [ours, theirs].map(({ owner }) => owner.call(importApi.exportList, { kind: 'customers' })),
  );
  expect(there.content).toBe(here.content);
});

test("an accountant's list adds no route and no price list, and says so", async () => {
  const { owner, join } = await server.openBusiness();
  const { said } = await importTwice(await join('accountant'), importCustomers, OUTLETS);
  expect(said).toMatch(/Beats are left out[^]*"dealers" is left out/);
  expect(await weekOf(owner)).toEqual([]);
});
