// The shipped server's entry point.
import { openBackend, realAdapters } from './backend.ts';
import { databaseError } from './db/connection.ts';
import { listen } from './http/listener.ts';
import { readSettings } from './settings.ts';

// Under the 30 seconds after which most supervisors kill a process outright.
const STOP_WITHIN_MS = 20_000;

async function serve(): Promise<void> {
  const settings = readSettings(process.env);
  const adapters = realAdapters(settings);
  const { log } = adapters;
  // pg-boss does not wait for the query that records a job's outcome, so a cut connection would end the process.
  process.on('unhandledRejection', (fault) => log.error({ fault }, 'background work failed'));
  const backend = await openBackend(settings, adapters);

  // The handlers stay after the first signal, because one Ctrl-C arrives twice: from the terminal, and again from npm.
  const askedToStop = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  const listener = await listen(backend.app, settings.HOST, settings.PORT);
  log.info({ address: listener.address }, 'listening');

  await askedToStop;
  log.info('stopping');
  setTimeout(() => {
    log.error('stopped with work unfinished');
    process.exit(1);
  }, STOP_WITHIN_MS).unref();
  await listener.drain();
  await backend.close();
  log.info('stopped');
}

await serve().catch((fault: Error) => {
  console.error(`Pedhi could not run. ${(databaseError(fault) ?? fault).message}`);
  process.exit(1);
});
