// The shipped server's entry point.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { openBackend, realAdapters } from './backend.ts';
import { readSettings } from './settings.ts';

async function serve(): Promise<void> {
  const settings = readSettings(process.env);
  const backend = await openBackend(settings, realAdapters(settings));
  const { log } = backend.services;
  const server = createServer(backend.app).listen(settings.PORT, settings.HOST);
  await once(server, 'listening');
  log.info({ address: server.address() }, 'listening');

  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  log.info('stopping');
  await once(server.close(), 'close');
  await backend.close();
}

await serve().catch((fault: Error) => {
  console.error(`Pedhi could not run.\n${fault.message}`);
  process.exit(1);
});
