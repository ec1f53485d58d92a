// One worker's server, on a database of its own. Its parent can move its clock.
import { once } from 'node:events';
import { scratchDatabase } from '../../../dev/server/database.ts';
import { startDevServer } from '../../../dev/server/dev-server.ts';
import { webAppRouter } from '../../../dev/server/web-build.ts';

const database = await scratchDatabase();
const server = await startDevServer({ databaseUrl: database.url });
server.front.use(webAppRouter());
process.on('message', ({ moment }) => {
  server.clock.set(moment);
  process.send({});
});
process.send({ url: server.url, databaseUrl: database.url });

await once(process, 'disconnect');
await server.close();
await database.drop();
process.exit();
