import { stockApi } from '@pedhi/core/api/catalogue/stock';
import { orderApi } from '@pedhi/core/api/selling/orders';
import { businessApi } from '@pedhi/core/api/team/businesses';
import { addDays, dayOf } from '@pedhi/core/rules/calendar';
import { expect, TABLET, test } from '../support/test.ts';

test.use({ viewport: TABLET });

test("an order shows a batch's own price before it is saved, and is held if that batch then sells out", async ({
  app,
  server,
}) => {
  const { owner, join, salespersonFor, addProduct, addCustomer } = await server.openBusiness();
  await owner.call(businessApi.updateBusiness, { tradeFeatures: ['batches'] });
  const { id: productId } = await addProduct({ name: 'Neem Soap', openingStock: 0 });
  const batches = [{ number: 'OLD', price: 90_00 }, { number: 'NEW' }].map((label, place) => ({
    ...label,
    expiresOn: addDays(dayOf(new Date()), 50 + place),
  }));
  await owner.call(stockApi.receiveGoods, {
    lines: batches.map((batch) => ({ productId, qty: batch.price ? 5 : 20, batch })),
  });
  const customer = await addCustomer();
  const { page } = app;
  const total = page.getByRole('group', { name: 'Total' }).filter({ visible: true });

  await app.openAs(await join('store_manager'), '/order/new');
  await expect(app.field('Customer')).toBeFocused();
  await page.keyboard.type('lakshmi\nneem\n8\n');
  await expect(app.row('Neem Soap')).toContainText('₹90, ₹100');
  await expect(total).toContainText('₹885');

  await app.tap('Full form');
  await expect(app.text(/5 × ₹90 \+ 3 × ₹100/)).toBeVisible();
  await expect(total).toContainText('₹885');
  await app.tap('Save order');
  await expect(app.text(/ORD-0001/)).toBeVisible();
  await expect(total).toContainText('₹885');

  await app.openAs(await salespersonFor(customer), `/order/new?customerId=${customer.id}`);
  await app.fill('Neem Soap', '8');
  await expect(total).toContainText('₹885');
  const [first] = (await owner.call(orderApi.listOrders, {})).items;
  await owner.call(orderApi.confirmOrder, { id: first.id });
  await app.tap('Save order');
  await expect(app.text(/ORD-0002/)).toBeVisible();
  const [held] = (await owner.call(orderApi.listOrders, {})).items;
  expect(await owner.call(orderApi.getOrder, { id: held.id })).toMatchObject({
    status: 'draft',
    notices: [{ kind: 'price_changed', lines: [{ quoted: 90_00, current: 100_00 }] }],
  });
});
