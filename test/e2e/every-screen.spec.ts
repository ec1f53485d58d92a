// Opens every route of the app on the demo data, on a small phone, in both languages and both themes.
import { readdirSync } from 'node:fs';
import { dayOf } from '@pedhi/core/rules/calendar';
import { faultsOn, screenOpener } from './support/audit.ts';
import { demoTours } from './support/demo-screens.ts';
import { expect, test } from './support/test.ts';

const LOOKS = [
  { language: 'en', theme: 'dark' },
  { language: 'hi', theme: 'daylight' },
];

/** Such as /order/[id]. Those with no parameter come first, as they do for the router. */
const ROUTES = readdirSync(new URL('../../frontend/app', import.meta.url), { recursive: true })
  .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
  .map((file) => `/${file.replace(/\(\w+\)\/|\/?index\.tsx$|\.tsx$/g, '')}`)
  .sort((a, b) => a.includes('[') - b.includes('['));

const withoutQuery = (path) => path.replace(/\?.*/, '');
const routeOf = (path) =>
  ROUTES.find((route) => new RegExp(`^${route.replace(/\[\w+]/g, '[^/]+')}$`).test(withoutQuery(path))) ??
  '/+not-found';

test('every screen can be read and tapped, and shows no raw value', async ({ server, anotherPhone }) => {
  test.setTimeout(20 * 60_000);
  await server.seedDemo();
  const tours = await demoTours(server.url, dayOf(new Date()));
  const opened = tours.flatMap(({ paths }) => paths.map(routeOf));
  expect(
    ROUTES.filter((route) => !opened.includes(route)),
    'routes missing from demo-screens.ts',
  ).toEqual([]);

  const faults = [];
  async function audit(look) {
    const { page, ...app } = await anotherPhone({ viewport: { width: 360, height: 740 } });
    const open = screenOpener(page);
    page.on('response', (response) => {
      if (response.status() >= 400) faults.push(`${response.url()} answered ${response.status()}`);
    });
    for (const { person, saved, paths } of tours) {
      await app.startAs(person, paths[0], { ...look, ...saved });
      await page.getByRole('button').first().waitFor();
      for (const path of paths) {
        await open(path);
        const found = await faultsOn(page);
        if (new URL(page.url()).pathname !== withoutQuery(path)) found.push(`led to ${page.url()}`);
        const homeIsLit = await page.locator('nav > [aria-current]:first-child').count();
        if (homeIsLit && !/^\/($|apps)/.test(path)) found.push('lights Home on the dock');
        faults.push(...found.map((fault) => `${routeOf(path)} (${look.language}): ${fault}`));
      }
    }
  }
  await Promise.all(LOOKS.map(audit));
  expect([...new Set(faults)].sort()).toEqual([]);
});
