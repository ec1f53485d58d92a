import { newEmail } from '../support/business.ts';
import { printedText, sharedText } from './support/documents.ts';
import { fillCheckout, fillReturn, follow, NO_SCRIPT, sendParcel } from './support/store.ts';
import { expect, test } from './support/test.ts';

const RAHUL = { name: 'Rahul Bhat', phone: '9845022222', city: 'Mysuru', state: 'Karnataka' };
const FARAH = { name: 'Farah Khan', phone: '9845033333', city: 'Pune', state: 'Maharashtra' };

async function saveProduct(app, { name, hsn, price, rate, stock }) {
  await app.fill('Name', name);
  await app.fill('SKU', hsn);
  await app.fill('HSN code', hsn);
  await app.fill('Price', price);
  await app.choose(rate);
  await app.fill('Opening stock', stock);
  await app.tap('Save');
}

async function attendTo(app, concern) {
  await app.go('Home');
  await app.row(concern).click();
}

async function tapAndConfirm(app, button) {
  await app.tap(button);
  await app.page.getByRole('dialog').waitFor();
  await app.tap(button);
  await app.page.getByRole('dialog').waitFor({ state: 'hidden' });
}

test("a new store's first day, in which the Owner, a manager, an accountant and three shoppers leave books that add up @release", async ({
  app: owner,
  anotherPhone,
  server,
}) => {
  test.slow();
  const [manager, accountant] = [await anotherPhone(), await anotherPhone()];
  const [priya, rahul, farah] = await Promise.all([1, 2, 3].map(() => anotherPhone(NO_SCRIPT)));

  await test.step('Home leads the Owner to a first invoice, which carries on from their old numbers', async () => {
    await owner.page.goto(server.url);
    await owner.tap('Create business');
    await owner.enterEmailAndCode(newEmail());
    await owner.fill('Legal name', 'Asha Traders');
    await owner.fill('GSTIN', '29ABCDE1234F1ZW');
    await owner.fill('Address', '12 Market Road, Bengaluru');
    await owner.tap('Create business');
    await owner.tap('Browse apps');
    await owner.tap('Install Ecommerce');
    await owner.tap('Continue setting up');

    await owner.tap('Add your first product');
    await saveProduct(owner, { name: 'Filter Coffee', hsn: '0901', price: '600', rate: '5%', stock: '20' });
    await owner.tap('Add your first customer');
    await owner.fill('Name', 'Lakshmi Stores');
    await owner.fill('Phone', '9845011111');
    await owner.tap('Save');
    await owner.tap('Take your first order');
    await owner.pick('Customer', 'Lakshmi');
    await owner.fill('Filter Coffee', '5');
    await owner.tap('Save order');
    await owner.tap('Confirm order');
    await expect(owner.button('Create invoice')).toBeVisible();

    await owner.go('Home');
    await expect(owner.text('Your order is ready to bill.')).toBeVisible();
    await owner.tap('Issue your first invoice');
    await owner.tap('Set number, UPI and bank');
    await owner.fill('First number', '101');
    await owner.fill('UPI ID', 'asha@example');
    await owner.tap('Save');
    await expect(owner.text(/^This will be INV\/.+\/0101$/)).toBeVisible();
    await owner.tap('Issue invoice');
    expect(await printedText(owner)).toMatch(/\/0101.*3,150\.00.*asha@example/s);
  });

  await test.step('the team is invited and signs in', async () => {
    await owner.go('Team');
    for (const [member, name, role] of [
      [manager, 'Manoj Kumar', 'Store manager'],
      [accountant, 'Anita Desai', 'Accountant'],
    ]) {
      const email = newEmail('team');
      await owner.tap('Add member');
      await owner.fill('Name', name);
      await owner.fill('Email', email);
      await owner.choose(role);
      await owner.tap('Send invitation');
      await expect(owner.row(name)).toContainText('Invited');
      await member.page.goto(server.url);
      await member.tap('Sign in');
      await member.enterEmailAndCode(email);
    }
  });

  await test.step('the accountant takes a cheque for part of that invoice', async () => {
    await accountant.tap('Unpaid invoices: 1');
    await accountant.row('Lakshmi Stores').click();
    await accountant.tap('Record payment');
    await accountant.fill('Amount', '2000');
    await accountant.choose('Cheque');
    await accountant.fill('Cheque number', '004512');
    await accountant.tap('Record payment');
    await expect(accountant.row('Cheque')).toContainText('Pending');
  });

  const storeUrl = await test.step('the manager stocks the store and shares its link', async () => {
    await manager.tap('New product');
    await saveProduct(manager, { name: 'Sandal Soap', hsn: '3401', price: '200', rate: '18%', stock: '50' });
    await manager.tap('Ecommerce');
    await manager.tap(/^Storefront/);
    await manager.tap(/^Store settings/);
    await manager.fill('Store name', 'Asha Pantry');
    await manager.fill('Shipping charge', '50');
    await manager.tap('Save');
    await manager.tap(/^Store products/);
    await tapAndConfirm(manager, 'List all');
    await manager.tap('Back');
    return /http\S+/.exec(await sharedText(manager, 'Share link'))[0];
  });

  await test.step('shoppers buy by card, by UPI and for cash', async () => {
    async function buy(shopper, buttons, payBy, total, address) {
      await shopper.page.goto(storeUrl);
      for (const button of buttons) await shopper.tap(button);
      await follow(shopper, 'View cart');
      await follow(shopper, 'Checkout');
      await fillCheckout(shopper, payBy, address);
      await shopper.tap(`Place order · ${total}`);
    }
    await buy(priya, ['Add Filter Coffee', 'Add Sandal Soap', 'One more Sandal Soap'], /^Credit/, '₹1,157');
    await follow(priya, 'Pay by card');
    await priya.tap(/^Pay/);
    await expect(priya.text('Paid. Thank you!')).toBeVisible();
    await buy(rahul, ['Add Sandal Soap'], /^UPI/, '₹295', RAHUL);
    await expect(rahul.text('asha@example')).toBeVisible();
    await buy(farah, ['Add Filter Coffee'], /^Cash/, '₹683', FARAH);
    await expect(farah.text('Pay ₹683 in cash on delivery.')).toBeVisible();
  });

  await test.step('the accountant sees the UPI money and invoices its order', async () => {
    await attendTo(accountant, 'Pending payments');
    await accountant.row('Rahul').click();
    await tapAndConfirm(accountant, 'Mark received');
    await accountant.tap('Create invoice');
    await accountant.tap('Issue invoice');
    await expect(accountant.fact('Received')).toContainText('₹295');
  });

  await test.step('the parcels go out', async () => {
    await attendTo(manager, 'Store orders to pack');
    for (const [index, name] of ['Priya', 'Rahul', 'Farah'].entries()) {
      await manager.row(name).click();
      await sendParcel(manager, `770012345${index}`);
      await manager.go('Shipments');
    }
  });

  await test.step("Priya's coffee comes back, and Rahul's soap is exchanged", async () => {
    for (const [shopper, product, wish] of [
      [priya, 'Filter Coffee', /^Return/],
      [rahul, 'Sandal Soap', /^Exchange/],
    ]) {
      await shopper.page.reload();
      await fillReturn(shopper, product, wish);
      await shopper.tap('Send request');
    }
    await attendTo(manager, 'Return requests');
    await manager.row('Priya').click();
    await tapAndConfirm(manager, 'Approve');
    await expect(manager.text('Ask the accountant for the invoice')).toBeVisible();

    await attendTo(manager, 'Return requests');
    await manager.row('Rahul').click();
    await manager.tap('Approve');
    await manager.fill('Damaged: Sandal Soap', '1');
    await manager.tap('Approve');
    await manager.tap(/^Replacement/);
    await sendParcel(manager, '7700123999');
  });

  await test.step("the refund form leads through Priya's missing invoice to her refund", async () => {
    await priya.page.reload();
    await expect(priya.text('The store owes you a refund of ₹626.')).toBeVisible();
    await accountant.go('Payments');
    await accountant.choose('Refunds');
    await accountant.tap('New refund');
    await accountant.tap(/^Customer: /);
    await accountant.text('Store shoppers').click();
    await accountant.row('Priya').click();
    await accountant.tap('Create invoice');
    await accountant.tap('Issue invoice');
    await accountant.tap(/^Refund ₹626/);
    await expect(accountant.page.getByRole('radio', { name: 'Bank' })).toBeChecked();
    await expect(accountant.field('Amount')).toHaveValue('626');
    await accountant.tap('Record refund');
    await expect(accountant.text('Refund of ₹626 recorded')).toBeVisible();
    await priya.page.reload();
    await expect(priya.text('₹626 has been refunded.')).toBeVisible();
  });

  await test.step("the carrier pays over Farah's cash, and her return reaches the accountant as a refund", async () => {
    await attendTo(accountant, 'Goods sent with no invoice');
    await accountant.row('Farah').click();
    await tapAndConfirm(accountant, 'Issue 1 invoice');
    await accountant.go('Invoices');
    await accountant.row('Farah').first().click();
    await accountant.tap('Record payment');
    await accountant.choose('Bank');
    await accountant.tap('Record payment');
    await expect(accountant.fact('Received')).toContainText('₹683');

    await manager.go('Shipments');
    await manager.choose('Delivered');
    await manager.row('Farah').click();
    await manager.tap('Return or exchange');
    await manager.choose('No longer needed');
    await manager.tap('Save request');
    await tapAndConfirm(manager, 'Approve');
    await expect(manager.text('₹683 to refund')).toBeVisible();

    await attendTo(accountant, 'Refunds due to shoppers');
    await accountant.row('Farah').first().click();
    await accountant.tap('Refund');
    await expect(accountant.field('Amount')).toHaveValue('683');
    await accountant.choose('UPI');
    await accountant.tap('Record refund');
    await expect(accountant.text('Refund of ₹683 recorded')).toBeVisible();
  });

  await test.step("the shop's cheque clears, a torn pack is credited and a card link pays the rest", async () => {
    await accountant.go('Home');
    await accountant.tap('Payment in');
    await accountant.pick('Customer', 'Lakshmi');
    await expect(accountant.heading('Already waiting')).toBeVisible();
    await accountant.row('Cheque').click();
    await tapAndConfirm(accountant, 'Mark received');

    await accountant.row(/INV\/.+\/0101/).click();
    await accountant.tap('Credit note');
    await accountant.fill('Filter Coffee', '1');
    await accountant.choose('Damaged or expired');
    await accountant.tap('Issue credit note');
    await accountant.tap(/^Against INV/);
    await expect(accountant.fact('Due')).toContainText('₹520');

    await accountant.tap('Send card link');
    await expect(accountant.field('Amount')).toHaveValue('520');
    await accountant.tap('Send card link');
    const lakshmi = await anotherPhone(NO_SCRIPT);
    await lakshmi.page.goto(/http\S+/.exec(await sharedText(accountant, 'Share link'))[0]);
    await lakshmi.tap('Pay ₹520');
    await expect(accountant.button('Print or save PDF')).toBeVisible();
  });

  await test.step('stock, the ledger and the GST report add up', async () => {
    // Coffee: 20, less 5 + 1 + 1 sold, and 2 back. Soap: 50, less 2 + 1 sold and 1 replaced; the torn one is kept apart.
    await manager.go('Products');
    await expect(manager.row('Filter Coffee')).toContainText('15 pcs');
    await expect(manager.row('Sandal Soap')).toContainText('46 pcs');

    await accountant.go('Ledger');
    await expect(accountant.text('Nobody owes anything')).toBeVisible();

    // Kept: 4 coffees in Karnataka (2,400 at 5%); with shipping, a soap in Karnataka (250) and two outside it (450) at 18%.
    await accountant.go('Reports');
    await accountant.row('GST report').click();
    for (const [total, amount] of [
      ['Taxable value', '₹3,100'],
      ['CGST', '₹82.50'],
      ['SGST', '₹82.50'],
      ['IGST', '₹81'],
    ])
      await expect(accountant.fact(total)).toContainText(amount);
    await expect(accountant.row('GST 5%')).toContainText('Invoices ₹3,650');
    await expect(accountant.row('GST 18%')).toContainText('Invoices ₹700');

    await accountant.go('Reports');
    await accountant.row('GSTR-1').click();
    await expect(accountant.text('Nothing to fix was found.')).toBeVisible();
    const { b2cs } = JSON.parse(await sharedText(accountant, 'Export JSON'));
    expect(b2cs.reduce((sum, { txval }) => sum + txval, 0)).toBe(3100);
  });
});
