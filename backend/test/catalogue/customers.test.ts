import { businessApi } from '@pedhi/core/api/team/businesses';
import { customerPriceApi } from '@pedhi/core/api/selling/customer-prices';
import { customerApi } from '@pedhi/core/api/catalogue/customers';
import { orderApi } from '@pedhi/core/api/selling/orders';
import { expect, test } from 'vitest';
import { refused, testServer } from '../support/server.ts';

const server = testServer();

const namesOf = async (person, query = {}) =>
  (await person.call(customerApi.listCustomers, query)).items.map(({ name }) => name);

test('the list leaves out shoppers and archived customers until they are asked for', async () => {
  const { owner, addCustomer } = await server.openBusiness();
  const owing = await addCustomer({ name: 'Owing', phone: '+91 90000 11111' });
  const guest = await addCustomer({ name: 'Guest' });
  const old = await addCustomer({ name: 'Old' });
  await addCustomer({ name: 'Settled' });
  await server.sql('update customers set guest = true where id = $1', [guest.id]);
  await server.sql('update customers set balance = 1 where id = $1', [owing.id]);
  await owner.call(customerApi.updateCustomer, { id: old.id, archived: true });
  expect(await namesOf(owner)).toEqual(['Owing', 'Settled']);
  expect(await namesOf(owner, { owing: true })).toEqual(['Owing']);
  expect(await namesOf(owner, { q: '90000 11111' })).toEqual(['Owing']);
  expect(await namesOf(owner, { guest: true })).toEqual(['Guest']);
  expect(await namesOf(owner, { archived: true })).toEqual(['Old']);
});

test('a salesperson lists only the outlets on their own routes, seven days either way', async () => {
  const { id, join, addCustomer } = await server.openBusiness();
  const [suresh, other] = [await join('salesperson'), await join('salesperson')];
  for (const [name, person, days] of [
    ['Soon', suresh, 3],
    ['Long ago', suresh, -30],
    ['Theirs', other, 0],
  ]) {
    await server.sql(
      "insert into routes (business_id, name, customer_ids, assigned_to, date) values ($1, 'Beat', $2, $3, current_date + $4::int)",
      [id, [(await addCustomer({ name })).id], person.user.id, days],
    );
  }
  expect(await namesOf(suresh)).toEqual(['Soon']);
});

test('GSTIN and state must agree even when an edit gives only one', async () => {
  const { owner, addCustomer } = await server.openBusiness();
  const { id } = await addCustomer({ gstin: '29ABCDE1234F1Z5' });
  for (const change of [{ stateCode: '27' }, { gstin: '27ABCDE1234F1Z5' }])
    expect(await owner.attempt(customerApi.updateCustomer, { id, ...change })).toMatchObject(
      refused(400, 'bad_input'),
    );
  expect(await owner.call(customerApi.updateCustomer, { id, gstin: '', stateCode: '27' })).toMatchObject({
    gstin: null,
    stateCode: '27',
    address: '4th Cross, Jayanagar',
  });
});

test('a pin has both of its halves or neither', async () => {
  const { owner, addCustomer } = await server.openBusiness();
  const { id } = await addCustomer({ lat: 12.93, lng: 77.58 });
  expect(await owner.attempt(customerApi.updateCustomer, { id, lat: null })).toMatchObject(
    refused(400, 'bad_input'),
  );
  expect(await owner.call(customerApi.updateCustomer, { id, lat: null, lng: null })).toMatchObject({
    lat: null,
    lng: null,
  });
});

test('a salesperson adds an outlet to their route, pins it once, and sets neither its dues nor its limit', async () => {
  const { owner, join, addCustomer } = await server.openBusiness();
  const suresh = await join('salesperson');
  const outlet = { name: 'New Kirana', stateCode: '29' };
  for (const account of [{ openingDues: 1 }, { creditLimit: 0 }])
    expect(await suresh.attempt(customerApi.createCustomer, { ...outlet, ...account })).toMatchObject({
      status: 403,
    });
  const { id } = await suresh.call(customerApi.createCustomer, outlet);
  expect(await namesOf(suresh)).toEqual(['New Kirana']);

  const pin = { id, lat: 12.93, lng: 77.58 };
  expect(await suresh.call(customerApi.setCustomerPin, pin)).toMatchObject(pin);
  expect(await suresh.attempt(customerApi.setCustomerPin, { ...pin, lat: 13 })).toMatchObject(
    refused(409, 'pin_already_set'),
  );
  expect(await owner.call(customerApi.setCustomerPin, { ...pin, lat: 13 })).toMatchObject({ lat: 13 });
  expect(
    await suresh.attempt(customerApi.setCustomerPin, { ...pin, id: (await addCustomer()).id }),
  ).toMatchObject(refused(404, 'not_found'));
});

test('opening dues set the balance, and only those who keep the accounts can change them', async () => {
  const { owner, join, addCustomer } = await server.openBusiness();
  const { id, balance } = await addCustomer({ openingDues: 500_00 });
  expect(balance).toBe(500_00);
  expect(
    await (await join('store_manager')).attempt(customerApi.updateCustomer, { id, openingDues: 0 }),
  ).toMatchObject(refused(403, 'opening_dues_forbidden'));
  expect(await owner.call(customerApi.updateCustomer, { id, openingDues: -200_00 })).toMatchObject({
    balance: -200_00,
  });
});

test("a customer's own price is used until it is removed or the feature is switched off", async () => {
  const { owner, addCustomer, addProduct } = await server.openBusiness();
  const key = { id: (await addCustomer()).id, productId: (await addProduct()).id };
  const orderedAt = async (tradeFeatures) => {
    await owner.call(businessApi.updateBusiness, { tradeFeatures });
    return (
      await owner.call(orderApi.createOrder, {
        customerId: key.id,
        lines: [{ productId: key.productId, qty: 1 }],
      })
    ).subtotal;
  };
  for (const price of [95_00, 90_00]) await owner.call(customerPriceApi.setCustomerPrice, { ...key, price });
  expect((await owner.call(customerPriceApi.listCustomerPrices, { id: key.id })).items).toMatchObject([
    { price: 100_00, customerPrice: 90_00 },
  ]);
  expect(await orderedAt(['customer_prices'])).toBe(90_00);
  expect(await orderedAt([])).toBe(100_00);
  await owner.call(customerPriceApi.removeCustomerPrice, key);
  expect(await orderedAt(['customer_prices'])).toBe(100_00);
});
