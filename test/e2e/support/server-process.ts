// One worker's server, on a database of its own. Its parent can move its clock and ask for the demo data.
import { once } from 'node:events';
import { seedDemo } from '../../../dev/demo/seed.ts';
import { scratchDatabase } from '../../../dev/server/database.ts';
import { startDevServer } from '../../../dev/server/dev-server.ts';
import { webAppRouter } from '../../../dev/server/web-build.ts';

const database = await scratchDatabase();
const server = await startDevServer({ databaseUrl: database.url });
const withStandIns = webAppRouter();
// A browser gets the shipped web app, unless `playPhone()` has given it this cookie.
server.front.use((request, ...rest) =>
  (request.get('cookie')?.includes('plays=phone') ? withStandIns : server.app)(request, ...rest),
);
process.on('message', async ({ moment, demo }) => {
  if (demo) await seedDemo(server);
  else server.clock.set(moment);
  process.send({});
});
process.send({ url: server.url, databaseUrl: database.url });

await once(process, 'disconnect');
await server.close();
await database.drop();
process.exit();
