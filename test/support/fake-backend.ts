// The in-memory fake of the HTTP interface: the real Express app over PGlite, so that no rule is written twice,
// behind a switch that delays, fails, drops the reply or answers 403. It runs as a child process of the app's tests.
import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { PGlite } from '@electric-sql/pglite';
import { PGLiteSocketServer } from '@electric-sql/pglite-socket';
import { refuse } from '@pedhi/core/api/refusals';
import express from 'express';
import { startDevServer } from '../../dev/server/dev-server.ts';

const socket = new PGLiteSocketServer({ db: await PGlite.create(), port: 0, maxConnections: 10 });
await socket.start();
// PGlite has one connection, and hangs under a larger pool.
const server = await startDevServer({
  databaseUrl: `postgres://postgres@${socket.getServerConn()}/postgres`,
  settings: { DATABASE_POOL_SIZE: '1' },
});

const REFUSALS = { fail: refuse.server_fault(), forbid: refuse.role_forbids() };

/** Opens an address with a switch of its own, which `PUT /fault` sets. Each test file asks for one by `POST /doors`. */
async function openDoor() {
  let fault = {};
  const listener = express()
    .post('/doors', async (_request, response) => response.json(await openDoor()))
    .put('/fault', express.json(), (request, response) => response.json((fault = request.body)))
    .use(async (request, response, next) => {
      const { delayMs, outcome } = fault;
      if (delayMs) await setTimeout(delayMs);
      const refusal = REFUSALS[outcome];
      if (refusal) return response.status(refusal.reason.status).json(refusal.toBody('en'));
      if (outcome === 'drop') response.end = () => request.socket.destroy();
      next();
    })
    .use(server.front)
    .listen(0, '127.0.0.1');
  // Jest can be busy loading modules for many seconds, and would then reuse a connection that had been closed as idle.
  listener.keepAliveTimeout = 0;
  await once(listener, 'listening');
  return { url: `http://127.0.0.1:${listener.address().port}` };
}

process.on('disconnect', () => process.exit());
process.send(await openDoor());
