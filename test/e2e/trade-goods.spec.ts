import { businessApi } from '@pedhi/core/api/team/businesses';
import { customerApi } from '@pedhi/core/api/catalogue/customers';
import { routeApi } from '@pedhi/core/api/field/routes';
import { dayOf } from '@pedhi/core/rules/calendar';
import { importList } from './support/import.ts';
import { expect, test } from './support/test.ts';

const PRODUCTS = `Item Name,Item Code,HSN/SAC,UOM,Rate,GST %,Closing Stock,Pcs per Case
Sandal Soap,SOAP,3401,Nos,₹42.00,18%,"1,200",24
Assam Tea,TEA,0902,Nos,₹120.00,5%,300,12`;

const CUSTOMERS = `Party Name;Mobile;State;Closing Balance;Credit Limit
Lakshmi Stores;+91 98765 43210;Karnataka;1,500.00 Dr;5,000
Ganesh Bakery;9876500000;KA;;`;

test('a consumer goods distributor goes from an import to a paid bill @release', async ({
  app,
  anotherPhone,
  server,
}) => {
  const { owner, join } = await server.openBusiness({ apps: ['distribution'] });
  await owner.call(businessApi.updateBusiness, {
    tradeFeatures: ['packs', 'customer_prices', 'credit_limits'],
  });
  const [suresh, dinesh] = [await join('salesperson'), await join('delivery')];

  await test.step('imports both lists and gives an outlet its own price', async () => {
    await app.openAs(owner);
    await importList(app, 'products', PRODUCTS);
    await expect(app.row('Sandal Soap')).toContainText('1,200 pcs');
    await importList(app, 'customers', CUSTOMERS);
    await app.row('Lakshmi Stores').click();
    await expect(app.fact('Balance')).toContainText('₹1,500');
    await expect(app.fact('Credit limit')).toContainText('₹5,000');
    await app.row('Own prices').click();
    await app.tap('Add a price');
    await app.row('Sandal Soap').click();
    await app.fill('Their price', '40');
    await app.tap('Save');
    await expect(app.row('Sandal Soap')).toContainText(/₹40.*List ₹42/);
  });

  await test.step('a salesperson orders in cases at that price, and a second order passes the credit limit', async () => {
    const customerIds = (await owner.call(customerApi.listCustomers, {})).items.map(({ id }) => id);
    await owner.call(routeApi.createRoute, {
      name: 'Jayanagar',
      customerIds,
      assignedTo: suresh.user.id,
      date: dayOf(new Date()),
    });
    const seller = await anotherPhone();
    await seller.openAs(suresh, '/orders');
    await seller.tap('New order');
    await seller.pick('Customer', 'Lakshmi');
    await seller.fill('Cases of Sandal Soap', '2');
    await seller.fill('Sandal Soap', '5');
    await expect(seller.fact('Total')).toContainText('₹2,502');
    await seller.tap('Save order');
    await expect(seller.row('₹2,502')).toContainText('Confirmed');

    await seller.tap('New order');
    await seller.pick('Customer', 'Lakshmi');
    await seller.fill('Cases of Assam Tea', '1');
    await seller.tap('Save order');
    await expect(seller.text(/^Over the credit limit$/).first()).toBeVisible();
  });

  await test.step('the first order is invoiced and delivered on credit', async () => {
    await app.go('Orders');
    await app.row('₹2,502').click();
    await expect(app.text('2 cases and 5 pcs')).toBeVisible();
    await app.tap('Schedule delivery');
    await app.pick('Delivered by', 'Dinesh');
    await app.tap('Schedule');
    await app.tap('Create invoice');
    await app.tap('Issue invoice');

    const driver = await anotherPhone();
    await driver.openAs(dinesh, '/deliveries');
    await driver.row('Lakshmi Stores').click();
    await driver.tap('Start trip');
    await driver.tap('Delivered');
    await driver.row(/^On credit$/).click();
    await driver.tap('Mark delivered');
    await driver.row('Lakshmi Stores').click();
    await expect(driver.fact('Amount due')).toContainText('₹2,502');
  });

  await test.step('the bill is paid, which leaves the opening dues', async () => {
    await app.tap('Record payment');
    await expect(app.field('Amount')).toHaveValue('2502');
    await app.tap('Record payment');
    await expect(app.heading('Invoice')).toBeVisible();
    await app.go('Invoices');
    await expect(app.row('Lakshmi Stores')).toContainText('Paid');
    await app.go('Customers');
    await expect(app.row('Lakshmi Stores')).toContainText('₹1,500');
    await app.go('Products');
    await expect(app.row('Sandal Soap')).toContainText('1,147 pcs');
  });
});
