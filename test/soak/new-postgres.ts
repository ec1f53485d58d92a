// A PostgreSQL server of its own in a temporary folder, reached only by its socket, and the manual's commands to run on it.
import { execFile, execFileSync } from 'node:child_process';
import { chownSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

const run = promisify(execFile);
const ask = (program, ...words) => execFileSync(program, words, { encoding: 'utf8' }).trim();

/** PostgreSQL refuses to run as root. */
function ordinaryUser() {
  if (process.getuid() !== 0) return {};
  return { uid: Number(ask('id', '-u', 'nobody')), gid: Number(ask('id', '-g', 'nobody')) };
}

function commandsUnder(heading) {
  const manual = readFileSync(new URL('../../docs/operating.md', import.meta.url), 'utf8');
  return /```sh\n(.*?)```/s.exec(manual.split(`# ${heading}\n`)[1])[1];
}

export async function startNewPostgres() {
  const folder = mkdtempSync(join(tmpdir(), 'pedhi-soak-'));
  const user = ordinaryUser();
  if (user.uid) chownSync(folder, user.uid, user.gid);
  const env = { ...process.env, PATH: `${ask('pg_config', '--bindir')}:${process.env.PATH}` };
  const asUser = (program, ...words) =>
    run(program, ['--pgdata=data', ...words], { ...user, env, cwd: folder });
  await asUser('initdb', '--username=postgres', '--auth=trust', '--no-locale', '--no-sync');
  await asUser('pg_ctl', 'start', '--log=log', `--options=-c listen_addresses= -k ${folder} -p 5432`);

  const urlFor = (name) =>
    `postgres:///${name}?${new URLSearchParams({ host: folder, port: '5432', user: name })}`;
  const addresses = { ADMIN_URL: urlFor('postgres'), DATABASE_URL: urlFor('pedhi') };
  return {
    databaseUrl: addresses.DATABASE_URL,
    /** Runs the commands under a heading of docs/operating.md, just as they are written. */
    followManual: (heading, settings) =>
      run('bash', ['-euo', 'pipefail', '-c', commandsUnder(heading)], {
        cwd: folder,
        env: { ...env, ...addresses, ...settings },
      }),
    async close() {
      await asUser('pg_ctl', 'stop', '--mode=immediate');
      rmSync(folder, { recursive: true });
    },
  };
}
