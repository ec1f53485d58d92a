import { orderApi } from '@pedhi/core/api/selling/orders';
import { expect, test } from './support/test.ts';

test("a lost reply makes one draft, and a colleague's change to it is neither erased nor confirmed unseen", async ({
  app,
  server,
}) => {
  const { owner, addProduct, addCustomer } = await server.openBusiness();
  const [soap, dal] = [await addProduct(), await addProduct({ name: 'Toor Dal' })];
  await app.openAs(owner, `/order/new?customerId=${(await addCustomer()).id}`);
  await app.fill('Sandal Soap', '2');
  await app.page.route('**/api/v1/orders', (call) => call.fetch().then(() => call.abort()), { times: 1 });
  await app.tap('Save order');
  await expect(app.text('This needs a connection')).toBeVisible();
  await app.fill('Sandal Soap', '3');
  await app.tap('Save order');
  await expect(app.text('Your earlier try was saved')).toBeVisible();
  await app.tap('Go on with what was saved');
  await expect(app.button('Confirm order')).toBeVisible();
  const { items } = await owner.call(orderApi.listOrders, {});
  expect(items).toMatchObject([{ total: 236_00 }]);

  const change = (soaps, dals) =>
    owner.call(orderApi.updateOrder, {
      id: items[0].id,
      lines: [
        { productId: soap.id, qty: soaps },
        { productId: dal.id, qty: dals },
      ],
    });
  await change(5, 1);
  await app.tap('Edit');
  await expect(app.field('Sandal Soap')).toHaveValue('5');
  await app.fill('Sandal Soap', '6');
  await change(5, 4);
  await app.tap('Save order');
  await expect(app.text('5 × Sandal Soap, 4 × Toor Dal')).toBeVisible();
  await expect(app.field('Sandal Soap')).toHaveValue('6');
  await expect(app.field('Toor Dal')).toHaveValue('4');
  await app.tap('Save order');
  await expect(app.button('Confirm order')).toBeVisible();
  await expect(app.fact('Total')).toContainText('₹1,180');

  await change(10, 10);
  await app.tap('Confirm order');
  await expect(app.text('This was changed after you opened it')).toBeVisible();
  await expect(app.fact('Total')).toContainText('₹2,360');
});

test('a form that is closed after a lost reply and filled in afresh makes no second order unasked', async ({
  app,
  server,
}) => {
  const { owner, addProduct, addCustomer } = await server.openBusiness();
  await addProduct();
  await app.openAs(owner, `/customer/${(await addCustomer()).id}`);
  async function order(qty) {
    await app.tap('New order');
    await app.fill('Sandal Soap', qty);
    await app.tap('Save order');
  }
  await app.page.route('**/api/v1/orders', (call) => call.fetch().then(() => call.abort()), { times: 1 });
  await order('2');
  await expect(app.text('This needs a connection')).toBeVisible();
  await app.tap('Back');
  await app.tap('Discard');
  await order('3');
  await expect(app.text('Go on only if this is another')).toBeVisible();
  expect((await owner.call(orderApi.listOrders, {})).items).toHaveLength(1);
  await app.tap('Save order');
  await expect(app.fact('Total')).toContainText('₹354');
});
