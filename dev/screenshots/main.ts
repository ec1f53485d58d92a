// `npm run screenshots`: makes the manual's pictures and the README's, from the demo on a database of its own.
// Names after `--` take only those scenes, and `--reuse` keeps the last run's demo and web bundle.
import { readdirSync, readFileSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { invoiceSettingsApi } from '@pedhi/core/api/billing/invoice-settings';
import { memberApi } from '@pedhi/core/api/team/members';
import { chromium } from '@playwright/test';
import { TEAM } from '../demo/distributor-people.ts';
import { DISTRIBUTOR } from '../demo/distributor-setup.ts';
import { forgetDemo, OWNER, seedDemo } from '../demo/seed.ts';
import { nth } from '../demo/stage.ts';
import { type Person, signIn } from '../server/client.ts';
import { devDatabaseUrl, ensureDatabase, withDatabase } from '../server/database.ts';
import { startDevServer } from '../server/dev-server.ts';
import { buildWebApp, chromiumPath, webAppRouter } from '../server/web-build.ts';
import { saveForManual, saveSideBySide } from './pictures.ts';
import { README_SCENES, type Scene, scenesOf } from './scenes.ts';
import { COMPUTER, openWindow, PHONE, signInAs } from './visitor.ts';

const DOCS = fileURLToPath(new URL('../../docs', import.meta.url));
const MANUAL = readdirSync(`${DOCS}/using`)
  .filter((file) => file.endsWith('.md'))
  .map((file) => readFileSync(`${DOCS}/using/${file}`, 'utf8'))
  .join();
const BUSINESS = DISTRIBUTOR.identity.legalName;

const { values, positionals: names } = parseArgs({
  allowPositionals: true,
  options: { reuse: { type: 'boolean' } },
});

const databaseUrl = withDatabase(devDatabaseUrl(), `${new URL(devDatabaseUrl()).pathname.slice(1)}_pictures`);
await ensureDatabase(databaseUrl);
const server = await startDevServer({ databaseUrl });
server.front.use(webAppRouter());
if (!values.reuse) await forgetDemo(server);
await Promise.all([seedDemo(server), values.reuse || buildWebApp()]);
await mkdir(`${DOCS}/using/pictures`, { recursive: true });

async function member(email: string): Promise<Person> {
  const person = await signIn(server.url, email);
  const { items } = await person.call(memberApi.listMemberships, { q: BUSINESS });
  return person.in(nth(items, 0).businessId);
}

const browser = await chromium.launch({ executablePath: chromiumPath(), args: ['--disable-gpu'] });
const photographs = new Map<string, Buffer>();

async function takeAs(email: string | undefined, scenes: Scene[]): Promise<void> {
  const visitor = await openWindow(browser, server.url, PHONE);
  if (email) {
    await signInAs(visitor, server.url, email);
    if (email === OWNER.email) await visitor.tap(new RegExp(BUSINESS));
    // Declines the passkey that Home offers.
    await visitor.tap('Not now');
  }
  for (const { name, path, onComputer, prepare } of scenes) {
    try {
      await visitor.page.setViewportSize(onComputer ? COMPUTER : PHONE);
      await visitor.open(path);
      await prepare?.(visitor);
      const photograph = await visitor.photograph();
      photographs.set(name, photograph);
      if (MANUAL.includes(`pictures/${name}.webp`))
        await saveForManual(photograph, `${DOCS}/using/pictures/${name}.webp`);
      console.log(`Took ${name}`);
    } catch (fault) {
      console.error(`Could not take ${name}:`, fault);
      process.exitCode = 1;
    }
  }
  await visitor.page.close();
}

const owner = await member(OWNER.email);
// The demo leaves e-invoicing off, as most businesses do.
await owner.call(invoiceSettingsApi.updateInvoiceSettings, { eInvoicing: true });
const all = await scenesOf(owner, await member(TEAM.seller.email));
const wanted = all.filter(({ name }) => names.length === 0 || names.includes(name));
await Promise.all(
  [...new Set(wanted.map(({ email }) => email))].map((email) =>
    takeAs(
      email,
      wanted.filter((scene) => scene.email === email),
    ),
  ),
);

const row = README_SCENES.flatMap((name) => photographs.get(name) ?? []);
if (row.length === README_SCENES.length) await saveSideBySide(row, `${DOCS}/pedhi.png`);
await browser.close();
await server.close();
