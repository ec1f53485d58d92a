// Finds PostgreSQL, and makes the databases that development, tests and benchmarks use.
import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

const SOCKET_FOLDERS = ['/var/run/postgresql', '/tmp'];
const NO_SUCH_DATABASE = '3D000';

export function withDatabase(url: string, name: string): string {
  return Object.assign(new URL(url), { pathname: `/${name}` }).href;
}

/** DATABASE_URL, or else `pedhi_dev` on the local server as psql would find it. */
export function devDatabaseUrl(): string {
  const { DATABASE_URL, PGHOST, PGPORT = '5432', PGUSER = userInfo().username } = process.env;
  const host =
    PGHOST ?? SOCKET_FOLDERS.find((folder) => existsSync(`${folder}/.s.PGSQL.${PGPORT}`)) ?? 'localhost';
  return (
    DATABASE_URL ||
    `postgres:///pedhi_dev?${new URLSearchParams({ host, port: PGPORT, user: PGUSER }).toString()}`
  );
}

export async function runSql<Row extends pg.QueryResultRow>(
  url: string,
  text: string,
  values?: unknown[],
): Promise<Row[]> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  await client.connect();
  return (await client.query<Row>(text, values).finally(() => client.end())).rows;
}

async function createDatabase(url: string, template = 'template0'): Promise<void> {
  const name = pg.escapeIdentifier(decodeURIComponent(new URL(url).pathname.slice(1)));
  await runSql(withDatabase(url, 'postgres'), `create database ${name} template ${template} encoding 'UTF8'`);
}

export async function ensureDatabase(url: string): Promise<void> {
  await runSql(url, 'select 1').catch((fault: pg.DatabaseError) => {
    if (fault.code !== NO_SUCH_DATABASE) throw fault;
    return createDatabase(url);
  });
}

export interface ScratchDatabase {
  url: string;
  drop(): Promise<void>;
}

/** A new database beside the dev one: empty, or a copy of `template`. */
export async function scratchDatabase(template?: string): Promise<ScratchDatabase> {
  const name = `pedhi_scratch_${randomBytes(6).toString('hex')}`;
  const url = withDatabase(devDatabaseUrl(), name);
  await createDatabase(url, template);
  return {
    url,
    drop: async () =>
      void (await runSql(withDatabase(url, 'postgres'), `drop database ${name} with (force)`)),
  };
}
