// Opens every screen and its dialogs, on the demo data, on outsized data and on none.
// `npm run test:screens` takes the first walk, and `npm run check:release` those tagged @release.
import { readdirSync } from 'node:fs';
import { routeApi } from '@pedhi/core/api/field/routes';
import { axeFaults, faultsOn, screenOpener } from './support/audit.ts';
import { dialogTours } from './support/dialog-tours.ts';
import { cutOffServer } from './support/field.ts';
import { chooseFile } from './support/import.ts';
import { enlargeText } from './support/large-text.ts';
import { nameStarting } from './support/names.ts';
import { openOutsizedBusiness } from './support/outsized-business.ts';
import { demoTeam, emptyTours, toursOf } from './support/screen-tours.ts';
import { test as base, expect, TABLET } from './support/test.ts';

const SMALL_PHONE = { width: 360, height: 740 };
const ABOVE_KEYBOARD = { ...SMALL_PHONE, height: 420 };
const RELEASE = { tag: '@release' };
const HINDI_IN_DAYLIGHT = { language: 'hi', theme: 'daylight' };
const BESIDE_THEIR_DETAIL =
  /^\/(team|orders|deliveries|routes|tracking|products|customers|ledger|invoices|credit-notes|payments|listings|shipments|returns|standing-orders|containers|my-day)$/;

/** Such as /order/[id]. Those with no parameter come first, as they do for the router. */
const ROUTES = readdirSync(new URL('../../frontend/app', import.meta.url), { recursive: true })
  .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
  .map((file) => `/${file.replace(/\(\w+\)\/|\/?index\.tsx$|\.tsx$/g, '')}`)
  .sort((a, b) => a.includes('[') - b.includes('['));

const withoutQuery = (path) => path.replace(/\?.*/, '');
const routeOf = (path) =>
  ROUTES.find((route) => new RegExp(`^${route.replace(/\[\w+]/g, '[^/]+')}$`).test(withoutQuery(path))) ??
  '/+not-found';

const tapStarting = ({ control, language }, name) => control(nameStarting(name, language)).first().click();

/** `walk` opens each screen of the tours. Whatever `inspect` finds on any of them fails the test at its end. */
const test = base.extend({
  async walk({ anotherPhone }, provide) {
    const faults = [];
    await provide(async (tours, { viewport, largeText, ...look }, inspect = ({ page }) => faultsOn(page)) => {
      const state = [viewport.width, largeText && 'large text', look.language].filter(Boolean).join(', ');
      const app = await anotherPhone({ viewport });
      const { page } = app;
      if (largeText) await enlargeText(page);
      const open = screenOpener(page);
      page.on('response', (response) => {
        const isRead = !response.request().headers()['idempotency-key'];
        if (isRead && response.status() >= 400)
          faults.push(`${response.url()} answered ${response.status()}`);
      });
      for (const { person, saved, paths, dialogs } of tours) {
        await app.startAs(person, paths[0], { ...look, ...saved });
        await page.getByRole('heading').first().waitFor();
        for (const path of paths) {
          await open(path);
          if (new URL(page.url()).pathname !== withoutQuery(path))
            faults.push(`${path} led to ${page.url()}`);
          const found = await inspect({ ...app, ...look, path, settle: open, dialogs: dialogs?.[path] });
          faults.push(...found.map((fault) => `${routeOf(path)} (${state}): ${fault}`));
        }
      }
    });
    expect([...new Set(faults)].sort()).toEqual([]);
  },
});
test.describe.configure({ timeout: 20 * 60_000 });

async function auditDemo(server, walk, look) {
  await server.seedDemo();
  const tours = await toursOf(await demoTeam(server.url));
  const opened = tours.flatMap(({ paths }) => paths.map(routeOf));
  expect(
    ROUTES.filter((route) => !opened.includes(route)),
    'routes missing from screen-tours.ts',
  ).toEqual([]);

  async function inspect({ page, path }) {
    // The demo's addresses may end in an ellipsis, and are too short to be told from the app's own words.
    const found = [...(await axeFaults(page)), ...(await faultsOn(page))].filter(
      (fault) => !fault.startsWith('shortened'),
    );
    const homeIsLit = await page.locator('nav > [aria-current]:first-child').count();
    return homeIsLit && !/^\/($|apps)/.test(path) ? [...found, 'lights Home on the dock'] : found;
  }
  await walk(tours, { viewport: SMALL_PHONE, ...look }, inspect);
}

test('every screen can be read and tapped, and shows no raw value', ({ server, walk }) =>
  auditDemo(server, walk, {}));

test('so can every screen in Hindi and daylight', RELEASE, ({ server, walk }) =>
  auditDemo(server, walk, HINDI_IN_DAYLIGHT),
);

test(
  'the longest names and crore amounts fit every screen in large text',
  RELEASE,
  async ({ server, walk }) => {
    const tours = await toursOf(await openOutsizedBusiness(server));
    await walk(tours, { viewport: SMALL_PHONE, largeText: true }, async ({ page, settle }) => {
      const atTop = await faultsOn(page);
      // A list draws its lower rows only once it is scrolled.
      await page.mouse.move(180, 480);
      await page.mouse.wheel(0, 1000);
      await settle();
      return [...atTop, ...(await faultsOn(page))];
    });
  },
);

test('on a wide screen lists open beside their detail, and both fit', RELEASE, async ({ server, walk }) => {
  const tours = (await toursOf(await openOutsizedBusiness(server)))
    .map((tour) => ({ ...tour, paths: tour.paths.filter((path) => BESIDE_THEIR_DETAIL.test(path)) }))
    .filter(({ paths }) => paths.length > 0);
  await walk(tours, { viewport: TABLET }, async ({ page }) => {
    const rows = page.getByRole('rowgroup').getByRole('row');
    const isTable = (await page.getByRole('table').count()) > 0;
    // A table gives a name one line, and its record gives the rest.
    const found = (await faultsOn(page)).filter((fault) => !isTable || !/^shortened: [^₹]*$/.test(fault));
    if (isTable && (await rows.count()) === 0) return found;
    if (isTable) await rows.first().getByRole('button').click();
    await expect(page.getByRole('heading', { level: 1 })).toHaveCount(2);
    return found;
  });
});

test(
  'a business with no records yet shows no raw value, and fits in large Hindi',
  RELEASE,
  async ({ server, walk }) => {
    await walk(await emptyTours(server), { viewport: SMALL_PHONE, largeText: true, ...HINDI_IN_DAYLIGHT });
  },
);

test.describe('dialogs fit a small phone in large text, and above its keyboard', RELEASE, () => {
  async function inspectDialog(page) {
    const found = [...(await axeFaults(page, '[role=dialog]')), ...(await faultsOn(page))];
    const lastField = page.getByRole('dialog').getByRole('textbox').last();
    if ((await lastField.count()) === 0) return found;
    await lastField.focus();
    await page.setViewportSize(ABOVE_KEYBOARD);
    await expect(lastField).toBeInViewport({ ratio: 0.9 });
    found.push(...(await faultsOn(page)));
    await page.setViewportSize(SMALL_PHONE);
    return found;
  }

  async function inspect({ page, settle, dialogs, ...app }) {
    const found = [];
    for (const taps of dialogs) {
      for (const name of taps.split(' > ')) await tapStarting(app, name);
      await page.getByRole('dialog').waitFor();
      await settle();
      found.push(...(await inspectDialog(page)).map((fault) => `${taps}: ${fault}`));
      while (await page.locator('[aria-modal]').count()) await tapStarting(app, 'Close');
    }
    return found;
  }

  for (const [name, look] of Object.entries({ 'in English': {}, 'in Hindi and daylight': HINDI_IN_DAYLIGHT }))
    test(name, async ({ server, walk }) => {
      const tours = await dialogTours(await openOutsizedBusiness(server));
      await walk(tours, { viewport: SMALL_PHONE, largeText: true, ...look }, inspect);
    });
});

test(
  'filled forms, and writes that wait or were refused, fit in large text',
  RELEASE,
  async ({ server, walk }) => {
    const { owner, seller, dear, outlets, route } = await openOutsizedBusiness(server);
    /** Each step is the start of a control's name, or else a function. The screen is checked after each. */
    const follow = (person, path, ...steps) =>
      walk([{ person, paths: [path] }], { viewport: SMALL_PHONE, largeText: true }, async (app) => {
        const found = [];
        for (const step of steps) {
          await (typeof step === 'string' ? tapStarting(app, step) : step(app));
          await app.settle();
          found.push(
            ...(await faultsOn(app.page)).map((fault) => `step ${steps.indexOf(step) + 1}: ${fault}`),
          );
        }
        return found;
      });

    await follow(owner, '/invoice/new', 'Add product', 'Sunflower', 'Other item', 'Issue invoice', 'Back');
    await follow(owner, '/goods-received', 'Add a product', 'Basmati', 'Add to stock');
    const list = (hsn) => `Name,SKU,HSN,Unit,Price,GST %\n${dear.name},A-1,${hsn},pcs,12345678.90,18`;
    await follow(
      owner,
      '/import-file/products',
      (app) => chooseFile(app, 'Choose a file', list('34'), 'List.csv'),
      (app) => chooseFile(app, 'Choose again', list('3401'), 'List.csv'),
    );
    let reconnect;
    await follow(
      seller,
      `/visit/${outlets[4].id}`,
      async (app) => (reconnect = await cutOffServer(app)),
      'Repeat last order',
      'Save order',
      'Collect payment',
      (app) => app.fill('Amount', '123456789.05'),
      'Record',
      (app) => app.go('Orders'),
      (app) => app.go('Payments'),
      (app) => app.go('Sync'),
      async ({ tap, button }) => {
        await owner.call(routeApi.deleteRoute, { id: route.id });
        await reconnect();
        await tap('Sync now');
        await button('Discard').waitFor();
      },
      async (app) => {
        await app.text('entries need attention').hover();
        await app.page.mouse.wheel(0, 2000);
        await tapStarting(app, 'Hand in');
      },
    );
  },
);
