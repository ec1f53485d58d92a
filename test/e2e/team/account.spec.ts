import { accountApi } from '@pedhi/core/api/team/accounts';
import { productApi } from '@pedhi/core/api/catalogue/products';
import { messagesTo, newestCode } from '../../../dev/server/client.ts';
import { newEmail } from '../../support/business.ts';
import { expect, test } from '../support/test.ts';

async function signInByCode(app, server, email) {
  await app.page.goto(server.url);
  await app.tap('Sign in');
  await app.enterEmailAndCode(email);
}

test('a passkey is offered after a code, signs in, and stops working once removed', async ({
  app,
  server,
  context,
}) => {
  const browser = await context.newCDPSession(app.page);
  await browser.send('WebAuthn.enable');
  await browser.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  async function signOutAndUsePasskey() {
    await app.go('More');
    await app.tap('Sign out');
    await app.tap('Sign in');
    await app.tap('Use a passkey');
  }
  const { owner } = await server.openBusiness();
  await signInByCode(app, server, owner.user.email);
  await expect(app.button('Add your first product')).toBeVisible();
  await app.tap('Add a passkey');
  await expect(app.text('Skip the code next time')).toBeHidden();

  await signOutAndUsePasskey();
  await app.go('Asha Rao');
  await app.tap('Sign out Unnamed device');
  await app.heading('Sign out Unnamed device?').waitFor();
  await app.tap('Sign out');
  await expect(app.text('Unnamed device')).toHaveCount(0);
  expect((await owner.attempt(accountApi.getAccount, {})).status).toBe(401);

  await app.tap('Remove passkey');
  await app.heading('Remove this passkey?').waitFor();
  await app.tap('Remove passkey');
  await expect(app.text(/^Made on/)).toBeHidden();
  await signOutAndUsePasskey();
  await expect(app.text('That passkey did not work')).toBeVisible();
});

test('with no business, a user verifies a number, signs in by SMS, and deletes their account', async ({
  app,
  server,
}) => {
  const [email, number] = [newEmail(), '+919845067890'];
  await signInByCode(app, server, email);
  await app.tap('Account');
  await app.tap('Change your name');
  await app.fill('Name', 'Asha Hegde');
  await app.tap('Save');
  await app.row('Add a mobile number').click();
  await app.fill('Phone', '98450 67890');
  await app.tap('Send code');
  await app.field('Code').waitFor();
  const code = await newestCode(server.url, number);
  await app.fill('Code', code === '000000' ? '111111' : '000000');
  await app.tap('Verify');
  await expect(app.text('That code is wrong or has expired.')).toBeVisible();
  await app.fill('Code', code);
  await app.tap('Verify');
  await expect(app.row('98450 67890')).toContainText('Verified');

  await app.tap('Sign out');
  await app.tap('Sign in');
  await app.fill('Email', email);
  await app.tap('Send code');
  await app.tap('Send by SMS');
  await expect.poll(() => messagesTo(server.url, number)).toHaveLength(2);
  await app.fill('Code', await newestCode(server.url, number));
  await app.tap('Sign in');
  await app.tap('Account');
  await expect(app.text('Asha Hegde')).toBeVisible();
  await app.row('Privacy').click();
  await expect(app.text('Kept for 90 days')).toBeVisible();
  await app.tap('Back');

  await app.row('Delete account').click();
  await app.fill('Email', email);
  await app.tap('Delete account');
  await expect(app.button('Sign in')).toBeVisible();
  expect(await server.sql('select 1 from accounts.users where email = $1', [email])).toEqual([]);
});

test('the audit trail says in plain words who changed what', async ({ app, server }) => {
  const { owner, join, addProduct } = await server.openBusiness();
  const manager = await join('store_manager');
  await manager.call(productApi.updateProduct, { id: (await addProduct()).id, price: 112_50 });
  await app.openAs(owner, '/settings');
  await app.toggle('Empties');
  await app.tap('Save');
  await app.text('Settings saved').waitFor();

  await app.go('Audit trail');
  await expect(app.row('Price changed')).toContainText(/Sandal Soap.*₹100 → ₹112.50.*Manoj Kumar/);
  await expect(app.text('None → Empties')).toBeVisible();
  await app.choose('Team');
  await expect(app.row('Member invited')).toContainText(/Manoj Kumar.*Store manager.*Asha Rao/);
  await expect(app.row('Price changed')).toBeHidden();
});

test('a screen that crashes is reported, and trying again brings the app back', async ({ app, server }) => {
  const reports = [];
  app.page.on('console', (message) => message.type() === 'error' && reports.push(message.text()));
  await app.openAs((await server.openBusiness()).owner);
  await app.page.route('**/api/v1/members*', (route) =>
    route.fulfill({ json: { items: [{ id: 'broken' }], nextCursor: null } }),
  );
  await app.go('Team');
  await expect(app.text('This screen stopped working')).toBeVisible();
  expect(reports.join()).toContain('TypeError');

  await app.page.unrouteAll();
  await app.tap('Try again');
  await app.go('Team');
  await expect(app.row('Asha Rao')).toBeVisible();
});

test('Hindi chosen on Welcome survives signing in to an English account', async ({ app, server }) => {
  const { owner } = await server.openBusiness();
  await app.page.goto(server.url);
  await app.choose('हिन्दी');
  await app.tap('साइन इन करें');
  await app.fill('ईमेल', owner.user.email);
  await app.tap('कोड भेजें');
  await app.field('कोड').waitFor();
  await app.fill('कोड', await newestCode(server.url, owner.user.email));
  await app.tap('साइन इन करें');
  await expect(app.page.getByRole('navigation')).toContainText('होम');
  await expect.poll(() => owner.call(accountApi.getAccount, {})).toMatchObject({ language: 'hi' });
});
