import { describe, expect, test } from 'vitest';
import { outsideProgram } from '../support/outside-program.ts';
import { BUSINESS, DAY, newEmail, openShop, OUTLET, SOAP } from '../support/outside-shop.ts';
import { testServer } from '../support/server.ts';

const server = testServer();

describe('input as people type it gives the same result', () => {
  const loudly = (text) => `  ${text.toUpperCase()} `;

  test('in an email, a code or an id', async () => {
    const { person, business, product, send, attempt } = await openShop(server);
    const again = await outsideProgram(server.url).signIn(person.user.email, loudly);
    expect(again.user).toEqual(person.user);
    expect(
      await again.in(business.id.toUpperCase()).send(`GET /products/${product.id.toUpperCase()}`),
    ).toEqual(product);

    const email = newEmail();
    await send('POST /members', { email: loudly(email), name: 'Ravi', role: 'delivery' });
    expect((await attempt('POST /members', { email, name: 'Ravi', role: 'delivery' })).status).toBe(409);
    const invitee = await outsideProgram(server.url).signIn(email);
    expect((await invitee.send('GET /memberships')).items).toMatchObject([{ businessId: business.id }]);
  });

  test('in a business, a customer or a product', async () => {
    const { person, send, attempt } = await openShop(server);
    const business = {
      ...BUSINESS,
      legalName: ' Asha  Traders ',
      gstin: ' 29abcde1234f1z5',
      stateCode: '29 ',
    };
    expect(await person.send('POST /businesses', business)).toMatchObject(BUSINESS);
    for (const phone of ['+91 98765 43210', '098765-43210', '९८७६५४३२१०']) {
      const typed = {
        name: 'Lakshmi\u00a0Stores\n',
        gstin: '29 aabcr 1718e 1zl',
        stateCode: ' 29',
        phone,
        address: ' 4th Cross ',
      };
      expect(await send('POST /customers', typed)).toMatchObject(OUTLET);
    }
    const typed = { ...SOAP, name: ' Sandal   Soap', sku: ' SOAP-2 ', hsn: '34 01', openingStock: 0 };
    expect(await send('POST /products', typed)).toMatchObject({ ...SOAP, sku: 'SOAP-2' });
    expect((await attempt('POST /products', { ...typed, sku: ' soap-1' })).status).toBe(409);
  });

  test('in a search', async () => {
    const { person, customer, send, orderOf } = await openShop(server);
    const { id: orderId } = await send('POST /orders', orderOf(1));
    await send(`POST /orders/${orderId}/confirm`);
    await send('POST /deliveries', { orderId, assignedTo: person.user.id, scheduledFor: DAY });
    await send('POST /invoices', { orderId });
    await send('POST /payments', { customerId: customer.id, amount: 1_00, method: 'cash' });
    for (const [list, words] of [
      ...['customers', 'orders', 'deliveries', 'invoices', 'payments'].map((each) => [
        each,
        'lakshmi stores',
      ]),
      ['products', 'sandal soap'],
      ['products', 'soap-1'],
      ['orders', 'ord-0001'],
      ['invoices', 'inv/25-26/0001'],
      ['members', person.user.email],
    ])
      for (const q of [words, loudly(words.replace(' ', '  '))])
        expect
          .soft((await send(`GET /${list}?${new URLSearchParams({ q })}`)).items, `${list} ${q}`)
          .toHaveLength(1);
    for (const list of ['customers', 'orders', 'deliveries', 'invoices', 'payments'])
      for (const q of ['9876543210', '98765 43210', '+91 98765-43210'])
        expect
          .soft((await send(`GET /${list}?${new URLSearchParams({ q })}`)).items, `${list} ${q}`)
          .toHaveLength(1);
  });
});
