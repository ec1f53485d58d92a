import { businessApi } from '@pedhi/core/api/team/businesses';
import { reminderApi } from '@pedhi/core/api/billing/reminders';
import { expect, test } from '../support/test.ts';

test('an outlet orders on its link with no script, Back orders nothing more, and the office sees where it came from', async ({
  app: office,
  anotherPhone,
  server,
}) => {
  const { owner, addCustomer, addProduct } = await server.openBusiness();
  await owner.call(businessApi.updateBusiness, { tradeFeatures: ['packs', 'link_orders'] });
  const { id } = await addCustomer({ name: 'Ganesh Stores' });
  await addProduct({ name: 'Rose Soap', price: 100_00, gstRate: 18, openingStock: 50, packSize: 12 });
  await addProduct({ name: 'Green Tea', price: 200_00, gstRate: 5, openingStock: 50 });

  const outlet = await anotherPhone({ javaScriptEnabled: false });
  const { page } = outlet;
  await page.goto((await owner.call(reminderApi.makeCustomerLink, { id })).url);
  await page.getByRole('link', { name: 'New order' }).last().click();
  await page.getByLabel('Rose Soap, cases of 12').fill('1');
  await page.getByRole('searchbox').fill('tea');
  await page.getByRole('searchbox').press('Enter');
  await expect(page.getByText('Rose Soap')).toHaveCount(0);
  await page.getByLabel('Green Tea').fill('2');
  await outlet.tap('Review order');
  await outlet.tap('Place order · ₹1,836');
  await expect(page.getByText('Your order is confirmed')).toBeVisible();
  await page.reload();
  await page.goBack();
  await expect(page.getByText('Nothing is waiting to be ordered')).toBeVisible();

  await office.openAs(owner, '/orders');
  await expect(office.row('Ganesh Stores')).toContainText("ORD-0001 · Customer's link");
  await expect(office.text('ORD-0002')).toHaveCount(0);
});
