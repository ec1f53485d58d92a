import { paymentApi } from '@pedhi/core/api/billing/payments';
import { addDays } from '@pedhi/core/rules/calendar';
import { messagesTo } from '../../../dev/server/client.ts';
import { openBooks } from '../../support/books.ts';
import { printedText, sharedText } from '../support/documents.ts';
import { expect, test } from '../support/test.ts';

test('acceptance check 11: a paid card link is captured and pays its invoice', async ({
  server,
  app,
  anotherPhone,
}) => {
  const { join, bill } = await openBooks(server, { apps: ['gst_invoicing'] }, { phone: '9000000011' });
  const invoice = await bill(500_00);
  await app.openAs(await join('accountant'));
  await app.go('Payments');
  await app.tap('New payment');
  await app.pick('Customer', 'Lakshmi');
  await app.pick('Invoice', invoice.number);
  await app.choose('Card link');
  await expect(app.field('Amount')).toHaveValue('500');
  await app.tap('Send card link');
  await expect(app.text('Waiting for the customer to pay')).toBeVisible();

  const newestText = async () => (await messagesTo(server.url, '+919000000011'))[0]?.text;
  await expect.poll(newestText).toContain('Rs 500');
  const customer = await anotherPhone();
  await customer.page.goto(/http\S+/.exec(await newestText())[0]);
  await customer.tap('Pay ₹500');
  await expect(customer.text('Payment received')).toBeVisible();

  await expect(app.text('Captured')).toBeVisible();
  await app.row(invoice.number).click();
  await expect(app.text(/^Paid$/).first()).toBeVisible();
  expect(await server.sql('select status from invoices where id = $1', [invoice.id])).toEqual([
    { status: 'paid' },
  ]);
});

test('an excess is warned of, kept as advance, refunded and shown on the statement', async ({
  server,
  app,
}) => {
  const { join, bill, customerId } = await openBooks(server);
  const invoice = await bill(500_00);
  await app.openAs(await join('accountant'), `/payment/new?customerId=${customerId}`);
  await app.fill('Amount', '0');
  await app.tap('Record payment');
  await expect(app.text('Enter more than 0.')).toBeVisible();
  await app.fill('Amount', '650');
  await expect(app.text('This is ₹150 more than is due.')).toBeVisible();
  await app.tap('Record with advance');
  await expect(app.text('Payment of ₹650 recorded')).toBeVisible();

  await app.go('Ledger');
  await app.row('Lakshmi Stores').click();
  await app.tap('Refund');
  await expect(app.field('Amount')).toHaveValue('150');
  await app.fill('Amount', '151');
  await app.tap('Record refund');
  await expect(app.text("more than the customer's credit, which is ₹150")).toBeVisible();
  await app.fill('Amount', '100');
  await app.tap('Record refund');
  await expect(app.fact('Closing balance')).toContainText('₹50 advance');

  const text = await sharedText(app, 'Share as text');
  expect(text).toContain(`Invoice · ${invoice.number} +₹500 = ₹500 due`);
  expect(text).toMatch(/Closing balance: ₹50 advance$/);
});

test('the accountant settles handed-in cash and a cheque, which then bounces', async ({ server, app }) => {
  const { join, bill, customerId, balance } = await openBooks(server);
  await bill(500_00);
  await (await join('delivery')).call(paymentApi.handInPayment, { amount: 120_00, method: 'cash' });
  await app.openAs(await join('accountant'), `/payment/new?customerId=${customerId}`);
  await app.fill('Amount', '380');
  await app.go('Invoices');
  await app.tap('Not now');
  await app.choose('Cheque');
  await app.fill('Cheque number', '004512');
  await app.tap('Record payment');
  await expect(app.text('recorded as pending')).toBeVisible();

  await app.go('Payments');
  await app.choose('Pending');
  await app.row('Customer not known').click();
  await app.tap('Mark received');
  await app.pick('Customer', 'Lakshmi');
  await app.tap('Mark received');
  await app.tap('Back');
  await app.row('Cheque').click();
  await app.tap('Mark received');
  await expect(app.text('Has ₹380 arrived?')).toBeVisible();
  await app.tap('Mark received');
  await expect.poll(balance).toBe(0);

  await app.tap('Cheque bounced');
  await app.tap('Mark bounced');
  await expect(app.text('Not enough funds').first()).toBeVisible();
  await expect(app.button('Mark bounced')).toBeHidden();
  await expect.poll(balance).toBe(380_00);
});

test('with no signal a card link is refused plainly, and cash waits in a list that was never loaded', async ({
  server,
  app,
  context,
}) => {
  const { bill, balance, visitingSalesperson } = await openBooks(server);
  await bill(500_00);
  await app.openAs(await visitingSalesperson(), '/customers');
  await app.row('Lakshmi Stores').waitFor();
  await context.setOffline(true);
  await app.go('Payments');
  await app.tap('New payment');
  await app.pick('Customer', 'Lakshmi');
  await app.fill('Amount', '200');
  await app.choose('Card link');
  await app.tap('Send card link');
  await expect(app.text('This needs a connection')).toBeVisible();
  await app.choose('Cash');
  await app.tap('Record payment');
  await expect(app.row('₹200')).toContainText('Pending sync');

  await context.setOffline(false);
  await expect(app.row('₹200')).toContainText('Captured');
  expect(await balance()).toBe(300_00);
});

test('an advance is set against older dues from the statement, and its receipt names both invoices', async ({
  server,
  app,
}) => {
  const { join, bill, pay, customerId } = await openBooks(server);
  const [older, newer] = [await bill(300_00), await bill(500_00)];
  await pay(800_00, { invoiceId: newer.id });
  await app.openAs(await join('accountant'), `/statement/${customerId}`);
  await app.tap('Apply advance');
  await app.tap('Apply advance');
  await app.row('Payment · Cash').click();
  await expect(app.row(older.number)).toContainText('₹300');
  const receipt = await printedText(app);
  for (const { number } of [older, newer]) expect(receipt).toContain(number);
});

test('the Owner saves a merchant key, which is not shown again, and removes it', async ({ server, app }) => {
  await app.openAs((await server.openBusiness()).owner, '/settings');
  await app.tap(/^Card payments/);
  await app.page.getByLabel('Merchant key').fill('key_of_asha_traders');
  await app.tap('Save key');
  await app.tap(/^Card payments/);
  await expect(app.text('Your merchant key was saved on')).toBeVisible();
  await expect(app.page.getByLabel('Merchant key')).toHaveValue('');
  await app.tap('Remove key');
  await app.tap('Remove key');
  await expect(app.text("They use this server's gateway account")).toBeVisible();
});

test('a filled-in amount follows its customer, and a new link asks for what the last one did', async ({
  server,
  app,
}) => {
  const { owner, addCustomer, customerId, bill, pay } = await openBooks(server);
  await addCustomer({ name: 'Balaji Mart', phone: '9000000012' });
  const invoice = await bill(5000_00);
  const link = await pay(500_00, { method: 'card_link', invoiceId: invoice.id });
  await app.openAs(owner, `/payment/new?customerId=${customerId}&invoiceId=${invoice.id}`);
  await expect(app.field('Amount')).toHaveValue('5000');
  await expect(app.row('Card link')).toContainText('₹500');
  await app.pickDay('Received on', addDays(invoice.issuedOn, -1));
  await expect(app.text('This is before the invoice')).toBeVisible();
  await app.pick('Customer', 'Balaji');
  await expect(app.field('Amount')).toHaveValue('');

  await pay(1_00, { method: 'card_link', invoiceId: invoice.id });
  await app.page.goto(`${server.url}/payment/${link.id}`);
  await app.tap('Send a new link');
  await expect(app.field('Amount')).toHaveValue('500');
});
