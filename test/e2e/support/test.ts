// The fixtures: `server`, `app` (one person's browser or phone) and `anotherPhone()`. An uncaught error in a page fails the test.
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { test as base, expect } from '@playwright/test';
import { runSql } from '../../../dev/server/database.ts';
import { openBusiness } from '../../support/business.ts';
import { driveApp } from './app.ts';

export { expect };

export const TABLET = { width: 1280, height: 800 };

function saveData() {
  Object.defineProperty(navigator.connection, 'saveData', { value: true });
}

export const test = base.extend({
  /** With the browser's data saver on, the web app does not fetch every screen ahead, which takes seconds. */
  dataSaver: [true, { option: true }],

  workerServer: [
    async ({}, provide) => {
      const child = fork(new URL('server-process.ts', import.meta.url), {
        execArgv: ['--import', 'tsx', '--max-semi-space-size=64'],
        env: { ...process.env, PGOPTIONS: '-c synchronous_commit=off' },
      });
      const exited = once(child, 'exit');
      const [{ url, databaseUrl }] = await Promise.race([once(child, 'message'), exited]);
      if (!url) throw new Error('The server did not start.');
      async function ask(message) {
        child.send(message);
        await Promise.race([once(child, 'message'), exited]);
      }
      await provide({
        url,
        openBusiness: (fields) => openBusiness(url, fields),
        sql: (text, values) => runSql(databaseUrl, text, values),
        setClock: (moment) => ask({ moment }),
        seedDemo: () => ask({ demo: true }),
      });
      child.disconnect();
      await exited;
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  async server({ workerServer }, provide) {
    await provide(workerServer);
    await workerServer.setClock(null);
  },

  async drive({ server }, provide) {
    const errors = [];
    await provide((page) =>
      driveApp(
        page.on('pageerror', (error) => errors.push(error.stack)),
        server.url,
      ),
    );
    expect(errors).toEqual([]);
  },

  async app({ context, page, drive, dataSaver }, provide) {
    if (dataSaver) await context.addInitScript(saveData);
    await provide(drive(page));
  },

  async anotherPhone({ browser, drive, dataSaver }, provide) {
    const contexts = [];
    await provide(async (options) => {
      contexts.push(await browser.newContext(options));
      if (dataSaver) await contexts.at(-1).addInitScript(saveData);
      return drive(await contexts.at(-1).newPage());
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
