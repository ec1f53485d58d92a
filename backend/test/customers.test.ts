import { customerApi } from '@pedhi/core/api/customers';
import { expect, test } from 'vitest';
import { refused, testServer } from './support/server.ts';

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
