// The job queue: pg-boss on the server's own pool, so that a job commits with the write that asks for it.
import { sql } from 'drizzle-orm';
import PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import { type Db, inTransaction, type PooledDb } from './connection.ts';
import { BUSINESS_ROLE } from './schema/businesses.ts';

export interface JobQueue {
  add(db: Db, name: string, data: object, delaySeconds?: number): Promise<void>;
  /** Has this process look for the job now instead of at its next poll. */
  wake(name: string): void;
  work(name: string, schedule: string | undefined, run: (data: object) => Promise<void>): Promise<void>;
  stop(): Promise<void>;
}

// With backoff, the last of these tries comes about a day after the first.
const RETRIES = { retryLimit: 14, retryDelay: 3, retryBackoff: true };

const through = (db: Db): PgBoss.Db => ({ executeSql: (text, values) => db.$client.query(text, values) });

export async function openJobQueue(pooled: PooledDb, log: Logger): Promise<JobQueue> {
  const boss = new PgBoss({ db: through(pooled) });
  boss.on('error', (fault) => log.warn({ fault }, 'job queue fault'));
  await boss.start();
  await inTransaction(pooled, (db) =>
    db.execute(
      sql.raw(`select pg_advisory_xact_lock(hashtext('pedhi.migrations'));
        grant usage on schema pgboss to ${BUSINESS_ROLE};
        grant select on pgboss.queue to ${BUSINESS_ROLE};
        grant insert, select (id) on pgboss.job to ${BUSINESS_ROLE}`),
    ),
  );

  const workers = new Map<string, string>();
  const wake = (name: string): void => boss.notifyWorker(workers.get(name) ?? '');
  return {
    wake,
    async add(db, name, data, delaySeconds) {
      const id = await boss.send(name, data, { db: through(db), startAfter: delaySeconds, ...RETRIES });
      if (!id) throw new Error(`The job ${name} is not listed in jobs/all-jobs.ts.`);
    },
    async work(name, schedule, run) {
      await boss.createQueue(name);
      if (schedule) await boss.schedule(name, schedule, {}, { tz: 'Asia/Kolkata' });
      const workerId = await boss.work<object>(name, async (batch) => {
        try {
          for (const { data } of batch) await run(data);
        } catch (fault) {
          log.warn({ fault, job: name }, 'job failed');
          throw fault;
        } finally {
          wake(name);
        }
      });
      workers.set(name, workerId);
    },
    stop: () => boss.stop({ timeout: 10_000 }),
  };
}
