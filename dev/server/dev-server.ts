// The real server with its real adapters pointed at local stand-ins, all on one address.
import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import express, { type Express } from 'express';
import { openBackend, realAdapters } from '../../backend/src/backend.ts';
import type { Adapters, Services } from '../../backend/src/services.ts';
import { readSettings } from '../../backend/src/settings.ts';
import { cardGatewayRouter } from './card-gateway.tsx';
import { type MovableClock, movableClock } from './clock.ts';
import { devSettings } from './dev-settings.ts';
import { openInbox } from './inbox.tsx';

/** The server answers every path that reaches it, so it is given only its own. */
const SERVER_PATHS = /^\/(api|store|about|c|\.well-known)(\/|$)/i;

export interface DevServerOptions {
  databaseUrl: string;
  /** A network address to listen on instead of loopback. */
  host?: string;
  port?: number;
  settings?: Record<string, string | undefined>;
  adapters?: Partial<Adapters>;
}

export interface DevServer {
  url: string;
  clock: MovableClock;
  services: Services;
  /** The server alone, which also serves the web app as it ships. */
  app: Express;
  /** Whatever is added to this answers the paths that the server does not. */
  front: Express;
  listener: Server;
  close(): Promise<void>;
}

export async function startDevServer({
  databaseUrl,
  host,
  port = 0,
  ...overrides
}: DevServerOptions): Promise<DevServer> {
  const front = express().disable('x-powered-by');
  const listener = createServer({ keepAliveTimeout: 60_000 }, front).listen(port, host ?? '127.0.0.1');
  await once(listener, 'listening');
  const url = `http://${host ?? 'localhost'}:${(listener.address() as AddressInfo).port}`;
  const inbox = await openInbox();

  // These three skip the shipped check, which takes plain http only on loopback.
  const addresses = { PUBLIC_URL: url, SMS_URL: `${url}/dev/inbox`, GATEWAY_URL: `${url}/dev/gateway` };
  const settings = {
    ...readSettings({
      ...devSettings(databaseUrl, inbox.smtpUrl),
      PUBLIC_URL: 'http://localhost',
      LOG_LEVEL: 'error',
      ...overrides.settings,
    }),
    ...Object.fromEntries(
      Object.entries(addresses).filter(([name]) => !(name in (overrides.settings ?? {}))),
    ),
  };
  const clock = movableClock();
  const backend = await openBackend(settings, {
    ...realAdapters(settings),
    clock: clock.now,
    ...overrides.adapters,
  });
  front
    .use('/dev/inbox', inbox.router)
    .use('/dev/gateway', cardGatewayRouter(addresses.GATEWAY_URL))
    .use((request, response, next) =>
      SERVER_PATHS.test(request.path) ? backend.app(request, response, next) : next(),
    );

  return {
    url,
    clock,
    services: backend.services,
    app: backend.app,
    front,
    listener,
    async close() {
      listener.close().closeAllConnections();
      await backend.close();
      await inbox.close();
    },
  };
}
