// The job queue: pg-boss on the server's own pool, so that a job commits with the write that asks for it.
import { setImmediate } from 'node:timers/promises';
import PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import type { Db, PooledDb } from './connection.ts';
import { inTurn } from './migrate.ts';
import { BUSINESS_ROLE } from './schema/businesses.ts';

export interface JobQueue {
  add(db: Db, name: string, data: object, delaySeconds?: number): Promise<void>;
  /** Has this process look for the job now instead of at its next poll. */
  wake(name: string): void;
  work(name: string, run: (data: object) => Promise<void>): Promise<void>;
  stop(): Promise<void>;
}

// With backoff, the last of these tries comes about a day after the first. A try that has not ended within a
// minute is taken to have died with its server.
const TRIES = { retryLimit: 14, retryDelay: 3, retryBackoff: true, expireInSeconds: 60 };
const SECONDS_BETWEEN_LOOKS_FOR_DEAD_TRIES = 15;
// pg-boss may check its schedules half as often as this, and skips a scheduled run that it finds over a minute late.
const SECONDS_BETWEEN_LOOKS_AT_SCHEDULES = 10;

// A scheduled job is in no hurry, and there are many queues of them to look in.
const SECONDS_BETWEEN_LOOKS = { scheduled: 15, other: 2 };

const through = (db: Db): PgBoss.Db => ({ executeSql: (text, values) => db.$client.query(text, values) });

export async function openJobQueue(
  pooled: PooledDb,
  log: Logger,
  jobs: { name: string; schedule?: string }[],
): Promise<JobQueue> {
  // pg-boss stops without waiting for a job that it is just fetching, or for the record of one that has ended.
  const underWay = new Set<Promise<unknown>>();
  function awaitedAtStop<Result>(work: Promise<Result>): Promise<Result> {
    underWay.add(work);
    return work.finally(() => underWay.delete(work));
  }

  // Each queue is a table, and two servers that make theirs at once deadlock.
  let settingUp = true;
  const executeSql: PgBoss.Db['executeSql'] = (text, values) =>
    settingUp ? inTurn(pooled, (db) => db.$client.query(text, values)) : pooled.$client.query(text, values);

  const boss = new PgBoss({
    db: { executeSql: (text, values) => awaitedAtStop(executeSql(text, values)) },
    maintenanceIntervalSeconds: SECONDS_BETWEEN_LOOKS_FOR_DEAD_TRIES,
    cronMonitorIntervalSeconds: SECONDS_BETWEEN_LOOKS_AT_SCHEDULES,
  });
  boss.on('error', (fault) => log.warn({ fault }, 'job queue fault'));
  await boss.start();
  for (const { name, schedule } of jobs) {
    await boss.createQueue(name);
    if (schedule) await boss.schedule(name, schedule, {}, { tz: 'Asia/Kolkata' });
  }
  await executeSql(
    `grant usage on schema pgboss to ${BUSINESS_ROLE};
    grant select on pgboss.queue to ${BUSINESS_ROLE};
    grant insert, select (id) on pgboss.job to ${BUSINESS_ROLE}`,
    [],
  );
  settingUp = false;

  const workers = new Map<string, string>();
  const wake = (name: string): void => boss.notifyWorker(workers.get(name) ?? '');
  return {
    wake,
    async add(db, name, data, delaySeconds) {
      const id = await boss.send(name, data, { db: through(db), startAfter: delaySeconds, ...TRIES });
      if (!id) throw new Error(`The job ${name} is not listed in jobs/all-jobs.ts.`);
    },
    async work(name, run) {
      const kind = jobs.find((job) => job.name === name)?.schedule ? 'scheduled' : 'other';
      const options = { pollingIntervalSeconds: SECONDS_BETWEEN_LOOKS[kind] };
      const workerId = await boss.work<object>(name, options, async (batch) => {
        try {
          for (const { data } of batch) await awaitedAtStop(run(data));
        } catch (fault) {
          log.warn({ fault, job: name }, 'job failed');
          throw fault;
        } finally {
          wake(name);
        }
      });
      workers.set(name, workerId);
    },
    async stop() {
      await boss.stop({ timeout: 10_000 });
      while (underWay.size > 0) {
        await Promise.allSettled(underWay);
        await setImmediate();
      }
    },
  };
}
