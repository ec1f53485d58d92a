import { memberApi } from '@pedhi/core/api/team/members';
import { newestCode } from '../../../dev/server/client.ts';
import { newEmail } from '../../support/business.ts';
import { expect, test } from '../support/test.ts';

async function typeNewBusiness(app, server, gstin) {
  await app.page.goto(server.url);
  await app.tap('Create business');
  await app.enterEmailAndCode(newEmail());
  await app.fill('Legal name', 'Asha Traders');
  await app.fill('GSTIN', gstin);
  await app.pick('State', 'Karnataka');
  await app.fill('Address', '12 Market Road, Bengaluru');
  await app.tap('Create business');
}

test('acceptance check 1: a new business has no apps, and Home points to the App Shop', async ({
  app,
  server,
}) => {
  await typeNewBusiness(app, server, '29ABCDE1234F1Z5');
  await expect(app.text('Install an app from the App Shop')).toBeVisible();
  await expect(app.heading('Your apps')).toBeHidden();

  await app.tap('Browse apps');
  await app.tap('Install GST Invoicing');
  await app.tap('Continue setting up');
  await expect(app.button('Add your first customer')).toBeVisible();
  await app.tap('GST Invoicing');
  await expect(app.button(/^Invoices/)).toBeVisible();
});

test('acceptance check 2: a GSTIN of another state shows an inline error and blocks the save', async ({
  app,
  server,
}) => {
  await typeNewBusiness(app, server, '27ABCDE1234F1Z5');
  await expect(app.text('The first two digits of the GSTIN must match the state.')).toBeVisible();
  await expect(app.field('Legal name')).toHaveValue('Asha Traders');
  expect(await server.sql("select 1 from businesses where gstin like '27%' and state_code = '29'")).toEqual(
    [],
  );

  await app.pick('State', 'Maharashtra');
  await expect(app.page.getByRole('alert')).toHaveCount(0);
});

test('acceptance check 4: an invited accountant sees Invoices, Payments and Reports, and no Team or Install', async ({
  app,
  server,
  anotherPhone,
}) => {
  const { owner } = await server.openBusiness({ apps: ['gst_invoicing'] });
  const email = newEmail('anita');
  await app.openAs(owner);
  await app.go('Team');
  await app.tap('Add member');
  await app.fill('Name', 'Anita Desai');
  await app.fill('Email', email);
  await app.choose('Accountant');
  await app.tap('Send invitation');
  await expect(app.row('Anita Desai')).toContainText('Invited');

  const anita = await anotherPhone();
  await anita.page.goto(server.url);
  await anita.tap('Sign in');
  await anita.enterEmailAndCode(email);
  await expect(anita.page.getByRole('navigation').getByRole('link')).toHaveText([
    /Home/,
    /Invoices/,
    /Payments/,
    /Reports/,
    /More/,
  ]);
  await anita.go('More');
  await expect(anita.button(/^App Shop/)).toBeVisible();
  await expect(anita.button(/^Team/)).toBeHidden();
  await anita.tap(/^App Shop/);
  await expect(anita.heading('Goods Distribution')).toBeVisible();
  await expect(anita.button(/install/i)).toHaveCount(0);
});

test('acceptance check 12: the sole Owner cannot change their own role', async ({ app, server }) => {
  await app.openAs((await server.openBusiness()).owner);
  await app.go('Team');
  await app.row('Asha Rao').click();
  await app.choose('Accountant');
  await app.tap('Save');
  await expect(app.text('A business needs an Owner. Make someone else an Owner first')).toBeVisible();
  await app.tap('Back');
  await expect(app.row('Asha Rao')).toContainText('Owner');
});

test('someone in two businesses signs in from the keyboard, picks one, switches, and is later removed', async ({
  app,
  server,
  anotherPhone,
}) => {
  const [{ owner }, other] = [
    await server.openBusiness(),
    await server.openBusiness({ legalName: 'Bharat Gas' }),
  ];
  const { email } = owner.user;
  await other.owner.call(memberApi.inviteMember, { email, name: 'Visiting Asha', role: 'accountant' });
  await app.page.goto(server.url);
  await app.tap('Sign in');
  await app.fill('Email', email);
  await app.field('Email').press('Enter');
  await app.field('Code').waitFor();
  await app.fill('Code', await newestCode(server.url, email));
  await app.field('Code').press('Enter');
  await expect(app.row('Bharat Gas')).toContainText('Accountant');
  await app.row('Asha Traders').click();
  await app.tap('Switch business: Asha Traders');
  await app.row('Bharat Gas').click();
  await expect(app.button('Switch business: Bharat Gas')).toBeVisible();
  await expect(app.button('Unpaid invoices: 0')).toBeVisible();
  await expect(app.button(/^Deliveries due/)).toBeHidden();

  const boss = await anotherPhone();
  await boss.openAs(other.owner, '/team');
  await boss.row('Visiting Asha').click();
  await boss.choose('Store manager');
  await boss.tap('Save');
  await expect(boss.text('Role saved')).toBeVisible();
  await app.page.reload();
  await expect(app.button(/^Deliveries due/)).toBeVisible();

  await boss.tap('Remove from team');
  await boss.heading('Remove Visiting Asha?').waitFor();
  await boss.tap('Remove from team');
  await expect(boss.text('They can no longer open this business.')).toBeVisible();
  await app.page.reload();
  await expect(app.heading('Your businesses')).toBeVisible();
  await expect(app.row('Bharat Gas')).toBeHidden();
});

test('the Owner changes settings, and the product form offers the new GST rate', async ({ app, server }) => {
  await app.openAs((await server.openBusiness()).owner);
  await app.go('Business settings');
  await app.fill('Legal name', 'Asha Jewellers');
  await app.tap('Add another rate');
  await app.fill('Rate', '1.5');
  await app.tap('Add');
  await app.tap('Save');
  await expect(app.text('Settings saved')).toBeVisible();
  await app.go('Home');
  await expect(app.button('Switch business: Asha Jewellers')).toBeVisible();
  await app.tap('Add your first product');
  await app.choose('1.5%');
});
