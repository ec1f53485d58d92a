// One worker's server, on a database of its own. Its parent can move its clock, ask for the demo data, and have it serve the shipped web app.
import { once } from 'node:events';
import { seedDemo } from '../../../dev/demo/seed.ts';
import { scratchDatabase } from '../../../dev/server/database.ts';
import { startDevServer } from '../../../dev/server/dev-server.ts';
import { webAppRouter } from '../../../dev/server/web-build.ts';

const database = await scratchDatabase();
const server = await startDevServer({ databaseUrl: database.url });
const withStandIns = webAppRouter();
let pages = withStandIns;
server.front.use((...call) => pages(...call));
process.on('message', async ({ moment, demo, shipped }) => {
  if (demo) await seedDemo(server);
  else if (shipped !== undefined) pages = shipped ? server.app : withStandIns;
  else server.clock.set(moment);
  process.send({});
});
process.send({ url: server.url, databaseUrl: database.url });

await once(process, 'disconnect');
await server.close();
await database.drop();
process.exit();
