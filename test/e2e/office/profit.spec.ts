import { invoiceApi } from '@pedhi/core/api/billing/invoices';
import { orderApi } from '@pedhi/core/api/selling/orders';
import { businessApi } from '@pedhi/core/api/team/businesses';
import { openSeller } from '../../support/selling.ts';
import { expect, test } from '../support/test.ts';

test('the Owner is told that a profit lacks costs, gives them, and sees it put right', async ({
  app,
  server,
}) => {
  const { owner, orderOf, addProduct } = await openSeller(server, { company: 'Mysore' });
  await addProduct({ name: 'Filter Coffee', price: 200_00, openingStock: 10 });
  await owner.call(businessApi.updateBusiness, { tradeFeatures: ['buying'] });
  const { id: orderId } = await owner.call(orderApi.createOrder, { ...orderOf(10), confirm: true });
  await owner.call(invoiceApi.createInvoice, { orderId });

  await app.openAs(owner);
  await expect(app.row('Profit today')).toContainText('Some sales have no cost');
  await app.row('Profit today').click();
  await app.tap('Give costs');
  await app.fill('Sandal Soap', '62.50');
  await app.tap('Fill in from prices');
  await app.fill('Your usual margin, %', '10');
  await app.tap('Fill in');
  await expect(app.field('Filter Coffee')).toHaveValue('180');
  await app.tap('Save costs');
  await expect(app.text('All your stock has a cost')).toBeVisible();

  await app.tap('Back');
  await expect(app.fact('Net profit')).toContainText('₹375');
  await app.row('All margins').click();
  await expect(app.row('Mysore')).toContainText('Margin % 37.5');
  await app.go('Reports');
  await app.row('Closing stock').click();
  await expect(app.fact('Value')).toContainText('₹7,425');
});
