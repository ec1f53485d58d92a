// The web app as it ships: its own entry point, served by the server under its security policy.
import { readdirSync, readFileSync } from 'node:fs';
import { paymentApi } from '@pedhi/core/api/billing/payments';
import { WEB_PROJECT } from '../../dev/server/expo.ts';
import { openBilling } from '../../backend/test/support/billing.ts';
import { DEV_ONLY } from '../builds/dev-only.ts';
import { expect, TABLET, test } from './support/test.ts';

const SCRIPTS = `${WEB_PROJECT}/dist/_expo/static/js/web`;

test.use({ viewport: TABLET, dataSaver: false, extraHTTPHeaders: {} });

/** Runs in every frame. Notes what the policy blocks and what is printed. */
function watchPage() {
  addEventListener('securitypolicyviolation', (event) => console.error(`Blocked: ${event.blockedURI}`));
  window.print = () => {
    top.printed = document.body.textContent;
    dispatchEvent(new Event('afterprint'));
  };
}

/** Reads every stored row, after adding `row` if it is given. */
function storedRows(row) {
  return new Promise((resolve) => {
    indexedDB.open('pedhi').onsuccess = ({ target }) => {
      const store = target.result.transaction('rows', 'readwrite').objectStore('rows');
      if (row) store.put(row);
      store.getAll().onsuccess = ({ target }) => resolve(target.result);
    };
  });
}

function queuedPayment({ user, headers }, customerId) {
  const id = crypto.randomUUID();
  const businessId = headers['x-business-id'];
  const { method, path } = paymentApi.createPayment;
  const input = { customerId, amount: 40_00, method: 'cash' };
  const queuedAt = new Date().toISOString();
  const entry = { format: 1, id, position: 1, businessId, endpoint: { method, path }, input, queuedAt };
  return {
    shelf: `queue/${user.id}`,
    key: id,
    value: JSON.stringify({ ...entry, title: 'Cash', state: 'waiting' }),
  };
}

test('the accountant signs in, prints, works in two tabs and leaves nothing behind', async ({
  app,
  drive,
  page,
  context,
  server,
}) => {
  const { bill, join } = await openBilling(server);
  const accountant = await join('accountant');
  const invoice = await bill();
  const blocked = [];
  context.on('console', (message) => message.text().startsWith('Blocked') && blocked.push(message.text()));
  await context.addInitScript(watchPage);

  await test.step('the first load is under 1 MB, and holds no stand-in', async () => {
    await page.goto(`${server.url}/invoices`);
    await app.tap('Sign in');
    const loaded = await page.evaluate(() =>
      performance.getEntriesByType('resource').map((file) => file.toJSON()),
    );
    const bytes = loaded.reduce(
      (sum, file) => sum + (file.name.endsWith('.ttf') ? 0 : file.encodedBodySize),
      0,
    );
    expect(bytes).toBeLessThan(1_000_000);
    const code = readdirSync(SCRIPTS).map((name) => readFileSync(`${SCRIPTS}/${name}`, 'utf8'));
    expect(DEV_ONLY.filter((text) => code.some((script) => script.includes(text)))).toEqual([]);
  });

  await app.enterEmailAndCode(accountant.user.email);
  await page.waitForURL('**/invoices');
  await app.row(invoice.number).click();
  await expect(page).toHaveURL(new RegExp(invoice.id));
  expect(await page.evaluate(() => document.cookie)).toBe('');

  await test.step('a link opens in a second tab, prints, and survives Back and a reload', async () => {
    const copied = drive(await context.newPage());
    await copied.page.goto(page.url());
    await copied.tap('Print or save PDF');
    await expect.poll(() => copied.page.evaluate(() => window.printed)).toContain(invoice.number);
    await app.tap('Record payment');
    await page.waitForURL('**/payment/new?*');
    await page.goBack();
    await expect(page).toHaveURL(new RegExp(`invoices.*${invoice.id}`));
    await page.reload();
    await expect(app.row(invoice.number)).toBeVisible();
  });

  await test.step('two tabs send a queued write once', async () => {
    let sent = 0;
    await context.route('**/api/v1/payments', async (route) => {
      // Slow, so that the other tab has started before this one hears back.
      if (route.request().method() === 'POST' && ++sent) await new Promise((done) => setTimeout(done, 2000));
      await route.continue();
    });
    await page.evaluate(storedRows, queuedPayment(accountant, invoice.customerId));
    await Promise.all(context.pages().map((tab) => tab.reload()));
    const queued = async () =>
      (await page.evaluate(storedRows)).filter(({ shelf }) => shelf.startsWith('queue'));
    await expect.poll(queued).toEqual([]);
    expect([sent, (await accountant.call(paymentApi.listPayments, {})).items.length]).toEqual([1, 1]);
  });

  await test.step('signing out warns of unsent work, and empties both tabs', async () => {
    await context.route('**/api/v1/payments', (route) => route.abort());
    await page.evaluate(storedRows, queuedPayment(accountant, invoice.customerId));
    await app.go('More');
    await app.tap('Sign out');
    await expect(app.text(/deletes unsent work from this computer/)).toBeVisible();
    await app.tap('Sign out anyway');
    for (const tab of context.pages()) await expect(tab).toHaveURL(/welcome/);
    const left = async () => (await page.evaluate(storedRows)).map(({ value }) => JSON.parse(value));
    await expect.poll(left).toMatchObject([{ user: null, business: null }]);
    expect(await context.cookies()).toEqual([]);
  });
  expect(blocked).toEqual([]);
});
