import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { text } from 'node:stream/consumers';
import { accountApi } from '@pedhi/core/api/team/accounts';
import { businessApi } from '@pedhi/core/api/team/businesses';
import { memberApi } from '@pedhi/core/api/team/members';
import { systemApi } from '@pedhi/core/api/system';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { apiClient, messagesTo } from '../../dev/server/client.ts';
import { runSql, scratchDatabase } from '../../dev/server/database.ts';
import { devSettings } from '../../dev/server/dev-settings.ts';
import { buildServer, startShippedServer } from '../../dev/server/shipped-server.ts';
import { holdLock } from '../support/locks.ts';

beforeAll(buildServer);

const PATIENTLY = { timeout: 30_000 };

async function emptyDatabase() {
  const database = await scratchDatabase();
  onTestFinished(database.drop);
  return database.url;
}

async function serve(databaseUrl, settings) {
  const server = await startShippedServer({
    databaseUrl,
    settings: { DATABASE_POOL_SIZE: '4', ...settings },
  });
  onTestFinished(server.close);
  return server;
}

async function holdPort(onConnection) {
  const holder = createServer(onConnection).listen(0, '127.0.0.1');
  await once(holder, 'listening');
  onTestFinished(() => void holder.close());
  return { holder, port: holder.address().port };
}

/** A server that has been told to stop while a request waits inside it. */
async function stoppingServer() {
  const databaseUrl = await emptyDatabase();
  const server = await serve(databaseUrl);
  const visitor = apiClient(server.url);
  const lock = await holdLock(databaseUrl, 'lock table accounts.rate_limits');
  const reply = visitor.attempt(accountApi.requestCode, { email: 'asha@example.test' }).catch(() => null);
  await lock.awaitWaiter();
  // One connection is kept alive after its request, and one has not sent any yet.
  await visitor.call(systemApi.getHealth, {});
  await once(
    connect(new URL(server.url).port, '127.0.0.1').on('error', () => {}),
    'connect',
  );

  let log = '';
  server.process.stdout.on('data', (chunk) => (log += chunk));
  const ended = once(server.process, 'close');
  server.process.kill('SIGTERM');
  await expect.poll(() => log, PATIENTLY).toContain('stopping');
  const outcome = ended.then(([exitCode]) => ({
    exitCode,
    lastLine: JSON.parse(log.trim().split('\n').at(-1)).msg,
  }));
  return { server, lock, reply, outcome };
}

/** A server in the middle of mailing an invitation to a mail server that says nothing. */
async function mailingServer() {
  const databaseUrl = await emptyDatabase();
  const first = await serve(databaseUrl);
  const person = await first.signIn('asha@example.test');
  const { id } = await person.call(businessApi.createBusiness, {
    legalName: 'Asha Traders',
    stateCode: '29',
    address: '12 Market Road',
    fyStartMonth: 4,
  });
  first.process.kill();
  await once(first.process, 'exit');

  const { holder: mail, port } = await holdPort();
  const server = await serve(databaseUrl, { SMTP_URL: `smtp://127.0.0.1:${port}` });
  const owner = apiClient(server.url, person.in(id).headers);
  const [[mailing]] = await Promise.all([
    once(mail, 'connection'),
    owner.call(memberApi.inviteMember, { email: 'ravi@example.test', name: 'Ravi', role: 'delivery' }),
  ]);
  return { databaseUrl, server, owner, mailing };
}

async function failedStart(databaseUrl, port = 0) {
  const { port: mailPort } = await holdPort();
  const env = {
    ...devSettings(databaseUrl, `smtp://127.0.0.1:${mailPort}`),
    PUBLIC_URL: 'http://localhost',
    PORT: port,
  };
  const child = spawn(process.execPath, ['backend/dist/main.js'], { env, timeout: 60_000 });
  const [message, [exitCode]] = await Promise.all([text(child.stderr), once(child, 'exit')]);
  return { exitCode, message };
}

test('servers that start together on an empty database all serve, and none deadlocks', async () => {
  const databaseUrl = await emptyDatabase();
  const servers = await Promise.all([1, 2, 3, 4].map(() => serve(databaseUrl)));
  for (const { url } of servers) await apiClient(url).call(systemApi.getHealth, {});
  const repeated = 'select hash from drizzle.__drizzle_migrations group by hash having count(*) > 1';
  expect(await runSql(databaseUrl, repeated)).toEqual([]);
});

test('a stopping server takes nothing new, finishes what it began, waits for no idle connection and flushes its log', async () => {
  const { server, lock, reply, outcome } = await stoppingServer();
  server.process.kill('SIGTERM');
  await expect(fetch(server.url)).rejects.toThrow();
  await lock.release();
  expect(await reply).toMatchObject({ status: 200 });
  expect(await outcome).toEqual({ exitCode: 0, lastLine: 'stopped' });
});

test('a stopping server gives up on a request that never ends', { timeout: 90_000 }, async () => {
  const { reply, outcome } = await stoppingServer();
  expect(await outcome).toEqual({ exitCode: 1, lastLine: 'stopped with work unfinished' });
  expect(await reply).toBeNull();
});

test('a job whose server was killed a minute ago is done by another', async () => {
  const { databaseUrl, server } = await mailingServer();
  server.process.kill('SIGKILL');
  await runSql(databaseUrl, `update pgboss.job set started_on = started_on - interval '1 minute'`);
  const { standInsUrl } = await serve(databaseUrl);
  await expect.poll(() => messagesTo(standInsUrl, 'ravi@example.test'), { timeout: 90_000 }).toHaveLength(1);
});

test("a server outlives a connection that is cut while it records a job's outcome", async () => {
  const { databaseUrl, server, owner, mailing } = await mailingServer();
  let log = '';
  server.process.stdout.on('data', (chunk) => (log += chunk));
  const lock = await holdLock(databaseUrl, `select from pgboss.job where name = 'send-mail' for update`);
  mailing.destroy();
  await lock.awaitWaiter();
  await lock.cutWaiter();
  await expect.poll(() => log, PATIENTLY).toContain('background work failed');
  await owner.call(systemApi.getHealth, {});
});

test('a database that cannot be reached is named in one line, without its password', async () => {
  const { port } = await holdPort((socket) => socket.resume().end());
  expect(await failedStart(`postgres://pedhi:hidden@127.0.0.1:${port}/pedhi`)).toEqual({
    exitCode: 1,
    message:
      'Pedhi could not run. The database at DATABASE_URL cannot be reached: Connection terminated unexpectedly.\n',
  });
});

test('a port that is taken is named in one line', async () => {
  const { port } = await holdPort();
  expect(await failedStart(await emptyDatabase(), port)).toEqual({
    exitCode: 1,
    message: `Pedhi could not run. Port ${port} on 127.0.0.1 is taken. Stop what is using it, or set PORT.\n`,
  });
});
