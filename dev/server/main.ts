// `npm run dev` and `npm run dev:phone`: the database, demo data, the server, its stand-ins and the app.
import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { createProxyMiddleware } from 'http-proxy-middleware';
import { DEMO_LOGINS, demoState, forgetDemo, seedDemo } from '../demo/seed.ts';
import { STORE_SLUG } from '../demo/store.ts';
import { devDatabaseUrl, ensureDatabase } from './database.ts';
import { startDevServer } from './dev-server.ts';
import { BROWSER_PROJECT, PHONE_PROJECT, runExpo } from './expo.ts';

function stop(sentence: string): never {
  console.error(sentence);
  process.exit(1);
}

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { phone: { type: 'boolean' }, 'new-demo': { type: 'boolean' } },
});
const host = values.phone
  ? (positionals[0] ??
    stop("Give this computer's address on the phone's network: npm run dev:phone -- <address>"))
  : undefined;
const port = Number(process.env.PORT ?? 4000);
const bundlerPort = port + 1;
const bundlerUrl = `http://${host ?? 'localhost'}:${bundlerPort}`;

const databaseUrl = devDatabaseUrl();
await ensureDatabase(databaseUrl).catch((fault: Error & { code?: string }) =>
  stop(
    `Pedhi could not use PostgreSQL (${fault.message || fault.code}), so start it or set DATABASE_URL to its address.`,
  ),
);
const server = await startDevServer({ databaseUrl, host, port }).catch((fault: Error & { code?: string }) =>
  stop(
    fault.code === 'EADDRINUSE'
      ? `Port ${port} is in use, so stop what is using it or set PORT to another.`
      : fault.message,
  ),
);

const bundler = host
  ? runExpo(PHONE_PROJECT, ['start', '--dev-client', '--lan', '--port', String(bundlerPort)], {
      PEDHI_API_URL: server.url,
      PEDHI_BUILD: 'development',
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
    })
  : runExpo(BROWSER_PROJECT, ['start', '--web', '--localhost', '--port', String(bundlerPort)], {}, [
      'ignore',
      'ignore',
      'inherit',
    ]);
process.on('exit', () => bundler.kill());
const stopped = Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM'), once(bundler, 'exit')])
  .then(() => server.close())
  .finally(() => process.exit(bundler.exitCode ?? 0));

// The browser gets the app from the server's own address, so that it needs no CORS and passkeys work.
if (!host) server.front.use(createProxyMiddleware({ target: bundlerUrl, ws: true }));

if (values['new-demo']) await forgetDemo(server);
const demo = await demoState(server);
if (demo === 'missing') console.log('Making the demo businesses. Later starts keep them.');
await seedDemo(server).catch((fault: unknown) => {
  // Ctrl-C closes the server under the demo data, which the next start makes afresh.
  if (server.listener.listening) throw fault;
  return stopped;
});
while (!(await fetch(`${bundlerUrl}/status`).catch(() => null))) await setTimeout(250);

console.log(`
Pedhi is running. Ctrl-C stops it.

  App     ${host ? `open ${bundlerUrl} in the development build` : server.url}
  Store   ${server.url}/store/${STORE_SLUG}
  Inbox   ${server.url}/dev/inbox
  API     ${server.url}/api/v1/openapi.json

Sign in with any of these, and read the code in the inbox:

${DEMO_LOGINS.map(({ email, description }) => `  ${email.padEnd(26)}${description}`).join('\n')}
`);
if (demo === 'old')
  console.log(`The demo's working day is over. This makes it afresh for today, and drops your changes to its four businesses:

  npm run dev -- --new-demo
`);
