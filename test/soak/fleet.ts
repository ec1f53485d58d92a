// Shipped servers on one database, and the faults that befall them.
import { createInterface } from 'node:readline';
import { setTimeout } from 'node:timers/promises';
import { runSql } from '../../dev/server/database.ts';
import { startShippedServer } from '../../dev/server/shipped-server.ts';

const CUTS_IN_A_ROW = 5;
const OUTAGE_MS = 4000;

const CUT_CONNECTIONS = `select pg_terminate_backend(pid) from pg_stat_activity
  where datname = current_database() and backend_type = 'client backend' and pid <> pg_backend_pid()`;

export async function startFleet(databaseUrl, outside) {
  const settings = { ...outside.settings, TRUSTED_PROXIES: 'loopback', LOG_LEVEL: 'warn' };
  const servers = await Promise.all([1, 2].map(() => startShippedServer({ databaseUrl, settings })));
  const logged = [];
  const crashes = [];
  let cutUntil = 0;

  function watch({ process: child }) {
    createInterface(child.stdout).on('line', (line) => logged.push(line));
    child.once('exit', (code) => {
      if (code || !child.killed) crashes.push(`A server ended by itself or badly, with ${code}.`);
    });
  }
  servers.forEach(watch);

  async function restart(server, signal) {
    await server.restart(signal);
    watch(server);
  }

  return {
    urls: servers.map(({ url }) => url),
    logged,
    crashes,
    /** Cut connections are the only excuse for a 5xx. */
    wasCutSince: (moment) => moment <= cutUntil,
    faults: {
      kill: (chance) => restart(chance.pick(servers), 'SIGKILL'),
      async cutConnections() {
        cutUntil = Infinity;
        for (let cut = 0; cut < CUTS_IN_A_ROW; cut++) {
          await runSql(databaseUrl, CUT_CONNECTIONS);
          await setTimeout(150);
        }
        cutUntil = performance.now() + 1000;
      },
      async outage() {
        outside.down = true;
        await setTimeout(OUTAGE_MS);
        outside.down = false;
      },
      stopGently: (chance) => restart(chance.pick(servers), 'SIGTERM'),
    },
    close: () => Promise.all(servers.map((server) => server.close())),
  };
}
