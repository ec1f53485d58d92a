// Listens for HTTP, and stops without cutting a request short.
import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Express } from 'express';
import { messageClassesFor } from './message-classes.ts';

// Longer than a proxy keeps an idle connection, so that it never sends a request down one that is being closed.
const KEEP_ALIVE_MS = 125_000;

export interface Listener {
  address: AddressInfo;
  /** Takes no new connection, answers the requests that have begun, and then closes every connection. */
  drain(): Promise<void>;
}

export async function listen(app: Express, host: string, port: number): Promise<Listener> {
  const unanswered = new Set<ServerResponse>();
  const options = { ...messageClassesFor(app), keepAliveTimeout: KEEP_ALIVE_MS };
  const server = createServer(options, (request, response) => {
    unanswered.add(response.once('close', () => unanswered.delete(response)));
    if (!server.listening) response.setHeader('Connection', 'close');
    app(request, response);
  });
  await once(server.listen(port, host), 'listening').catch((cause: NodeJS.ErrnoException) => {
    if (cause.code !== 'EADDRINUSE') throw cause;
    throw new Error(`Port ${port} on ${host} is taken. Stop what is using it, or set PORT.`, { cause });
  });

  return {
    address: server.address() as AddressInfo,
    async drain() {
      server.close();
      for (const response of unanswered) if (!response.headersSent) response.setHeader('Connection', 'close');
      for (const response of unanswered) await once(response, 'close');
      server.closeAllConnections();
    },
  };
}
